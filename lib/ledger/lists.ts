// The ledger's lists in the cache. Each remembers the stamp that it was fetched at, so an unchanged one costs no request.
import { isApiError } from '@core/api-error';
import { localDayOf, monthOfDay } from '@core/days';
import type { Category, LedgerEntry, RecurringItem } from '@core/ledger';
import { readDocument, writeDocument } from '../cache/documents';
import type { Sql } from '../cache/types';
import { i18n } from '../i18n/instance';
import { readPosition } from '../sync/pull';
import type { Account } from '../sync/types';
import { mutexOf } from '../util/mutex';
import { replaceMonth, findEntry, type LocalEntry } from './stored-entries';

export interface LedgerList<Item> {
  /** Names its document. */
  key: string;
  path: string;
  query(today: string): string;
  /** What it depends on besides the ledger itself. */
  period(today: string): string;
  /** Where its items go, if not into the document. */
  store?(sql: Sql, items: Item[]): Promise<void>;
}

export interface KeptList<Item> {
  mark: string;
  items: Item[];
}

export const CATEGORIES: LedgerList<Category> = {
  key: 'ledger categories',
  path: '/ledger/categories',
  query: () => `language=${i18n.language}`,
  period: () => '',
};

export const RECURRING: LedgerList<RecurringItem> = {
  key: 'ledger recurring',
  path: '/ledger/recurring',
  query: (today) => `today=${today}`,
  period: (today) => today,
};

export function monthList(month: string): LedgerList<LedgerEntry> {
  return {
    key: `ledger ${month}`,
    path: '/ledger/entries',
    query: (today) => `month=${month}&today=${today}`,
    period: monthOfDay,
    store: (sql, items) => replaceMonth(sql, month, items),
  };
}

export function readList<Item>(sql: Sql, list: LedgerList<Item>): Promise<KeptList<Item> | null> {
  return readDocument(sql, list.key);
}

async function fetchIfStale<Item>(account: Account, list: LedgerList<Item>): Promise<void> {
  for (;;) {
    // The first sync announces the ledger, which brings whoever is waiting back here.
    const position = await readPosition(account.cache);
    if (!position) return;
    const today = localDayOf(Date.now());
    const mark = `${position.stamps.ledger} ${list.period(today)}`;
    if ((await readList(account.cache, list))?.mark === mark) return;

    const overtaken = await account.quiet();
    const { items } = await account.request<{ items: Item[] }>('GET', `${list.path}?${list.query(today)}`);
    if (overtaken()) continue;
    await account.cache.transaction(async (sql) => {
      await list.store?.(sql, items);
      await writeDocument(sql, list.key, { mark, items: list.store ? [] : items });
    });
    return account.invalidate('ledger');
  }
}

/** Calls for one list take turns, so that those who ask together share one request. */
export function reconcileList<Item>(account: Account, list: LedgerList<Item>): Promise<void> {
  return mutexOf(account, list.key)(() => fetchIfStale(account, list));
}

/** A step of each sync. It keeps what Home shows, and what a new entry needs offline, whichever screens are opened. */
export async function reconcileLedger(account: Account): Promise<void> {
  if (account.state.getState().household.user.kind === 'child') return;
  const month = monthOfDay(localDayOf(Date.now()));
  await Promise.all([reconcileList(account, CATEGORIES), reconcileList(account, monthList(month))]);
}

/** A link can name an entry of a month that is not cached, so a miss is checked with the server. */
export async function findOrFetchEntry(account: Account, id: string): Promise<LocalEntry | null> {
  try {
    const path = `/ledger/entries/${encodeURIComponent(id)}`;
    return (await findEntry(account.cache, id)) ?? (await account.request<LedgerEntry>('GET', path));
  } catch (error) {
    if (isApiError(error, 'not_found', 'not_allowed', 'invalid_input')) return null;
    throw error;
  }
}
