// The tables of the Inbox.
import type { Generated } from 'kysely';
import type { InboxItem } from '@core/inbox';
import type { Flag } from '../flag';

interface InboxItemsTable extends Omit<InboxItem, 'actorName' | 'detail' | 'read'> {
  actorId: string | null;
  /** The post or comment whose start is the title. */
  quotedId: string | null;
  /** An InboxDetail as JSON. */
  detail: string;
  read: Generated<Flag>;
}

export interface InboxTables {
  inbox_items: InboxItemsTable;
}
