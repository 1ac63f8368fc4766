// The Inbox's newest page, which each sync keeps: it can be read offline, and never holds what the server has taken back.
import type { Page } from '@core/fields';
import type { InboxItem } from '@core/inbox';
import type { Household } from '@core/sync';
import { INBOX, itemsOfRun } from '../api/inbox';
import { readDocument, writeDocument } from '../cache/documents';
import type { Sql } from '../cache/types';
import { fetchAndKeep } from '../sync/answers';
import type { Account } from '../sync/types';

export const NEWEST_PAGE = '/inbox';

/** An answer may have been on its way, or on screen, when one of its spaces was lost. */
export function withoutLostSpaces(items: readonly InboxItem[], spaces: Household['spaces']): InboxItem[] {
  return items.filter(({ spaceId }) => !spaceId || spaces.some(({ id }) => id === spaceId));
}

export async function readNewestItems(sql: Sql): Promise<InboxItem[]> {
  return (await readDocument<Page<InboxItem>>(sql, NEWEST_PAGE))?.items ?? [];
}

/** Also keeps the first page of each run that has grown, so that its row opens offline. */
export async function keepNewestItems(account: Account): Promise<InboxItem[]> {
  const knownIds = (await readNewestItems(account.cache)).map(({ id }) => id);
  const page = await account.request<Page<InboxItem>>('GET', INBOX.path);
  for (const { id, spaceId, run } of page.items) {
    if (run && spaceId && !knownIds.includes(id)) await fetchAndKeep(account, itemsOfRun(spaceId, run.id));
  }
  const items = withoutLostSpaces(page.items, account.state.getState().household.spaces);
  await writeDocument(account.cache, NEWEST_PAGE, { ...page, items });
  return items;
}
