// Schedules with the local days that they touch, worked out once so that the screens compare only strings.
import { DAY_MS, daysTouched } from '@core/days';
import type { LocalOccurrence } from '../cache/occurrences';

export interface PlacedSchedule {
  schedule: LocalOccurrence;
  first: string;
  last: string;
}

function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** All-day ones first, then by start. */
export function inDayOrder({ schedule: a }: PlacedSchedule, { schedule: b }: PlacedSchedule): number {
  return (
    Number(b.allDay) - Number(a.allDay) ||
    compareText(a.start, b.start) ||
    compareText(a.title, b.title) ||
    compareText(a.key, b.key)
  );
}

/** Those that touch the days from `from` to `to`, in order. */
export function placeOnDays(schedules: readonly LocalOccurrence[], from: string, to: string): PlacedSchedule[] {
  const placed = schedules.map((schedule) => ({ schedule, ...daysTouched(schedule) }));
  return placedOn(placed, from, to).sort(inDayOrder);
}

/** Those that touch a day, or any from that day to `to`. */
export function placedOn(schedules: readonly PlacedSchedule[], day: string, to: string = day): PlacedSchedule[] {
  return schedules.filter(({ first, last }) => first <= to && day <= last);
}

/** A trip or a school holiday, as against an evening that runs past midnight. */
export function lastsForDays({ first, last, schedule: { allDay, start, end } }: PlacedSchedule): boolean {
  return first !== last && (allDay || Date.parse(end) - Date.parse(start) >= DAY_MS);
}
