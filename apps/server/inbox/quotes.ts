// Inbox items quote a post, a comment or a child's name. Words that are changed or deleted do not live on there.
import type { SelectQueryBuilder } from 'kysely';
import { LIMITS } from '@core/limits';
import { shortenTo, tidyLine } from '@core/text';
import type { Tables } from '../database/tables';
import type { Write } from '../database/write';

export function quoteOf(text: string): string {
  return shortenTo(tidyLine(text), LIMITS.title);
}

function stampReaders(write: Write, items: { userId: string }[]): void {
  write.stamp(
    'inbox',
    items.map(({ userId }) => userId),
  );
}

export async function requote(write: Write, id: string, text: string): Promise<void> {
  const items = write.db
    .updateTable('inbox_items')
    .set({ title: quoteOf(text) })
    .where('quotedId', '=', id);
  stampReaders(write, await items.returning('userId').execute());
}

/** The items stay, with no title. */
export async function unquote(
  write: Write,
  ids: string[] | SelectQueryBuilder<Tables, 'comments', { id: string }>,
): Promise<void> {
  const items = write.db.updateTable('inbox_items').set({ title: '', quotedId: null }).where('quotedId', 'in', ids);
  stampReaders(write, await items.returning('userId').execute());
}

/** The items go too. */
export async function retractQuotes(write: Write, id: string): Promise<void> {
  const items = write.db.deleteFrom('inbox_items').where('quotedId', '=', id);
  stampReaders(write, await items.returning('userId').execute());
}
