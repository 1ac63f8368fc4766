// Creates or edits a schedule.
import { ApiError } from '@core/api-error';
import { shiftDay } from '@core/days';
import type { Tombstone } from '@core/fields';
import { contentOf, isSeries, sameContent, type Schedule, type ScheduleInput } from '@core/schedule';
import { repeatBefore } from '@core/series';
import { isReplay, type Write } from '../database/write';
import { addToInboxes } from '../inbox/add';
import { requireRole } from '../spaces/access';
import { resolveConflict } from './conflict';
import { aboutSchedule, addChangeToInboxes, tellOverwritten } from './inbox-items';
import { canSee, findRow, requireMovable, requireWritable, scheduleOf, scheduleSeenBy, type ScheduleRow } from './rows';
import { settleContent, storeVersion, type Edit, type SettledContent } from './versions';

/** An edit made before the series was cut short must not run it on over the series that took its place. */
function keepingCut(
  content: SettledContent,
  { baseUpdatedAt }: ScheduleInput,
  { cutAfter, lastDate }: ScheduleRow,
): SettledContent {
  const { bounds } = content;
  if (!baseUpdatedAt || !cutAfter || baseUpdatedAt > cutAfter || !lastDate || !bounds || !isSeries(content))
    return content;
  const crosses = bounds.localStart.slice(0, 10) <= lastDate && (!bounds.lastDate || bounds.lastDate > lastDate);
  return crosses
    ? { ...content, repeat: repeatBefore(content, shiftDay(lastDate, 1)), bounds: { ...bounds, lastDate } }
    : content;
}

async function contentFor(write: Write, edit: Edit, row?: ScheduleRow): Promise<SettledContent> {
  if (!row || row.deleted) return settleContent(write, edit);
  return keepingCut(await settleContent(write, edit, scheduleOf(row)), edit.input, row);
}

async function storeAndTell(write: Write, edit: Edit, content: SettledContent, row?: ScheduleRow): Promise<Schedule> {
  const { before, after } = await storeVersion(write, edit, content, row);
  await addChangeToInboxes(write, edit.userId, before, after);
  return after.schedule;
}

/** If it refuses the content, it has written nothing. */
export async function storeEdit(write: Write, edit: Edit, row?: ScheduleRow): Promise<Schedule> {
  return storeAndTell(write, edit, await contentFor(write, edit, row), row);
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
    requireMovable(row, userId);
    if (row.spaceId) await requireRole(write.db, userId, row.spaceId, 'editSchedules');
  }
  requireWritable(row);

  const resolution = resolveConflict({ ...row, deleted: row.deleted === 1 }, { ...input, userId }, write.at);
  const content = await contentFor(write, edit, row);
  const differs = row.deleted === 1 || !sameContent(scheduleOf(row), content);
  if (resolution === 'loses') return differs ? lose(row.updatedBy) : undefined;
  await storeAndTell(write, edit, content, row);
  // A deletion that lost has no content to keep; its author is told that the schedule was added.
  if (resolution === 'wins' && differs && !row.deleted) await tellOverwritten(write, userId, row, scheduleOf(row));
}

/** A save with no rule and no names has the digest that it had before schedules could have them. */
export function isRepeatedSave(write: Write, userId: string, id: string, input: ScheduleInput): Promise<boolean> {
  const { repeat, assigneeIds, ...plain } = contentOf(input);
  const content = repeat || assigneeIds.length > 0 ? contentOf(input) : plain;
  return isReplay(write, userId, ['schedule', id, content, input.updatedAt, input.baseUpdatedAt ?? null]);
}

/** Answers with what now stands, as far as the writer may see it. */
export async function saveSchedule(
  write: Write,
  userId: string,
  id: string,
  input: ScheduleInput,
): Promise<Schedule | Tombstone> {
  if (!(await isRepeatedSave(write, userId, id, input))) {
    if (input.spaceId) await requireRole(write.db, userId, input.spaceId, 'editSchedules');
    const row = await findRow(write.db, id);
    if (!row) return storeEdit(write, { id, userId, input });
    await settleEdit(write, { id, userId, input }, row);
  }
  return (await scheduleSeenBy(write.db, userId, id)) ?? { id, deleted: true };
}
