// Deletes an account at once. What it shared stays in its spaces with no author; the foreign keys take most of the rest.
import { ApiError } from '@core/api-error';
import type { EndedIdentity } from '../auth/grants';
import { retractLinkItems } from '../children/inbox-items';
import { revokeChildLinks } from '../children/revoke';
import type { Write } from '../database/write';
import { endMembership } from '../members/ending';
import { spacesOf } from '../spaces/access';
import { guardedSpaceIds, identitiesOf, readUser } from './users';

/** One that was moved out of a space leaves an empty row, so that a member's device that is behind still drops it. */
async function erasePersonalSchedules({ db }: Write, userId: string): Promise<void> {
  await db.deleteFrom('schedule_exits').where('feedId', '=', userId).execute();
  await db
    .updateTable('schedules')
    .set({ title: '', memo: '', start: '', end: '', externalEventId: null, externalCalendarId: null })
    .set({ deleted: 1, rev: null, feedId: '' })
    .where('feedId', '=', userId)
    .where((eb) => eb.exists(eb.selectFrom('schedule_exits').select('rev').whereRef('scheduleId', '=', 'schedules.id')))
    .execute();
  await db.deleteFrom('schedules').where('feedId', '=', userId).execute();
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
    await revokeChildLinks(write, { spaceId, guardianId: userId }, userId);
    await endMembership(write, spaceId, userId, userId);
  }
  if (user.kind === 'child') await retractLinkItems(write, userId);
  // Inboxes that named this person, and devices that keep a copy of them, now say "Former member".
  const readers = await db
    .selectFrom('inbox_items')
    .select('userId')
    .distinct()
    .where('actorId', '=', userId)
    .execute();
  const readerIds = readers.map((reader) => reader.userId);
  write.stamp('inbox', readerIds);
  write.stamp('news', readerIds);

  const identities = await identitiesOf(db, userId);
  await erasePersonalSchedules(write, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();
  write.revoked(userId);
  return identities;
}
