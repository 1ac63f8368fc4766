// Opening, finding and listing sessions. A token is random, and only its hash is stored.
import { randomBytes } from 'node:crypto';
import { SESSION_IDLE_DAYS, type DeviceSession, type Provider, type SignedIn, type User } from '@core/account';
import { DAY_MS, HOUR_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import { readUser } from '../account/users';
import type { Context } from '../context';
import { flag } from '../database/flag';
import { prepared } from '../database/prepared';
import type { Db } from '../database/store';
import { digestOf, transact, type Write } from '../database/write';
import { inLocalMode } from '../local/issuer';
import { endExpiredSessions, endSessions } from './ending';
import type { Identity } from './providers';

export interface Caller {
  id: string;
  kind: User['kind'];
  sessionId: string;
  lastUsedAt: string;
}

export interface SessionOrigin {
  provider: Provider;
  localMode: boolean;
}

export function originOf(context: Context, { provider }: Identity): SessionOrigin {
  return { provider, localMode: inLocalMode(context.issuers) };
}

function usedAt(at: string): { lastUsedAt: string; expiresAt: string } {
  return { lastUsedAt: at, expiresAt: new Date(Date.parse(at) + SESSION_IDLE_DAYS * DAY_MS).toISOString() };
}

/** Past the limit of sessions, the one that was used longest ago makes room. */
export async function openSession(
  write: Write,
  userId: string,
  { provider, localMode }: SessionOrigin,
): Promise<SignedIn> {
  const { db, at } = write;
  await endExpiredSessions(write);
  await endSessions(write, userId, (_session, index) => index >= LIMITS.sessionsPerPerson - 1);
  const sessionToken = randomBytes(32).toString('base64url');
  const times = { createdAt: at, confirmedAt: at, ...usedAt(at) };
  await db
    .insertInto('sessions')
    .values({ id: digestOf(sessionToken), userId, provider, localMode: flag(localMode), ...times })
    .execute();
  // The list of devices is read again with the household.
  write.stamp('household', [userId]);
  return { sessionToken, user: await readUser(db, userId) };
}

const holderOf = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.kind', 'sessions.id as sessionId', 'lastUsedAt', 'expiresAt', 'localMode'])
    .where('sessions.id', '=', id),
);

/** Whose token this is, unless it has expired, or is from local mode and this server is not. */
export async function findCaller({ store, now, issuers }: Context, sessionToken: string): Promise<Caller | undefined> {
  const [found] = await holderOf(store.db, { id: digestOf(sessionToken) });
  return found && Date.parse(found.expiresAt) > now() && (!found.localMode || inLocalMode(issuers)) ? found : undefined;
}

export async function sessionExists(db: Db, { sessionId }: Caller): Promise<boolean> {
  return Boolean(await db.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst());
}

/** Puts off the session's expiry, writing at most once an hour. That write also clears away those that have expired. */
export async function recordUse(context: Context, { sessionId, lastUsedAt }: Caller): Promise<void> {
  if (Math.abs(context.now() - Date.parse(lastUsedAt)) < HOUR_MS) return;
  await transact(context, async (write) => {
    await write.db.updateTable('sessions').set(usedAt(write.at)).where('id', '=', sessionId).execute();
    await endExpiredSessions(write);
  });
}

/** The caller's own comes first, then the most recently used. */
export async function listSessions({ store, now, issuers }: Context, caller: Caller): Promise<DeviceSession[]> {
  const rows = await store.db
    .selectFrom('sessions')
    .leftJoin('push_tokens', 'push_tokens.sessionId', 'sessions.id')
    .select(['id', 'platform', 'provider', 'createdAt', 'lastUsedAt'])
    .where('sessions.userId', '=', caller.id)
    .where('expiresAt', '>', new Date(now()).toISOString())
    .$if(!inLocalMode(issuers), (query) => query.where('localMode', '=', 0))
    .orderBy('lastUsedAt', 'desc')
    .execute();
  return rows
    .map((row) => ({ ...row, current: row.id === caller.sessionId }))
    .sort((a, b) => Number(b.current) - Number(a.current));
}
