// Carries out a batch of imports, item by item. An item is refused before it writes anything, so the rest go on.
import { isApiError, ApiError } from '@core/api-error';
import type { Tombstone } from '@core/fields';
import { importItem, type ImportItem, type ImportAnswer } from '@core/imports';
import type { Schedule } from '@core/schedule';
import { flag } from '../database/flag';
import type { Write } from '../database/write';
import { apiErrorFor } from '../http/input';
import { emptyRow } from '../schedules/actions';
import { canSee, findRow, scheduleOf } from '../schedules/rows';
import { storeEdit } from '../schedules/save';

async function carryOut(write: Write, userId: string, item: ImportItem): Promise<Schedule | Tombstone> {
  const { id } = item;
  const gone = { id, deleted: true } as const;
  const row = await findRow(write.db, id);
  if (row && (row.ownerId !== userId || !(await canSee(write.db, userId, row)))) throw new ApiError('not_found');
  const standing = row && !row.deleted ? row : undefined;
  if (item.action === 'dismiss') {
    if (!standing) return gone;
    if (!standing.readOnly) throw new ApiError('not_allowed', { message: 'Only a read-only import can be dismissed' });
    await emptyRow(write, userId, standing);
    return gone;
  }
  const base = item.action === 'save' ? item.schedule.baseUpdatedAt : item.baseUpdatedAt;
  // The schedule has changed since the phone saw it, or this item has arrived before.
  if ((base ?? undefined) !== standing?.updatedAt) return standing ? scheduleOf(standing) : gone;
  if (standing?.spaceId || (item.action === 'save' && item.schedule.spaceId)) {
    throw new ApiError('not_allowed', { message: 'An import can change only a personal schedule' });
  }

  if (item.action === 'withdraw') {
    await emptyRow(write, userId, standing!, { externalEventId: null, externalCalendarId: null });
    return gone;
  }
  const { externalEventId, externalCalendarId, readOnly, schedule: input } = item;
  const unticked = standing ? {} : { done: flag(false), doneBy: null };
  const columns = { externalEventId, externalCalendarId, readOnly: flag(readOnly), ...unticked };
  return storeEdit(write, { id, userId, input, columns }, row);
}

export async function importBatch(write: Write, userId: string, items: readonly unknown[]): Promise<ImportAnswer[]> {
  const results: ImportAnswer[] = [];
  for (const item of items) {
    try {
      const parsed = importItem.safeParse(item, { reportInput: true });
      if (!parsed.success) throw apiErrorFor(parsed.error.issues[0]!, 'item');
      results.push({ schedule: await carryOut(write, userId, parsed.data) });
    } catch (error) {
      if (!isApiError(error)) throw error;
      results.push({ refusal: error.body });
    }
  }
  return results;
}
