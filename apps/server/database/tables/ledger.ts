// The tables of the ledger.
import type { Generated } from 'kysely';
import type { MoneyFlow } from '@core/ledger';
import type { Flag } from '../flag';

interface RecurringItemsTable {
  id: string;
  userId: string;
  type: MoneyFlow;
  amount: number;
  categoryId: string;
  memo: Generated<string>;
  dayOfMonth: number;
  startMonth: string;
  endMonth: string | null;
  active: Generated<Flag>;
}

interface LedgerEntriesTable {
  id: string;
  userId: string;
  type: MoneyFlow;
  amount: number;
  categoryId: string;
  date: string;
  memo: string;
  status: 'actual' | 'planned';
  recurringId: string | null;
  updatedAt: string;
  deleted: Generated<Flag>;
}

export interface LedgerTables {
  categories: {
    id: string;
    userId: string;
    name: string;
    kind: MoneyFlow;
    archived: Generated<Flag>;
    position: Generated<number>;
  };
  recurring_items: RecurringItemsTable;
  /** The months for which a recurring item has made its one entry or, with no `entryId`, never will. */
  recurring_months: { recurringId: string; month: string; entryId: string | null };
  ledger_entries: LedgerEntriesTable;
}
