// Saving, ticking and deleting whole schedules. A new personal one is queued, so it needs no connection; the rest ask
// the server at once and throw when it refuses or cannot be reached.
import type { Tombstone } from '@core/fields';
import { blankException } from '@core/occurrences';
import { contentOf, OCCURRENCE_FIELDS, sameContent, type Schedule, type ScheduleContent } from '@core/schedule';
import { firstDayOf, settledTiming, withoutOccurrence } from '@core/series';
import { findUnsent } from '../cache/outbox';
import { findSchedule, storeSchedules } from '../cache/schedules';
import { recordWrites, type Edit, type Outgoing, type Queued } from '../sync/record-writes';
import type { Account, OutboxSender } from '../sync/types';
import { bodyOf, sendExceptions, type QueuedException } from './exception-writes';

export type ScheduleEdit = Edit<Schedule, ScheduleContent>;

export interface QueuedSchedule extends Queued<Schedule> {
  /** The person has touched the tick. Otherwise a retry must leave another device's tick alone. */
  ticked?: true;
  exceptions?: QueuedException[];
}

const NEW_SCHEDULE = {
  done: false,
  doneBy: null,
  externalEventId: null,
  externalCalendarId: null,
  readOnly: false,
  deleted: false,
} as const;

/** What the server will make of the edit, as far as the screens need it meanwhile. */
export function queuedSchedule(
  userId: string,
  edit: Outgoing<ScheduleContent>,
  queued?: QueuedSchedule,
): QueuedSchedule {
  const schedule = {
    ...NEW_SCHEDULE,
    ownerId: userId,
    ...queued,
    ...edit,
    ...contentOf(edit),
    ...settledTiming(edit, queued),
  };
  if (!schedule.repeat) return { ...schedule, exceptions: undefined };
  // The tick of a one-off goes to its first occurrence.
  const tick = { ...blankException(schedule, firstDayOf(schedule)), done: true, doneBy: userId, ticked: true } as const;
  const carried = schedule.done ? [tick] : (schedule.exceptions ?? []);
  const dropped = withoutOccurrence(schedule, carried);
  const exceptions = carried
    .filter((each) => !dropped.includes(each))
    .map((each) => ({ ...each, scheduleId: edit.id }));
  return { ...schedule, done: false, doneBy: null, ticked: undefined, exceptions };
}

const schedules = recordWrites<QueuedSchedule, ScheduleContent>({
  outbox: 'schedule',
  subject: 'schedules',
  path: '/schedules',
  fields: [['spaceId'], ['repeat'], ...OCCURRENCE_FIELDS],
  find: findSchedule,
  store: storeSchedules,
  // The server may store another name for the same zone.
  same: (a, b) => a.repeat?.rule === b.repeat?.rule && sameContent({ ...a, repeat: null }, { ...b, repeat: null }),
  toQueued: ({ userId }, edit, queued) => (edit.spaceId === null ? queuedSchedule(userId, edit, queued) : null),
  async put(account, edit, queued) {
    const stored = await account.request<Schedule | Tombstone>('PUT', `/schedules/${edit.id}`, bodyOf(edit));
    if (queued?.exceptions && !stored.deleted) await sendExceptions(account, stored, queued.exceptions);
    const tickIsOwed = queued?.ticked && !stored.deleted && !stored.repeat && stored.done !== queued.done;
    return tickIsOwed ? putDone(account, edit.id, queued.done) : stored;
  },
});

function putDone(account: Account, id: string, done: boolean): Promise<Schedule> {
  return account.request('PUT', `/schedules/${id}/done`, { done });
}

/** Sends the schedule now if it is still queued. */
export function flushSchedule(account: Account, id: string): Promise<void> {
  return account.exclusive(id, async () => {
    const item = await findUnsent<QueuedSchedule>(account.cache, id);
    if (!item || item.refusal) return;
    await schedules.send(account, item);
    account.invalidate('schedules', 'outbox');
  });
}

/** Gives false when a later change by someone else won; the server has then put this one in the Inbox. */
export async function saveSchedule(account: Account, edit: ScheduleEdit): Promise<boolean> {
  // Left in the queue, the personal version would undo a move whose answer was lost.
  if (edit.content.spaceId !== null && edit.original?.unsent) await flushSchedule(account, edit.id);
  return schedules.save(account, edit);
}

export async function tickSchedule(account: Account, id: string, done: boolean): Promise<void> {
  const tick = { done, doneBy: done ? account.userId : null, ticked: true } as const;
  if (await schedules.amend(account, id, (queued) => ({ ...queued, ...tick }))) return;
  await schedules.writeNow(account, id, { key: `tick ${id}`, input: done, send: () => putDone(account, id, done) });
}

export const { erase: deleteSchedule, queue: queueSchedule, amend: amendQueuedSchedule } = schedules;

export const scheduleSender: OutboxSender = schedules;
