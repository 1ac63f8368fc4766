// What a child's links put in the Inboxes of their space and their guardians.
import type { InboxEvent } from '@core/inbox';
import type { Write } from '../database/write';
import { aboutSpace, addToInboxes, type NewInboxItem } from '../inbox/add';
import { memberIdsOf } from '../spaces/access';
import type { UsedLink } from './links';

function aboutChild(event: InboxEvent, { spaceId, childName, childUserId }: UsedLink, actorId: string): NewInboxItem {
  return { ...aboutSpace(event, { id: spaceId, name: childName }, actorId), quotedId: childUserId };
}

/** Tells the members, but for the actor and those who have `heard` in another way. */
export async function tellSpace(
  write: Write,
  event: 'child_linked' | 'child_unlinked',
  link: UsedLink,
  actorId: string,
  heard: readonly string[] = [],
): Promise<void> {
  const memberIds = await memberIdsOf(write.db, link.spaceId);
  write.stamp('household', memberIds);
  const readerIds = memberIds.filter((id) => id !== actorId && !heard.includes(id));
  await addToInboxes(write, readerIds, aboutChild(event, link, actorId));
}

/** A guardian who is not in the link's space learns who did it, and nothing of the space. */
export async function tellGuardians(
  write: Write,
  event: 'guardian_added' | 'child_removed',
  link: UsedLink,
  actorId: string,
  guardianIds: readonly string[],
): Promise<void> {
  const memberIds = await memberIdsOf(write.db, link.spaceId);
  const item = aboutChild(event, link, actorId);
  for (const id of guardianIds) {
    await addToInboxes(
      write,
      [id],
      memberIds.includes(id) ? item : { ...item, spaceId: null, targetType: 'none', targetId: '' },
    );
  }
}
