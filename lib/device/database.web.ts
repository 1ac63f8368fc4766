// Opens the browser's cache file. Only one tab can hold it at a time.
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { CACHE_FILE, OpenElsewhere, type Connection, type SqlValue } from './ports/database';

// Long enough for a page that is being reloaded to let go.
const HANDOVER_MS = 1500;

function claimCache(): Promise<void> {
  return new Promise((claimed, refuse) => {
    const holdUntilTheTabCloses = (): Promise<never> => new Promise(() => claimed());
    navigator.locks
      .request(CACHE_FILE, { signal: AbortSignal.timeout(HANDOVER_MS) }, holdUntilTheTabCloses)
      .catch(() => refuse(new OpenElsewhere()));
  });
}

/** Preparing and finalizing are each a round trip to the worker, so each statement is prepared only once. */
function keepingStatements(database: SQLiteDatabase): Connection {
  const idle = new Map<string, SQLiteStatement>();
  async function execute<Row>(source: string, values: SqlValue[]): Promise<Row[]> {
    const statement = idle.get(source) ?? (await database.prepareAsync(source));
    idle.delete(source);
    try {
      const rows = await (await statement.executeAsync<Row>(values)).getAllAsync();
      idle.set(source, statement);
      return rows;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }
  return {
    execAsync: (source) => database.execAsync(source),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
    runAsync: execute,
    getAllAsync: execute,
  };
}

export async function connectToCache(): Promise<Connection> {
  await claimCache();
  return keepingStatements(await openDatabaseAsync(CACHE_FILE));
}
