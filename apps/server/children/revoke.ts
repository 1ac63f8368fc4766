// Ending child links. A child stays in a space only while a guardian's link holds them there.
import { ApiError } from '@core/api-error';
import { may } from '@core/roles';
import type { Write } from '../database/write';
import { endMembership } from '../members/ending';
import { requireRole } from '../spaces/access';
import { findLink, standingLinks, type LinkRow } from './links';
import { addLinkToInboxes } from './inbox-items';

async function revoke(write: Write, link: LinkRow, actorId: string): Promise<void> {
  const { id, spaceId, guardianId, childUserId } = link;
  await write.db.updateTable('child_links').set({ state: 'revoked' }).where('id', '=', id).execute();
  const { ownerId } = await write.db
    .selectFrom('spaces')
    .select('ownerId')
    .where('id', '=', spaceId)
    .executeTakeFirstOrThrow();
  write.stamp('household', [guardianId, ownerId ?? guardianId]);
  if (!childUserId) return;

  await addLinkToInboxes(write, 'child_unlinked', link, childUserId, actorId);
  const held = (await standingLinks(write.db, spaceId)).some((other) => other.childUserId === childUserId);
  if (!held) await endMembership(write, spaceId, childUserId, null);
}

/**
 * Revokes the pending and linked links of a space, or only those of one child or one guardian in it. Call it while the
 * space still stands.
 */
export async function revokeChildLinks(
  write: Write,
  { spaceId, childId, guardianId }: { spaceId: string; childId?: string; guardianId?: string },
  actorId: string,
): Promise<void> {
  for (const link of await standingLinks(write.db, spaceId)) {
    const named = (!childId || link.childUserId === childId) && (!guardianId || link.guardianId === guardianId);
    if (named) await revoke(write, link, actorId);
  }
}

/** Only its guardian unlinks a child. The space's owner may also cancel a code that nobody has used. */
export async function revokeOwnLink(write: Write, userId: string, id: string): Promise<void> {
  const link = await findLink(write.db, id);
  if (!link) throw new ApiError('not_found');
  if (link.guardianId !== userId) {
    const { role } = await requireRole(write.db, userId, link.spaceId, 'read');
    if (!may(role, 'manage') || link.childUserId) throw new ApiError('not_allowed');
  }
  if (link.state !== 'revoked') await revoke(write, link, userId);
}
