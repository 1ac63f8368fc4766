// Renaming and deleting a space.
import type { Space } from '@core/space';
import { releaseSpace } from '../children/revoke';
import { beginDeletion } from '../database/steps';
import type { Write } from '../database/write';
import { SPACE_DELETION } from '../erasure/deletions';
import { aboutSpace, addToInboxes, lossNotice } from '../inbox/add';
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

/** Ends everyone's access, and begins the deletion of its content. */
export async function closeSpace(write: Write, ownerId: string, id: string): Promise<void> {
  const { db } = write;
  const space = await requireRole(db, ownerId, id, 'manage');
  const memberIds = await memberIdsOf(db, id);
  await releaseSpace(write, id, ownerId);
  await db.updateTable('memberships').set({ status: 'removed' }).where('spaceId', '=', id).execute();
  await db.updateTable('spaces').set({ name: '', ownerId: null, deletedAt: write.at }).where('id', '=', id).execute();
  await beginDeletion(write, SPACE_DELETION, id);

  for (const topic of ['household', 'news', 'inbox'] as const) write.stamp(topic, memberIds);
  const otherIds = memberIds.filter((userId) => userId !== ownerId);
  await addToInboxes(write, otherIds, lossNotice('space_deleted', space));
}
