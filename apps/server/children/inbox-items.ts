// Tells a space that a child was linked or unlinked, and takes that back when the child's account is deleted.
import type { InboxDetail } from '@core/inbox';
import type { Write } from '../database/write';
import { aboutSpace, addToInboxes } from '../inbox/add';
import { memberIdsOf } from '../spaces/access';
import type { LinkRow } from './links';

/** These items carry the child's name as their title, so each is marked with whose name that is. */
function markOf(childId: string): InboxDetail & { childId: string } {
  return { childId };
}

export async function addLinkToInboxes(
  write: Write,
  event: 'child_linked' | 'child_unlinked',
  { spaceId, childName }: LinkRow,
  childId: string,
  actorId: string,
): Promise<void> {
  const memberIds = await memberIdsOf(write.db, spaceId);
  write.stamp('household', memberIds);
  await addToInboxes(
    write,
    memberIds.filter((id) => id !== actorId),
    aboutSpace(event, { id: spaceId, name: childName }, actorId, markOf(childId)),
  );
}

/** Clears the child's name from the Inbox of everyone who was ever in a space with them. */
export async function retractLinkItems(write: Write, childId: string): Promise<void> {
  const { db } = write;
  const readers = db
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.spaceId', 'own.spaceId')
    .select('other.userId')
    .where('own.userId', '=', childId);
  const removed = await db
    .deleteFrom('inbox_items')
    .where('userId', 'in', readers)
    .where('detail', '=', JSON.stringify(markOf(childId)))
    .returning('userId')
    .execute();
  write.stamp(
    'inbox',
    removed.map((item) => item.userId),
  );
}
