// The account of someone whom a provider has vouched for, which is made the first time.
import { birthdayDecides, needsGuardian, type ProfileInput } from '@core/account';
import { ApiError } from '@core/api-error';
import { yearOfDay } from '@core/days';
import { LIMITS } from '@core/limits';
import { createUser, requireYearIn, userIdOf } from '../account/users';
import type { Write } from '../database/write';
import type { Identity } from './providers';

export async function findOrCreateUser(
  write: Write,
  identity: Identity,
  profile: ProfileInput | undefined,
): Promise<string> {
  const known = await userIdOf(write.db, identity);
  if (known) return known;
  if (!profile) throw new ApiError('profile_required');

  const { displayName, birthYear, birthdayPassed } = profile;
  const thisYear = yearOfDay(write.at);
  requireYearIn('profile.birthYear', birthYear, LIMITS.firstYear, thisYear);
  if (birthdayDecides(birthYear, thisYear) && birthdayPassed === undefined) {
    const field = 'profile.birthdayPassed';
    const message = `${field} is required of someone who turns ${LIMITS.adultAge} this year`;
    throw new ApiError('invalid_input', { field, problem: 'required', message });
  }
  if (needsGuardian(birthYear, thisYear, birthdayPassed)) throw new ApiError('link_code_required');
  return createUser(write, identity, { displayName, birthYear, kind: 'adult' });
}
