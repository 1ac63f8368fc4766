// Saving and deleting ledger entries. A new one is queued, so it needs no connection.
import { sameEntry, writtenIn, type EntryContent, type LedgerEntry } from '@core/ledger';
import { recordWrites, type Queued } from '../sync/record-writes';
import type { OutboxSender } from '../sync/types';
import { findEntry, storeEntries } from './stored-entries';

const PATH = '/ledger/entries';

const entries = recordWrites<Queued<LedgerEntry>, EntryContent>({
  outbox: 'entry',
  subject: 'ledger',
  path: PATH,
  fields: [['type', 'categoryId'], ['amount'], ['date'], ['memo'], ['status']],
  find: findEntry,
  store: storeEntries,
  same: sameEntry,
  toQueued: ({ userId }, edit) => ({ ...edit, userId, recurringId: null, deleted: false }),
  put: (account, edit) =>
    account.request('PUT', `${PATH}/${edit.id}`, {
      ...writtenIn(edit),
      updatedAt: edit.updatedAt,
      baseUpdatedAt: edit.base,
    }),
});

export const { save: saveEntry, erase: deleteEntry } = entries;

export const entrySender: OutboxSender = entries;
