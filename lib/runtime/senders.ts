// How each kind of queued item is sent.
import { entrySender } from '../ledger/entry-writes';
import { scheduleSender } from '../schedule/writes';
import type { OutboxSenders } from '../sync/send';

export const SENDERS: OutboxSenders = { schedule: scheduleSender, entry: entrySender };
