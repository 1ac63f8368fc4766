// SQLite: one process, one connection, and every commit on disk before it is acknowledged.
import { statfsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import type { Signal, Store } from './store';
import type { Tables } from './tables';

const STATEMENTS_KEPT = 500;
/** In columns. */
const WIDE_ROW = 20;
/** What the journal grows to before it is written back. */
const LEAST_FREE_BYTES = 4_000_000;

class WriteFirstDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** Kysely runs SQLite's migrations outside a transaction, where a crash would leave half a schema. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/**
 * Each value that crosses into JavaScript has a cost, so wide rows cross as one JSON text, in half the time. The schema
 * holds only text and integers, which JSON keeps as they are, and SQLite keeps a subquery's order for this aggregate.
 */
function valueReader(statement: Sqlite.Statement): (parameters: readonly unknown[]) => unknown[] {
  const columns = statement.columns().map((_, index) => `c${index}`);
  if (columns.length < WIDE_ROW || !statement.source.startsWith('select '))
    return (parameters) => statement.raw().all(parameters);
  const asJson = statement.database
    .prepare<unknown[], string>(
      `with found(${columns}) as (${statement.source}) select json_group_array(json_array(${columns})) from found`,
    )
    .pluck();
  return (parameters) => JSON.parse(asJson.get(parameters)!) as unknown[];
}

/** Rows are read as arrays and named here, which takes half the time of better-sqlite3's own objects. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map((column) => column.name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const named = (values: unknown): unknown => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  const readValues = valueReader(statement);
  return {
    reader: true,
    all: (parameters) => readValues(parameters).map(named),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    run: (parameters) => statement.run(parameters),
  };
}

function keepingStatements(file: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(text) {
      if (kept.size > STATEMENTS_KEPT) kept.clear();
      if (!kept.has(text)) kept.set(text, withQuickRows(file.prepare(text)));
      return kept.get(text)!;
    },
  };
}

export function openSqlite(path: string): Store {
  const file = new Sqlite(path);
  for (const setting of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
    file.pragma(setting);
  }
  const config = { database: keepingStatements(file) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteFirstDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
  const db = new Kysely<Tables>({ dialect });
  const listeners: ((signal: Signal) => void)[] = [];
  return {
    dialect: 'sqlite',
    db,
    unhurried: db,
    async commit(work) {
      const { result, signals } = await db.transaction().execute(work);
      for (const listener of listeners) signals.forEach(listener);
      return result;
    },
    onSignal: (listener) => void listeners.push(listener),
    isOutage: ({ code = '' }) => /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)/.test(code),
    isDiskFull() {
      if (file.memory) return false;
      const { bavail, bsize } = statfsSync(path);
      return bavail * bsize < LEAST_FREE_BYTES;
    },
    close: () => db.destroy(),
  };
}
