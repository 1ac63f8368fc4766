// Takes one person out of one space.
import { ApiError } from '@core/api-error';
import type { Write } from '../database/write';
import { aboutSpace, addToInboxes, lossNotice } from '../inbox/add';
import { forgetSpace } from '../inbox/forget';
import { forgetMember } from '../schedules/assignees';
import { memberIdsOf, spaceSeenBy } from '../spaces/access';

/**
 * Their Inbox loses the space at once and their devices at the next sync, and the invites that they made stop working.
 * If `actorId` is the member, the others are told that they left; if it is someone else, the member is told; if null,
 * nobody is. Does nothing to someone who is not a member, refuses the owner, and leaves child links to the caller.
 */
export async function endMembership(
  write: Write,
  spaceId: string,
  userId: string,
  actorId: string | null,
): Promise<void> {
  const { db } = write;
  const space = await spaceSeenBy(db, userId, spaceId);
  if (!space) return;
  if (space.role === 'owner') throw new ApiError('transfer_first');

  await db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('spaceId', '=', spaceId)
    .where('userId', '=', userId)
    .execute();
  await db
    .updateTable('invites')
    .set({ state: 'revoked' })
    .where('spaceId', '=', spaceId)
    .where('createdBy', '=', userId)
    .where('state', '=', 'open')
    .execute();
  await forgetSpace(write, spaceId, userId);
  await forgetMember(write, spaceId, userId);

  const otherIds = await memberIdsOf(db, spaceId);
  write.stamp('household', [userId, ...otherIds]);
  write.stamp('news', [userId]);
  if (actorId === userId) await addToInboxes(write, otherIds, aboutSpace('member_left', space, userId));
  else if (actorId) await addToInboxes(write, [userId], lossNotice('you_were_removed', space));
}
