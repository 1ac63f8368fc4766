// The type of every table. Instants are UTC ISO text and booleans are 0 or 1, so both databases hold the same values.
import type { Generated } from 'kysely';
import type { AccountTables } from './account';
import type { InboxTables } from './inbox';
import type { LedgerTables } from './ledger';
import type { ScheduleTables } from './schedules';
import type { SpaceTables } from './spaces';

export interface Tables extends AccountTables, SpaceTables, ScheduleTables, LedgerTables, InboxTables {
  /** One row. `era` changes with each restore, which voids every cursor and stamp; `databaseId` never does. */
  history: { era: number; databaseId: Generated<string>; writtenIn: string | null };
  /** Empty, except in a backup: when it was made. */
  backup_mark: { at: string };
  /** One row: when a server last wrote here. */
  heartbeat: { at: string };
  /** A hash of each write that must not take effect twice. */
  seen_writes: { userId: string; digest: string; expiresAt: string | null };
  pending_deletions: { kind: string; id: string };
}
