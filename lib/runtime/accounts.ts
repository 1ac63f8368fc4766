// The one open account of this device, shared by the screens and the background task, and the ways of leaving it.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isApiError } from '@core/api-error';
import { deleteAccount } from '../api/account';
import { callApi, type ApiCall } from '../api/client';
import { prepareCacheFile, type CacheFile } from '../cache/cache';
import { connectToCache } from '../device/database';
import { forgetOwnerCredential } from '../device/owner-check';
import type { Connection } from '../device/ports/database';
import { preferences } from '../device/preferences';
import { currentPresence } from '../device/presence';
import type { Notifications } from '../notifications/notifications';
import { forgetChoices } from '../phone-calendar/choices';
import type { Session, SessionRecord } from '../session/session';
import type { SignOuts } from '../session/sign-outs';
import type { Account } from '../sync/types';
import { createMutex } from '../util/mutex';
import { openAccount, type OpenAccount } from './open-account';

export interface Accounts {
  /** Opens the signed-in account if it is not open yet; null when nobody is signed in. */
  current(): Promise<OpenAccount | null>;
  /** Signs out and wipes the device, online or not. With `keepUnsent`, the queue waits for the same account to sign in again. */
  leave(options: { keepUnsent: boolean }): Promise<void>;
  /** Deletes the account on the server, then everything that this device holds of it. */
  delete(account: Account): Promise<void>;
  /** Why the session ended, if not by signing out here, until Sign-in has said so. No toast outlives its session. */
  ending: StoreApi<Ending | null>;
}

export type Ending = 'deleted' | 'revoked';

function saysDeleted(error: unknown): boolean {
  return isApiError(error, 'signed_out') && error.body.reason === 'account_deleted';
}

export function createAccounts(session: Session, signOuts: SignOuts, notifications: Notifications): Accounts {
  const mutex = createMutex();
  const ending = createStore<Ending | null>(() => null);
  // Kept apart from `file`, so that trying again after a failed migration does not open the cache a second time.
  let connection: Connection | undefined;
  let file: CacheFile | undefined;
  let opened: { token: string; account: OpenAccount } | undefined;

  async function accountFor({ token, user }: SessionRecord): Promise<OpenAccount> {
    if (opened?.token === token) return opened.account;
    connection ??= await connectToCache();
    file ??= await prepareCacheFile(connection);
    const call: ApiCall = (method, path, body) => callApi(method, path, body, token);
    const onSignedOut = (error: unknown): void =>
      void (saysDeleted(error) ? closeDeleted(user.id) : closeRevoked(token));
    const parts = { user, cache: await file.openFor(user.id), call, onSignedOut };
    opened = { token, account: await openAccount(token, parts, notifications) };
    return opened.account;
  }

  /** Several answers can tell of one session's end, and only the first is acted on. */
  function whileSignedIn(token: string | undefined, work: (record: SessionRecord) => Promise<void>): Promise<void> {
    return mutex(async () => {
      const { record } = session.state.getState();
      if (record && record.token === token) await work(record);
    });
  }

  async function close(record: SessionRecord, keepUnsent: boolean): Promise<void> {
    try {
      await (await accountFor(record)).cache.wipe({ keepUnsent });
      if (!keepUnsent) await forgetChoices(record.user.id);
    } finally {
      opened = undefined;
      await session.forget();
    }
  }

  function closeRevoked(token: string): Promise<void> {
    return whileSignedIn(token, async (record) => {
      ending.setState('revoked');
      await close(record, true);
      if (currentPresence() === 'background') await notifications.saySignedOut();
    });
  }

  function closeDeleted(userId: string): Promise<void> {
    return mutex(async () => {
      const { record } = session.state.getState();
      if (record && record.user.id !== userId) return;
      ending.setState('deleted');
      try {
        // A request that overlapped the deletion may have ended the session already, which keeps the queue.
        await (record ? close(record, false) : (await file?.openFor(userId))?.wipe({ keepUnsent: false }));
      } finally {
        forgetOwnerCredential();
        await preferences.eraseAllOf(userId);
      }
    });
  }

  return {
    ending,
    current: () =>
      mutex(async () => {
        await session.restore();
        const { record } = session.state.getState();
        return record && accountFor(record);
      }),
    leave: ({ keepUnsent }) =>
      whileSignedIn(session.state.getState().record?.token, async (record) => {
        await signOuts.add(record.token);
        // Leaving never waits for the network.
        void signOuts.send();
        await close(record, keepUnsent);
      }),
    async delete(account) {
      // After a lost answer, the server says that the account is gone already.
      await deleteAccount(account).catch((error: unknown) => saysDeleted(error) || Promise.reject(error));
      await closeDeleted(account.userId);
    },
  };
}
