// Fetches what changed on the server since the stored cursor, and stores each page together with its new cursor.
import { holdsChanges, TOPICS, type Changes, type Household } from '@core/sync';
import { readDocument, writeDocument } from '../cache/documents';
import { dropSchedules, dropSpaceSchedules, storeChanges } from '../cache/schedules';
import type { Sql } from '../cache/types';
import type { Account, Subject } from './types';

export interface Position extends Pick<Changes, 'cursor' | 'stamps' | 'spaceIds' | 'unread' | 'databaseId'> {
  loaded: boolean;
}

export function readPosition(sql: Sql): Promise<Position | null> {
  return readDocument(sql, 'position');
}

async function dropSpace(sql: Sql, spaceId: string): Promise<void> {
  await dropSpaceSchedules(sql, spaceId);
  // The kept page of the Inbox mixes spaces, and is fetched again.
  await sql.run(`DELETE FROM documents WHERE spaceId = ? OR key = '/inbox'`, spaceId);
}

async function storePage(
  account: Account,
  before: Position | null,
  page: Changes,
  fresh: Household | null,
): Promise<void> {
  const { cursor, stamps, spaceIds, unread, databaseId, reset } = page;
  const loaded = (Boolean(before?.loaded) && !reset) || !page.more;
  const position: Position = { cursor, stamps, spaceIds, unread, databaseId, loaded };
  if (!holdsChanges(page) && !reset && JSON.stringify(position) === JSON.stringify(before)) return;

  const known = account.state.getState().household;
  const held = new Set([...(before?.spaceIds ?? []), ...known.spaces.map(({ id }) => id)]);
  const lost = [...held].filter((id) => !spaceIds.includes(id));
  await account.cache.transaction(async (sql) => {
    // A first page names no deletions, so a schedule that was saved before it may be gone by now.
    if (reset || !before) await dropSchedules(sql);
    if (reset) await sql.run('DELETE FROM entries');
    if (reset) await sql.run(`DELETE FROM documents WHERE key <> 'owner'`);
    for (const spaceId of lost) await dropSpace(sql, spaceId);
    await storeChanges(sql, page);
    if (fresh) await writeDocument(sql, 'household', fresh);
    await writeDocument(sql, 'position', position);
  });

  account.state.setState({ household: fresh ?? known, unread, databaseId, loaded });
  const changed: Subject[] = TOPICS.filter((topic) => reset || before?.stamps[topic] !== stamps[topic]);
  if (reset || !before || holdsChanges(page) || lost.length > 0) changed.push('schedules');
  account.invalidate(...changed);
}

export async function pullChanges(account: Account): Promise<void> {
  for (;;) {
    const before = await readPosition(account.cache);
    const overtaken = await account.quiet();
    const since = before ? `?since=${encodeURIComponent(before.cursor)}` : '';
    const page = await account.request<Changes>('GET', `/schedules${since}`);
    // The household comes with the page, so that a schedule is never shown before its space's name and colour.
    const reframed = page.reset || page.stamps.household !== before?.stamps.household;
    const household = reframed ? await account.request<Household>('GET', '/me') : null;
    if (overtaken()) continue;
    await storePage(account, before, page, household);
    if (!page.more) return;
  }
}
