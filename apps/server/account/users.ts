// Making and reading people.
import { randomUUID } from 'node:crypto';
import type { User } from '@core/account';
import { ApiError } from '@core/api-error';
import { invalidField } from '@core/problems';
import type { Identity } from '../auth/providers';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import type { Write } from '../database/write';

export function requireYearIn(field: string, year: number, first: number, last: number): void {
  if (year < first) throw invalidField(field, 'too_small', first);
  if (year > last) throw invalidField(field, 'too_large', last);
}

export async function createUser(
  write: Write,
  identity: Identity,
  person: Pick<User, 'displayName' | 'birthYear' | 'kind'>,
): Promise<string> {
  const userId = randomUUID();
  await write.db
    .insertInto('users')
    .values({ ...person, id: userId, authId: randomUUID(), createdAt: write.at })
    .execute();
  await write.db
    .insertInto('identities')
    .values({ ...identity, userId, linkedAt: write.at })
    .execute();
  await write.db.insertInto('alert_prefs').values({ userId }).execute();
  return userId;
}

export async function userIdOf(db: Db, { provider, providerSubject }: Identity): Promise<string | undefined> {
  const found = await db
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('providerSubject', '=', providerSubject)
    .executeTakeFirst();
  return found?.userId;
}

export function identitiesOf(db: Db, userId: string): Promise<Tables['identities'][]> {
  return db.selectFrom('identities').selectAll().where('userId', '=', userId).orderBy('linkedAt').execute();
}

/** The spaces in which this person is the guardian of a linked child. */
export async function guardedSpaceIds(db: Db, guardianId: string): Promise<string[]> {
  const links = await db
    .selectFrom('child_links')
    .select('spaceId')
    .distinct()
    .where('guardianId', '=', guardianId)
    .where('state', '=', 'linked')
    .execute();
  return links.map((link) => link.spaceId);
}

export async function guardiansOf(db: Db, childId: string): Promise<string[]> {
  const links = await db
    .selectFrom('child_links')
    .select('guardianId')
    .distinct()
    .where('childUserId', '=', childId)
    .where('state', '=', 'linked')
    .orderBy('guardianId')
    .execute();
  return links.map((link) => link.guardianId);
}

export async function readUser(db: Db, id: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .select(['id', 'authId', 'displayName', 'birthYear', 'kind', 'lockEnabled', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('signed_out'));
  const guardianIds = row.kind === 'child' ? await guardiansOf(db, id) : [];
  return { ...row, guardianIds, lockEnabled: row.lockEnabled === 1 };
}
