// Throwaway databases: on the PostgreSQL that TEST_DATABASE_URL names, or as an SQLite file.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import type { DatabaseSettings } from '../database/open';

export interface TestDatabase {
  settings: DatabaseSettings;
  /** These reach the database past the server. */
  run(script: string): Promise<unknown>;
  rows(query: string): Promise<any[]>;
  drop(): Promise<unknown>;
}

async function onPostgres<Result>(url: string, work: (client: pg.Client) => Promise<Result>) {
  const client = new pg.Client(url);
  await client.connect();
  return work(client).finally(() => client.end());
}

export async function postgresDatabase(adminUrl: string): Promise<TestDatabase> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(adminUrl, (admin) => admin.query(`create database ${name}`));
  const databaseUrl = Object.assign(new URL(adminUrl), { pathname: name }).href;
  const run = (script: string) => onPostgres(databaseUrl, (client) => client.query(script));
  return {
    settings: { databaseUrl },
    run,
    rows: async (query) => (await run(query)).rows,
    drop: () => onPostgres(adminUrl, (admin) => admin.query(`drop database ${name} with (force)`)),
  };
}

export function sqliteDatabase(): TestDatabase {
  const dataDir = mkdtempSync(join(tmpdir(), 'calendar-sqlite-'));
  const file = new Sqlite(join(dataDir, 'calendar.sqlite'));
  return {
    settings: { dataDir },
    run: async (script) => file.exec(script),
    rows: async (query) => file.prepare(query).all(),
    async drop() {
      file.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}
