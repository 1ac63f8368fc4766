// Ticking and deleting a schedule.
import { ApiError } from '@core/api-error';
import type { Schedule } from '@core/schedule';
import { flag } from '../database/flag';
import type { Write } from '../database/write';
import { addToInboxes } from '../inbox/add';
import { advanceFeed, leaveFeed } from '../sync/feeds';
import { aboutSchedule, addChangeToInboxes } from './inbox-items';
import { nextVersion, requireRow, requireWritable, scheduleOf, type ScheduleRow } from './rows';

/** Leaves `updatedAt` alone, so that a tick never conflicts with an edit. */
export async function tickSchedule(write: Write, userId: string, id: string, done: boolean): Promise<Schedule> {
  const row = await requireRow(write.db, userId, id, 'tickSchedules');
  if (row.deleted) throw new ApiError('not_found');
  if (row.done === flag(done)) return scheduleOf(row);

  const { rev, readerIds } = await advanceFeed(write, row);
  const tick = { done: flag(done), doneBy: done ? userId : null, rev };
  await write.db.updateTable('schedules').set(tick).where('id', '=', id).execute();
  const schedule = scheduleOf({ ...row, ...tick });
  const others = readerIds.filter((readerId) => readerId !== userId);
  if (done) await addToInboxes(write, others, aboutSchedule('schedule_done', id, schedule, userId));
  return schedule;
}

export async function eraseSchedule(write: Write, userId: string, id: string): Promise<void> {
  const row = await requireRow(write.db, userId, id, 'editSchedules');
  if (row.deleted) return;
  requireWritable(row);
  await emptyRow(write, userId, row);
}

/** The row stays, emptied of what was written, so that a late edit can be judged against the deletion. */
export async function emptyRow(
  write: Write,
  userId: string,
  row: ScheduleRow,
  columns?: Partial<ScheduleRow>,
): Promise<void> {
  const readerIds = await leaveFeed(write, row);
  await write.db
    .updateTable('schedules')
    .set({ title: '', memo: '', start: '', end: '', deleted: 1, rev: null, ...columns })
    .set({ updatedAt: nextVersion(row, write.at), updatedBy: userId })
    .where('id', '=', row.id)
    .execute();
  await addChangeToInboxes(write, userId, { schedule: scheduleOf(row), readerIds }, undefined);
}
