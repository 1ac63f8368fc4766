// Reading an Inbox a page at a time, whole or folded, and marking it read.
import { sql } from 'kysely';
import { z } from 'zod';
import { uuidField, type Page } from '@core/fields';
import type { InboxDetail, InboxItem, MarkReadInput } from '@core/inbox';
import { failing } from '@core/problems';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import { cutPage, PAGE_SIZE, seqParam } from '../http/paging';
import { seenSpaces } from '../spaces/access';
import { FOLD_FROM } from './runs';

/** `fold` gives each run as one item. `run`, with that item's `spaceId`, lists what it stands for. */
export const inboxQuery = z
  .object({
    before: seqParam,
    after: seqParam,
    fold: z.stringbool().optional(),
    spaceId: uuidField.optional(),
    run: seqParam,
  })
  .refine(({ run, spaceId }) => run === undefined || spaceId, { ...failing('required'), path: ['spaceId'] });

export async function readInbox(
  db: Db,
  userId: string,
  { before, after, fold = false, spaceId, run }: z.infer<typeof inboxQuery>,
): Promise<Page<InboxItem>> {
  const rows = await db
    .selectFrom('inbox_items')
    .leftJoin('users', 'users.id', 'inbox_items.actorId')
    .selectAll('inbox_items')
    .select('users.displayName')
    .where('userId', '=', userId)
    // The items of a lost space may take a while to delete.
    .where((eb) => eb('spaceId', 'is', null).or('spaceId', 'in', seenSpaces(db, userId).select('spaces.id')))
    .$if(fold, (query) => query.where('folded', '=', sql.lit(0)))
    .$if(run !== undefined, (query) => query.where('spaceId', '=', spaceId!).where('runSeq', '=', run!))
    .$if(after !== undefined, (query) => query.where('seq', '>', after!))
    .$if(before !== undefined, (query) => query.where('seq', '<', before!))
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return cutPage(
    rows.map((row) => ({
      ...row,
      // An account that is being deleted has an empty name.
      actorName: row.displayName || null,
      detail: JSON.parse(row.detail) as InboxDetail,
      read: row.read === 1,
      ...(fold && row.runSize >= FOLD_FROM && { run: { id: row.runSeq!, count: row.runSize } }),
    })),
  );
}

export async function markRead(write: Write, userId: string, which: MarkReadInput): Promise<void> {
  const unread = write.db
    .updateTable('inbox_items')
    .set({ read: 1 })
    .where('userId', '=', userId)
    .where('read', '=', sql.lit(0));
  const chosen =
    'id' in which
      ? unread.where('id', '=', which.id)
      : unread
          .where('seq', '<=', which.upTo)
          .$if(which.run !== undefined, (query) => query.where('runSeq', '=', which.run!));
  const { numUpdatedRows } = await chosen.executeTakeFirstOrThrow();
  if (numUpdatedRows) write.stamp('inbox', [userId]);
}
