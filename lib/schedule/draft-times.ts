// How a schedule's times follow the form's controls. A clock time is `HH:mm` in the device's zone, and lengths are
// measured on the wall clock, so that a change of the clocks moves nothing that the person chose.
import { daysApart, daysTouched, HOUR_MS, localDayOf, shiftDay } from '@core/days';
import type { ScheduleTimes } from '@core/schedule';
import { clockValue } from '../i18n/format';

const USUAL_START = '09:00';

type Edge = 'start' | 'end';

/** The times, and how the end came to be what it is. */
export interface TimesDraft {
  times: ScheduleTimes;
  /** The end's day is nobody's choice: the end is the next time after the start that the clock shows its time. */
  endFloats: boolean;
  /** The person has set the end in this form. */
  endPicked: boolean;
}

export function dayAt(times: ScheduleTimes, edge: Edge): string {
  return times.allDay ? times[edge] : localDayOf(Date.parse(times[edge]));
}

export function clockAt(times: ScheduleTimes, edge: Edge): string {
  return times.allDay ? '00:00' : clockValue(times[edge]);
}

/** A reading of the wall clock, as the milliseconds that it would be in UTC. */
const wall = (day: string, clock: string): number => Date.parse(`${day}T${clock}Z`);
const wallAt = (times: ScheduleTimes, edge: Edge): number => wall(dayAt(times, edge), clockAt(times, edge));

function fromWall(allDay: boolean, start: number, end: number): ScheduleTimes {
  const stored = (reading: number): string => {
    const text = new Date(reading).toISOString();
    return allDay ? text.slice(0, 10) : new Date(text.slice(0, 19)).toISOString();
  };
  return { allDay, start: stored(start), end: stored(end) };
}

function nextShowing(clock: string, day: string, startClock: string): number {
  return wall(shiftDay(day, clock < startClock ? 1 : 0), clock);
}

function movedWhole(times: ScheduleTimes, start: number): ScheduleTimes {
  const length = Math.max(wallAt(times, 'end') - wallAt(times, 'start'), 0);
  // A start in the hour that the clocks skip lands after it.
  const landed = wallAt(fromWall(times.allDay, start, start), 'start');
  return fromWall(times.allDay, landed, (start + length > landed ? start : landed) + length);
}

/** An hour on that day, in the morning; or, if the day is today, from the next whole hour, which may be tomorrow's first. */
export function suggestedTimes(day: string, now: number): ScheduleTimes {
  const nextHour = wall(day, '00:00') + (new Date(now).getHours() + 1) * HOUR_MS;
  const reading = day === localDayOf(now) ? nextHour : wall(day, USUAL_START);
  const { start } = fromWall(false, reading, reading);
  return { allDay: false, start, end: new Date(Date.parse(start) + HOUR_MS).toISOString() };
}

/** The days that `times` touch. */
export function asAllDay(times: ScheduleTimes): ScheduleTimes {
  const { first, last } = daysTouched(times);
  return { allDay: true, start: first, end: last };
}

export function untouchedDraft({ start, end, allDay }: ScheduleTimes): TimesDraft {
  const times = { start, end, allDay };
  return { times, endFloats: !allDay && asAllDay(times).end === dayAt(times, 'start'), endPicked: false };
}

/** An end that was picked stays until the start passes it. Any other moves with the start. */
export function withStart(draft: TimesDraft, day: string, clock: string = clockAt(draft.times, 'start')): TimesDraft {
  const { times, endFloats, endPicked } = draft;
  const start = wall(day, clock);
  const [endDay, endClock] = [dayAt(times, 'end'), clockAt(times, 'end')];
  const end = wall(endFloats ? shiftDay(endDay, daysApart(dayAt(times, 'start'), day)) : endDay, endClock);
  const passes = times.start <= times.end && (times.allDay ? start > end : start >= end);
  if (!endPicked || passes) return { times: movedWhole(times, start), endFloats, endPicked: false };
  return { ...draft, times: fromWall(times.allDay, start, endFloats ? nextShowing(endClock, day, clock) : end) };
}

function withEnd({ times }: TimesDraft, end: number, endFloats: boolean): TimesDraft {
  return { times: { ...fromWall(times.allDay, end, end), start: times.start }, endFloats, endPicked: true };
}

export function withEndDay(draft: TimesDraft, day: string): TimesDraft {
  return withEnd(draft, wall(day, clockAt(draft.times, 'end')), false);
}

/** While the end floats, 22:00 to 02:00 runs overnight. */
export function withEndClock(draft: TimesDraft, clock: string): TimesDraft {
  const { times, endFloats } = draft;
  const end = endFloats
    ? nextShowing(clock, dayAt(times, 'start'), clockAt(times, 'start'))
    : wall(dayAt(times, 'end'), clock);
  return withEnd(draft, end, endFloats);
}

/** The same clock times, from another day. */
export function movedToDay(times: ScheduleTimes, day: string): ScheduleTimes {
  return movedWhole(times, wall(day, clockAt(times, 'start')));
}

/** All-day `times` with the clock times of `earlier`, which comes back whole if the days are still its own. */
export function asTimed(times: ScheduleTimes, earlier: ScheduleTimes): ScheduleTimes {
  const span = ({ start, end }: ScheduleTimes): number => daysApart(start, end);
  if (span(times) === span(asAllDay(earlier))) return movedToDay(earlier, times.start);
  const start = wall(times.start, clockAt(earlier, 'start'));
  const end = wall(times.end, clockAt(earlier, 'end'));
  return fromWall(false, start, end > start ? end : start + HOUR_MS);
}
