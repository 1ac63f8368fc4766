// Builds an Account from its cache and a way to call the server. Nothing here waits for the network.
import { createStore } from 'zustand/vanilla';
import type { User } from '@core/account';
import { isApiError, type ApiError } from '@core/api-error';
import type { Household } from '@core/sync';
import { NetworkError, OtherDatabaseError, type Method, type ApiCall } from '../api/client';
import { createFence } from '../api/fence';
import { createWriter } from '../api/writer';
import { readDocument } from '../cache/documents';
import type { Cache } from '../cache/types';
import { coalesced } from '../util/mutex';
import { withTimeout } from '../util/timeout';
import { pullChanges, readPosition } from './pull';
import { sendOutbox, type OutboxSenders } from './send';
import type { Account, AccountState, ChangeListener, SyncStep } from './types';

/** How long a confirmed write waits to be shown before its form closes anyway. */
const REFRESH_TIMEOUT_MS = 3000;

export interface AccountParts {
  user: User;
  cache: Cache;
  call: ApiCall;
  senders: OutboxSenders;
  /** The server no longer accepts the session. */
  onSignedOut(error: ApiError): void;
}

export async function buildAccount({ user, cache, call, senders, onSignedOut }: AccountParts): Promise<Account> {
  const [household, position] = await Promise.all([readDocument<Household>(cache, 'household'), readPosition(cache)]);
  const prefs = { reminders: true, invites: true, activity: true };
  const state = createStore<AccountState>(() => ({
    household: household ?? { user, identities: [], prefs, spaces: [] },
    unread: position?.unread ?? false,
    loaded: position?.loaded ?? false,
    databaseId: position?.databaseId,
    offline: false,
    failure: null,
  }));
  const listeners = new Set<ChangeListener>();
  const steps = new Set<SyncStep>();
  const pull = coalesced(() => pullChanges(account));

  function isFromOtherDatabase(error: unknown): boolean {
    const [known, met] = [state.getState().databaseId, isApiError(error) && error.body.databaseId];
    return Boolean(known && met) && known !== met;
  }

  async function request<Answer>(method: Method, path: string, body?: unknown): Promise<Answer> {
    try {
      const answer = await call<Answer>(method, path, body);
      state.setState({ offline: false });
      return answer;
    } catch (thrown) {
      const error = isFromOtherDatabase(thrown) ? new OtherDatabaseError(thrown) : thrown;
      state.setState({ offline: error instanceof NetworkError });
      if (isApiError(error) && error.status === 401) onSignedOut(error);
      // What is gone already counts as deleted, as after a lost answer.
      if (method === 'DELETE' && isApiError(error, 'not_found')) return undefined as Answer;
      throw error;
    }
  }

  async function fetchChanges(): Promise<void> {
    await pull();
    for (const step of steps) await step(account);
  }

  async function syncOnce(): Promise<void> {
    let failure: unknown = null;
    // An item that the server fails on must not keep everyone else's changes from arriving.
    await sendOutbox(account, senders).catch((error: unknown) => (failure = error));
    if (!(failure instanceof NetworkError)) await fetchChanges().catch((error: unknown) => (failure = error));
    state.setState({ failure });
  }

  const account: Account = {
    userId: user.id,
    cache,
    state,
    request,
    write: createWriter(),
    ...createFence(),
    // A failure is left to a whole sync, which reports it and tries again.
    refresh: () => withTimeout(pull(), REFRESH_TIMEOUT_MS).catch(() => void account.sync()),
    sync: coalesced(syncOnce),
    afterFetch(step) {
      steps.add(step);
      return () => steps.delete(step);
    },
    invalidate: (...subjects) => subjects.forEach((subject) => listeners.forEach((listener) => listener(subject))),
    publish: (subject, saved) => listeners.forEach((listener) => listener(subject, saved)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return account;
}
