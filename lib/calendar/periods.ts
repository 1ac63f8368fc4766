// The Calendar's pages: the month or the week around a day.
import {
  dayInMonth,
  daysApart,
  monthOfDay,
  shiftDay,
  shiftMonth,
  weekAround,
  weeksCovering,
  yearOfDay,
} from '@core/days';
import { LIMITS } from '@core/limits';

export const CALENDAR_SPANS = ['month', 'week'] as const;
export type CalendarSpan = (typeof CALENDAR_SPANS)[number];

export function daysOfPage(span: CalendarSpan, day: string, firstWeekday: number): string[] {
  return span === 'month' ? weeksCovering(monthOfDay(day), firstWeekday) : weekAround(day, firstWeekday);
}

/** Pages that follow each other have numbers that do. */
export function pageNumber(span: CalendarSpan, day: string, firstWeekday: number): number {
  if (span === 'month') return yearOfDay(day) * 12 + Number(day.slice(5, 7));
  return Math.floor(daysApart('2000-01-01', weekAround(day, firstWeekday)[0]!) / 7);
}

/** The day that is chosen on coming to a month. */
export function openingDay(month: string, today: string): string {
  return month === monthOfDay(today) ? today : dayInMonth(month, 1);
}

/** The day that is chosen `by` pages on; undefined beyond the years that a schedule can be in. */
export function dayAfterStep(span: CalendarSpan, day: string, by: number, today: string): string | undefined {
  if (by === 0) return day;
  const next = span === 'month' ? openingDay(shiftMonth(monthOfDay(day), by), today) : shiftDay(day, 7 * by);
  const year = yearOfDay(next);
  return LIMITS.firstYear <= year && year <= LIMITS.lastYear ? next : undefined;
}
