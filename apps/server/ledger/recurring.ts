// Recurring items: listing them with their next due day, and what changing one does to its entries.
import { dayInMonth, monthOfDay, shiftMonth } from '@core/days';
import { sameEntry, type RecurringInput, type RecurringItem } from '@core/ledger';
import { monthsBefore, recursIn } from '@core/ledger-rules';
import { flag } from '../database/flag';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import { nextVersion } from '../schedules/rows';
import { checkFiling } from './categories';
import { findOwn, requireOwn } from './owner';
import { claimMonths, planMonths, repeatOf, repeatsOf, type Repeat } from './planning';

/** The months that the item has claimed from `first` on, each with its entry if that is still planned. */
function claimsFrom(db: Db, item: Repeat, first: string) {
  return db
    .selectFrom('recurring_months')
    .leftJoin('ledger_entries', (join) =>
      join.onRef('ledger_entries.id', '=', 'entryId').on('status', '=', 'planned').on('deleted', '=', 0),
    )
    .select(['month', 'ledger_entries.id', 'date'])
    .where('recurring_months.recurringId', '=', item.id)
    .where('month', '>=', first)
    .execute();
}

async function withNextDue(db: Db, item: Repeat, today: string): Promise<RecurringItem> {
  const current = monthOfDay(today);
  const claims = await claimsFrom(db, item, current);
  let free = item.startMonth > current ? item.startMonth : current;
  while (claims.some(({ month }) => month === free)) free = shiftMonth(free, 1);
  const days = [...claims.map(({ date }) => date), recursIn(item, free) ? dayInMonth(free, item.dayOfMonth) : null];
  return { ...item, nextDue: days.filter((day) => day !== null && day >= today).sort()[0] ?? null };
}

/** The soonest first, and those that have ended last. */
export async function listRecurring(write: Write, userId: string, today: string): Promise<RecurringItem[]> {
  const items = await repeatsOf(write.db, userId);
  await planMonths(write, items, today);
  const listed = [];
  for (const item of items) listed.push(await withNextDue(write.db, item, today));
  const order = ({ nextDue, id }: RecurringItem): string => `${nextDue ?? 'ended'}${id}`;
  return listed.sort((a, b) => (order(a) < order(b) ? -1 : 1));
}

/**
 * Earlier months are closed on the old terms. Planned entries from this month on take whatever changed, and keep the
 * rest as the person left it. One that is no longer covered gives its month back, in case the item is extended.
 */
async function carryChange(write: Write, before: Repeat, after: Repeat, today: string): Promise<void> {
  const { db } = write;
  const current = monthOfDay(today);
  await claimMonths(write, before, monthsBefore(current, before.startMonth));

  for (const { month, id } of await claimsFrom(db, before, current)) {
    if (!id) continue;
    if (!recursIn(after, month)) {
      await db.deleteFrom('ledger_entries').where('id', '=', id).execute();
      await db.deleteFrom('recurring_months').where('recurringId', '=', before.id).where('month', '=', month).execute();
      continue;
    }
    const entry = await requireOwn(db, 'ledger_entries', before.userId, id);
    const source = (...terms: (keyof Repeat)[]): Repeat | typeof entry =>
      terms.some((term) => before[term] !== after[term]) ? after : entry;
    const { type, categoryId } = source('type', 'categoryId');
    const date = before.dayOfMonth === after.dayOfMonth ? entry.date : dayInMonth(month, after.dayOfMonth);
    const change = { type, categoryId, date, amount: source('amount').amount };
    if (sameEntry(entry, { ...entry, ...change })) continue;
    await db
      .updateTable('ledger_entries')
      .set({ ...change, updatedAt: nextVersion(entry, write.at) })
      .where('id', '=', id)
      .execute();
  }
}

export async function saveRecurring(
  write: Write,
  { id, userId }: Pick<Repeat, 'id' | 'userId'>,
  input: RecurringInput,
  today: string,
): Promise<RecurringItem> {
  const before = await findOwn(write.db, 'recurring_items', userId, id);
  await checkFiling(write.db, userId, input, before);
  const item = { ...input, id, userId };
  if (before) await carryChange(write, repeatOf(before), item, today);

  const terms = { ...input, active: flag(input.active) };
  await write.db
    .insertInto('recurring_items')
    .values({ ...terms, id, userId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(terms))
    .execute();
  await planMonths(write, [item], today);
  write.stamp('ledger', [userId]);
  return withNextDue(write.db, item, today);
}

/** Confirmed entries, and planned ones of earlier months, stay. */
export async function eraseRecurring(write: Write, userId: string, id: string, today: string): Promise<void> {
  const item = repeatOf(await requireOwn(write.db, 'recurring_items', userId, id));
  await carryChange(write, item, { ...item, active: false }, today);
  await write.db.deleteFrom('recurring_items').where('id', '=', id).execute();
  write.stamp('ledger', [userId]);
}
