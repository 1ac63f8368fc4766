// Linking and unlinking the social accounts that sign in to one account.
import { endsWithProvider, type Provider } from '@core/account';
import { ApiError } from '@core/api-error';
import { MINUTE_MS } from '@core/days';
import { identitiesOf, userIdOf } from '../account/users';
import type { Write } from '../database/write';
import { endSessions } from './ending';
import type { EndedIdentity } from './grants';
import type { Identity } from './providers';
import type { Caller } from './sessions';

const CONFIRMED_FOR_MS = 10 * MINUTE_MS;

/** Records that the session has just proved one of its account's own social accounts. */
export async function confirmSession(write: Write, caller: Caller, identity: Identity): Promise<void> {
  if ((await userIdOf(write.db, identity)) !== caller.id) {
    throw new ApiError('bad_provider_token', { message: 'That social account is not linked to this account' });
  }
  await write.db.updateTable('sessions').set({ confirmedAt: write.at }).where('id', '=', caller.sessionId).execute();
}

/** A session alone must not be enough to change who can sign in. */
async function requireConfirmed({ db, at }: Write, sessionId: string): Promise<void> {
  const { confirmedAt } = await db
    .selectFrom('sessions')
    .select('confirmedAt')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('signed_out'));
  if (Date.parse(at) - Date.parse(confirmedAt) > CONFIRMED_FOR_MS) throw new ApiError('confirmation_required');
}

export async function linkIdentity(write: Write, { id: userId, sessionId }: Caller, identity: Identity): Promise<void> {
  const holder = await userIdOf(write.db, identity);
  if (holder === userId) return;
  await requireConfirmed(write, sessionId);
  if (holder) throw new ApiError('identity_taken');
  const linked = await identitiesOf(write.db, userId);
  if (linked.some(({ provider }) => provider === identity.provider)) throw new ApiError('provider_linked');
  await write.db
    .insertInto('identities')
    .values({ ...identity, userId, linkedAt: write.at })
    .execute();
  write.stamp('household', [userId]);
}

/** Ends the sessions that it opened, the caller's included. Gives what was removed: nothing, when that provider is not linked. */
export async function unlinkIdentity(
  write: Write,
  { id: userId, sessionId }: Caller,
  provider: Provider,
): Promise<EndedIdentity[]> {
  const linked = await identitiesOf(write.db, userId);
  const ended = linked.filter((identity) => identity.provider === provider);
  if (ended.length === linked.length) throw new ApiError('last_identity');
  if (ended.length === 0) return ended;
  await requireConfirmed(write, sessionId);
  await endSessions(write, userId, (session) => endsWithProvider(session, provider));
  await write.db.deleteFrom('identities').where('userId', '=', userId).where('provider', '=', provider).execute();
  write.stamp('household', [userId]);
  return ended;
}
