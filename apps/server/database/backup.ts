// Copies the SQLite database as of one moment, while the server keeps running.
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { existingSqlitePath, type DatabaseSettings } from './open';

export function backUp({ databaseUrl, dataDir }: DatabaseSettings, target: string): void {
  if (databaseUrl) throw new Error('backup copies the SQLite file in DATA_DIR; with DATABASE_URL set, use pg_dump');
  const path = existingSqlitePath(dataDir);
  if (existsSync(target)) throw new Error(`${target} already exists; choose a new name`);

  const partial = `${target}.${process.pid}.partial`;
  const source = new Sqlite(path, { readonly: true });
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    const at = new Date().toISOString();
    source.prepare('vacuum into ?').run(partial);
    // A table of its own, since the database may still have an earlier release's schema. restores.ts looks for it.
    const copy = new Sqlite(partial);
    copy.exec('create table if not exists backup_mark (at text not null)');
    copy.prepare('insert into backup_mark values (?)').run(at);
    copy.close();
    renameSync(partial, target);
  } catch (cause) {
    throw new Error(`Cannot back up ${path} to ${resolve(target)}: ${(cause as Error).message}`, { cause });
  } finally {
    source.close();
    rmSync(partial, { force: true });
  }
}
