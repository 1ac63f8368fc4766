// Saving categories and recurring items. These ask the server at once, and its answer shows before the next sync.
import { localDayOf } from '@core/days';
import type { CategoryInput, RecurringInput } from '@core/ledger';
import { writeDocument } from '../cache/documents';
import type { Account } from '../sync/types';
import { CATEGORIES, readList, RECURRING, type LedgerList } from './lists';

/** A null `body` deletes. */
async function writeItem<Item extends { id: string }>(
  account: Account,
  list: LedgerList<Item>,
  id: string,
  body: object | null,
): Promise<void> {
  const path = `${list.path}/${id}?today=${localDayOf(Date.now())}`;
  const method = body ? 'PUT' : 'DELETE';
  async function sendAndKeep(): Promise<void> {
    const answer = await account.request<Item | undefined>(method, path, body ?? undefined);
    const kept = await readList(account.cache, list);
    if (!kept) return;
    const items = new Map(kept.items.map((item) => [item.id, item]));
    if (answer) items.set(id, answer);
    else items.delete(id);
    await writeDocument(account.cache, list.key, { ...kept, items: [...items.values()] });
  }
  await account.write({ key: `${method} ${id}`, input: body, send: () => account.exclusive(id, sendAndKeep) });
  account.invalidate('ledger');
  void account.sync();
}

export function saveCategory(account: Account, id: string, input: CategoryInput): Promise<void> {
  return writeItem(account, CATEGORIES, id, input);
}

export function saveRecurring(account: Account, id: string, input: RecurringInput): Promise<void> {
  return writeItem(account, RECURRING, id, input);
}

export function deleteRecurring(account: Account, id: string): Promise<void> {
  return writeItem(account, RECURRING, id, null);
}
