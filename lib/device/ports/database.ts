// What the cache needs of an SQLite connection: the part of expo-sqlite's async API that works everywhere.
export const CACHE_FILE = 'cache.db';

export type SqlValue = string | number | null;

export interface Connection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Another browser tab holds the cache. */
export class OpenElsewhere extends Error {}

/** A later release of the app has migrated the cache. */
export class FromNewerRelease extends Error {}
