// Saving, ticking and deleting schedules. A new personal schedule is queued, so it needs no connection; the rest ask
// the server at once and throw when it refuses or cannot be reached.
import type { Tombstone } from '@core/fields';
import { contentOf, sameContent, type Schedule, type ScheduleContent } from '@core/schedule';
import { findUnsent } from '../cache/outbox';
import { findSchedule, storeSchedules } from '../cache/schedules';
import { recordWrites, type Edit, type Queued } from '../sync/record-writes';
import type { Account, OutboxSender } from '../sync/types';

export type ScheduleEdit = Edit<Schedule, ScheduleContent>;

interface QueuedSchedule extends Queued<Schedule> {
  /** The person has touched the tick. Otherwise a retry must leave another device's tick alone. */
  ticked?: true;
}

const NEW_SCHEDULE = {
  done: false,
  doneBy: null,
  externalEventId: null,
  externalCalendarId: null,
  readOnly: false,
  deleted: false,
} as const;

const schedules = recordWrites<QueuedSchedule, ScheduleContent>({
  outbox: 'schedule',
  subject: 'schedules',
  path: '/schedules',
  fields: [['spaceId'], ['title'], ['start', 'end', 'allDay'], ['reminderMin'], ['memo']],
  find: findSchedule,
  store: storeSchedules,
  same: sameContent,
  toQueued: ({ userId }, edit, queued) =>
    edit.spaceId === null ? { ...NEW_SCHEDULE, ownerId: userId, ...queued, ...edit } : null,
  async put(account, edit, queued) {
    const body = { ...contentOf(edit), updatedAt: edit.updatedAt, baseUpdatedAt: edit.base };
    const stored = await account.request<Schedule | Tombstone>('PUT', `/schedules/${edit.id}`, body);
    const tickIsOwed = queued?.ticked && !stored.deleted && stored.done !== queued.done;
    return tickIsOwed ? putDone(account, edit.id, queued.done) : stored;
  },
});

function putDone(account: Account, id: string, done: boolean): Promise<Schedule> {
  return account.request('PUT', `/schedules/${id}/done`, { done });
}

/** Before a move to a space. Left in the queue, the personal version would undo a move whose answer was lost. */
function flush(account: Account, id: string): Promise<void> {
  return account.exclusive(id, async () => {
    const item = await findUnsent<QueuedSchedule>(account.cache, id);
    if (!item || item.refusal) return;
    await schedules.send(account, item);
    account.invalidate('schedules', 'outbox');
  });
}

/** Gives false when a later change by someone else won; the server has then put this one in the Inbox. */
export async function saveSchedule(account: Account, edit: ScheduleEdit): Promise<boolean> {
  if (edit.content.spaceId !== null && edit.original?.unsent) await flush(account, edit.id);
  return schedules.save(account, edit);
}

export async function tickSchedule(account: Account, id: string, done: boolean): Promise<void> {
  const queued = await findUnsent<Schedule>(account.cache, id);
  if (queued)
    await schedules.queue(account, { ...queued.body, done, doneBy: done ? account.userId : null, ticked: true });
  else
    await schedules.writeNow(account, id, { key: `tick ${id}`, input: done, send: () => putDone(account, id, done) });
}

export const deleteSchedule = schedules.erase;

export const scheduleSender: OutboxSender = schedules;
