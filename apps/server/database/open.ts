// Opens the database that the settings name and brings its schema up to date.
import { chmodSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { Migrator } from 'kysely';
import { MIGRATIONS } from './migrations';
import { openSqlite } from './sqlite';
import type { Log, Store } from './store';

export interface DatabaseSettings {
  /** `postgres://…` or `:memory:`. Without it, the SQLite file in `dataDir`. */
  databaseUrl?: string;
  dataDir?: string;
}

export function sqlitePath(dataDir = 'data'): string {
  return resolve(dataDir, 'calendar.sqlite');
}

export function existingSqlitePath(dataDir: string | undefined): string {
  const path = sqlitePath(dataDir);
  if (!existsSync(path)) throw new Error(`There is no database at ${path}; check DATA_DIR`);
  return path;
}

/** SQLite gives a new journal the database's own mode, so only those that a crash left need mending. */
function keepPrivate(path: string): void {
  if (!existsSync(path)) writeFileSync(path, '', { mode: 0o600, flag: 'a' });
  for (const file of [path, `${path}-wal`, `${path}-shm`].filter(existsSync)) chmodSync(file, 0o600);
}

async function connect({ databaseUrl, dataDir }: DatabaseSettings, log: Log): Promise<Store> {
  if (databaseUrl === ':memory:') return openSqlite(databaseUrl);
  if (databaseUrl) {
    if (!/^postgres(ql)?:\/\//.test(databaseUrl)) throw new Error('DATABASE_URL must be postgres://… or :memory:');
    return (await import('./postgres')).openPostgres(databaseUrl, log);
  }
  const path = sqlitePath(dataDir);
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  keepPrivate(path);
  return openSqlite(path);
}

/** Where the database is, for a message. It leaves out the user, the password and the options. */
export function locationOf({ databaseUrl, dataDir }: DatabaseSettings): string {
  if (!databaseUrl) return sqlitePath(dataDir);
  const url = URL.parse(databaseUrl);
  return url?.host ? url.host + url.pathname : 'DATABASE_URL';
}

/** Gives true when the database was empty. */
async function migrate({ unhurried: db }: Store): Promise<boolean> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error, results } = await migrator.migrateToLatest();
  if (!error) return results?.length === Object.keys(MIGRATIONS).length;
  // Kysely calls this corruption, though nothing is harmed.
  const unknown = /previously executed migration (\S+) is missing/.exec(String(error))?.[1];
  throw unknown ? new Error(`It is from a newer release (migration ${unknown}). Upgrade the server.`) : error;
}

export interface OpenDatabase {
  store: Store;
  databaseId: string;
  /** There was nothing there, and this start made it. */
  isNew: boolean;
}

export async function openDatabase(settings: DatabaseSettings, log: Log): Promise<OpenDatabase> {
  let store: Store | undefined;
  try {
    store = await connect(settings, log);
    const isNew = await migrate(store);
    const { databaseId } = await store.db.selectFrom('history').select('databaseId').executeTakeFirstOrThrow();
    return { store, databaseId, isNew };
  } catch (cause) {
    await store?.close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database at ${locationOf(settings)}: ${message || code}`, { cause });
  }
}
