// The one Account of this device, shared by the screens and the background task, and the ways of leaving it.
import { callApi } from '../api/client';
import { prepareCacheFile, type CacheFile } from '../cache/cache';
import type { Connection } from '../device/ports/database';
import { connectToCache } from '../device/database';
import { forgetChoices } from '../phone-calendar/choices';
import { forgetSession, restoreSession, sessionStore, type SessionRecord } from '../session/session';
import { createMutex } from '../util/mutex';
import { buildAccount } from './account';
import type { Account } from './types';

const mutex = createMutex();
// Kept apart from `file`, so that trying again after a failed migration does not open the cache a second time.
let connection: Connection | undefined;
let file: CacheFile | undefined;
let opened: { token: string; account: Account } | undefined;

async function accountFor({ token, user }: SessionRecord): Promise<Account> {
  if (opened?.token === token) return opened.account;
  connection ??= await connectToCache();
  file ??= await prepareCacheFile(connection);
  const account = await buildAccount({
    user,
    cache: await file.openFor(user.id),
    call: (method, path, body) => callApi(method, path, body, token),
    onSignedOut: () => void leave(token, true),
  });
  opened = { token, account };
  return account;
}

/** Opens the signed-in account if it is not open yet; null when nobody is signed in. */
export function currentAccount(): Promise<Account | null> {
  return mutex(async () => {
    await restoreSession();
    const { record } = sessionStore.getState();
    return record && accountFor(record);
  });
}

function leave(token: string, keepUnsent: boolean): Promise<void> {
  return mutex(async () => {
    const { record } = sessionStore.getState();
    if (record?.token !== token) return;
    try {
      await (await accountFor(record)).cache.wipe({ keepUnsent });
      if (!keepUnsent) await forgetChoices(record.user.id);
    } finally {
      opened = undefined;
      await forgetSession();
    }
  });
}

/** Signs out and wipes the device. With `keepUnsent`, the queue waits for the same account to sign in again. */
export async function leaveAccount({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
  const token = sessionStore.getState().record?.token;
  if (!token) return;
  // Leaving never waits for the network. If this fails, the token is still gone from the only place that held it.
  void Promise.allSettled([callApi('POST', '/auth/logout', undefined, token)]);
  await leave(token, keepUnsent);
}

/** Wipes a deleted account. Its first 401 may have signed it out already, and that keeps the queue. */
export async function forgetAccount(userId: string): Promise<void> {
  const { record } = sessionStore.getState();
  if (record?.user.id === userId) await leave(record.token, false);
  await mutex(async () => {
    if (!opened) await (await file?.openFor(userId))?.wipe({ keepUnsent: false });
  });
}
