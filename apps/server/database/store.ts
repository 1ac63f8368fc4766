// What the server needs from a database, beyond the queries that both dialects share.
import type { Kysely } from 'kysely';
import type { FastifyBaseLogger } from 'fastify';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export type Log = Pick<FastifyBaseLogger, 'warn'>;

/** Told to every server process once a write has committed. */
export interface Signal {
  /** `changed`: these people should sync. `revoked`: some of their sessions have ended. */
  type: 'changed' | 'revoked';
  /** `everyone` when signals may have been missed. */
  userIds: string[] | 'everyone';
}

export interface Store {
  dialect: 'sqlite' | 'postgres';
  db: Db;
  /** The same database with no deadline on a query, for migrations. */
  unhurried: Db;
  /** Runs `work` as if no other write were running, perhaps twice, and sends its signals if it commits. */
  commit<Result>(work: (trx: Db) => Promise<{ result: Result; signals: Signal[] }>): Promise<Result>;
  onSignal(listener: (signal: Signal) => void): void;
  isOutage(error: Error & { code?: string }): boolean;
  /** False where the disk cannot be seen from here. */
  isDiskFull(): boolean;
  close(): Promise<void>;
}

/** Runs several reads against one unchanging view of the database. */
export function inSnapshot<Result>(db: Db, read: (view: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
