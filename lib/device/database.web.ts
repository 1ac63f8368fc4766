// Opens the browser's cache file. Only one tab can hold it at a time.
import { openDatabaseAsync } from 'expo-sqlite';
import { CACHE_FILE, OpenElsewhere, type Connection } from './ports/database';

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

export async function connectToCache(): Promise<Connection> {
  await claimCache();
  return openDatabaseAsync(CACHE_FILE);
}
