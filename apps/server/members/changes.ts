// Changing a member's role, transferring ownership, removing a member and leaving.
import { ApiError } from '@core/api-error';
import type { Member, Role, RoleInput } from '@core/space';
import { releaseChild, releaseGuardian } from '../children/revoke';
import { type Write, isReplay, wasSeen } from '../database/write';
import { aboutSpace, addToInboxes } from '../inbox/add';
import { membersOf, requireRole, spaceSeenBy } from '../spaces/access';
import { endMembership } from './ending';

async function setRole({ db }: Write, spaceId: string, userId: string, role: Role): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ role })
    .where('spaceId', '=', spaceId)
    .where('userId', '=', userId)
    .execute();
}

/** Giving the role `owner` makes the former owner an editor. */
export async function changeRole(
  write: Write,
  ownerId: string,
  spaceId: string,
  userId: string,
  role: RoleInput['role'],
): Promise<Member> {
  await requireRole(write.db, ownerId, spaceId, 'read');
  const members = await membersOf(write.db, [spaceId]);
  const member = members.find((one) => one.userId === userId);
  const transfer = ['transfer', spaceId, userId];
  // Sent again after a lost answer, by someone who is no longer the owner.
  if (role === 'owner' && member?.role === role && (await wasSeen(write, ownerId, transfer))) return member;
  const space = await requireRole(write.db, ownerId, spaceId, 'manage');
  if (!member) throw new ApiError('not_found');
  if (member.role === role) return member;
  if (member.role === 'owner') throw new ApiError('transfer_first');
  if (member.role === 'child') throw new ApiError('not_allowed', { message: "A child's role cannot be changed" });

  const memberIds = members.map((one) => one.userId);
  if (role === 'owner') {
    await isReplay(write, ownerId, transfer);
    await setRole(write, spaceId, ownerId, 'editor');
    await write.db.updateTable('spaces').set({ ownerId: userId }).where('id', '=', spaceId).execute();
    const otherIds = memberIds.filter((id) => id !== ownerId && id !== userId);
    await addToInboxes(write, otherIds, aboutSpace('owner_changed', space, userId));
  }
  await setRole(write, spaceId, userId, role);
  await addToInboxes(write, [userId], aboutSpace('role_changed', space, ownerId, { role }));
  write.stamp('household', memberIds);
  return { ...member, role };
}

/** Removing oneself is leaving. */
export async function removeMember(write: Write, actorId: string, spaceId: string, userId: string): Promise<void> {
  await requireRole(write.db, actorId, spaceId, actorId === userId ? 'leave' : 'manage');
  const membership = await spaceSeenBy(write.db, userId, spaceId);
  if (!membership) throw new ApiError('not_found');
  const release = membership.role === 'child' ? releaseChild : releaseGuardian;
  await release(write, spaceId, userId, actorId);
  await endMembership(write, spaceId, userId, actorId);
}
