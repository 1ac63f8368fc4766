// Writes one item into several people's Inboxes.
import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { INBOX_KINDS, type InboxDetail, type InboxEvent, type InboxItem } from '@core/inbox';
import type { Space } from '@core/space';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import type { Write } from '../database/write';
import { extendRuns } from './runs';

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

/** Tells someone that they have lost a space. It names nobody in it, and stays when the space's items go. */
export function lossNotice(event: InboxEvent, { id, name }: Pick<Space, 'id' | 'name'>): NewInboxItem {
  return { event, title: name, spaceId: null, actorId: null, targetType: 'space', targetId: id, detail: {} };
}

const takeSeqs = prepared((db, userIds: readonly string[]) =>
  db
    .updateTable('users')
    .set((eb) => ({ lastInboxSeq: eb('lastInboxSeq', '+', 1) }))
    .where('id', 'in', userIds)
    .returning(['id as userId', 'lastInboxSeq as seq']),
);

const insertItems = prepared((db, rows: Insertable<Tables['inbox_items']>[]) =>
  db.insertInto('inbox_items').values(rows),
);

export async function addToInboxes(write: Write, userIds: readonly string[], item: NewInboxItem): Promise<void> {
  if (userIds.length === 0) return;
  const readers = await takeSeqs(write.db, userIds);
  const { event, actorId, spaceId } = item;
  const runs =
    event === 'schedule_added' && actorId && spaceId ? await extendRuns(write, { actorId, spaceId }, userIds) : null;
  const shared = { createdAt: write.at, ...item, kind: INBOX_KINDS[item.event], detail: JSON.stringify(item.detail) };
  const rows = readers.map(({ userId, seq }) => {
    const place = runs?.get(userId) ?? { runSeq: runs && seq, runSize: 1 };
    return { ...shared, ...place, userId, seq, id: randomUUID() };
  });
  await insertItems(write.db, rows);
  write.stamp('inbox', userIds);
}
