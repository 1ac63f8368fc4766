// Saving and deleting ledger entries. A new one is queued, so it needs no connection.
import { sameEntry, writtenIn, type EntryContent, type LedgerEntry } from '@core/ledger';
import type { Tombstone } from '@core/schedule';
import { findUnsent, type Unsent } from '../cache/outbox';
import { recordWrites, type Edit, type Queued } from '../sync/record-writes';
import type { Account } from '../sync/types';
import { findEntry, storeEntries } from './stored-entries';

export type EntryEdit = Edit<LedgerEntry, EntryContent>;
type QueuedEntry = Queued<LedgerEntry>;

const PATH = '/ledger/entries';

const { queue, writeNow, versionOf, erase, send } = recordWrites<QueuedEntry>({
  outbox: 'entry',
  subject: 'ledger',
  path: PATH,
  find: findEntry,
  store: storeEntries,
  same: sameEntry,
});

function put(account: Account, entry: QueuedEntry): Promise<LedgerEntry | Tombstone> {
  const { id, updatedAt, base } = entry;
  return account.request('PUT', `${PATH}/${id}`, { ...writtenIn(entry), updatedAt, baseUpdatedAt: base });
}

/** Gives false when a later change on another device won; the server has then put this one in the Inbox. */
export async function saveEntry(account: Account, edit: EntryEdit): Promise<boolean> {
  const { id, content, original } = edit;
  const queued = (await findUnsent<QueuedEntry>(account.cache, id))?.body;
  const version = await versionOf(account, edit, queued);
  const entry = { id, userId: account.userId, recurringId: null, deleted: false, ...content, ...version } as const;
  if (queued || !original) {
    await queue(account, entry);
    return true;
  }
  const winner = await writeNow(account, id, () => put(account, entry));
  return !winner.deleted && sameEntry(winner, content);
}

export const deleteEntry = erase;

export function sendQueuedEntry(account: Account, item: Unsent<QueuedEntry>): Promise<void> {
  return send(account, item, () => put(account, item.body));
}
