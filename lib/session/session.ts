// Who is signed in on this device. The record lives in secure storage; this store mirrors it.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SignedIn, User } from '@core/account';
import { secrets } from '../device/vault';
import { createMutex } from '../util/mutex';

const RECORD_KEY = 'session';

export interface SessionRecord {
  token: string;
  /** The person as of signing in; the household in the cache is more current. */
  user: User;
  /** A copy of the lock preference that outlives a reinstall; null from signing in until the lock has decided. */
  lockEnabled: boolean | null;
}

export type SessionState =
  | { status: 'loading' | 'signedOut'; record: null }
  | { status: 'unreadable'; record: null; error: unknown }
  | { status: 'signedIn'; record: SessionRecord };

export interface Session {
  state: StoreApi<SessionState>;
  /** Reads the stored session, unless that is already done. */
  restore(): Promise<void>;
  begin(signedIn: SignedIn): Promise<void>;
  rememberLock(token: string, lockEnabled: boolean): Promise<void>;
  /** Forgets the token only. To sign out, use the runtime's `accounts.leave`, which also clears the cache. */
  forget(): Promise<void>;
}

export function createSession(): Session {
  const state = createStore<SessionState>(() => ({ status: 'loading', record: null }));
  const mutex = createMutex();

  function publish(record: SessionRecord | null): void {
    state.setState(record ? { status: 'signedIn', record } : { status: 'signedOut', record }, true);
  }

  async function keep(record: SessionRecord): Promise<void> {
    await secrets.write(RECORD_KEY, JSON.stringify(record));
    publish(record);
  }

  return {
    state,
    restore: () =>
      mutex(async () => {
        if (!['loading', 'unreadable'].includes(state.getState().status)) return;
        try {
          publish(JSON.parse((await secrets.read(RECORD_KEY)) ?? 'null') as SessionRecord | null);
        } catch (error) {
          // A repeat is no news. Publishing it would set off listeners that read the session again, without end.
          if (state.getState().status === 'unreadable') return;
          state.setState({ status: 'unreadable', record: null, error }, true);
        }
      }),
    begin: ({ sessionToken, user }) => mutex(() => keep({ token: sessionToken, user, lockEnabled: null })),
    rememberLock: (token, lockEnabled) =>
      mutex(async () => {
        const { record } = state.getState();
        // `user` stands in for the account while the cache is empty, so it must not bring an old choice back.
        if (record?.token === token) await keep({ token, user: { ...record.user, lockEnabled }, lockEnabled });
      }),
    forget: () =>
      mutex(async () => {
        await secrets.erase(RECORD_KEY);
        publish(null);
      }),
  };
}
