// The real cache over an SQLite database in memory, for tests and benchmarks in plain Node.
import Database from 'better-sqlite3';
import { prepareCacheFile } from '../cache';
import type { Cache } from '../types';

export async function memoryCache(userId: string, file = new Database(':memory:')): Promise<Cache> {
  const cacheFile = await prepareCacheFile({
    execAsync: async (source) => void file.exec(source),
    runAsync: async (source, values) => file.prepare(source).run(values),
    getAllAsync: async (source, values) => file.prepare(source).all(values) as never[],
    withTransactionAsync: (task) => task(),
  });
  return cacheFile.openFor(userId);
}
