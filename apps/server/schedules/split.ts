// "This and following": ending a series before one of its dates, and starting another from there.
import type { Tombstone } from '@core/fields';
import { occurrenceOn } from '@core/occurrences';
import { contentOf, type Schedule, type SplitInput } from '@core/schedule';
import { firstDayOf, repeatBefore, repeatFrom } from '@core/series';
import { isReplay, type Write } from '../database/write';
import { idInUse } from '../http/input';
import { requireRole } from '../spaces/access';
import { blankRow } from './actions';
import { inheritExceptions } from './exceptions';
import { addChangeToInboxes, type Sighting } from './inbox-items';
import type { OccurrenceParams } from './occurrence-actions';
import { requireOccurrence, type StoredOccurrence } from './occurrences';
import { inheritOwnReminders } from './own-reminders';
import { findRow, requireMovable, requireRow, requireWritable } from './rows';
import { isRepeatedSave, saveSchedule } from './save';
import { settleContent, storeVersion } from './versions';

/** Gives the part that was cut off, and who could see it. Cut at its first date, the series is deleted. */
async function cutSeries(
  write: Write,
  userId: string,
  { row, series, state: { date } }: StoredOccurrence,
): Promise<Sighting> {
  const schedule = { ...occurrenceOn(series, date), date: null };
  if (date === firstDayOf(series)) return { schedule, readerIds: await blankRow(write, userId, row) };
  const input = { ...contentOf(series), repeat: repeatBefore(series, date), updatedAt: write.at };
  const edit = { id: row.id, userId, input, columns: { cutAfter: row.updatedAt } };
  const { after } = await storeVersion(write, edit, await settleContent(write, edit, series), row);
  return { schedule, readerIds: after.readerIds };
}

export async function endSeries(write: Write, userId: string, { id, date }: OccurrenceParams): Promise<void> {
  const row = await requireRow(write.db, userId, id, 'editSchedules');
  if (row.deleted || (row.lastDate && row.lastDate < date)) return;
  requireWritable(row);
  const found = await requireOccurrence(write.db, userId, id, date, 'editSchedules');
  await addChangeToInboxes(write, userId, await cutSeries(write, userId, found), undefined);
}

/** Sent again, it is a save of the new schedule: nothing if it is the same, and a correction if not. */
export async function splitSeries(
  write: Write,
  userId: string,
  seriesId: string,
  { date, id, schedule }: SplitInput,
): Promise<Schedule | Tombstone> {
  const input = { ...schedule, baseUpdatedAt: null };
  if (await isReplay(write, userId, ['split', seriesId, date, id])) return saveSchedule(write, userId, id, input);

  const found = await requireOccurrence(write.db, userId, seriesId, date, 'editSchedules');
  const { row, series } = found;
  requireWritable(row);
  if (input.spaceId) await requireRole(write.db, userId, input.spaceId, 'editSchedules');
  if (input.spaceId !== row.spaceId) requireMovable(row, userId);
  if ((await findRow(write.db, id)) || (await isRepeatedSave(write, userId, id, input))) throw idInUse();

  const { repeat = repeatFrom(series, date, firstDayOf({ ...input, repeat: series.repeat })) } = input;
  const edit = { id, userId, input: { ...input, repeat }, columns: { ownerId: row.ownerId } };
  const { row: started, after } = await storeVersion(write, edit, await settleContent(write, edit, series));
  await inheritExceptions(write, started, seriesId, date);
  await inheritOwnReminders(write, id, seriesId);
  await addChangeToInboxes(write, userId, await cutSeries(write, userId, found), after);
  return after.schedule;
}
