// Ledger entries in the cache, by month. One that is also queued is seen once, as it was queued.
import { monthOfDay } from '@core/days';
import type { Tombstone } from '@core/fields';
import type { LedgerEntry } from '@core/ledger';
import { selectWithUnsent, type Local } from '../cache/outbox';
import type { Sql } from '../cache/types';

export type LocalEntry = Local<LedgerEntry>;

export async function storeEntries(sql: Sql, items: readonly (LedgerEntry | Tombstone)[]): Promise<void> {
  for (const { id } of items.filter((item) => item.deleted)) await sql.run('DELETE FROM entries WHERE id = ?', id);
  await sql.run(
    `REPLACE INTO entries SELECT value ->> 'id', substr(value ->> 'date', 1, 7), value FROM json_each(?)`,
    JSON.stringify(items.filter((item) => !item.deleted)),
  );
}

export async function replaceMonth(sql: Sql, month: string, items: readonly LedgerEntry[]): Promise<void> {
  await sql.run('DELETE FROM entries WHERE month = ?', month);
  await storeEntries(sql, items);
}

export async function findEntry(sql: Sql, id: string): Promise<LocalEntry | null> {
  const found = await selectWithUnsent<LedgerEntry>(sql, 'entry', 'SELECT json FROM entries WHERE id = ?', id);
  return found.find((entry) => entry.id === id) ?? null;
}

/** The latest day first, and within a day the latest written. */
export async function entriesOfMonth(sql: Sql, month: string): Promise<LocalEntry[]> {
  const found = await selectWithUnsent<LedgerEntry>(sql, 'entry', 'SELECT json FROM entries WHERE month = ?', month);
  const isEarlier = (a: LocalEntry, b: LocalEntry): boolean =>
    a.date !== b.date ? a.date < b.date : a.updatedAt !== b.updatedAt ? a.updatedAt < b.updatedAt : a.id < b.id;
  return found.filter(({ date }) => monthOfDay(date) === month).sort((a, b) => (isEarlier(a, b) ? 1 : -1));
}
