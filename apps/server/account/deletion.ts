// Ends an account at once, and begins the deletion of what it stored. What it shared stays in its spaces with no author.
import { ApiError } from '@core/api-error';
import type { EndedIdentity } from '../auth/grants';
import { releaseGuardian } from '../children/revoke';
import { beginDeletion } from '../database/steps';
import type { Write } from '../database/write';
import { ACCOUNT_DELETION } from '../erasure/deletions';
import { retractQuotes } from '../inbox/quotes';
import { endMembership } from '../members/ending';
import { spacesOf } from '../spaces/access';
import { guardedSpaceIds, identitiesOf, readUser } from './users';

/** Inboxes that named this person, and devices that keep a copy of them, now say "Former member". */
async function forgetName(write: Write, userId: string): Promise<void> {
  await write.db.updateTable('users').set({ displayName: '' }).where('id', '=', userId).execute();
  await write.db.deleteFrom('child_links').where('childUserId', '=', userId).execute();
  await retractQuotes(write, userId);
  const acquaintances = await write.db
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.spaceId', 'own.spaceId')
    .select('other.userId')
    .where('own.userId', '=', userId)
    .execute();
  const readerIds = acquaintances.map((reader) => reader.userId);
  write.stamp('inbox', readerIds);
  write.stamp('news', readerIds);
}

/** Gives the identities that went with it. */
export async function eraseAccount(write: Write, userId: string): Promise<EndedIdentity[]> {
  const { db } = write;
  const user = await readUser(db, userId);
  const spaces = await spacesOf(db, userId);
  if (user.guardianIds.length > 0) throw new ApiError('not_allowed', { message: 'A guardian must unlink you first' });
  if (spaces.some(({ role }) => role === 'owner')) throw new ApiError('transfer_first');
  if ((await guardedSpaceIds(db, userId)).length > 0) throw new ApiError('unlink_children_first');

  for (const { id: spaceId } of spaces) {
    await releaseGuardian(write, spaceId, userId, userId);
    await endMembership(write, spaceId, userId, userId);
  }
  await forgetName(write, userId);
  const identities = await identitiesOf(db, userId);
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.deleteFrom('identities').where('userId', '=', userId).execute();
  await beginDeletion(write, ACCOUNT_DELETION, userId);
  write.revoked(userId);
  return identities;
}
