// Writes one item into several people's Inboxes.
import { randomUUID } from 'node:crypto';
import { INBOX_KINDS, type InboxDetail, type InboxEvent, type InboxItem } from '@core/inbox';
import type { Space } from '@core/space';
import type { Write } from '../database/write';

export interface NewInboxItem extends Pick<
  InboxItem,
  'event' | 'title' | 'spaceId' | 'targetType' | 'targetId' | 'detail'
> {
  actorId: string | null;
  createdAt?: string;
  quotedId?: string;
}

export function aboutSpace(
  event: InboxEvent,
  { id, name }: Pick<Space, 'id' | 'name'>,
  actorId: string,
  detail: InboxDetail = {},
): NewInboxItem {
  return { event, title: name, spaceId: id, actorId, targetType: 'space', targetId: id, detail };
}

export async function addToInboxes(write: Write, userIds: readonly string[], item: NewInboxItem): Promise<void> {
  if (userIds.length === 0) return;
  const readers = await write.db
    .updateTable('users')
    .set((eb) => ({ lastInboxSeq: eb('lastInboxSeq', '+', 1) }))
    .where('id', 'in', userIds)
    .returning(['id as userId', 'lastInboxSeq as seq'])
    .execute();
  const shared = { createdAt: write.at, ...item, kind: INBOX_KINDS[item.event], detail: JSON.stringify(item.detail) };
  await write.db
    .insertInto('inbox_items')
    .values(readers.map((reader) => ({ ...shared, ...reader, id: randomUUID() })))
    .execute();
  write.stamp('inbox', userIds);
}
