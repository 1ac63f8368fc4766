// Linking and unlinking the social accounts that sign in to one account.
import type { Provider } from '@core/account';
import { ApiError } from '@core/api-error';
import { identitiesOf, userIdOf } from '../account/users';
import type { Write } from '../database/write';
import type { EndedIdentity } from './grants';
import type { Identity } from './providers';

export async function linkIdentity(write: Write, userId: string, identity: Identity): Promise<void> {
  const holder = await userIdOf(write.db, identity);
  if (holder === userId) return;
  if (holder) throw new ApiError('identity_taken');
  const linked = await identitiesOf(write.db, userId);
  if (linked.some(({ provider }) => provider === identity.provider)) throw new ApiError('provider_linked');
  await write.db
    .insertInto('identities')
    .values({ ...identity, userId, linkedAt: write.at })
    .execute();
  write.stamp('household', [userId]);
}

/** Gives what was removed: nothing, when that provider is not linked. */
export async function unlinkIdentity(write: Write, userId: string, provider: Provider): Promise<EndedIdentity[]> {
  const linked = await identitiesOf(write.db, userId);
  const ended = linked.filter((identity) => identity.provider === provider);
  if (ended.length === linked.length) throw new ApiError('last_identity');
  await write.db.deleteFrom('identities').where('userId', '=', userId).where('provider', '=', provider).execute();
  write.stamp('household', [userId]);
  return ended;
}
