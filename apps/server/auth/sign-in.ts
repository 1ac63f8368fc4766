// Signs in someone whom a provider has vouched for, making their account the first time.
import { needsGuardian, type ProfileInput, type SignedIn } from '@core/account';
import { LIMITS } from '@core/limits';
import { ApiError } from '@core/api-error';
import { createUser, requireYearIn, userIdOf } from '../account/users';
import type { Write } from '../database/write';
import type { Identity } from './providers';
import { openSession } from './sessions';

export async function signIn(write: Write, identity: Identity, profile: ProfileInput | undefined): Promise<SignedIn> {
  const known = await userIdOf(write.db, identity);
  if (known) return openSession(write, known);
  if (!profile) throw new ApiError('profile_required');

  const thisYear = Number(write.at.slice(0, 4));
  requireYearIn('profile.birthYear', profile.birthYear, LIMITS.firstYear, thisYear);
  if (needsGuardian(profile.birthYear, thisYear)) throw new ApiError('link_code_required');
  return openSession(write, await createUser(write, identity, { ...profile, kind: 'adult' }));
}
