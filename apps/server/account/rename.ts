// Corrects a person's display name for everyone who sees it.
import type { Write } from '../database/write';
import { membersOf, spacesOf } from '../spaces/access';

export async function renameUser(write: Write, userId: string, displayName: string): Promise<void> {
  const { db } = write;
  await db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
  const spaceIds = (await spacesOf(db, userId)).map(({ id }) => id);
  const readerIds = [userId, ...(await membersOf(db, spaceIds)).map((member) => member.userId)];
  for (const topic of ['household', 'news', 'inbox'] as const) write.stamp(topic, readerIds);
}
