// Day maths. A day is `YYYY-MM-DD` and a month `YYYY-MM`; "local" is the device's zone at the time of the call.
import type { Schedule, ScheduleTimes } from './schedule';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcDay(ms: number): string {
  return new Date(ms).toISOString().slice(0, 10);
}

export function localDayOf(instant: number | Date): string {
  const date = new Date(instant);
  return utcDay(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

export function localMidnight(day: string): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)));
}

export function shiftDay(day: string, by: number): string {
  return utcDay(Date.parse(day) + by * DAY_MS);
}

export function daysApart(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function yearOfDay(day: string): number {
  return Number(day.slice(0, 4));
}

/** 0 is Sunday. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay();
}

export function monthOfDay(day: string): string {
  return day.slice(0, 7);
}

export function shiftMonth(month: string, by: number): string {
  return monthOfDay(utcDay(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)) - 1 + by)));
}

export function lastDayOf(month: string): string {
  return shiftDay(`${shiftMonth(month, 1)}-01`, -1);
}

/** That day of the month, or the month's last day when it is shorter. */
export function dayInMonth(month: string, dayOfMonth: number): string {
  const [wanted, last] = [`${month}-${String(dayOfMonth).padStart(2, '0')}`, lastDayOf(month)];
  return wanted < last ? wanted : last;
}

export function daysFrom(first: string, count: number): string[] {
  return Array.from({ length: count }, (_, offset) => shiftDay(first, offset));
}

/** The week that holds the day. A `firstWeekday` of 0 is Sunday. */
export function weekAround(day: string, firstWeekday = 0): string[] {
  return daysFrom(shiftDay(day, -((weekdayOf(day) + 7 - firstWeekday) % 7)), 7);
}

/** The whole weeks that cover the month. */
export function weeksCovering(month: string, firstWeekday = 0): string[] {
  const first = weekAround(`${month}-01`, firstWeekday)[0]!;
  return daysFrom(first, Math.ceil((daysApart(first, lastDayOf(month)) + 1) / 7) * 7);
}

/** An all-day schedule starts at local 00:00. */
export function startsAt(schedule: Pick<Schedule, 'start' | 'allDay'>): number {
  return schedule.allDay ? localMidnight(schedule.start).getTime() : Date.parse(schedule.start);
}

export const ALL_DAY_RING_HOUR = 9;

/**
 * When the reminder rings; null when there is none. It counts real minutes before the start or, for an all-day schedule,
 * whole days before local 09:00.
 */
export function ringsAt(schedule: Pick<Schedule, 'start' | 'allDay' | 'reminderMin'>): number | null {
  if (schedule.reminderMin === null) return null;
  const lead = schedule.reminderMin * MINUTE_MS;
  if (!schedule.allDay) return Date.parse(schedule.start) - lead;
  return localMidnight(shiftDay(schedule.start, -Math.floor(lead / DAY_MS))).setHours(ALL_DAY_RING_HOUR);
}

/** The first and the last local day that a schedule is on. One that ends at 00:00 does not touch that day. */
export function daysTouched({ start, end, allDay }: ScheduleTimes): { first: string; last: string } {
  if (allDay) return { first: start, last: end };
  const startMs = Date.parse(start);
  return { first: localDayOf(startMs), last: localDayOf(Math.max(startMs, Date.parse(end) - 1)) };
}
