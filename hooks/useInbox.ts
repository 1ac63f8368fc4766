// The Inbox, page by page, and marking it read.
import type { InboxItem, MarkReadInput } from '@core/inbox';
import { useAccount } from '@/contexts/AccountContext';
import { INBOX, markRead } from '@/lib/api/inbox';
import { useAction, type Action } from './useAction';
import { useRemotePages, type RemotePages } from './useRemote';

export function useInboxItems(): RemotePages<InboxItem> {
  return useRemotePages(INBOX);
}

export function useMarkRead(): Action<[MarkReadInput]> {
  const account = useAccount();
  return useAction((which: MarkReadInput) => markRead(account, which));
}
