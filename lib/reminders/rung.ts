// Reminders that rang belong in the Inbox. The system does not tell a closed app of them, so the cache lists what was
// set: an entry whose time has come has rung, and stays until the server has it.
import { readDocument, writeDocument } from '../cache/documents';
import type { Cache, Sql } from '../cache/types';
import type { LocalNotification } from '../device/ports/notifier';
import type { Account } from '../sync/types';

const KEY = 'armed-reminders';
const MOST_PER_REPORT = 200;

type Armed = Pick<LocalNotification, 'scheduleId' | 'at'>;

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
  const ahead = notifications.filter(({ at }) => at > now).map(({ scheduleId, at }) => ({ scheduleId, at }));
  return changeArmed(cache, (armed) => [...armed.filter(({ at }) => at <= now), ...ahead]);
}

export async function reportRung({ cache, request }: Account): Promise<void> {
  const rung = (await readArmed(cache)).filter(({ at }) => at <= Date.now()).slice(0, MOST_PER_REPORT);
  if (rung.length === 0) return;
  const items = rung.map(({ scheduleId, at }) => ({ scheduleId, rangAt: new Date(at).toISOString() }));
  await request('POST', '/inbox/reminders', { items });
  const wasSent = ({ scheduleId, at }: Armed): boolean =>
    rung.some((sent) => sent.scheduleId === scheduleId && sent.at === at);
  await changeArmed(cache, (armed) => armed.filter((entry) => !wasSent(entry)));
}
