// How a schedule's times follow the form's controls. A clock time is `HH:mm` in the device's zone.
import { set } from 'date-fns/set';
import { DAY_MS, daysApart, HOUR_MS, localDayOf, localMidnight, shiftDay } from '@core/days';
import type { ScheduleTimes } from '@core/schedule';
import { clockText } from '../i18n/format';

const USUAL_START = '09:00';

function instantAt(day: string, clock: string): number {
  return set(localMidnight(day), { hours: Number(clock.slice(0, 2)), minutes: Number(clock.slice(3, 5)) }).getTime();
}

function timed(start: number, end: number): ScheduleTimes {
  return { allDay: false, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

function lengthOf({ start, end }: ScheduleTimes): number {
  return Math.max(Date.parse(end) - Date.parse(start), 0);
}

export function dayAt(times: ScheduleTimes, edge: 'start' | 'end'): string {
  return times.allDay ? times[edge] : localDayOf(Date.parse(times[edge]));
}

/** An hour on that day: from the next whole hour when the day is today, otherwise in the morning. */
export function suggestedTimes(day: string, now: number): ScheduleTimes {
  const nextHour = `${String(Math.min(new Date(now).getHours() + 1, 23)).padStart(2, '0')}:00`;
  const start = instantAt(day, day === localDayOf(now) ? nextHour : USUAL_START);
  return timed(start, start + HOUR_MS);
}

/** Moving the start moves the end with it. */
export function withStart(times: ScheduleTimes, day: string, clock?: string): ScheduleTimes {
  if (times.allDay) return { allDay: true, start: day, end: shiftDay(day, lengthOf(times) / DAY_MS) };
  const start = instantAt(day, clock ?? clockText(times.start));
  return timed(start, start + lengthOf(times));
}

export function withEndDay(times: ScheduleTimes, day: string): ScheduleTimes {
  if (times.allDay) return { allDay: true, start: times.start, end: day };
  return timed(Date.parse(times.start), instantAt(day, clockText(times.end)));
}

/** For a schedule shorter than a day, the end is the next time that the clock shows this: 22:00 to 02:00 runs overnight. */
export function withEndClock(times: ScheduleTimes, clock: string): ScheduleTimes {
  const overnight = clock < clockText(times.start) ? 1 : 0;
  const day = lengthOf(times) < DAY_MS ? shiftDay(dayAt(times, 'start'), overnight) : dayAt(times, 'end');
  return timed(Date.parse(times.start), instantAt(day, clock));
}

/** The days that timed `times` touch. */
export function asAllDay(times: ScheduleTimes): ScheduleTimes {
  const lastMoment = Date.parse(times.start) + Math.max(lengthOf(times) - 1, 0);
  return { allDay: true, start: dayAt(times, 'start'), end: localDayOf(lastMoment) };
}

/** All-day `times` with the clock times of `earlier`, which comes back whole if the days are still its own. */
export function asTimed(times: ScheduleTimes, earlier: ScheduleTimes): ScheduleTimes {
  const span = ({ start, end }: ScheduleTimes): number => daysApart(start, end);
  const moved = withStart(earlier, times.start);
  if (span(times) === span(asAllDay(earlier))) return moved;
  const start = Date.parse(moved.start);
  const end = instantAt(times.end, clockText(earlier.end));
  return timed(start, end > start ? end : start + HOUR_MS);
}
