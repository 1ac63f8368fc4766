// When each recurring item is next due, and whether a payment of it is overdue.
import { dayInMonth, monthOfDay, shiftMonth } from '@core/days';
import type { RecurringItem } from '@core/ledger';
import { recursIn } from '@core/ledger-rules';
import type { Db } from '../database/store';
import { claimsOf, type Terms } from './planning';

/** For each item, the days of its planned entries that are nearest to today on either side. */
function nearestPlanned(db: Db, ids: string[], today: string) {
  return db
    .selectFrom('recurring_items')
    .select((eb) => {
      const planned = eb
        .selectFrom('ledger_entries')
        .select('date')
        .whereRef('recurringId', '=', 'recurring_items.id')
        .where('status', '=', 'planned')
        .where('deleted', '=', 0)
        .limit(1);
      return [
        'id',
        planned.where('date', '>=', today).orderBy('date').as('coming'),
        planned.where('date', '<', today).orderBy('date', 'desc').as('missed'),
      ];
    })
    .where('id', 'in', ids)
    .execute();
}

const inOrder = (...days: (string | null)[]): string[] => days.filter((day) => day !== null).sort();

export async function withDueDays(db: Db, items: readonly Terms[], today: string): Promise<RecurringItem[]> {
  if (items.length === 0) return [];
  const [current, ids] = [monthOfDay(today), items.map(({ id }) => id)];
  const previous = shiftMonth(current, -1);
  const planned = new Map((await nearestPlanned(db, ids, today)).map((days) => [days.id, days]));
  const isClaimed = await claimsOf(db, items, '>=', previous);

  return items.map((item) => {
    // A month that nobody has read has no entry yet, and is due all the same.
    const unreadDayIn = (month: string): string | null =>
      recursIn(item, month) && !isClaimed(item, month) ? dayInMonth(month, item.dayOfMonth) : null;
    let free = item.startMonth > current ? item.startMonth : current;
    while (isClaimed(item, free)) free = shiftMonth(free, 1);
    const { coming, missed } = planned.get(item.id)!;
    return {
      ...item,
      nextDue: inOrder(coming, unreadDayIn(free))[0] ?? null,
      overdueOn: inOrder(missed, unreadDayIn(previous)).at(-1) ?? null,
    };
  });
}
