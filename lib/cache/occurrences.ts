// Reads occurrences from the cache. Reading some days costs what those days hold, whatever the size of the history.
import { daysTouched, localDayOf, shiftDay } from '@core/days';
import {
  expand,
  occurrencesOn,
  orFirstAlone,
  reachOf,
  soleOccurrence,
  ZONE_MARGIN_DAYS,
  type OccurrenceOf,
} from '@core/occurrences';
import { occurrenceKey, parseOccurrenceKey, type ScheduleException } from '@core/schedule';
import { nextDates, occursOn, previousDates } from '@core/series';
import { selectWithUnsent } from './outbox';
import { findSchedule, IN_LIST, nearValues, ONE_OFFS_NEAR, SERIES_SPAN, type LocalSchedule } from './schedules';
import type { Sql } from './types';

export type LocalOccurrence = OccurrenceOf<LocalSchedule>;

interface Found {
  schedules: LocalSchedule[];
  exceptions: ScheduleException[];
}

/** Runs a `SELECT json …` over schedules and exceptions at once, and lays whatever is unsent over both. */
async function select(sql: Sql, source: string, ...values: (string | number)[]): Promise<Found> {
  const rows = await selectWithUnsent<LocalSchedule | ScheduleException>(sql, 'schedule', source, ...values);
  const schedules = rows.filter((row) => 'id' in row);
  const all = [...rows.filter((row) => 'scheduleId' in row), ...schedules.flatMap((row) => row.exceptions ?? [])];
  const latest = new Map(all.map((exception) => [occurrenceKey(exception.scheduleId, exception.date), exception]));
  return { schedules, exceptions: [...latest.values()] };
}

const LENGTH_IN_DAYS = `julianday(series.json ->> 'end') - julianday(series.json ->> 'start')`;

// The series that run through some days or have an occurrence moved into them, and the exceptions that bear on those days.
const SERIES_NEAR = `
  WITH moved AS (SELECT scheduleId, json FROM exceptions WHERE endMs >= ? AND startMs <= ?),
    series AS (
      SELECT id, json FROM schedules INDEXED BY series_by_end WHERE span = ${SERIES_SPAN} AND endMs >= ? AND startMs <= ?
      UNION SELECT id, json FROM schedules WHERE id IN (SELECT scheduleId FROM moved) AND +span = ${SERIES_SPAN})
  SELECT json FROM series UNION ALL SELECT json FROM moved
  UNION ALL SELECT exceptions.json FROM series CROSS JOIN exceptions
    ON scheduleId = series.id AND date BETWEEN date(julianday(?) - (${LENGTH_IN_DAYS})) AND ?`;

function seriesValues(first: string, last: string): (string | number)[] {
  const reach = reachOf(first, last);
  return [...reach, ...reach, shiftDay(first, -ZONE_MARGIN_DAYS), shiftDay(last, ZONE_MARGIN_DAYS)];
}

/** Every occurrence that touches the days from `first` to `last` in any zone, and a few others, in no order. */
export async function occurrencesNear(sql: Sql, first: string, last: string): Promise<LocalOccurrence[]> {
  const values = [...seriesValues(first, last), ...nearValues(...reachOf(first, last))];
  const { schedules, exceptions } = await select(sql, `${SERIES_NEAR} UNION ALL ${ONE_OFFS_NEAR}`, ...values);
  return expand(schedules, exceptions, first, last);
}

/** What `expand` needs for those days, without the one-offs. */
export async function seriesNear(sql: Sql, first: string, last: string): Promise<Found> {
  const { schedules, exceptions } = await select(sql, SERIES_NEAR, ...seriesValues(first, last));
  return { schedules: schedules.filter(({ repeat }) => repeat), exceptions };
}

function ofSeries(exceptions: readonly ScheduleException[], id: string): ScheduleException[] {
  return exceptions.filter(({ scheduleId }) => scheduleId === id);
}

/** Those of the keys that still name an occurrence. The bare id of a series names none. */
export async function findOccurrences(sql: Sql, keys: readonly string[]): Promise<LocalOccurrence[]> {
  const refs = [...new Set(keys)].map(parseOccurrenceKey);
  const { schedules, exceptions } = await select(
    sql,
    `SELECT json FROM schedules WHERE id ${IN_LIST} UNION ALL SELECT json FROM exceptions
     WHERE (scheduleId, date) IN (SELECT value ->> 'id', value ->> 'date' FROM json_each(?))`,
    JSON.stringify(refs.map(({ id }) => id)),
    JSON.stringify(refs),
  );
  const byId = new Map(schedules.map((schedule) => [schedule.id, schedule]));
  const byKey = new Map(
    exceptions.map((exception) => [occurrenceKey(exception.scheduleId, exception.date), [exception]]),
  );
  return refs.flatMap(({ id, date }) => {
    const schedule = byId.get(id);
    if (!schedule || Boolean(schedule.repeat) !== Boolean(date)) return [];
    if (!date) return soleOccurrence(schedule);
    const own = byKey.get(occurrenceKey(id, date)) ?? [];
    const read = (): LocalOccurrence[] => occurrencesOn(schedule, occursOn(schedule, date) ? [date] : [], own);
    return orFirstAlone(schedule, own, read).filter((found) => found.date === date);
  });
}

function nextElseLast(
  series: LocalSchedule,
  exceptions: readonly ScheduleException[],
  today: string,
): LocalOccurrence[] {
  // Enough dates on each side that one is left, however many were cancelled or moved.
  const irregular = exceptions.filter(({ cancelled, changes }) => cancelled || changes.start);
  const moved = irregular.filter(({ date, cancelled }) => !cancelled && occursOn(series, date)).map(({ date }) => date);
  const from = shiftDay(today, -ZONE_MARGIN_DAYS);
  const dates = [
    ...previousDates(series, irregular.length + 1, shiftDay(from, -1)),
    ...nextDates(series, irregular.length + 1 + 2 * ZONE_MARGIN_DAYS, from),
  ];
  const near = occurrencesOn(series, [...new Set([...dates, ...moved])], exceptions).sort((a, b) =>
    a.start < b.start ? -1 : 1,
  );
  const next = near.find((each) => daysTouched(each).last >= today);
  return next ? [next] : near.slice(-1);
}

/** Each one-off, and of each series today's or the next occurrence, or else the last. */
export async function currentOccurrences(sql: Sql, schedules: readonly LocalSchedule[]): Promise<LocalOccurrence[]> {
  const series = schedules.filter(({ repeat }) => repeat);
  if (series.length === 0) return schedules.map(soleOccurrence);
  const irregular = `SELECT json FROM exceptions WHERE scheduleId ${IN_LIST} AND irregular = 1`;
  const { exceptions } = await select(sql, irregular, JSON.stringify(series.map(({ id }) => id)));
  const today = localDayOf(Date.now());
  const chosen = series.flatMap((each) => {
    const own = ofSeries(exceptions, each.id);
    return orFirstAlone(each, own, () => nextElseLast(each, own, today));
  });
  // Read again by key, now with their ticks.
  const byId = new Map(
    (
      await findOccurrences(
        sql,
        chosen.map(({ key }) => key),
      )
    ).map((found) => [found.id, found]),
  );
  return schedules.flatMap((schedule) => (schedule.repeat ? (byId.get(schedule.id) ?? []) : soleOccurrence(schedule)));
}

/** Null when it is gone or cancelled. With no date, a series gives its current occurrence; a one-off ignores the date. */
export async function findOccurrence(sql: Sql, id: string, date?: string | null): Promise<LocalOccurrence | null> {
  const schedule = await findSchedule(sql, id);
  if (!schedule) return null;
  const [found] = await (schedule.repeat && date
    ? findOccurrences(sql, [occurrenceKey(id, date)])
    : currentOccurrences(sql, [schedule]));
  return found ?? null;
}

/** The occurrences that have a title or memo of their own. */
export async function editedOccurrences(sql: Sql): Promise<LocalOccurrence[]> {
  const { exceptions } = await select(sql, 'SELECT json FROM exceptions WHERE irregular = 1');
  const reworded = exceptions.filter(({ changes }) => 'title' in changes || 'memo' in changes);
  return findOccurrences(
    sql,
    reworded.map(({ scheduleId, date }) => occurrenceKey(scheduleId, date)),
  );
}

/** The exceptions of one series between two dates. */
export async function exceptionsOf(sql: Sql, id: string, from = '', to = '9999'): Promise<ScheduleException[]> {
  const { exceptions } = await select(
    sql,
    'SELECT json FROM exceptions WHERE scheduleId = ? AND date BETWEEN ? AND ?',
    id,
    from,
    to,
  );
  return ofSeries(exceptions, id).filter(({ date }) => from <= date && date <= to);
}
