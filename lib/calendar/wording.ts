// What Home and the Calendar say about a day and its schedules.
import { lunarOf } from '@core/lunar';
import { clockText, dayText, timeRangeText } from '../i18n/format';
import { i18n } from '../i18n/instance';
import { lastsForDays, type PlacedSchedule } from './placed';

/** The options for a phrase that may count in words up to nine, as English handwriting would. */
function counted(count: number): { count: number; number: string } {
  return { count, number: i18n.t('calendar.numbers').split(' ')[count - 1] ?? String(count) };
}

/** Home's handwritten line: a greeting for the hour, and how much of today is left to do. */
export function homeLine(now: number, today: readonly PlacedSchedule[] | undefined): string {
  const hour = new Date(now).getHours();
  const part = hour < 5 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
  const greeting = i18n.t(`calendar.home.${part}`);
  if (!today) return greeting;
  const things = today.filter((placed) => !lastsForDays(placed)).map(({ schedule }) => schedule);
  const open = things.filter(({ done }) => !done);
  const left = open.filter(({ allDay, end }) => allDay || Date.parse(end) >= now).length;
  const rest = things.length === 0 ? 'clear' : open.length === 0 ? 'allDone' : 'nothingLeft';
  return i18n.t('calendar.home.line', {
    greeting,
    left: left > 0 ? i18n.t('calendar.home.left', counted(left)) : i18n.t(`calendar.home.${rest}`),
  });
}

/** The Calendar's handwritten line. */
export function plansLine(count: number): string {
  return count > 0 ? i18n.t('calendar.plans', counted(count)) : i18n.t('calendar.noPlans');
}

/** A day for a screen reader. The count is left out until it is known. */
export function spokenDay(day: string, today: string, holiday: string | undefined, count: number | undefined): string {
  const load = count !== undefined && (count > 0 ? i18n.t('calendar.count', { count }) : i18n.t('calendar.none'));
  return [dayText(day), day === today && i18n.t('common.today'), holiday, load].filter(Boolean).join(', ');
}

export interface TimesOnDay {
  /** On one line: 4:30 – 6 PM. */
  range: string;
  /** As two lines of a column. */
  upper: string;
  lower?: string;
}

/** A schedule's times as seen from one of its days. */
export function timesOnDay(placed: PlacedSchedule, day: string): TimesOnDay {
  const { start, end, allDay } = placed.schedule;
  const alone = (text: string): TimesOnDay => ({ range: text, upper: text });
  if (allDay || (placed.first < day && day < placed.last)) return alone(i18n.t('common.allDay'));
  if (placed.first < day) return alone(i18n.t('calendar.until', { time: clockText(end, 'brief') }));
  if (lastsForDays(placed)) return alone(i18n.t('calendar.from', { time: clockText(start, 'brief') }));
  return { range: timeRangeText(start, end), upper: clockText(start), lower: start < end ? clockText(end) : undefined };
}

/** Lunar 1.15; undefined beyond the lunar tables. */
export function lunarDayText(day: string): string | undefined {
  const lunar = lunarOf(day);
  return lunar
    ? i18n.t(lunar.leap ? 'calendar.lunarLeap' : 'calendar.lunar', { month: lunar.month, day: lunar.day })
    : undefined;
}
