// The one way to change the database: a transaction that also raises stamps and wakes devices.
import { createHash } from 'node:crypto';
import { DAY_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import { TOPICS, type Topic } from '@core/sync';
import { prepared } from './prepared';
import type { Db, Signal, Store } from './store';
import type { Tables } from './tables';

export interface WriteContext {
  store: Store;
  /** Milliseconds since 1970. Nothing on the server reads the date in any other way. */
  now: () => number;
}

export interface Write {
  /** The transaction. Any other handle would hang on SQLite. */
  db: Db;
  /** The server's time, the same for the whole write. */
  at: string;
  /** These people's view of a topic has changed: raises their stamp and wakes their devices. */
  stamp(topic: Topic, userIds: readonly string[]): void;
  /** After the commit, these people's devices are told to sync. */
  wake(userIds: readonly string[]): void;
  /** After the commit, this person's sockets are closed if their sessions are gone. */
  revoked(userId: string): void;
}

const raiseStamp = new Map(
  TOPICS.map((topic) => {
    const column = `${topic}Stamp` as const;
    const raise = prepared((db, userIds: string[]) =>
      db
        .updateTable('users')
        .set(column, (eb) => eb(column, '+', 1))
        .where('id', 'in', userIds),
    );
    return [topic, raise];
  }),
);

/**
 * Writes behave as if they ran one at a time, so a check made inside `work` still holds when it commits. `work` may be
 * run a second time, so it must touch nothing but `write`. Throwing undoes it.
 */
export function transact<Result>(
  { store, now }: WriteContext,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return store.commit(async (db) => {
    const stamped = new Map<Topic, Set<string>>();
    const told = { changed: new Set<string>(), revoked: new Set<string>() };
    const wake = (userIds: readonly string[]): void => userIds.forEach((id) => told.changed.add(id));
    const result = await work({
      db,
      at: new Date(now()).toISOString(),
      stamp(topic, userIds) {
        for (const id of userIds) stamped.set(topic, (stamped.get(topic) ?? new Set<string>()).add(id));
        wake(userIds);
      },
      wake,
      revoked: (userId) => void told.revoked.add(userId),
    });

    for (const [topic, userIds] of stamped) await raiseStamp.get(topic)!(db, [...userIds]);
    const signals = (['revoked', 'changed'] as const).map((type): Signal => ({ type, userIds: [...told[type]] }));
    return { result, signals };
  });
}

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

const remember = prepared((db, row: Tables['seen_writes']) =>
  db
    .insertInto('seen_writes')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId'),
);

/**
 * Remembers a request by its `parts`, and says whether this person has sent it before. It is forgotten after
 * `LIMITS.replayDays` unless it is `lasting`.
 */
export async function isReplay(
  write: Write,
  userId: string,
  parts: readonly unknown[],
  { lasting = false } = {},
): Promise<boolean> {
  const expiresAt = lasting ? null : new Date(Date.parse(write.at) + LIMITS.replayDays * DAY_MS).toISOString();
  const added = await remember(write.db, { userId, digest: digestOf(JSON.stringify(parts)), expiresAt });
  return added.length === 0;
}

/** Whether `isReplay` has remembered these `parts` for this person. */
export async function wasSeen({ db }: Write, userId: string, parts: readonly unknown[]): Promise<boolean> {
  const seen = db.selectFrom('seen_writes').select('digest').where('userId', '=', userId);
  return (await seen.where('digest', '=', digestOf(JSON.stringify(parts))).executeTakeFirst()) !== undefined;
}
