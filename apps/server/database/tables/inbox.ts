// The tables of the Inbox.
import type { Generated } from 'kysely';
import type { InboxItem } from '@core/inbox';
import type { Flag } from '../flag';

interface InboxItemsTable extends Omit<InboxItem, 'actorName' | 'detail' | 'read' | 'run'> {
  actorId: string | null;
  /** The post or comment whose start is the title, or the child whose name it is. */
  quotedId: string | null;
  /** An InboxDetail as JSON. */
  detail: string;
  read: Generated<Flag>;
  /** For an added schedule: the `seq` of the first item in its run, and how many the run held with this one. */
  runSeq: number | null;
  runSize: Generated<number>;
  /** A later item of its run stands for it. */
  folded: Generated<Flag>;
}

export interface InboxTables {
  inbox_items: InboxItemsTable;
}
