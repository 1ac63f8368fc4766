// Opens the phone's cache file, encrypted by SQLCipher with a key from the keychain.
import { getRandomBytes } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { CACHE_FILE, type Connection } from './ports/database';
import { secrets } from './vault';

const KEY_NAME = 'cache-key';

async function cacheKey(): Promise<string> {
  const stored = await secrets.read(KEY_NAME);
  if (stored !== null) return stored;
  const made = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secrets.write(KEY_NAME, made);
  return made;
}

async function openWithKey(key: string): Promise<Connection> {
  const connection = await openDatabaseAsync(CACHE_FILE);
  try {
    await connection.execAsync(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite ignores the key without a word.
    if (!(await connection.getFirstAsync('PRAGMA cipher_version'))) throw new Error('This build has no SQLCipher');
    await connection.execAsync('PRAGMA journal_mode = WAL');
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

export async function connectToCache(): Promise<Connection> {
  const key = await cacheKey();
  try {
    return await openWithKey(key);
  } catch (error) {
    // The file was written under a key that is lost. Nobody can read it again, so it is fetched anew.
    if (!/not a database/i.test(String(error))) throw error;
    await deleteDatabaseAsync(CACHE_FILE);
    return openWithKey(key);
  }
}
