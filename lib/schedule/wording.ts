// Small phrases about schedules, in the app's language.
import type { ReminderMinutes } from '@core/schedule';
import type { LocalSchedule } from '../cache/schedules';
import { i18n } from '../i18n/instance';

/** Mina, Jun and Sora. */
export function listText(items: readonly string[]): string {
  if (items.length < 2) return items.join();
  return i18n.t('schedule.list.last', {
    others: items.slice(0, -1).join(i18n.t('schedule.list.separator')),
    last: items.at(-1),
  });
}

/** 30 min; or, for an all-day schedule, That day. */
export function reminderLabel(minutes: ReminderMinutes | null, allDay = false): string {
  if (minutes === null) return i18n.t('schedule.reminder.none');
  if (allDay) return i18n.t(minutes === 1440 ? 'schedule.reminder.dayBefore' : 'schedule.reminder.thatDay');
  return i18n.t(`schedule.reminder.m${minutes}`);
}

/** 30 min before. */
export function reminderPhrase(minutes: ReminderMinutes | null, allDay = false): string {
  const label = reminderLabel(minutes, allDay);
  return minutes && !allDay ? i18n.t('schedule.before', { time: label }) : label;
}

/** Not sent yet, or that it was refused; nothing once the server has taken it. */
export function unsentText(unsent: LocalSchedule['unsent']): string | undefined {
  return unsent && i18n.t(unsent.refusal ? 'schedule.refused' : 'schedule.unsent');
}
