// Home's handwritten line: a greeting for the hour, and how much of today is left to do.
import type { Schedule } from '@core/schedule';
import { i18n } from '../i18n/instance';
import { counted } from './wording';

export function homeLine(now: number, today: readonly Schedule[] | undefined): string {
  const hour = new Date(now).getHours();
  const part = hour < 5 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
  const greeting = i18n.t(`calendar.home.${part}`);
  if (!today) return greeting;
  const open = today.filter(({ done }) => !done).length;
  const rest = i18n.t(today.length > 0 ? 'calendar.home.allDone' : 'calendar.home.clear');
  return i18n.t('calendar.home.line', {
    greeting,
    left: open > 0 ? i18n.t('calendar.home.left', counted(open)) : rest,
  });
}
