// Creates or edits a schedule.
import { ApiError } from '@core/api-error';
import type { Tombstone } from '@core/fields';
import { contentOf, sameContent, type Schedule, type ScheduleInput } from '@core/schedule';
import { flag } from '../database/flag';
import { isReplay, type Write } from '../database/write';
import { addToInboxes } from '../inbox/add';
import { requireRole } from '../spaces/access';
import { advanceFeed, leaveFeed } from '../sync/feeds';
import { resolveConflict, noLaterThan } from './conflict';
import { aboutSchedule, addChangeToInboxes } from './inbox-items';
import { canSee, findRow, nextVersion, requireWritable, scheduleOf, scheduleSeenBy, type ScheduleRow } from './rows';

interface Edit {
  id: string;
  userId: string;
  input: ScheduleInput;
  /** What an import sets beside the content. */
  columns?: Partial<ScheduleRow>;
}

export async function storeEdit(
  write: Write,
  { id, userId, input, columns }: Edit,
  row?: ScheduleRow,
): Promise<Schedule> {
  const current = row && !row.deleted ? scheduleOf(row) : undefined;
  const feedId = input.spaceId ?? userId;
  const formerReaderIds = current && row && row.feedId !== feedId ? await leaveFeed(write, row) : undefined;
  const { rev, readerIds } = await advanceFeed(write, { feedId, spaceId: input.spaceId });
  const { repeat, assigneeIds, ...plain } = contentOf(input);
  const version = {
    ...columns,
    ...plain,
    allDay: flag(input.allDay),
    updatedAt: nextVersion(row, noLaterThan(write.at, input.updatedAt)),
    updatedBy: current && sameContent(current, input) ? row?.updatedBy : userId,
    deleted: flag(false),
    feedId,
    rev,
  };
  const stored = row
    ? write.db.updateTable('schedules').set(version).where('id', '=', id).returningAll()
    : write.db
        .insertInto('schedules')
        .values({ ...version, id, ownerId: userId })
        .returningAll();
  const schedule = scheduleOf(await stored.executeTakeFirstOrThrow());
  const before = current && { schedule: current, readerIds: formerReaderIds ?? readerIds };
  await addChangeToInboxes(write, userId, before, { schedule, readerIds });
  return schedule;
}

/** The edit was made in a space from which the schedule's creator has since taken it. */
async function missedAMove(write: Write, { id, userId, input }: Edit, row: ScheduleRow): Promise<boolean> {
  if (row.ownerId === userId || row.spaceId === input.spaceId || input.baseUpdatedAt === row.updatedAt) return false;
  const exit = await write.db
    .selectFrom('schedule_exits')
    .select('rev')
    .where('scheduleId', '=', id)
    .where('feedId', '=', input.spaceId ?? userId)
    .executeTakeFirst();
  return exit !== undefined;
}

/** Stores the edit if it wins, and tells the losing side of a conflict. */
async function settleEdit(write: Write, edit: Edit, row: ScheduleRow): Promise<void> {
  const { id, userId, input } = edit;
  const lose = (winnerId: string | null): Promise<void> =>
    addToInboxes(write, [userId], aboutSchedule('edit_lost', id, contentOf(input), winnerId));
  if (await missedAMove(write, edit, row)) return lose(row.ownerId);

  if (!(await canSee(write.db, userId, row))) throw new ApiError('not_found');
  if (row.spaceId !== input.spaceId) {
    if (row.ownerId !== userId) throw new ApiError('not_allowed', { message: 'Only its creator can move a schedule' });
    if (row.spaceId) await requireRole(write.db, userId, row.spaceId, 'editSchedules');
  }
  requireWritable(row);

  const resolution = resolveConflict({ ...row, deleted: row.deleted === 1 }, { ...input, userId }, write.at);
  const differs = row.deleted === 1 || !sameContent(scheduleOf(row), input);
  if (resolution === 'loses') return differs ? lose(row.updatedBy) : undefined;
  await storeEdit(write, edit, row);
  // A deletion that lost has no content to keep; its author is told that the schedule was added.
  const overwrote = resolution === 'wins' && differs && !row.deleted;
  if (overwrote && row.updatedBy && (await canSee(write.db, row.updatedBy, row))) {
    await addToInboxes(write, [row.updatedBy], aboutSchedule('edit_lost', id, scheduleOf(row), userId));
  }
}

/** Answers with what now stands, as far as the writer may see it. */
export async function saveSchedule(
  write: Write,
  userId: string,
  id: string,
  input: ScheduleInput,
): Promise<Schedule | Tombstone> {
  const { repeat, assigneeIds, ...plain } = contentOf(input);
  const parts = ['schedule', id, plain, input.updatedAt, input.baseUpdatedAt ?? null];
  if (!(await isReplay(write, userId, parts))) {
    if (input.spaceId) await requireRole(write.db, userId, input.spaceId, 'editSchedules');
    const row = await findRow(write.db, id);
    if (!row) return storeEdit(write, { id, userId, input });
    await settleEdit(write, { id, userId, input }, row);
  }
  return (await scheduleSeenBy(write.db, userId, id)) ?? { id, deleted: true };
}
