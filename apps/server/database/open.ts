// Opens the database that the settings name and brings its schema up to date.
import { chmodSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { Migrator } from 'kysely';
import { MIGRATIONS } from './migrations';
import { openSqlite } from './sqlite';
import type { Store } from './store';

export interface DatabaseSettings {
  /** `postgres://…` or `:memory:`. Without it, the SQLite file in `dataDir`. */
  databaseUrl?: string;
  dataDir?: string;
}

export function sqlitePath(dataDir = 'data'): string {
  return join(dataDir, 'calendar.sqlite');
}

/** SQLite gives a new journal the database's own mode, so only those that a crash left need mending. */
function keepPrivate(path: string): void {
  if (!existsSync(path)) writeFileSync(path, '', { mode: 0o600, flag: 'a' });
  for (const file of [path, `${path}-wal`, `${path}-shm`].filter(existsSync)) chmodSync(file, 0o600);
}

async function connect({ databaseUrl, dataDir }: DatabaseSettings, log: FastifyBaseLogger): Promise<Store> {
  if (databaseUrl === ':memory:') return openSqlite(databaseUrl);
  if (databaseUrl) {
    if (!/^postgres(ql)?:\/\//.test(databaseUrl)) throw new Error('DATABASE_URL must be postgres://… or :memory:');
    return (await import('./postgres')).openPostgres(databaseUrl, log);
  }
  const path = sqlitePath(dataDir);
  mkdirSync(join(path, '..'), { recursive: true, mode: 0o700 });
  keepPrivate(path);
  return openSqlite(path);
}

export async function openStore(settings: DatabaseSettings, log: FastifyBaseLogger): Promise<Store> {
  const store = await connect(settings, log);
  const migrator = new Migrator({ db: store.db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return store;
  await store.close();
  // Kysely calls this corruption, though nothing is harmed.
  const unknown = /previously executed migration (\S+) is missing/.exec(String(error))?.[1];
  throw unknown ? new Error(`The database is from a newer release (migration ${unknown}). Upgrade the server.`) : error;
}
