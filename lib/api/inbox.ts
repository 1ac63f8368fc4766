// The Inbox.
import type { Page } from '@core/fields';
import type { InboxItem, MarkReadInput } from '@core/inbox';
import { submit } from './submit';
import type { Api, Query } from './types';

export const INBOX: Query<Page<InboxItem>> = { topic: 'inbox', path: '/inbox' };

export function markRead(api: Api, which: MarkReadInput): Promise<void> {
  return submit(api, 'POST', '/inbox/read', which);
}
