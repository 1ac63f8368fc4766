// Turns schedules and their exceptions into occurrences. The cost follows the days asked for, never a series' age.
import { DAY_MS, shiftDay, utcDay } from './days';
import {
  occurrenceKey,
  OCCURRENCE_FIELDS,
  type Occurrence,
  type OccurrenceChanges,
  type Schedule,
  type ScheduleContent,
  type ScheduleException,
  type ScheduleTimes,
} from './schedule';
import { datesBetween, occursOn, timesByDate, timesOn } from './series';

/** An occurrence keeps whatever else its reader knows about the schedule. */
export type OccurrenceOf<Source extends Schedule> = Source & Occurrence;

export function blankException({ id, spaceId }: Pick<Schedule, 'id' | 'spaceId'>, date: string): ScheduleException {
  return { scheduleId: id, spaceId, date, changes: {}, cancelled: false, done: false, doneBy: null, updatedAt: null };
}

/** It changes nothing. */
export function isBlank({ changes, cancelled, done }: ScheduleException): boolean {
  return !cancelled && !done && Object.keys(changes).length === 0;
}

/** How a device hears that an exception is gone. One that was only changed back has a version, on which the next edit builds. */
export function isErased(exception: ScheduleException): boolean {
  return isBlank(exception) && exception.updatedAt === null;
}

export function soleOccurrence<Source extends Schedule>(schedule: Source): OccurrenceOf<Source> {
  return { ...schedule, key: schedule.id, date: null };
}

/** The occurrence on one of the series' dates, even if it is cancelled. */
export function occurrenceOn<Source extends Schedule>(
  series: Source,
  date: string,
  exception?: ScheduleException,
  times: ScheduleTimes = timesOn(series, date),
): OccurrenceOf<Source> {
  const usual = { ...series, ...times, bounds: undefined, key: occurrenceKey(series.id, date), date };
  if (!exception) return usual;
  const { changes, done, doneBy, updatedAt } = exception;
  return { ...usual, ...changes, done, doneBy, ...(updatedAt && updatedAt > series.updatedAt && { updatedAt }) };
}

/** The fields in which `content` differs from `usual`. The times count as one. */
export function changesBetween(usual: ScheduleContent, content: ScheduleContent): OccurrenceChanges {
  const differs = (field: keyof ScheduleContent): boolean => String(usual[field]) !== String(content[field]);
  const fields = OCCURRENCE_FIELDS.filter((group) => group.some(differs)).flat();
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
}

/** The series' occurrences on those of its dates that are not cancelled. */
export function occurrencesOn<Source extends Schedule>(
  series: Source,
  dates: readonly string[],
  exceptions: readonly ScheduleException[],
): OccurrenceOf<Source>[] {
  const byDate = new Map(exceptions.map((exception) => [exception.date, exception]));
  const timesOf = timesByDate(series);
  return dates
    .filter((date) => !byDate.get(date)?.cancelled)
    .map((date) => occurrenceOn(series, date, byDate.get(date), timesOf(date)));
}

/** The instants between which the days from `first` to `last` lie, in whatever zone. An all-day date counts as UTC. */
export function reachOf(first: string, last: string): [from: number, to: number] {
  return [Date.parse(first) - DAY_MS, Date.parse(last) + 2 * DAY_MS];
}

/** Zones lie up to 26 hours apart, so a date in one can be two from the reader's. */
export const ZONE_MARGIN_DAYS = 2;

function expandSeries<Source extends Schedule>(
  series: Source,
  exceptions: readonly ScheduleException[],
  first: string,
  last: string,
): OccurrenceOf<Source>[] {
  const length = Date.parse(series.end) - Date.parse(series.start);
  const [from, to] = [utcDay(Date.parse(first) - length - ZONE_MARGIN_DAYS * DAY_MS), shiftDay(last, ZONE_MARGIN_DAYS)];
  const [opens, closes] = reachOf(first, last).map(utcDay);
  const isNear = ({ start, end }: Partial<ScheduleTimes>): boolean =>
    Boolean(start && end && end >= opens! && start < closes!);
  const movedHere = exceptions.filter(
    ({ date, changes }) => (date < from || date > to) && isNear(changes) && occursOn(series, date),
  );
  const dates = [...datesBetween(series, from, to), ...movedHere.map(({ date }) => date)];
  return occurrencesOn(series, dates, exceptions).filter(isNear);
}

/**
 * Each one-off as it is, and of each series what touches the days from `first` to `last` in any zone, with a few close by.
 * A series whose rule or zone cannot be read here gives its first occurrence alone.
 */
export function expand<Source extends Schedule>(
  schedules: readonly Source[],
  exceptions: readonly ScheduleException[],
  first: string,
  last: string,
): OccurrenceOf<Source>[] {
  const bySeries = new Map<string, ScheduleException[]>(exceptions.map(({ scheduleId }) => [scheduleId, []]));
  for (const exception of exceptions) bySeries.get(exception.scheduleId)!.push(exception);
  return schedules.flatMap((schedule) => {
    if (!schedule.repeat) return soleOccurrence(schedule);
    const own = bySeries.get(schedule.id) ?? [];
    return orFirstAlone(schedule, own, () => expandSeries(schedule, own, first, last));
  });
}

/** What `read` gives or, if the series cannot be read, its first occurrence, which needs neither rule nor zone. */
export function orFirstAlone<Source extends Schedule>(
  series: Source,
  exceptions: readonly ScheduleException[],
  read: () => OccurrenceOf<Source>[],
): OccurrenceOf<Source>[] {
  try {
    return read();
  } catch {
    const date = (series.bounds?.localStart ?? series.start).slice(0, 10);
    const exception = exceptions.find((each) => each.date === date);
    return exception?.cancelled ? [] : [occurrenceOn(series, date, exception, series)];
  }
}
