// Recurring items: listing and saving them, and what changing one does to its entries.
import { ApiError } from '@core/api-error';
import { dayInMonth, monthOfDay } from '@core/days';
import { sameEntry, type RecurringInput, type RecurringItem } from '@core/ledger';
import { monthsBefore, recursIn } from '@core/ledger-rules';
import { LIMITS } from '@core/limits';
import { flag } from '../database/flag';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import { nextVersion } from '../schedules/rows';
import { checkFiling } from './categories';
import { withDueDays } from './due-days';
import { requireRoomIn } from './entries';
import { findOwn, requireOwn } from './owner';
import { claimMonths, planMonths, planningSpan, termsOf, recurringOf, type Terms } from './planning';

/** The overdue first, then the soonest, and those that have ended last. */
export async function listRecurring(write: Write, userId: string, today: string): Promise<RecurringItem[]> {
  const items = await recurringOf(write.db, userId);
  await planMonths(write, items, today);
  const order = ({ overdueOn, nextDue, id }: RecurringItem): string => `${overdueOn ?? nextDue ?? 'ended'}${id}`;
  return (await withDueDays(write.db, items, today)).sort((a, b) => (order(a) < order(b) ? -1 : 1));
}

/** Each with the month that it was made for, which is not that of its date once it has been re-dated. */
function plannedEntriesOf(db: Db, item: Terms) {
  return db
    .selectFrom('recurring_months')
    .innerJoin('ledger_entries', 'ledger_entries.id', 'entryId')
    .selectAll('ledger_entries')
    .select('month')
    .where('recurring_months.recurringId', '=', item.id)
    .where('status', '=', 'planned')
    .where('deleted', '=', 0)
    .execute();
}

/**
 * Earlier months are closed on the old terms. Planned entries dated from this month on take whatever changed, and keep
 * the rest as the person left it. One that is no longer covered goes if it is dated from this month on or after the
 * item's end, and gives its month back in case the item is extended.
 */
async function carryChange(write: Write, before: Terms, after: Terms, today: string): Promise<void> {
  const { db } = write;
  const current = monthOfDay(today);
  const earlier = monthsBefore(current, planningSpan(today)[0]).filter((month) => month >= before.startMonth);
  await claimMonths(
    write,
    earlier.map((month) => ({ item: before, month })),
  );

  const withdrawn: string[] = [];
  for (const entry of await plannedEntriesOf(db, before)) {
    const { id, month } = entry;
    const dated = monthOfDay(entry.date);
    const pastTheEnd = after.endMonth !== null && dated > after.endMonth && month > after.endMonth;
    if (pastTheEnd || (dated >= current && !recursIn(after, month))) {
      withdrawn.push(id);
      continue;
    }
    if (dated < current) continue;
    const source = (...terms: (keyof Terms)[]): Terms | typeof entry =>
      terms.some((term) => before[term] !== after[term]) ? after : entry;
    const { type, categoryId } = source('type', 'categoryId');
    const keepsDate = before.dayOfMonth === after.dayOfMonth || month < current;
    const date = keepsDate ? entry.date : dayInMonth(month, after.dayOfMonth);
    // Words that were written for this one entry are never replaced.
    const memo = entry.memo === before.memo ? after.memo : entry.memo;
    const change = { type, categoryId, date, amount: source('amount').amount, memo };
    if (sameEntry(entry, { ...entry, ...change })) continue;
    await db
      .updateTable('ledger_entries')
      .set({ ...change, updatedAt: nextVersion(entry, write.at) })
      .where('id', '=', id)
      .execute();
  }
  if (withdrawn.length === 0) return;
  await db.deleteFrom('ledger_entries').where('id', 'in', withdrawn).execute();
  await db
    .deleteFrom('recurring_months')
    .where('recurringId', '=', before.id)
    .where('entryId', 'in', withdrawn)
    .execute();
}

/** An item that an earlier release stored may keep a start that is further back. */
async function checkLimits(db: Db, { userId, startMonth }: Terms, today: string, before?: Terms): Promise<void> {
  if (before?.startMonth === startMonth) return;
  const [first] = planningSpan(today);
  if (startMonth < first) {
    const message = `startMonth must be ${first} or later`;
    throw new ApiError('invalid_input', { field: 'startMonth', problem: 'invalid', message });
  }
  const limit = LIMITS.recurringPerPerson;
  if (!before && (await recurringOf(db, userId)).length >= limit) throw new ApiError('too_many_recurring', { limit });
  await requireRoomIn(db, userId, startMonth);
}

export async function saveRecurring(
  write: Write,
  { id, userId }: Pick<Terms, 'id' | 'userId'>,
  input: RecurringInput,
  today: string,
): Promise<RecurringItem> {
  const row = await findOwn(write.db, 'recurring_items', userId, id);
  const before = row && termsOf(row);
  const item = { ...input, memo: input.memo ?? before?.memo ?? '', id, userId };
  await checkFiling(write.db, userId, input, before);
  await checkLimits(write.db, item, today, before);
  if (before) await carryChange(write, before, item, today);

  const terms = { ...input, memo: item.memo, active: flag(input.active) };
  await write.db
    .insertInto('recurring_items')
    .values({ ...terms, id, userId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(terms))
    .execute();
  await planMonths(write, [item], today);
  write.stamp('ledger', [userId]);
  return (await withDueDays(write.db, [item], today))[0]!;
}

/** Confirmed entries, and planned ones dated in earlier months, stay. */
export async function eraseRecurring(write: Write, userId: string, id: string, today: string): Promise<void> {
  const item = termsOf(await requireOwn(write.db, 'recurring_items', userId, id));
  await carryChange(write, item, { ...item, active: false }, today);
  await write.db.deleteFrom('recurring_items').where('id', '=', id).execute();
  write.stamp('ledger', [userId]);
}
