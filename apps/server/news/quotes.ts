// Inbox items quote the start of a post or comment. Words that are changed or deleted do not live on there.
import type { SelectQueryBuilder } from 'kysely';
import { LIMITS } from '@core/limits';
import { shortenTo, tidyLine } from '@core/text';
import type { Tables } from '../database/tables';
import type { Write } from '../database/write';
import { memberIdsOf } from '../spaces/access';

export function quoteOf(text: string): string {
  return shortenTo(tidyLine(text), LIMITS.title);
}

function stampReaders(write: Write, items: { userId: string }[]): void {
  write.stamp(
    'inbox',
    items.map(({ userId }) => userId),
  );
}

/** The items stay, with no title. */
export async function unquote(
  write: Write,
  ids: string[] | SelectQueryBuilder<Tables, 'posts', { id: string }>,
): Promise<void> {
  const items = write.db.updateTable('inbox_items').set({ title: '', quotedId: null }).where('quotedId', 'in', ids);
  stampReaders(write, await items.returning('userId').execute());
}

/** Of one post or all of a space's, and of their comments. Call it while those still stand. */
export async function unquoteThreads(write: Write, column: 'id' | 'spaceId', value: string): Promise<void> {
  const posts = write.db.selectFrom('posts').select('id').where(column, '=', value);
  await unquote(write, posts.unionAll(write.db.selectFrom('comments').select('id').where('postId', 'in', posts)));
}

/** Whoever has left the space is shown neither the old words nor the new. */
export async function requote(write: Write, spaceId: string, id: string, text: string): Promise<void> {
  const memberIds = await memberIdsOf(write.db, spaceId);
  const items = write.db
    .updateTable('inbox_items')
    .set((eb) => ({ title: eb.case().when('userId', 'in', memberIds).then(quoteOf(text)).else('').end() }))
    .where('quotedId', '=', id);
  stampReaders(write, await items.returning('userId').execute());
}
