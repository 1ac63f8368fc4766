// Takes a space out of the Inbox of someone who has lost it.
import { beginDeletion, ROWS_PER_STEP } from '../database/steps';
import type { Write } from '../database/write';
import { INBOX_DELETION, inboxErasure } from '../erasure/deletions';

/** What one step does not delete is left to housekeeping. No answer holds it meanwhile. */
export async function forgetSpace(write: Write, spaceId: string, userId: string): Promise<void> {
  const { lastInboxSeq } = await write.db
    .selectFrom('users')
    .select('lastInboxSeq')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  write.stamp('inbox', [userId]);
  const items = [spaceId, userId, lastInboxSeq] as const;
  if ((await inboxErasure(...items)(write)) >= ROWS_PER_STEP)
    await beginDeletion(write, INBOX_DELETION, JSON.stringify(items));
}
