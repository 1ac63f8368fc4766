// Session tokens: random, stored only as hashes, and valid until revoked.
import { randomBytes } from 'node:crypto';
import type { SignedIn, User } from '@core/account';
import { readUser } from '../account/users';
import type { Db } from '../database/store';
import { digestOf, type Write } from '../database/write';

export interface Caller {
  id: string;
  kind: User['kind'];
  sessionId: string;
}

export async function openSession(write: Write, userId: string): Promise<SignedIn> {
  const sessionToken = randomBytes(32).toString('base64url');
  await write.db
    .insertInto('sessions')
    .values({ id: digestOf(sessionToken), userId, createdAt: write.at })
    .execute();
  return { sessionToken, user: await readUser(write.db, userId) };
}

export function callerWith(db: Db, sessionToken: string): Promise<Caller | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.kind', 'sessions.id as sessionId'])
    .where('sessions.id', '=', digestOf(sessionToken))
    .executeTakeFirst();
}

/** Its push token goes with it, and its sockets are closed. */
export async function closeSession(write: Write, caller: Caller): Promise<void> {
  await write.db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
  write.revoked(caller.id);
}
