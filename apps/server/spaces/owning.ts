// Renaming and deleting a space.
import type { Space } from '@core/space';
import { revokeChildLinks } from '../children/revoke';
import type { Write } from '../database/write';
import { aboutSpace, addToInboxes } from '../inbox/add';
import { unquoteThreads } from '../news/quotes';
import { memberIdsOf, requireRole } from './access';

export async function renameSpace(write: Write, ownerId: string, id: string, name: string): Promise<Space> {
  const space = await requireRole(write.db, ownerId, id, 'manage');
  if (name === space.name) return space;
  await write.db.updateTable('spaces').set({ name }).where('id', '=', id).execute();
  const memberIds = await memberIdsOf(write.db, id);
  write.stamp('household', memberIds);
  const otherIds = memberIds.filter((userId) => userId !== ownerId);
  await addToInboxes(write, otherIds, aboutSpace('space_renamed', { id, name }, ownerId, { formerName: space.name }));
  return { ...space, name };
}

/** Its content is erased. Schedules leave blank rows, since other feeds may still owe a device word of their move here. */
export async function deleteSpace(write: Write, ownerId: string, id: string): Promise<void> {
  const { db } = write;
  const space = await requireRole(db, ownerId, id, 'manage');
  const memberIds = await memberIdsOf(db, id);
  await revokeChildLinks(write, { spaceId: id }, ownerId);
  await db.deleteFrom('invites').where('spaceId', '=', id).execute();
  await unquoteThreads(write, 'spaceId', id);
  await db.deleteFrom('posts').where('spaceId', '=', id).execute();
  await db
    .updateTable('schedules')
    .set({ title: '', memo: '', start: '', end: '', deleted: 1, rev: null })
    .where('feedId', '=', id)
    .execute();
  await db.updateTable('memberships').set({ status: 'removed' }).where('spaceId', '=', id).execute();
  await db.updateTable('spaces').set({ name: '', ownerId: null, deletedAt: write.at }).where('id', '=', id).execute();

  write.stamp('household', memberIds);
  write.stamp('news', memberIds);
  const otherIds = memberIds.filter((userId) => userId !== ownerId);
  await addToInboxes(write, otherIds, aboutSpace('space_deleted', space, ownerId));
}
