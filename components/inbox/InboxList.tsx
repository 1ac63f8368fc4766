// The Inbox's items, newest first. A tap marks one read and opens what it is about.
import { router } from 'expo-router';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxItem } from '@core/inbox';
import { EmptyNote, ErrorNote, LoadingNote, PageList } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';
import { useMarkRead } from '@/hooks/useInbox';
import { useLocalDay } from '@/hooks/useNow';
import type { RemotePages } from '@/hooks/useRemote';
import { inboxTarget } from '@/lib/inbox-words';
import { InboxRow } from './InboxRow';

export function InboxList({ data, error, retry, loadingMore, loadMore }: RemotePages<InboxItem>): ReactNode {
  const { t } = useTranslation();
  const today = useLocalDay();
  const offline = useOffline();
  const { run } = useMarkRead();
  // Kept in a ref so that `open` stays the same, and rows are not redrawn.
  const markRead = useRef(run);
  useEffect(() => {
    markRead.current = run;
  });
  const open = useCallback(
    (item: InboxItem) => {
      if (!item.read && !offline) markRead.current({ id: item.id });
      router.navigate(inboxTarget(item));
    },
    [offline],
  );

  const action = { label: t('inbox.empty.action'), onPress: () => router.navigate('/schedule/new') };
  const empty = (
    <EmptyNote icon={InboxIcon} title={t('inbox.empty.title')} message={t('inbox.empty.message')} action={action} />
  );
  // Offline, the banner already says why what is shown may be old.
  const failed = Boolean(error) && !(offline && data);
  const loading = loadingMore || !data;
  return (
    <PageList
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <InboxRow item={item} today={today} onOpen={open} />}
      onEndReached={loadMore}
      ListEmptyComponent={data && !failed ? empty : null}
      ListFooterComponent={
        failed ? <ErrorNote compact={Boolean(data)} error={error} onRetry={retry} /> : loading ? <LoadingNote /> : null
      }
    />
  );
}
