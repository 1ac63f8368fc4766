// Makes the planned entries of recurring items. A month is claimed once, so it never gets a second entry.
import { randomUUID } from 'node:crypto';
import { dayInMonth, monthOfDay, shiftMonth } from '@core/days';
import type { RecurringItem } from '@core/ledger';
import { recursIn } from '@core/ledger-rules';
import { LIMITS } from '@core/limits';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import type { Row } from './owner';

/** A recurring item as it is stored. */
export type Terms = Omit<RecurringItem, 'nextDue' | 'overdueOn'>;

// Keeps a statement within the number of parameters that SQLite takes.
const ROWS_AT_ONCE = 1000;

export function termsOf(row: Row<'recurring_items'>): Terms {
  return { ...row, active: row.active === 1 };
}

export async function recurringOf(db: Db, userId: string): Promise<Terms[]> {
  return (await db.selectFrom('recurring_items').selectAll().where('userId', '=', userId).execute()).map(termsOf);
}

/** The first and the last month that entries are made for. */
export function planningSpan(today: string): [first: string, last: string] {
  const months = 12 * LIMITS.recurringYears;
  return [shiftMonth(monthOfDay(today), -months), shiftMonth(monthOfDay(today), months)];
}

/** Tells, for the months that pass the comparison, whether one of these items has claimed it. */
export async function claimsOf(
  db: Db,
  items: readonly Terms[],
  comparison: 'in' | '>=',
  months: string[] | string,
): Promise<(item: Terms, month: string) => boolean> {
  const rows = await db
    .selectFrom('recurring_months')
    .select(['recurringId', 'month'])
    .where(
      'recurringId',
      'in',
      items.map(({ id }) => id),
    )
    .where('month', comparison, months)
    .execute();
  const claimed = new Set(rows.map(({ recurringId, month }) => recurringId + month));
  return ({ id }, month) => claimed.has(id + month);
}

/** Claims each of these months that is still free, and makes an entry in those that their item covers. */
export async function claimMonths(write: Write, wanted: readonly { item: Terms; month: string }[]): Promise<void> {
  for (let from = 0; from < wanted.length; from += ROWS_AT_ONCE) {
    const claims = wanted
      .slice(from, from + ROWS_AT_ONCE)
      .map(({ item, month }) => ({ item, month, entryId: recursIn(item, month) ? randomUUID() : null }));
    const claimed = await write.db
      .insertInto('recurring_months')
      .values(claims.map(({ item, month, entryId }) => ({ recurringId: item.id, month, entryId })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('entryId')
      .execute();
    const granted = new Set(claimed.map(({ entryId }) => entryId));
    const entries = claims.flatMap(({ item, month, entryId: id }) => {
      if (!id || !granted.has(id)) return [];
      const { id: recurringId, userId, type, amount, categoryId, memo } = item;
      const planned = { date: dayInMonth(month, item.dayOfMonth), status: 'planned' as const, updatedAt: write.at };
      return { id, recurringId, userId, type, amount, categoryId, memo, ...planned };
    });
    if (entries.length === 0) continue;
    await write.db.insertInto('ledger_entries').values(entries).execute();
    write.stamp('ledger', [entries[0]!.userId]);
  }
}

/**
 * Plans this month, the next, and the one being read. Any other month is planned when it is read, or before the item
 * changes, so reading costs the same however long ago an item began.
 */
export async function planMonths(write: Write, items: readonly Terms[], today: string, read?: string): Promise<void> {
  if (items.length === 0) return;
  const [current, [first, last]] = [monthOfDay(today), planningSpan(today)];
  const months = [
    ...new Set([current, shiftMonth(current, 1), read && first <= read && read <= last ? read : current]),
  ];
  const isClaimed = await claimsOf(write.db, items, 'in', months);
  const wanted = items.flatMap((item) => months.map((month) => ({ item, month })));
  await claimMonths(
    write,
    wanted.filter(({ item, month }) => recursIn(item, month) && !isClaimed(item, month)),
  );
}
