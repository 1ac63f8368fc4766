// Sends the queue of unsent items, oldest first.
import { isApiError } from '@core/api-error';
import { findUnsent, listUnsent, markRefused, markSent, type OutboxKind, type Unsent } from '../cache/outbox';
import { sendQueuedEntry } from '../ledger/entry-writes';
import { sendQueuedSchedule } from '../schedule/writes';
import type { Account } from './types';

/** Sends one item, then stores the answer and marks the item sent in one transaction. */
type Sender = (account: Account, item: Unsent<never>) => Promise<void>;

const SENDERS: Record<OutboxKind, Sender> = { schedule: sendQueuedSchedule, entry: sendQueuedEntry };

// These would come back the same however often the item were sent. Any other failure is tried again.
const FINAL_STATUSES = [400, 403, 404, 409, 410, 413];

async function sendOne(account: Account, id: string): Promise<void> {
  // Read in its turn: the item may have been edited, or sent by a direct save, while it waited.
  const item = await findUnsent<never>(account.cache, id);
  if (!item) return;
  try {
    await SENDERS[item.kind](account, item);
  } catch (error) {
    if (!isApiError(error) || !FINAL_STATUSES.includes(error.status)) throw error;
    // A refused deletion has nothing to correct. Left in the queue, it would hide the record for good.
    await (item.removed ? markSent(account.cache, item) : markRefused(account.cache, item, error.body));
  }
  account.invalidate('outbox', item.kind === 'schedule' ? 'schedules' : 'ledger');
}

export async function sendOutbox(account: Account): Promise<void> {
  for (const { id, refusal } of await listUnsent(account.cache)) {
    if (!refusal) await account.write(() => sendOne(account, id));
  }
}
