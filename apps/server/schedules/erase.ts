// What is erased of schedules when one is deleted, or a whole space or account.
import { ROWS_PER_STEP, type Step } from '../database/steps';
import { clearing, deleting } from '../erasure/batches';
import { columnsOf } from './rows';

/** Everything that a person wrote in a schedule, emptied. */
export const BLANK_SCHEDULE = {
  ...columnsOf({
    title: '',
    memo: '',
    start: '',
    end: '',
    allDay: false,
    reminderMin: null,
    repeat: null,
    assigneeIds: [],
  }),
  cutAfter: null,
  deleted: 1,
  rev: null,
} as const;

/** One that came from another feed stays as a blank row, since that feed may still owe a device word of its leaving. */
function orphaning(feedId: string): Step {
  return async ({ db }) => {
    const batch = db
      .selectFrom('schedules as held')
      .select('id')
      .where('feedId', '=', feedId)
      .where((eb) => eb.exists(eb.selectFrom('schedule_exits').select('rev').whereRef('scheduleId', '=', 'held.id')))
      .limit(ROWS_PER_STEP);
    const { numUpdatedRows } = await db
      .updateTable('schedules')
      .set({
        ...BLANK_SCHEDULE,
        feedId: '',
        spaceId: null,
        ownerId: null,
        externalEventId: null,
        externalCalendarId: null,
      })
      .where('id', 'in', batch)
      .executeTakeFirstOrThrow();
    return numUpdatedRows;
  };
}

/** For the feed of a deleted space or person. */
export function feedErasure(feedId: string): Step[] {
  return [
    deleting('muted_spaces', 'spaceId', feedId, ['userId', 'spaceId']),
    deleting('schedule_exceptions', 'feedId', feedId, ['scheduleId', 'date']),
    deleting('schedule_exits', 'feedId', feedId, ['scheduleId', 'feedId']),
    orphaning(feedId),
    deleting('schedules', 'feedId', feedId),
  ];
}

/** Takes a deleted person out of the schedules that stay in their spaces. */
export function authorErasure(userId: string): Step[] {
  return [
    deleting('own_reminders', 'userId', userId, ['scheduleId', 'userId']),
    ...(['ownerId', 'updatedBy', 'doneBy'] as const).map((column) => clearing('schedules', column, userId)),
    ...(['updatedBy', 'doneBy'] as const).map((column) =>
      clearing('schedule_exceptions', column, userId, ['scheduleId', 'date']),
    ),
  ];
}
