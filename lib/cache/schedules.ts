// Schedules in the cache, with their exceptions and the person's own reminders: how they are stored and indexed.
import { DAY_MS, MINUTE_MS } from '@core/days';
import type { Tombstone } from '@core/fields';
import { isErased, reachOf } from '@core/occurrences';
import { reminderFor, type Reminded } from '@core/reminder';
import type { OwnReminder, ReminderMinutes, Schedule, ScheduleException } from '@core/schedule';
import type { ScheduleChanges } from '@core/sync';
import { selectWithUnsent, type Local } from './outbox';
import type { Sql } from './types';

export type LocalSchedule = Local<Schedule & Reminded> & {
  /** An unsent series carries the exceptions that were made while it waited. */
  exceptions?: ScheduleException[];
};

// One-offs are indexed by the first of these lengths that holds them. Within one length, only those that start at most
// that long before a day can reach it, so each lookup is a short range of the index. The last covers every allowed year.
const SPANS_MS = [1, 8, 64, 512, 120_000].map((days) => days * DAY_MS);

/** The `span` of a series. Its `endMs` is no earlier than the end of its last occurrence. */
export const SERIES_SPAN = -1;

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** The one-offs that touch the time between two instants. It takes `nearValues`. */
export const ONE_OFFS_NEAR = SPANS_MS.map(
  (length, span) =>
    `SELECT json FROM schedules WHERE span = ${span} AND startMs BETWEEN ? - ${length} AND ? AND endMs >= ?`,
).join(' UNION ALL ');

export function nearValues(from: number, to: number): number[] {
  return SPANS_MS.flatMap(() => [from, to, from]);
}

/** The times in the index read an all-day date as UTC, so that they hold in every zone; readers allow for that. */
function rowOf(schedule: Schedule & Reminded, userId: string): unknown[] {
  const { id, spaceId, allDay, done, repeat, bounds } = schedule;
  const [startMs, endMs, json] = [Date.parse(schedule.start), Date.parse(schedule.end), JSON.stringify(schedule)];
  if (repeat) {
    const lastEndMs = bounds?.lastDate
      ? reachOf(bounds.lastDate, bounds.lastDate)[1] + endMs - startMs
      : Number.MAX_SAFE_INTEGER;
    return [id, spaceId, Number(allDay), SERIES_SPAN, startMs, lastEndMs, null, json];
  }
  const span = SPANS_MS.findIndex((length) => endMs - startMs <= length);
  const minutes = done ? null : reminderFor(schedule, userId);
  return [
    id,
    spaceId,
    Number(allDay),
    span,
    startMs,
    endMs,
    minutes === null ? null : startMs - minutes * MINUTE_MS,
    json,
  ];
}

/** It has times only if it was moved, and is `irregular` if it is more than a tick. */
function exceptionRowOf(exception: ScheduleException): unknown[] {
  const { scheduleId, date, spaceId, changes } = exception;
  const moved = [changes.start, changes.end].map((edge) => (edge ? Date.parse(edge) : null));
  return [
    scheduleId,
    date,
    spaceId,
    ...moved,
    Number(exception.cancelled || Object.keys(changes).length > 0),
    JSON.stringify(exception),
  ];
}

export async function replaceRows(sql: Sql, table: string, rows: readonly unknown[][]): Promise<void> {
  if (rows.length === 0) return;
  const columns = rows[0]!.map((_, index) => `value ->> ${index}`).join();
  await sql.run(`REPLACE INTO ${table} SELECT ${columns} FROM json_each(?)`, JSON.stringify(rows));
}

export async function storeSchedules(sql: Sql, items: readonly (Schedule | Tombstone)[]): Promise<void> {
  const latest = [...new Map(items.map((item) => [item.id, item])).values()];
  const gone = latest.filter((item) => item.deleted).map(({ id }) => id);
  if (gone.length > 0) {
    await sql.run(`DELETE FROM schedules WHERE id ${IN_LIST}`, JSON.stringify(gone));
    await sql.run(`DELETE FROM exceptions WHERE scheduleId ${IN_LIST}`, JSON.stringify(gone));
  }
  const standing = latest.filter((item) => !item.deleted);
  if (standing.length === 0) return;
  const chosen = await sql.all<{ scheduleId: string; minutes: ReminderMinutes | null }>(
    `SELECT * FROM own_reminders WHERE scheduleId ${IN_LIST}`,
    JSON.stringify(standing.map(({ id }) => id)),
  );
  const own = new Map(chosen.map(({ scheduleId, minutes }) => [scheduleId, minutes]));
  await replaceRows(
    sql,
    'schedules',
    standing.map((item) => rowOf({ ...item, ownReminderMin: own.get(item.id) }, sql.userId)),
  );
}

async function storeExceptions(sql: Sql, items: readonly ScheduleException[]): Promise<void> {
  const gone = items.filter(isErased).map(({ scheduleId, date }) => [scheduleId, date]);
  if (gone.length > 0) {
    const keys = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';
    await sql.run(`DELETE FROM exceptions WHERE (scheduleId, date) IN (${keys})`, JSON.stringify(gone));
  }
  await replaceRows(sql, 'exceptions', items.filter((item) => !isErased(item)).map(exceptionRowOf));
}

/** A choice can arrive before its schedule and outlive it, so it has a table; the schedule's row holds a copy to read. */
async function storeOwnReminders(sql: Sql, items: readonly OwnReminder[]): Promise<void> {
  if (items.length === 0) return;
  const ids = JSON.stringify(items.map(({ scheduleId }) => scheduleId));
  await sql.run(`DELETE FROM own_reminders WHERE scheduleId ${IN_LIST}`, ids);
  await replaceRows(
    sql,
    'own_reminders',
    items.filter(({ chosen }) => chosen).map(({ scheduleId, reminderMin }) => [scheduleId, reminderMin]),
  );
  const held = await sql.all<{ json: string }>(`SELECT json FROM schedules WHERE id ${IN_LIST}`, ids);
  await storeSchedules(
    sql,
    held.map(({ json }) => JSON.parse(json) as Schedule),
  );
}

export async function storeChanges(
  sql: Sql,
  { items = [], exceptions = [], ownReminders = [] }: ScheduleChanges,
): Promise<void> {
  await storeOwnReminders(sql, ownReminders);
  await storeSchedules(sql, items);
  await storeExceptions(sql, exceptions);
}

export function selectSchedules(sql: Sql, source: string, ...values: (string | number)[]): Promise<LocalSchedule[]> {
  return selectWithUnsent(sql, 'schedule', source, ...values);
}

/** A one-off, or a series as a whole. */
export async function findSchedule(sql: Sql, id: string): Promise<LocalSchedule | null> {
  const found = await selectSchedules(sql, 'SELECT json FROM schedules WHERE id = ?', id);
  return found.find((schedule) => schedule.id === id) ?? null;
}

export async function dropSpaceSchedules(sql: Sql, spaceId: string): Promise<void> {
  for (const table of ['schedules', 'exceptions']) await sql.run(`DELETE FROM ${table} WHERE spaceId = ?`, spaceId);
}

/** The links go too: a link with no schedule means that somebody deleted it, and its phone event would follow. */
export async function dropSchedules(sql: Sql): Promise<void> {
  for (const table of ['schedules', 'exceptions', 'own_reminders', 'phone_links'])
    await sql.run(`DELETE FROM ${table}`);
}
