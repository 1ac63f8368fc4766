// The type of every table. Instants are UTC ISO text and booleans are 0 or 1, so both databases hold the same values.
import type { AccountTables } from './account';
import type { InboxTables } from './inbox';
import type { LedgerTables } from './ledger';
import type { ScheduleTables } from './schedules';
import type { SpaceTables } from './spaces';

export interface Tables extends AccountTables, SpaceTables, ScheduleTables, LedgerTables, InboxTables {
  /** One row. A restored backup has another era, which voids every cursor and stamp. */
  history: { era: number };
  /** A hash of each write that must not take effect twice. */
  seen_writes: { userId: string; digest: string };
}
