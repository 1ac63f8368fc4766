// Copies the SQLite database as of one moment, while the server keeps running.
import { randomInt } from 'node:crypto';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sqlitePath, type DatabaseSettings } from './open';

export function backUp({ databaseUrl, dataDir }: DatabaseSettings, target: string): void {
  const path = sqlitePath(dataDir);
  if (databaseUrl) throw new Error('backup copies the SQLite file in DATA_DIR; with DATABASE_URL set, use pg_dump');
  if (!existsSync(path)) throw new Error(`There is no database at ${path}; check DATA_DIR`);
  if (existsSync(target)) throw new Error(`${target} already exists; choose a new name`);

  const partial = `${target}.${process.pid}.partial`;
  const source = new Sqlite(path, { readonly: true });
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    source.prepare('vacuum into ?').run(partial);
    // In a new era, devices that synced past this moment start again when the copy is restored.
    const copy = new Sqlite(partial);
    copy.prepare('update history set era = era + ?').run(randomInt(1_000_000, 1_000_000_000));
    copy.close();
    renameSync(partial, target);
  } finally {
    source.close();
    rmSync(partial, { force: true });
  }
}
