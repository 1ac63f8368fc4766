// What schedules and ledger entries share in being written: a new one is queued, and the rest ask the server at once.
import { isApiError } from '@core/api-error';
import type { Tombstone } from '@core/schedule';
import type { Sql } from '../cache/cache';
import { enqueue, findUnsent, markSent, type Local, type OutboxKind, type Unsent } from '../cache/outbox';
import type { Account, Subject } from './types';

interface Versioned {
  id: string;
  updatedAt: string;
}

export interface Edit<Stored, Content> {
  id: string;
  content: Content;
  /** When the person saved. A retry keeps it, which is how the server knows the write again. */
  savedAt: string;
  /** The version that the form opened with; null for a new record. */
  original: Local<Stored> | null;
}

export type Queued<Stored> = Stored & {
  /** The version first queued. It may have arrived unconfirmed, and been edited elsewhere since. */
  base?: string;
};

export interface RecordKind<Stored> {
  outbox: OutboxKind;
  subject: Subject;
  path: string;
  find(sql: Sql, id: string): Promise<Stored | null>;
  store(sql: Sql, answers: (Stored | Tombstone)[]): Promise<void>;
  same(a: Stored, b: Stored): boolean;
}

export interface RecordWrites<Stored> {
  queue(account: Account, record: Stored, removed?: boolean): Promise<void>;
  /** Asks the server in turn, keeps its answer, and takes any queued version off the queue. */
  writeNow(account: Account, id: string, ask: () => Promise<Stored | Tombstone>): Promise<Stored | Tombstone>;
  /** The time that an edit is to carry, and the version that it was made on. */
  versionOf(account: Account, edit: Edit<Stored, unknown>, queued?: Queued<Stored>): Promise<Version>;
  erase(account: Account, id: string): Promise<void>;
  /** Sends a queued item with `put`, or its deletion, then stores the answer and marks it sent together. */
  send(account: Account, item: Unsent, put: () => Promise<Stored | Tombstone>): Promise<void>;
}

interface Version {
  updatedAt: string;
  base: string | undefined;
}

/** An instant that is after the earlier version's even if the clock was set back between the two. */
function notBefore(savedAt: string, earlier?: Versioned | null): string {
  return earlier && earlier.updatedAt >= savedAt ? new Date(Date.parse(earlier.updatedAt) + 1).toISOString() : savedAt;
}

/** What is gone already counts as deleted. */
export async function deleteOnServer(account: Account, path: string): Promise<void> {
  try {
    await account.request('DELETE', path);
  } catch (error) {
    if (!isApiError(error, 'not_found')) throw error;
  }
}

export function recordWrites<Stored extends Versioned>(kind: RecordKind<Stored>): RecordWrites<Stored> {
  function keepAnswer(account: Account, answer: Stored | Tombstone, sent?: Unsent): Promise<void> {
    return account.cache.transaction(async (sql) => {
      await kind.store(sql, [answer]);
      if (sent) await markSent(sql, sent);
    });
  }

  async function remove(account: Account, id: string): Promise<Tombstone> {
    await deleteOnServer(account, `${kind.path}/${id}`);
    return { id, deleted: true };
  }

  /** As far as this device can know what the server calls it. */
  async function baseOf(account: Account, original: Local<Stored> | null): Promise<string | undefined> {
    if (!original?.unsent) return original?.updatedAt;
    // The form opened before it was confirmed, and the server may have corrected its time.
    const confirmed = await kind.find(account.cache, original.id);
    return (confirmed && kind.same(confirmed, original) ? confirmed : original).updatedAt;
  }

  const writes: RecordWrites<Stored> = {
    async queue(account, record, removed = false) {
      await enqueue(account.cache, kind.outbox, record, removed);
      account.invalidate(kind.subject, 'outbox');
      void account.sync();
    },

    writeNow: (account, id, ask) =>
      account.write(async () => {
        const queued = await findUnsent(account.cache, id);
        const answer = await ask();
        await keepAnswer(account, answer, queued);
        account.invalidate(kind.subject, 'outbox');
        return answer;
      }),

    versionOf: async (account, { savedAt, original }, queued) => ({
      base: queued ? (queued.base ?? queued.updatedAt) : await baseOf(account, original),
      updatedAt: original && !original.unsent ? savedAt : notBefore(savedAt, queued ?? original),
    }),

    async erase(account, id) {
      const queued = await findUnsent<Stored>(account.cache, id);
      if (queued) await writes.queue(account, queued.body, true);
      else await writes.writeNow(account, id, () => remove(account, id));
    },

    send: async (account, item, put) =>
      keepAnswer(account, await (item.removed ? remove(account, item.id) : put()), item),
  };
  return writes;
}
