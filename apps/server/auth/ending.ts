// How sessions end. Each takes its push token with it, and its sockets are closed.
import { recountLock } from '../account/lock';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import { digestOf, type Write } from '../database/write';

/** Shows `ends` the person's sessions, most recently used first, and gives the number that it chose. */
export async function endSessions(
  write: Write,
  userId: string,
  ends: (session: Tables['sessions'], index: number) => boolean,
): Promise<number> {
  const own = write.db.selectFrom('sessions').selectAll().where('userId', '=', userId).orderBy('lastUsedAt', 'desc');
  const ids = (await own.execute()).filter(ends).map(({ id }) => id);
  if (ids.length === 0) return 0;
  await write.db.deleteFrom('sessions').where('id', 'in', ids).execute();
  write.revoked(userId);
  write.stamp('household', [userId]);
  await recountLock(write, userId);
  return ids.length;
}

/** Few, since someone else's request waits for this. An expired session is refused whether or not it is still stored. */
const EXPIRED_AT_ONCE = 10;

export async function endExpiredSessions(write: Write): Promise<void> {
  const { db, at } = write;
  const expired = db.selectFrom('sessions').select('userId').where('expiresAt', '<=', at).limit(EXPIRED_AT_ONCE);
  for (const { userId } of await expired.execute())
    await endSessions(write, userId, ({ expiresAt }) => expiresAt <= at);
  await db.deleteFrom('deleted_sessions').where('expiresAt', '<=', at).execute();
}

/** Call it before the account is erased. */
export async function rememberDeletion({ db }: Write, userId: string): Promise<void> {
  const sessions = db.selectFrom('sessions').select(['id', 'expiresAt']).where('userId', '=', userId);
  await db.insertInto('deleted_sessions').columns(['id', 'expiresAt']).expression(sessions).execute();
}

export async function endedByDeletion(db: Db, sessionToken: string): Promise<boolean> {
  const deleted = db.selectFrom('deleted_sessions').select('id').where('id', '=', digestOf(sessionToken));
  return Boolean(await deleted.executeTakeFirst());
}
