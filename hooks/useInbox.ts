// The Inbox, page by page, and marking it read.
import { useCallback, useMemo } from 'react';
import type { InboxItem, MarkReadInput } from '@core/inbox';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { INBOX, markRead } from '@/lib/api/inbox';
import { explainError } from '@/lib/i18n/explain';
import { NEWEST_PAGE, withoutLostSpaces } from '@/lib/inbox/newest';
import { useHousehold } from './useHousehold';
import { useRemotePages, type RemotePages } from './useRemote';

export function useInboxItems(): RemotePages<InboxItem> {
  const pages = useRemotePages(INBOX, NEWEST_PAGE);
  const { spaces } = useHousehold();
  return { ...pages, data: useMemo(() => pages.data && withoutLostSpaces(pages.data, spaces), [pages.data, spaces]) };
}

/** Unlike a form's action it runs for every call, since the next row may be tapped before the last answer is in. */
export function useMarkRead(): (which: MarkReadInput) => void {
  const account = useAccount();
  const toast = useShowToast();
  return useCallback(
    function mark(which: MarkReadInput): void {
      markRead(account, which).catch((error: unknown) => toast(explainError(error), { retry: () => mark(which) }));
    },
    [account, toast],
  );
}
