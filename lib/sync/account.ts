// Builds an Account from its cache and a way to call the server. Nothing here waits for the network.
import { createStore } from 'zustand/vanilla';
import type { User } from '@core/account';
import { isApiError } from '@core/api-error';
import type { Household } from '@core/sync';
import { NetworkError, type Method } from '../api/client';
import type { Cache } from '../cache/cache';
import { readDocument } from '../cache/documents';
import { coalesced } from '../util/mutex';
import { createFence } from './fence';
import { pullChanges, readPosition } from './pull';
import { sendOutbox } from './send';
import type { Account, AccountState, ApiCall, Subject, SyncStep } from './types';

export interface AccountParts {
  user: User;
  cache: Cache;
  call: ApiCall;
  /** The server no longer accepts the session. */
  onSignedOut(): void;
}

export async function buildAccount({ user, cache, call, onSignedOut }: AccountParts): Promise<Account> {
  const [household, position] = await Promise.all([readDocument<Household>(cache, 'household'), readPosition(cache)]);
  const prefs = { reminders: true, invites: true, activity: true };
  const state = createStore<AccountState>(() => ({
    household: household ?? { user, identities: [], prefs, spaces: [] },
    unread: position?.unread ?? false,
    loaded: position?.loaded ?? false,
    offline: false,
    failure: null,
  }));
  const listeners = new Set<(subject: Subject) => void>();
  // A list, since the screens and the background task may each add the same step and take it away again.
  const steps: SyncStep[] = [];
  const fence = createFence();

  async function request<Answer>(method: Method, path: string, body?: unknown): Promise<Answer> {
    try {
      const answer = await call<Answer>(method, path, body);
      state.setState({ offline: false });
      return answer;
    } catch (error) {
      state.setState({ offline: error instanceof NetworkError });
      if (isApiError(error, 'signed_out')) onSignedOut();
      throw error;
    }
  }

  async function fetchChanges(): Promise<void> {
    await pullChanges(account, fence);
    for (const step of new Set(steps)) await step(account);
  }

  async function syncOnce(): Promise<void> {
    let failure: unknown = null;
    // An item that the server fails on must not keep everyone else's changes from arriving.
    await sendOutbox(account).catch((error: unknown) => (failure = error));
    if (!(failure instanceof NetworkError)) await fetchChanges().catch((error: unknown) => (failure = error));
    state.setState({ failure });
  }

  const account: Account = {
    userId: user.id,
    cache,
    state,
    request,
    write: fence.write,
    quiet: fence.quiet,
    sync: coalesced(syncOnce),
    afterFetch(step) {
      steps.push(step);
      return () => steps.splice(steps.indexOf(step), 1);
    },
    invalidate: (...subjects) => subjects.forEach((subject) => listeners.forEach((listener) => listener(subject))),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return account;
}
