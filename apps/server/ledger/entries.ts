// Reading, saving and deleting ledger entries.
import { ApiError } from '@core/api-error';
import { lastDayOf, monthOfDay } from '@core/days';
import type { Tombstone } from '@core/fields';
import { sameEntry, writtenIn, type EntryContent, type EntryInput, type LedgerEntry } from '@core/ledger';
import { LIMITS } from '@core/limits';
import { flag } from '../database/flag';
import type { Db } from '../database/store';
import { isReplay, type Write } from '../database/write';
import { addToInboxes } from '../inbox/add';
import { resolveConflict, noLaterThan } from '../schedules/conflict';
import { nextVersion } from '../schedules/rows';
import { checkFiling } from './categories';
import { findOwn, requireOwn, type Row } from './owner';

type EntryRow = Row<'ledger_entries'>;

export function entryOf(row: EntryRow): LedgerEntry {
  return { ...row, deleted: false };
}

/** A deleted entry has no date, and so is in no month. */
function inMonth(db: Db, userId: string, month: string) {
  return db
    .selectFrom('ledger_entries')
    .where('userId', '=', userId)
    .where('date', '>=', `${month}-01`)
    .where('date', '<=', lastDayOf(month));
}

export async function entriesIn(db: Db, userId: string, month: string): Promise<LedgerEntry[]> {
  return (await inMonth(db, userId, month).selectAll().orderBy('date', 'desc').execute()).map(entryOf);
}

export async function requireRoomIn(db: Db, userId: string, month: string): Promise<void> {
  const limit = LIMITS.entriesPerMonth;
  const lastAllowed = inMonth(db, userId, month)
    .select('date')
    .limit(1)
    .offset(limit - 1);
  if (await lastAllowed.executeTakeFirst()) throw new ApiError('too_many_entries', { limit });
}

async function addLossToInbox(write: Write, { id, userId }: EntryRow, lost: EntryContent): Promise<void> {
  const { type, amount, date, memo, categoryId } = lost;
  await addToInboxes(write, [userId], {
    event: 'entry_edit_lost',
    title: memo || (await requireOwn(write.db, 'categories', userId, categoryId)).name,
    spaceId: null,
    actorId: null,
    targetType: 'entry',
    targetId: id,
    detail: { entry: { type, amount, date } },
  });
}

/** Whether the edit is to be stored. The losing side of a conflict goes to the owner's Inbox. */
async function prevails(write: Write, row: EntryRow, edit: EntryInput & { updatedAt: string }): Promise<boolean> {
  const { userId } = row;
  const resolution = resolveConflict(
    { ...row, updatedBy: userId, deleted: row.deleted === 1 },
    { ...edit, userId },
    write.at,
  );
  const differs = row.deleted === 1 || !sameEntry(row, edit);
  if (resolution === 'loses' && differs) await addLossToInbox(write, row, edit);
  if (resolution === 'wins' && differs && !row.deleted) await addLossToInbox(write, row, row);
  return resolution !== 'loses';
}

/** Answers with what now stands. */
export async function saveEntry(
  write: Write,
  userId: string,
  id: string,
  input: EntryInput,
): Promise<LedgerEntry | Tombstone> {
  const { db } = write;
  const row = await findOwn(db, 'ledger_entries', userId, id);
  await checkFiling(db, userId, input, row);
  if (input.recurringId) await findOwn(db, 'recurring_items', userId, input.recurringId);

  const { updatedAt = write.at, baseUpdatedAt = null } = input;
  // Without a time of its own, a repeated request cannot be told from a change back to an earlier content.
  const parts = ['entry', id, writtenIn(input), updatedAt, baseUpdatedAt];
  const repeated = input.updatedAt !== undefined && (await isReplay(write, userId, parts));
  if (repeated || (row && !(await prevails(write, row, { ...input, updatedAt })))) {
    return row && !row.deleted ? entryOf(row) : { id, deleted: true };
  }

  const month = monthOfDay(input.date);
  if (!row || monthOfDay(row.date) !== month) await requireRoomIn(db, userId, month);

  const version = {
    ...writtenIn(input),
    updatedAt: nextVersion(row, noLaterThan(write.at, updatedAt)),
    deleted: flag(false),
  };
  const stored = await db
    .insertInto('ledger_entries')
    .values({ ...version, id, userId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(version))
    .returningAll()
    .executeTakeFirstOrThrow();
  write.stamp('ledger', [userId]);
  return entryOf(stored);
}

/** The row stays, emptied of what was written, so that a late edit can be judged against the deletion. */
export async function eraseEntry(write: Write, userId: string, id: string): Promise<void> {
  const row = await requireOwn(write.db, 'ledger_entries', userId, id);
  if (row.deleted) return;
  await write.db
    .updateTable('ledger_entries')
    .set({ amount: 0, memo: '', date: '', deleted: 1, updatedAt: nextVersion(row, write.at) })
    .where('id', '=', id)
    .execute();
  write.stamp('ledger', [userId]);
}
