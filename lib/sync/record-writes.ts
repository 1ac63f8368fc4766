// What schedules and ledger entries share in being written: a new one is queued, and the rest ask the server at once.
import { isApiError } from '@core/api-error';
import type { Tombstone } from '@core/fields';
import type { Write } from '../api/writer';
import { enqueue, findUnsent, markSent, type Local, type OutboxKind, type Unsent } from '../cache/outbox';
import type { Sql } from '../cache/types';
import { rebase } from './rebase';
import type { Account, Subject } from './types';

export interface Versioned {
  id: string;
  updatedAt: string;
}

export interface Edit<Stored, Content> {
  id: string;
  content: Content;
  /** When the person saved. */
  savedAt: string;
  /** The record as the person saw it before changing it; null for a new one. */
  original: Local<Stored> | null;
}

export type Queued<Stored> = Stored & {
  /** The version first queued. It may have arrived unconfirmed, and been edited elsewhere since. */
  base?: string;
};

/** An edit as it is sent: its content, the time that it carries, and the version that it was made on. */
export type Outgoing<Content> = Queued<Content & Versioned>;

export interface RecordKind<Stored, Content> {
  outbox: OutboxKind;
  subject: Subject;
  /** The collection's address, or how to make one record's. */
  path: string | ((id: string) => string);
  /** The fields of its content. Those in one group change together. */
  fields: readonly (readonly (keyof Content)[])[];
  find(sql: Sql, id: string): Promise<Stored | null>;
  store(sql: Sql, answers: (Stored | Tombstone)[]): Promise<void>;
  same(a: Content, b: Content): boolean;
  /** The record to queue for an edit that the server has not seen; null if it cannot wait for a connection. */
  toQueued(account: Account, edit: Outgoing<Content>, queued?: Stored): Stored | null;
  put(account: Account, edit: Outgoing<Content>, queued?: Stored): Promise<Stored | Tombstone>;
}

export interface RecordWrites<Stored, Content> {
  subject: Subject;
  queue(account: Account, record: Stored, removed?: boolean): Promise<void>;
  /** Changes a record that is still queued, with no other change in between. Gives false if it is not queued. */
  amend(account: Account, id: string, change: (queued: Stored) => Stored): Promise<boolean>;
  /** Asks the server, keeps its answer, and takes any queued version off the queue. */
  writeNow<Input>(account: Account, id: string, write: Write<Input, Stored | Tombstone>): Promise<Stored | Tombstone>;
  /** Gives false when a later change to the same field won; the server has then put this one in the Inbox. */
  save(account: Account, edit: Edit<Stored, Content>): Promise<boolean>;
  erase(account: Account, id: string): Promise<void>;
  /** Sends a queued item, or its deletion, then stores the answer and marks it sent together. */
  send(account: Account, item: Unsent<Stored>): Promise<void>;
}

/** An instant that is after the earlier version's even if the clock was set back between the two. */
function notBefore(savedAt: string, earlier?: Versioned | null): string {
  return earlier && earlier.updatedAt >= savedAt ? new Date(Date.parse(earlier.updatedAt) + 1).toISOString() : savedAt;
}

export function recordWrites<Stored extends Outgoing<Content> & { deleted: false }, Content extends object>(
  kind: RecordKind<Stored, Content>,
): RecordWrites<Stored, Content> {
  const pathOf = (id: string): string => (typeof kind.path === 'string' ? `${kind.path}/${id}` : kind.path(id));

  function keepAnswer(account: Account, answer: Stored | Tombstone, sent?: Unsent): Promise<void> {
    return account.cache.transaction(async (sql) => {
      await kind.store(sql, [answer]);
      if (sent) await markSent(sql, sent);
    });
  }

  async function remove(account: Account, id: string): Promise<Tombstone> {
    await account.request('DELETE', pathOf(id));
    return { id, deleted: true };
  }

  function fetchLatest(account: Account, id: string): Promise<Stored | null> {
    return account.request<Stored>('GET', pathOf(id)).catch((error: unknown) => {
      if (isApiError(error, 'not_found')) return null;
      throw error;
    });
  }

  function outgoing({ id, content, savedAt, original }: Edit<Stored, Content>, queued?: Stored): Outgoing<Content> {
    const base = queued ? (queued.base ?? queued.updatedAt) : original?.updatedAt;
    const updatedAt = original && !original.unsent ? savedAt : notBefore(savedAt, queued ?? original);
    return { ...content, id, updatedAt, base };
  }

  async function rebased(
    account: Account,
    edit: Edit<Stored, Content>,
    unconfirmed: Content[],
  ): Promise<Outgoing<Content>> {
    const { id, content: edited, original } = edit;
    // After a lost answer, only the server knows which version stands.
    const latest =
      original && (await (unconfirmed.length > 0 ? fetchLatest(account, id) : kind.find(account.cache, id)));
    if (!original || !latest) return outgoing(edit);
    const { content, conflicts } = rebase<Content>(kind.fields, { base: original, edited, latest, unconfirmed });
    return { ...outgoing({ ...edit, content }), base: (conflicts ? original : latest).updatedAt };
  }

  function announceQueued(account: Account): void {
    account.invalidate(kind.subject, 'outbox');
    void account.sync();
  }

  const writes: RecordWrites<Stored, Content> = {
    subject: kind.subject,

    async queue(account, record, removed = false) {
      await enqueue(account.cache, kind.outbox, record, removed);
      announceQueued(account);
    },

    async amend(account, id, change) {
      let isQueued = false;
      await account.cache.transaction(async (sql) => {
        const item = await findUnsent<Stored>(sql, id);
        if (item) await enqueue(sql, kind.outbox, change(item.body), item.removed);
        isQueued = Boolean(item);
      });
      if (isQueued) announceQueued(account);
      return isQueued;
    },

    writeNow: (account, id, write) =>
      account.write({
        ...write,
        send: (token, unconfirmed) =>
          account.exclusive(id, async () => {
            const queued = await findUnsent(account.cache, id);
            const answer = await write.send(token, unconfirmed);
            const keeping = keepAnswer(account, answer, queued);
            if (queued) await keeping.then(() => account.invalidate('outbox'));
            // Nobody waits for the cache: later reads queue behind this write, and a sync makes up for its failure.
            else keeping.catch(account.sync);
            account.publish(kind.subject, answer);
            return answer;
          }),
      }),

    async save(account, edit) {
      const { id, content, original } = edit;
      const queued = (await findUnsent<Stored>(account.cache, id))?.body;
      const waiting = (queued || !original) && kind.toQueued(account, outgoing(edit, queued), queued);
      if (waiting) return writes.queue(account, waiting).then(() => true);

      let sent = outgoing(edit);
      const winner = await writes.writeNow(account, id, {
        key: `save ${id}`,
        input: content,
        token: edit.savedAt,
        async send(savedAt, unconfirmed) {
          const untouched = original && !queued && unconfirmed.length === 0 && kind.same(content, original);
          const standing = untouched && (await kind.find(account.cache, id));
          if (standing) return (sent = standing);
          const timed = { ...edit, savedAt };
          sent = queued ? outgoing(timed, queued) : await rebased(account, timed, unconfirmed);
          return kind.put(account, sent, queued);
        },
      });
      return !winner.deleted && kind.same(winner, sent);
    },

    async erase(account, id) {
      const queued = await findUnsent<Stored>(account.cache, id);
      if (queued) await writes.queue(account, queued.body, true);
      else await writes.writeNow(account, id, { key: `delete ${id}`, input: null, send: () => remove(account, id) });
    },

    send: async (account, item) =>
      keepAnswer(
        account,
        await (item.removed ? remove(account, item.id) : kind.put(account, item.body, item.body)),
        item,
      ),
  };
  return writes;
}
