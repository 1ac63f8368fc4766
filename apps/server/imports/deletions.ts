// Which of some schedules a person deleted. A phone deletes its owner's own event on no lesser evidence.
import type { DeletionsAnswer } from '@core/imports';
import type { Db } from '../database/store';
import { canSee } from '../schedules/rows';

/** `matched` asks about schedules that were in the app already, which speak for an event only if its owner deleted them. */
export async function deletionsAmong(
  db: Db,
  userId: string,
  ids: string[],
  matched: boolean,
): Promise<DeletionsAnswer> {
  const rows = await db.selectFrom('schedules').selectAll().where('id', 'in', ids).execute();
  const [items, dismissed]: [string[], string[]] = [[], []];
  for (const row of rows.filter(({ deleted }) => deleted)) {
    // A withdrawn import has lost its origin.
    const known = matched ? await canSee(db, userId, row) : row.ownerId === userId && row.externalEventId !== null;
    const takesEvent = matched ? row.updatedBy === userId : !row.readOnly;
    if (known) (takesEvent ? items : dismissed).push(row.id);
  }
  return dismissed.length > 0 ? { items, dismissed } : { items };
}
