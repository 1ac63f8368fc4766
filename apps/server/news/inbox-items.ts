// What a change to the news does to devices and Inboxes.
import type { InboxEvent } from '@core/inbox';
import type { Post } from '@core/news';
import type { Write } from '../database/write';
import { addToInboxes } from '../inbox/add';
import { quoteOf } from '../inbox/quotes';
import { memberIdsOf } from '../spaces/access';

interface Telling {
  event: InboxEvent;
  actorId: string;
  /** Its start becomes the item's title. */
  text: string;
  /** The post or comment that holds the text, if the title is to follow it. */
  quotedId?: string;
  /** Every member unless given. The actor, and anyone who has left, is never told. */
  to?: readonly (string | null)[];
}

/** Makes every member's devices read the news again, and replace what they have kept of it. */
export async function retractNews(write: Write, { spaceId }: Pick<Post, 'spaceId'>): Promise<void> {
  const memberIds = await memberIdsOf(write.db, spaceId);
  write.stamp('news', memberIds);
  write.stamp('retraction', memberIds);
}

/** Writes to Inboxes, and makes every member's devices read the news again. */
export async function addNewsToInboxes(
  write: Write,
  post: Pick<Post, 'id' | 'spaceId'>,
  telling: Telling,
): Promise<void> {
  const memberIds = await memberIdsOf(write.db, post.spaceId);
  write.stamp('news', memberIds);
  const { text, to = memberIds, ...item } = telling;
  await addToInboxes(
    write,
    memberIds.filter((id) => id !== item.actorId && to.includes(id)),
    { ...item, title: quoteOf(text), spaceId: post.spaceId, targetType: 'post', targetId: post.id, detail: {} },
  );
}
