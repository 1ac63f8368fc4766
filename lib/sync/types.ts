// The signed-in account on this device: its cache, its line to the server and what it knows so far.
import type { StoreApi } from 'zustand/vanilla';
import type { Household, Topic } from '@core/sync';
import type { Fence } from '../api/fence';
import type { Api } from '../api/types';
import type { Unsent } from '../cache/outbox';
import type { Cache } from '../cache/types';

/** What a change concerns: one of the server's topics, the cached schedules, or the queue of unsent items. */
export type Subject = Topic | 'schedules' | 'outbox';

export interface AccountState {
  household: Household;
  /** The Inbox holds something unread. */
  unread: boolean;
  /** The cache has been filled to the end, so what it lacks does not exist. */
  loaded: boolean;
  /** The database from which the cache was filled. */
  databaseId?: string;
  /** The last request got no answer. */
  offline: boolean;
  /** Why the last sync failed, or null. */
  failure: unknown;
}

/** How the queued items of one kind are sent. */
export interface OutboxSender {
  subject: Subject;
  /** Sends one item, then stores the answer and marks the item sent in one transaction. */
  send(account: Account, item: Unsent<never>): Promise<void>;
}

export type ChangeListener = (subject: Subject, saved?: unknown) => void;

export type SyncStep = (account: Account) => Promise<void>;

export interface Account extends Api, Fence {
  userId: string;
  cache: Cache;
  state: StoreApi<AccountState>;
  /** Sends what is queued and fetches what changed. It never rejects: a failure is kept in `state`. */
  sync(): Promise<void>;
  /** Adds a step to each sync, run once the changes are stored. If it throws, the sync has failed and is tried again. */
  afterFetch(step: SyncStep): () => void;
  invalidate(...subjects: Subject[]): void;
  /** Invalidates, and hands on the server's version of the record that was written, to be shown before it is read back. */
  publish(subject: Subject, saved: unknown): void;
  onChange(listener: ChangeListener): () => void;
}
