// Makes the planned entries of recurring items. A month is claimed once, so it never gets a second entry.
import { randomUUID } from 'node:crypto';
import { dayInMonth, monthOfDay, shiftMonth } from '@core/days';
import type { RecurringItem } from '@core/ledger';
import { recursIn } from '@core/ledger-rules';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import type { Row } from './owner';

export type Repeat = Omit<RecurringItem, 'nextDue'>;

// Keeps a statement within the number of parameters that SQLite takes.
const ROWS_AT_ONCE = 1000;

export function repeatOf(row: Row<'recurring_items'>): Repeat {
  return { ...row, active: row.active === 1 };
}

export async function repeatsOf(db: Db, userId: string): Promise<Repeat[]> {
  return (await db.selectFrom('recurring_items').selectAll().where('userId', '=', userId).execute()).map(repeatOf);
}

/** Claims each of these months that is still free, and makes an entry in those that the item covers. */
export async function claimMonths(write: Write, item: Repeat, months: readonly string[]): Promise<void> {
  const { id: recurringId, userId, type, amount, categoryId } = item;
  const shared = { recurringId, userId, type, amount, categoryId, memo: '', updatedAt: write.at };
  for (let from = 0; from < months.length; from += ROWS_AT_ONCE) {
    const claims = months
      .slice(from, from + ROWS_AT_ONCE)
      .map((month) => ({ recurringId, month, entryId: recursIn(item, month) ? randomUUID() : null }));
    const claimed = await write.db
      .insertInto('recurring_months')
      .values(claims)
      .onConflict((conflict) => conflict.doNothing())
      .returning(['month', 'entryId'])
      .execute();
    const entries = claimed.flatMap(({ month, entryId }) =>
      entryId ? { ...shared, id: entryId, date: dayInMonth(month, item.dayOfMonth), status: 'planned' as const } : [],
    );
    if (entries.length === 0) continue;
    await write.db.insertInto('ledger_entries').values(entries).execute();
    write.stamp('ledger', [userId]);
  }
}

/**
 * Plans this month, the next, and the one being read. Any other month is planned when it is read, or before the item
 * changes, so reading costs the same however long ago an item began.
 */
export async function planMonths(write: Write, items: readonly Repeat[], today: string, read?: string): Promise<void> {
  const current = monthOfDay(today);
  const months = [...new Set([current, shiftMonth(current, 1), read ?? current])];
  for (const item of items) {
    const covered = months.filter((month) => recursIn(item, month));
    await claimMonths(write, item, covered);
  }
}
