// The signed-in account on this device: its cache, its line to the server and what it knows so far.
import type { StoreApi } from 'zustand/vanilla';
import type { Household, Topic } from '@core/sync';
import type { Method } from '../api/client';
import type { Cache } from '../cache/cache';
import type { Mutex } from '../util/mutex';
import type { Fence } from './fence';

/** What a change concerns: one of the server's topics, the cached schedules, or the queue of unsent items. */
export type Subject = Topic | 'schedules' | 'outbox';

export type ApiCall = <Answer = void>(method: Method, path: string, body?: unknown) => Promise<Answer>;

export interface AccountState {
  household: Household;
  /** The Inbox holds something unread. */
  unread: boolean;
  /** The cache has been in sync with the server at least once. */
  loaded: boolean;
  /** The last request got no answer. */
  offline: boolean;
  /** Why the last sync failed, or null. */
  failure: unknown;
}

export type SyncStep = (account: Account) => Promise<void>;

export interface Account {
  userId: string;
  cache: Cache;
  state: StoreApi<AccountState>;
  request: ApiCall;
  /** Wraps a request that changes cached records together with the storing of its answer, so that no fetch undoes it. */
  write: Mutex;
  quiet: Fence['quiet'];
  /** Sends what is queued and fetches what changed. It never rejects: a failure is kept in `state`. */
  sync(): Promise<void>;
  /** Adds a step to each sync, run once the changes are stored. If it throws, the sync has failed and is tried again. */
  afterFetch(step: SyncStep): () => void;
  invalidate(...subjects: Subject[]): void;
  onChange(listener: (subject: Subject) => void): () => void;
}
