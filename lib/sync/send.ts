// Sends the queue of unsent items, oldest first.
import { isApiError } from '@core/api-error';
import { findUnsent, listUnsent, markRefused, markSent, type OutboxKind } from '../cache/outbox';
import type { Account, OutboxSender } from './types';

export type OutboxSenders = Record<OutboxKind, OutboxSender>;

// These concern the session, the app or the moment. Any other 4xx would come back however often the item were sent.
const PASSING_STATUSES = [401, 408, 426, 429];

async function sendOne(account: Account, senders: OutboxSenders, id: string): Promise<void> {
  // Read in its turn: the item may have been edited, or sent by a direct save, while it waited.
  const item = await findUnsent<never>(account.cache, id);
  if (!item) return;
  const { send, subject } = senders[item.kind];
  try {
    await send(account, item);
  } catch (error) {
    if (!isApiError(error) || error.status >= 500 || PASSING_STATUSES.includes(error.status)) throw error;
    // A refused deletion has nothing to correct. Left in the queue, it would hide the record for good.
    await (item.removed ? markSent(account.cache, item) : markRefused(account.cache, item, error.body));
  }
  account.invalidate('outbox', subject);
}

/** An item that the server fails on stays queued, and the ones behind it are still sent. */
export async function sendOutbox(account: Account, senders: OutboxSenders): Promise<void> {
  let serverFault: unknown;
  for (const { id, refusal } of await listUnsent(account.cache)) {
    try {
      if (!refusal) await account.exclusive(id, () => sendOne(account, senders, id));
    } catch (error) {
      if (!isApiError(error) || error.status !== 500) throw error;
      serverFault = error;
    }
  }
  if (serverFault) throw serverFault;
}
