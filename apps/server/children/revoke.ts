// Ending child links. Only its guardian ends one; a child stays in a space only while one of their guardians is there.
import { ApiError } from '@core/api-error';
import { may } from '@core/roles';
import type { Write } from '../database/write';
import { addToInboxes, lossNotice } from '../inbox/add';
import { endMembership } from '../members/ending';
import { memberIdsOf, requireRole } from '../spaces/access';
import { tellGuardians, tellSpace } from './inbox-items';
import { findLink, isUsed, standingLinks, type LinkRow, type UsedLink } from './links';

/** A link that was used stays as the record of consent. One that never was keeps no name. */
export async function markRevoked(write: Write, link: LinkRow): Promise<void> {
  const revoked = { state: 'revoked', ...(!isUsed(link) && { childName: '' }) } as const;
  await write.db.updateTable('child_links').set(revoked).where('id', '=', link.id).execute();
  const concerned = [link.guardianId, link.childUserId ?? [], await memberIdsOf(write.db, link.spaceId)];
  write.stamp('household', concerned.flat());
}

async function hasAnotherGuardianThere({ db }: Write, { id, spaceId, childUserId }: UsedLink): Promise<boolean> {
  const memberIds = await memberIdsOf(db, spaceId);
  return (await standingLinks(db, spaceId)).some(
    (other) => other.id !== id && other.childUserId === childUserId && memberIds.includes(other.guardianId),
  );
}

async function unlink(write: Write, link: LinkRow): Promise<void> {
  await markRevoked(write, link);
  if (!isUsed(link)) return;
  const { spaceId, childUserId, childName, guardianId } = link;
  const wasMember = (await memberIdsOf(write.db, spaceId)).includes(childUserId);
  if (!wasMember || !(await hasAnotherGuardianThere(write, link))) {
    await endMembership(write, spaceId, childUserId, null);
    const notice = lossNotice('child_unlinked', { id: spaceId, name: childName });
    await addToInboxes(write, [childUserId], { ...notice, quotedId: childUserId });
  }
  if (wasMember) await tellSpace(write, 'child_unlinked', link, guardianId);
}

/** The space's owner may also cancel a code that nobody has used. */
export async function revokeOwnLink(write: Write, userId: string, id: string): Promise<void> {
  const link = await findLink(write.db, id);
  if (!link) throw new ApiError('not_found');
  if (link.guardianId !== userId) {
    const { role } = await requireRole(write.db, userId, link.spaceId, 'read');
    if (!may(role, 'manage') || isUsed(link)) throw new ApiError('not_allowed');
  }
  if (link.state !== 'revoked') await unlink(write, link);
}

/** Before the owner removes a child: the owner's own link ends. Every other guardian keeps theirs, and is told. */
export async function releaseChild(write: Write, spaceId: string, childId: string, ownerId: string): Promise<void> {
  for (const link of (await standingLinks(write.db, spaceId)).filter(isUsed)) {
    if (link.childUserId !== childId) continue;
    if (link.guardianId === ownerId) await unlink(write, link);
    else await tellGuardians(write, 'child_removed', link, ownerId, [link.guardianId]);
  }
}

/** Before an adult goes: their unused codes end. Leaving unlinks their children, but being removed does not. */
export async function releaseGuardian(write: Write, spaceId: string, userId: string, actorId: string): Promise<void> {
  for (const link of await standingLinks(write.db, spaceId)) {
    if (link.guardianId !== userId) continue;
    if (actorId === userId || !isUsed(link)) await unlink(write, link);
    else if (!(await hasAnotherGuardianThere(write, link)))
      await endMembership(write, spaceId, link.childUserId, actorId);
  }
}

/** Before the owner deletes a space: unused codes and the owner's own links end. */
export async function releaseSpace(write: Write, spaceId: string, ownerId: string): Promise<void> {
  for (const link of await standingLinks(write.db, spaceId)) {
    if (link.guardianId === ownerId || !isUsed(link)) await markRevoked(write, link);
  }
}
