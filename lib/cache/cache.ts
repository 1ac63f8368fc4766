// The device's cache: one connection, used in turns so that no query falls inside another's transaction.
import { FromNewerRelease, type Connection } from '../device/ports/database';
import { createMutex } from '../util/mutex';
import { readDocument, writeDocument } from './documents';
import { CACHE_MIGRATIONS } from './migrations';
import type { Cache, Sql } from './types';

export interface CacheFile {
  /** The cache of one account. Whatever another account left is dropped, apart from its unsent items, kept unseen. */
  openFor(userId: string): Promise<Cache>;
}

async function migrate(connection: Connection): Promise<void> {
  const [stored] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = stored!.user_version;
  if (version > CACHE_MIGRATIONS.length) throw new FromNewerRelease();
  for (const [index, statements] of CACHE_MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${statements} PRAGMA user_version = ${index + 1}`),
    );
  }
}

async function dropAllButUnsent(sql: Sql): Promise<void> {
  const tables = await sql.all<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'outbox'`,
  );
  for (const { name } of tables) await sql.run(`DELETE FROM "${name}"`);
}

export async function prepareCacheFile(connection: Connection): Promise<CacheFile> {
  await connection.execAsync('PRAGMA secure_delete = ON');
  await migrate(connection);
  const mutex = createMutex();

  async function openFor(userId: string): Promise<Cache> {
    let wiped = false;
    const direct: Sql = {
      userId,
      run: (source, ...values) => connection.runAsync(source, values),
      all: (source, ...values) => connection.getAllAsync(source, values),
    };
    const whileOpen = <Result>(work: () => Promise<Result>): Promise<Result> =>
      wiped ? Promise.reject(new Error('This account has signed out')) : mutex(work);
    const cache: Cache = {
      userId,
      run: (source, ...values) => whileOpen(() => direct.run(source, ...values)),
      all: (source, ...values) => whileOpen(() => direct.all(source, ...values)),
      transaction: (work) => whileOpen(() => connection.withTransactionAsync(() => work(direct))),
      wipe({ keepUnsent }) {
        const wiping = cache.transaction(async (sql) => {
          await dropAllButUnsent(sql);
          if (!keepUnsent) await sql.run('DELETE FROM outbox WHERE userId = ?', userId);
        });
        wiped = true;
        return wiping;
      },
    };
    if ((await readDocument(cache, 'owner')) !== userId) {
      await cache.transaction(async (sql) => {
        await dropAllButUnsent(sql);
        await writeDocument(sql, 'owner', userId);
      });
    }
    return cache;
  }

  return { openFor };
}
