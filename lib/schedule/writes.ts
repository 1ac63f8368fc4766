// Saving, ticking and deleting schedules. A new personal schedule is queued, so it needs no connection; the rest ask
// the server at once and throw when it refuses or cannot be reached.
import { contentOf, sameContent, type Tombstone, type Schedule, type ScheduleContent } from '@core/schedule';
import { findUnsent, type Unsent } from '../cache/outbox';
import { findSchedule, storeSchedules } from '../cache/schedules';
import { recordWrites, type Edit, type Queued } from '../sync/record-writes';
import type { Account } from '../sync/types';

export type ScheduleEdit = Edit<Schedule, ScheduleContent>;

interface QueuedSchedule extends Queued<Schedule> {
  /** The person has touched the tick. Otherwise a retry must leave another device's tick alone. */
  ticked?: true;
}

const { queue, writeNow, versionOf, erase, send } = recordWrites<QueuedSchedule>({
  outbox: 'schedule',
  subject: 'schedules',
  path: '/schedules',
  find: findSchedule,
  store: storeSchedules,
  same: sameContent,
});

async function put(account: Account, id: string, body: object, queued?: QueuedSchedule): Promise<Schedule | Tombstone> {
  const stored = await account.request<Schedule | Tombstone>('PUT', `/schedules/${id}`, body);
  return queued?.ticked && !stored.deleted && stored.done !== queued.done ? putDone(account, id, queued.done) : stored;
}

function putDone(account: Account, id: string, done: boolean): Promise<Schedule> {
  return account.request('PUT', `/schedules/${id}/done`, { done });
}

/** Before a move to a space. Left in the queue, the personal version would undo a move whose answer was lost. */
function flush(account: Account, id: string): Promise<void> {
  return account.write(async () => {
    const item = await findUnsent<QueuedSchedule>(account.cache, id);
    if (!item || item.refusal) return;
    await sendQueuedSchedule(account, item);
    account.invalidate('schedules', 'outbox');
  });
}

/** Gives false when a later change by someone else won; the server has then put this one in the Inbox. */
export async function saveSchedule(account: Account, edit: ScheduleEdit): Promise<boolean> {
  const { id, content, original } = edit;
  if (content.spaceId !== null && original?.unsent) await flush(account, id);
  const queued = (await findUnsent<QueuedSchedule>(account.cache, id))?.body;
  const { base, updatedAt } = await versionOf(account, edit, queued);
  if (content.spaceId === null && (queued || !original)) {
    const blank = { ownerId: account.userId, done: false, doneBy: null, readOnly: false, deleted: false } as const;
    const unlinked = { externalEventId: null, externalCalendarId: null };
    await queue(account, { id, ...blank, ...unlinked, ...queued, ...content, updatedAt, base });
    return true;
  }
  const body = { ...content, updatedAt, baseUpdatedAt: base };
  const winner = await writeNow(account, id, () => put(account, id, body, queued));
  return !winner.deleted && sameContent(winner, content);
}

export async function tickSchedule(account: Account, id: string, done: boolean): Promise<void> {
  const queued = await findUnsent<Schedule>(account.cache, id);
  if (queued) await queue(account, { ...queued.body, done, doneBy: done ? account.userId : null, ticked: true });
  else await writeNow(account, id, () => putDone(account, id, done));
}

export const deleteSchedule = erase;

export function sendQueuedSchedule(account: Account, item: Unsent<QueuedSchedule>): Promise<void> {
  const { id, body } = item;
  const written = { ...contentOf(body), updatedAt: body.updatedAt, baseUpdatedAt: body.base };
  return send(account, item, () => put(account, id, written, body));
}
