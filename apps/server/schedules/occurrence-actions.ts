// Changing, cancelling and ticking one occurrence. Each has its own version, so changes to different ones never conflict.
import { ApiError } from '@core/api-error';
import { changesBetween, occurrenceOn } from '@core/occurrences';
import { contentOf, sameContent, type OccurrenceAnswer, type ScheduleInput } from '@core/schedule';
import { flag } from '../database/flag';
import { isReplay, type Write } from '../database/write';
import { addToInboxes } from '../inbox/add';
import { settleAssignees } from './assignees';
import { noLaterThan, resolveConflict, type Resolution } from './conflict';
import { BLANK_EXCEPTION, exceptionOf, storeExceptions, type ExceptionState } from './exceptions';
import { aboutSchedule, addChangeToInboxes, addTickToInboxes, tellOverwritten } from './inbox-items';
import { requireOccurrence, type StoredOccurrence } from './occurrences';
import { nextVersion, requireWritable } from './rows';

export interface OccurrenceParams {
  id: string;
  date: string;
}

function answerWith({ series }: StoredOccurrence, state: ExceptionState): OccurrenceAnswer {
  const exception = exceptionOf({ ...state, scheduleId: series.id, spaceId: series.spaceId });
  return state.cancelled
    ? { id: series.id, deleted: true, exception }
    : { ...occurrenceOn(series, state.date, exception), exception };
}

/** An occurrence's `updatedAt` is the later of its own and the series', so a later base has seen the exception too. */
function resolve(
  { updatedAt, updatedBy, cancelled }: ExceptionState,
  input: ScheduleInput,
  userId: string,
  now: string,
): Resolution {
  if (!updatedAt || (!cancelled && input.baseUpdatedAt && input.baseUpdatedAt >= updatedAt)) return 'follows';
  return resolveConflict({ updatedAt, updatedBy, deleted: cancelled === 1 }, { ...input, userId }, now);
}

/** The input's space and rule are the series' concern, and are ignored. */
export async function saveOccurrence(
  write: Write,
  userId: string,
  { id, date }: OccurrenceParams,
  input: ScheduleInput,
): Promise<OccurrenceAnswer> {
  const found = await requireOccurrence(write.db, userId, id, date, 'editSchedules');
  const { row, series, state, occurrence } = found;
  requireWritable(row);
  const parts = ['occurrence', id, date, contentOf(input), input.updatedAt, input.baseUpdatedAt ?? null];
  if (await isReplay(write, userId, parts)) return answerWith(found, state);

  const assigneeIds = await settleAssignees(write.db, row, input.assigneeIds, occurrence.assigneeIds);
  const usual = occurrenceOn(series, date);
  const changes = changesBetween(usual, contentOf({ ...input, assigneeIds }));
  const edited = { ...usual, ...changes };
  const resolution = resolve(state, input, userId, write.at);
  const differs = state.cancelled === 1 || !sameContent(occurrence, edited);
  if (resolution === 'loses' && differs)
    await addToInboxes(write, [userId], aboutSchedule('edit_lost', id, edited, state.updatedBy));
  if (resolution === 'loses' || !differs) return answerWith(found, state);

  const updatedAt = nextVersion(occurrence, noLaterThan(write.at, input.updatedAt));
  const changed = { ...state, changes: JSON.stringify(changes), cancelled: flag(false), updatedAt, updatedBy: userId };
  const readerIds = await storeExceptions(write, row, [changed]);
  const before = state.cancelled ? undefined : { schedule: occurrence, readerIds };
  await addChangeToInboxes(write, userId, before, { schedule: edited, readerIds });
  if (resolution === 'wins' && before)
    await tellOverwritten(write, userId, { ...row, updatedBy: state.updatedBy }, occurrence);
  return answerWith(found, changed);
}

export async function cancelOccurrence(write: Write, userId: string, { id, date }: OccurrenceParams): Promise<void> {
  const { row, state, occurrence } = await requireOccurrence(write.db, userId, id, date, 'editSchedules');
  if (state.cancelled) return;
  requireWritable(row);
  const version = { updatedAt: nextVersion(occurrence, write.at), updatedBy: userId };
  const readerIds = await storeExceptions(write, row, [{ ...BLANK_EXCEPTION, ...version, date, cancelled: 1 }]);
  await addChangeToInboxes(write, userId, { schedule: occurrence, readerIds }, undefined);
}

export async function tickOccurrence(
  write: Write,
  userId: string,
  { id, date }: OccurrenceParams,
  done: boolean,
): Promise<OccurrenceAnswer> {
  const found = await requireOccurrence(write.db, userId, id, date, 'tickSchedules');
  const { row, state, occurrence } = found;
  if (state.cancelled) throw new ApiError('not_found');
  if (state.done === flag(done)) return answerWith(found, state);
  const ticked = { ...state, done: flag(done), doneBy: done ? userId : null };
  const readerIds = await storeExceptions(write, row, [ticked]);
  if (done) await addTickToInboxes(write, userId, { schedule: occurrence, readerIds });
  return answerWith(found, ticked);
}
