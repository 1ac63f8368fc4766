// The one open account of this device, shared by the screens and the background task, and the ways of leaving it.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isApiError } from '@core/api-error';
import { callApi, isUnconfirmed, type ApiCall } from '../api/client';
import { signOut } from '../api/sign-in';
import { prepareCacheFile, type CacheFile } from '../cache/cache';
import { connectToCache } from '../device/database';
import { forgetOwnerCredential } from '../device/owner-check';
import type { Connection } from '../device/ports/database';
import { preferences } from '../device/preferences';
import { forgetChoices } from '../phone-calendar/choices';
import type { Session, SessionRecord } from '../session/session';
import type { Account } from '../sync/types';
import { createMutex } from '../util/mutex';
import { openAccount, type AccountFollower, type OpenAccount } from './open-account';

export interface Accounts {
  /** Opens the signed-in account if it is not open yet; null when nobody is signed in. */
  current(): Promise<OpenAccount | null>;
  /** Signs out and wipes the device. With `keepUnsent`, the queue waits for the same account to sign in again. */
  leave(options: { keepUnsent: boolean }): Promise<void>;
  /** Deletes the account on the server, then everything that this device holds of it. */
  delete(account: Account): Promise<void>;
  /** True from a deletion until Sign-in has said so. No toast outlives its session. */
  justDeleted: StoreApi<boolean>;
}

export function createAccounts(session: Session, notifications: AccountFollower): Accounts {
  const mutex = createMutex();
  const justDeleted = createStore<boolean>(() => false);
  // Kept apart from `file`, so that trying again after a failed migration does not open the cache a second time.
  let connection: Connection | undefined;
  let file: CacheFile | undefined;
  let opened: { token: string; account: OpenAccount } | undefined;
  /** Whose deletion got no answer. If their session then turns out to have ended, it was carried out. */
  let maybeDeletedId: string | undefined;

  async function accountFor({ token, user }: SessionRecord): Promise<OpenAccount> {
    if (opened?.token === token) return opened.account;
    connection ??= await connectToCache();
    file ??= await prepareCacheFile(connection);
    const call: ApiCall = async (method, path, body) => {
      const answer = await callApi<never>(method, path, body, token);
      maybeDeletedId = undefined;
      return answer;
    };
    const onSignedOut = (): void => void (maybeDeletedId === user.id ? wipeDeleted(user.id) : close(token, true));
    const parts = { user, cache: await file.openFor(user.id), call, onSignedOut };
    opened = { token, account: await openAccount(token, parts, notifications) };
    return opened.account;
  }

  function close(token: string, keepUnsent: boolean): Promise<void> {
    return mutex(async () => {
      const { record } = session.state.getState();
      if (record?.token !== token) return;
      try {
        await (await accountFor(record)).cache.wipe({ keepUnsent });
        if (!keepUnsent) await forgetChoices(record.user.id);
      } finally {
        opened = undefined;
        await session.forget();
      }
    });
  }

  /** A 401 may have signed the account out already, and that keeps the queue. */
  async function wipeDeleted(userId: string): Promise<void> {
    justDeleted.setState(true);
    try {
      const { record } = session.state.getState();
      if (record?.user.id === userId) await close(record.token, false);
      await mutex(async () => {
        if (!opened) await (await file?.openFor(userId))?.wipe({ keepUnsent: false });
      });
    } finally {
      forgetOwnerCredential();
      await preferences.eraseAllOf(userId);
    }
  }

  return {
    justDeleted,
    current: () =>
      mutex(async () => {
        await session.restore();
        const { record } = session.state.getState();
        return record && accountFor(record);
      }),
    async leave({ keepUnsent }) {
      const token = session.state.getState().record?.token;
      if (!token) return;
      // Leaving never waits for the network. If this fails, the token is still gone from the only place that held it.
      void Promise.allSettled([signOut(token)]);
      await close(token, keepUnsent);
    },
    delete: (account) =>
      account.write({
        key: 'delete account',
        input: null,
        async send() {
          try {
            await account.request('DELETE', '/account');
          } catch (error) {
            if (isUnconfirmed(error)) maybeDeletedId = account.userId;
            const ended = isApiError(error, 'signed_out') || (await mutex(async () => opened?.account !== account));
            if (!ended || maybeDeletedId !== account.userId) throw error;
          }
          await wipeDeleted(account.userId);
        },
      }),
  };
}
