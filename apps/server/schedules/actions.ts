// Ticking and deleting a schedule.
import { ApiError } from '@core/api-error';
import type { Schedule } from '@core/schedule';
import { flag } from '../database/flag';
import type { Write } from '../database/write';
import { advanceFeed, leaveFeed } from '../sync/feeds';
import { BLANK_SCHEDULE } from './erase';
import { BLANK_EXCEPTION } from './exceptions';
import { addChangeToInboxes, addTickToInboxes } from './inbox-items';
import { nextVersion, requireRow, requireWritable, scheduleOf, type ScheduleRow } from './rows';

/** Leaves `updatedAt` alone, so that a tick never conflicts with an edit. */
export async function tickSchedule(write: Write, userId: string, id: string, done: boolean): Promise<Schedule> {
  const row = await requireRow(write.db, userId, id, 'tickSchedules');
  if (row.deleted) throw new ApiError('not_found');
  if (row.rule) {
    const message = 'date is required: a series is ticked at /schedules/{id}/occurrences/{date}/done';
    throw new ApiError('invalid_input', { field: 'date', problem: 'required', message });
  }
  if (row.done === flag(done)) return scheduleOf(row);

  const { rev, readerIds } = await advanceFeed(write, row);
  const tick = { done: flag(done), doneBy: done ? userId : null, rev };
  await write.db.updateTable('schedules').set(tick).where('id', '=', id).execute();
  const schedule = scheduleOf({ ...row, ...tick });
  if (done) await addTickToInboxes(write, userId, { schedule, readerIds });
  return schedule;
}

export async function eraseSchedule(write: Write, userId: string, id: string): Promise<void> {
  const row = await requireRow(write.db, userId, id, 'editSchedules');
  if (row.deleted) return;
  requireWritable(row);
  await emptyRow(write, userId, row);
}

/** The row stays, emptied of what was written, so that a late edit can be judged against the deletion. Gives who saw it. */
export async function blankRow(
  write: Write,
  userId: string,
  row: ScheduleRow,
  columns?: Partial<ScheduleRow>,
): Promise<string[]> {
  const version = { updatedAt: nextVersion(row, write.at), updatedBy: userId };
  await write.db
    .updateTable('schedules')
    .set({ ...BLANK_SCHEDULE, ...columns, ...version })
    .where('id', '=', row.id)
    .execute();
  if (row.rule) {
    await write.db
      .updateTable('schedule_exceptions')
      .set({ ...BLANK_EXCEPTION, rev: null })
      .where('scheduleId', '=', row.id)
      .execute();
  }
  return leaveFeed(write, row);
}

export async function emptyRow(
  write: Write,
  userId: string,
  row: ScheduleRow,
  columns?: Partial<ScheduleRow>,
): Promise<void> {
  const readerIds = await blankRow(write, userId, row, columns);
  await addChangeToInboxes(write, userId, { schedule: scheduleOf(row), readerIds }, undefined);
}
