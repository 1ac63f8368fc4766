// expo-sqlite on real SQLite, with SQLCipher's handling of keys: a file keeps the key that it was first used with.
import { native, onProcessEnd } from '../harness/process';

const Database = host.require('better-sqlite3');
const SET_KEY = /PRAGMA\s+key\s*=\s*([^;]+);?/i;

export const sqlite = {
  /** `key` is the argument of `PRAGMA key` as written, or null for a file in the clear. */
  files: new Map<string, { db: import('better-sqlite3').Database; key?: string | null }>(),
  /** False stands for a build without SQLCipher, which ignores a key silently. */
  cipher: true,
  /** Statements that match fail, as on a full disk. */
  failing: null as RegExp | null,
  /** Every statement run, with its parameters. */
  log: [] as { sql: string; params: unknown[] }[],
};
const openConnections = new Map<string, number>();

beforeEach(() => {
  sqlite.files.clear();
  openConnections.clear();
  Object.assign(sqlite, { cipher: true, failing: null, log: [] });
});

onProcessEnd(() => {
  openConnections.clear();
  for (const { db } of sqlite.files.values()) if (db.inTransaction) db.exec('ROLLBACK');
});

function bindable(sql: string, given: unknown[]) {
  const plain = (value: unknown) => (typeof value === 'boolean' ? Number(value) : (value ?? null));
  const [first] = given;
  if (first && typeof first === 'object' && !Array.isArray(first) && !ArrayBuffer.isView(first)) {
    return [Object.fromEntries(Object.entries(first).map(([name, value]) => [name.slice(1), plain(value)]))];
  }
  const values = given.flat().map(plain);
  return /\?\d/.test(sql) ? [Object.fromEntries(values.map((value, index) => [index + 1, value]))] : values;
}

function connect(name: string) {
  if (!sqlite.files.has(name)) sqlite.files.set(name, { db: new Database(':memory:') });
  const file = sqlite.files.get(name)!;
  const count = (by: number) => openConnections.set(name, (openConnections.get(name) ?? 0) + by);
  let key: string | null = null;
  let closed = false;
  count(1);

  function opened(sql: string, params: unknown[] = []) {
    if (closed) throw new Error('Access to closed resource');
    if (file.key === undefined) file.key = key;
    if (file.key !== key) throw new Error('Error code 26: file is not a database');
    if (sqlite.failing?.test(sql)) throw new Error('Error code 13: database or disk is full');
    sqlite.log.push({ sql, params });
    return file.db;
  }

  function withoutKey(sql: string) {
    const given = SET_KEY.exec(sql);
    if (given && sqlite.cipher) key = given[1]!.trim();
    return sql.replace(SET_KEY, '').trim();
  }

  function rows(sql: string, ...given: unknown[]) {
    if (/PRAGMA\s+cipher_version/i.test(sql)) return sqlite.cipher ? [{ cipher_version: '4.7.0 community' }] : [];
    if (!withoutKey(sql)) return [];
    const params = bindable(sql, given);
    const statement = opened(sql, params).prepare(sql);
    if (statement.reader) return statement.all(...params).map((row) => ({ ...(row as object) }));
    statement.run(...params);
    return [];
  }

  const execAsync = native((sql: string) => {
    const rest = withoutKey(sql);
    if (rest) opened(rest).exec(rest);
  });

  return {
    execAsync,
    getAllAsync: native(rows),
    getFirstAsync: native((sql: string, ...given: unknown[]) => rows(sql, ...given)[0] ?? null),
    runAsync: native((sql: string, ...given: unknown[]) => {
      rows(sql, ...given);
      return { ...(file.db.prepare('SELECT changes() changes, last_insert_rowid() lastInsertRowId').get() as object) };
    }),
    // As in the library, this is not exclusive: other calls on the connection land inside the transaction.
    async withTransactionAsync(task: () => Promise<void>) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: native(() => {
      closed = true;
      count(-1);
    }),
  };
}

jest.doMock('expo-sqlite', () => ({
  openDatabaseAsync: native(connect),
  deleteDatabaseAsync: native((name: string) => {
    if (openConnections.get(name)) throw new Error(`Unable to delete database '${name}' that is currently open`);
    if (!sqlite.files.delete(name)) throw new Error(`Database '${name}' not found`);
  }),
}));
