// Saving, ticking and deleting schedules. A new personal schedule is queued, so it needs no connection; the rest ask
// the server at once and throw when it refuses or cannot be reached.
import { isRefusal } from '@core/refusal';
import { contentOf, sameContent, type Gone, type Schedule, type ScheduleContent } from '@core/schedule';
import { enqueue, findUnsent, markSent, type Unsent } from '../cache/outbox';
import { findSchedule, storeSchedules, type LocalSchedule } from '../cache/schedules';
import type { Account } from './types';

export interface ScheduleEdit {
  id: string;
  content: ScheduleContent;
  /** When the person saved. A retry keeps it, which is how the server knows the write again. */
  savedAt: string;
  /** The version that the form opened with; null for a new schedule. */
  original: LocalSchedule | null;
}

interface Queued extends Schedule {
  /** The person has touched the tick. Otherwise a retry must leave another device's tick alone. */
  ticked?: true;
  /** The version first queued. It may have arrived unconfirmed, and been edited elsewhere since. */
  base?: string;
}

async function keepAnswer(account: Account, answer: Schedule | Gone, sent?: Unsent): Promise<void> {
  await account.cache.transaction(async (sql) => {
    await storeSchedules(sql, [answer]);
    if (sent) await markSent(sql, sent);
  });
}

async function queue(account: Account, schedule: Queued, removed = false): Promise<void> {
  await enqueue(account.cache, 'schedule', schedule, removed);
  account.announce('schedules', 'outbox');
  void account.sync();
}

async function put(account: Account, id: string, body: object, queued?: Queued): Promise<Schedule | Gone> {
  const stored = await account.request<Schedule | Gone>('PUT', `/schedules/${id}`, body);
  return queued?.ticked && !stored.deleted && stored.done !== queued.done ? putDone(account, id, queued.done) : stored;
}

function putDone(account: Account, id: string, done: boolean): Promise<Schedule> {
  return account.request('PUT', `/schedules/${id}/done`, { done });
}

async function remove(account: Account, id: string): Promise<Gone> {
  try {
    await account.request('DELETE', `/schedules/${id}`);
  } catch (error) {
    if (!isRefusal(error, 'not_found')) throw error;
  }
  return { id, deleted: true };
}

/** Asks the server in turn, keeps its answer, and takes any queued version off the queue. */
function writeNow(account: Account, id: string, ask: () => Promise<Schedule | Gone>): Promise<Schedule | Gone> {
  return account.write(async () => {
    const queued = await findUnsent(account.cache, id);
    const answer = await ask();
    await keepAnswer(account, answer, queued);
    account.announce('schedules', 'outbox');
    return answer;
  });
}

/** An instant that is after the earlier version's even if the clock was set back between the two. */
function notBefore(savedAt: string, earlier?: Schedule | null): string {
  return earlier && earlier.updatedAt >= savedAt ? new Date(Date.parse(earlier.updatedAt) + 1).toISOString() : savedAt;
}

/** The version that an edit was made on, as far as this device can know what the server calls it. */
async function baseOf(account: Account, { id, original }: ScheduleEdit, queued?: Queued): Promise<string | undefined> {
  if (queued) return queued.base ?? queued.updatedAt;
  if (!original?.unsent) return original?.updatedAt;
  // The form opened before it was confirmed, and the server may have corrected its time.
  const confirmed = await findSchedule(account.cache, id);
  return (confirmed && sameContent(confirmed, original) ? confirmed : original).updatedAt;
}

/** Before a move to a space. Left in the queue, the personal version would undo a move whose answer was lost. */
function flush(account: Account, id: string): Promise<void> {
  return account.write(async () => {
    const item = await findUnsent<Queued>(account.cache, id);
    if (!item || item.refusal) return;
    await sendQueuedSchedule(account, item);
    account.announce('schedules', 'outbox');
  });
}

/** Gives false when a later change by someone else won; the server has then put this one in the Inbox. */
export async function saveSchedule(account: Account, edit: ScheduleEdit): Promise<boolean> {
  const { id, content, savedAt, original } = edit;
  if (content.spaceId !== null && original?.unsent) await flush(account, id);
  const queued = (await findUnsent<Queued>(account.cache, id))?.body;
  const base = await baseOf(account, edit, queued);
  const updatedAt = original && !original.unsent ? savedAt : notBefore(savedAt, queued ?? original);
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

export async function deleteSchedule(account: Account, id: string): Promise<void> {
  const queued = await findUnsent<Schedule>(account.cache, id);
  if (queued) await queue(account, queued.body, true);
  else await writeNow(account, id, () => remove(account, id));
}

export async function sendQueuedSchedule(account: Account, item: Unsent<Queued>): Promise<void> {
  const { id, body } = item;
  const answer = item.removed
    ? await remove(account, id)
    : await put(account, id, { ...contentOf(body), updatedAt: body.updatedAt, baseUpdatedAt: body.base }, body);
  await keepAnswer(account, answer, item);
}
