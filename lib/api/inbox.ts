// The Inbox.
import type { Page } from '@core/fields';
import type { InboxItem, MarkReadInput } from '@core/inbox';
import { submit } from './submit';
import type { Api, Query } from './types';

/** Each run of additions is one item. */
export const INBOX: Query<Page<InboxItem>> = { topic: 'inbox', path: '/inbox?fold=true' };

/** The additions that a folded item stands for. */
export function itemsOfRun(spaceId: string, run: number): Query<Page<InboxItem>> {
  return { topic: 'inbox', path: `/inbox?spaceId=${encodeURIComponent(spaceId)}&run=${run}`, spaceId };
}

export function markRead(api: Api, which: MarkReadInput): Promise<void> {
  return submit(api, 'POST', '/inbox/read', which);
}
