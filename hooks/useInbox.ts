// The Inbox, page by page, and marking it read.
import type { InboxItem, MarkReadInput } from '@core/inbox';
import { useAccount } from '@/contexts/AccountContext';
import { useAction, type Action } from './useAction';
import { useRemotePages, type RemotePages } from './useRemote';

export function useInboxItems(): RemotePages<InboxItem> {
  return useRemotePages<InboxItem>('inbox', '/inbox');
}

export function useMarkRead(): Action<[MarkReadInput]> {
  const account = useAccount();
  return useAction(async (which: MarkReadInput) => {
    await account.request('POST', '/inbox/read', which);
    // The list and the tab's dot follow from the sync.
    void account.sync();
  });
}
