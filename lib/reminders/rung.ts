// Reminders that rang belong in the Inbox. The system does not tell a closed app of them, so the cache lists what was
// set: an entry whose time has come has rung, and stays until the server has it.
import { readDocument, writeDocument } from '../cache/documents';
import type { Cache, Sql } from '../cache/types';
import type { LocalNotification } from '../device/ports/notifier';
import type { Account } from '../sync/types';
import { stillDue, type ReminderTarget } from './upcoming';

const KEY = 'armed-reminders';
const MOST_PER_REPORT = 200;

interface Armed extends ReminderTarget {
  /** The app saw it ring. */
  delivered?: true;
}

const isSame = (a: ReminderTarget, b: ReminderTarget): boolean =>
  a.scheduleId === b.scheduleId && a.date === b.date && a.at === b.at;

async function readArmed(sql: Sql): Promise<Armed[]> {
  return (await readDocument<Armed[]>(sql, KEY)) ?? [];
}

function changeArmed(cache: Cache, change: (armed: Armed[]) => Armed[]): Promise<void> {
  return cache.transaction(async (sql) => {
    const before = await readArmed(sql);
    const after = change(before);
    if (JSON.stringify(after) !== JSON.stringify(before)) await writeDocument(sql, KEY, after);
  });
}

export function recordArmed(cache: Cache, notifications: LocalNotification[], now: number): Promise<void> {
  const ahead = notifications
    .filter(({ scheduleId, at }) => scheduleId && at > now)
    .map(({ scheduleId, date, at }) => ({ scheduleId, date, at }));
  return changeArmed(cache, (armed) => [...armed.filter(({ at }) => at <= now), ...ahead]);
}

export function recordDelivered(cache: Cache, reminder: ReminderTarget): Promise<void> {
  return changeArmed(cache, (armed) =>
    armed.map((entry) => (isSame(entry, reminder) ? { ...entry, delivered: true } : entry)),
  );
}

/** Runs after a fetch, so that one that came due unseen is left out if its schedule was ticked or moved meanwhile. */
export async function reportRung(account: Account): Promise<void> {
  const due = (await readArmed(account.cache)).filter(({ at }) => at <= Date.now()).slice(0, MOST_PER_REPORT);
  if (due.length === 0) return;
  const stands = await Promise.all(due.map(async (entry) => entry.delivered ?? stillDue(account, entry)));
  const items = due
    .filter((_, index) => stands[index])
    .map(({ scheduleId, date, at }) => ({ scheduleId, date, rangAt: new Date(at).toISOString() }));
  if (items.length > 0) await account.request('POST', '/inbox/reminders', { items });
  await changeArmed(account.cache, (armed) => armed.filter((entry) => !due.some((sent) => isSame(sent, entry))));
}
