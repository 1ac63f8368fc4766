// The Inbox, page by page, and marking it read.
import { useMemo } from 'react';
import type { InboxItem, MarkReadInput } from '@core/inbox';
import { useAccount } from '@/contexts/AccountContext';
import { INBOX, markRead } from '@/lib/api/inbox';
import { NEWEST_PAGE, withoutLostSpaces } from '@/lib/inbox/newest';
import { useAction, type Action } from './useAction';
import { useHousehold } from './useHousehold';
import { useRemotePages, type RemotePages } from './useRemote';

export function useInboxItems(): RemotePages<InboxItem> {
  const pages = useRemotePages(INBOX, NEWEST_PAGE);
  const { spaces } = useHousehold();
  return { ...pages, data: useMemo(() => pages.data && withoutLostSpaces(pages.data, spaces), [pages.data, spaces]) };
}

export function useMarkRead(): Action<[MarkReadInput]> {
  const account = useAccount();
  return useAction((which: MarkReadInput) => markRead(account, which));
}
