// Schedules in the cache. Reading some days costs what those days hold, whatever the size of the history.
import { DAY_MS, groupByDay, MINUTE_MS } from '@core/days';
import type { Tombstone } from '@core/fields';
import type { Schedule } from '@core/schedule';
import { selectWithUnsent, type Local } from './outbox';
import type { Sql } from './types';

export type LocalSchedule = Local<Schedule>;

// Schedules are indexed by the first of these lengths that holds them. Within one length, only those that start at most
// that long before a day can reach it, so each lookup is a short range of the index. The last covers every allowed year.
const SPANS_MS = [1, 8, 64, 512, 120_000].map((days) => days * DAY_MS);

/** The times in the index read an all-day date as UTC, so that they hold in every zone; readers allow for that. */
function rowOf(schedule: Schedule): unknown[] {
  const { id, spaceId, allDay, reminderMin, done } = schedule;
  const [startMs, endMs] = [Date.parse(schedule.start), Date.parse(schedule.end)];
  const span = SPANS_MS.findIndex((length) => endMs - startMs <= length);
  const ringMs = reminderMin === null || done ? null : startMs - reminderMin * MINUTE_MS;
  return [id, spaceId, Number(allDay), span, startMs, endMs, ringMs, JSON.stringify(schedule)];
}

export async function storeSchedules(sql: Sql, items: readonly (Schedule | Tombstone)[]): Promise<void> {
  const latest = [...new Map(items.map((item) => [item.id, item])).values()];
  const gone = latest.filter((item) => item.deleted).map(({ id }) => id);
  const rows = latest.filter((item) => !item.deleted).map(rowOf);
  if (gone.length > 0) {
    await sql.run('DELETE FROM schedules WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(gone));
  }
  if (rows.length > 0) {
    const columns = rows[0]!.map((_, index) => `value ->> ${index}`).join();
    await sql.run(`REPLACE INTO schedules SELECT ${columns} FROM json_each(?)`, JSON.stringify(rows));
  }
}

export function selectSchedules(sql: Sql, source: string, ...values: (string | number)[]): Promise<LocalSchedule[]> {
  return selectWithUnsent(sql, 'schedule', source, ...values);
}

export async function findSchedule(sql: Sql, id: string): Promise<LocalSchedule | null> {
  const found = await selectSchedules(sql, 'SELECT json FROM schedules WHERE id = ?', id);
  return found.find((schedule) => schedule.id === id) ?? null;
}

const NEAR = SPANS_MS.map(
  (length, span) =>
    `SELECT json FROM schedules WHERE span = ${span} AND startMs BETWEEN ? - ${length} AND ? AND endMs >= ?`,
).join(' UNION ALL ');

/** Every schedule that touches the days from `first` to `last` in any zone, and a few close by. */
export function schedulesNear(sql: Sql, first: string, last: string): Promise<LocalSchedule[]> {
  const [from, to] = [Date.parse(first) - DAY_MS, Date.parse(last) + 2 * DAY_MS];
  return selectSchedules(sql, NEAR, ...SPANS_MS.flatMap(() => [from, to, from]));
}

export async function schedulesByDay(sql: Sql, days: readonly string[]): Promise<Record<string, LocalSchedule[]>> {
  return groupByDay(await schedulesNear(sql, days[0]!, days[days.length - 1]!), days);
}

/** The links go too: a link with no schedule means that somebody deleted it, and its phone event would follow. */
export async function dropSchedules(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM schedules');
  await sql.run('DELETE FROM phone_links');
}
