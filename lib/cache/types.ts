// The handles through which the cache is queried.
import type { SqlValue } from '../device/ports/database';

export interface Sql {
  /** Whose cache this is. */
  userId: string;
  run(source: string, ...values: SqlValue[]): Promise<unknown>;
  all<Row>(source: string, ...values: SqlValue[]): Promise<Row[]>;
}

export interface Cache extends Sql {
  /** Inside `work`, use only the `sql` that it is given: the cache itself is waiting for it to end. */
  transaction(work: (sql: Sql) => Promise<void>): Promise<void>;
  /** Empties the cache and refuses all further use, so that a late answer cannot fill it again. */
  wipe(options: { keepUnsent: boolean }): Promise<void>;
}
