// The Inbox's items, newest first. A tap marks one read and opens what it is about.
import { router } from 'expo-router';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxItem } from '@core/inbox';
import { PagedList } from '@/components/shell/PagedList';
import { EmptyNote } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';
import { useMarkRead } from '@/hooks/useInbox';
import { useLocalDay } from '@/hooks/useNow';
import type { RemotePages } from '@/hooks/useRemote';
import { inboxTarget } from '@/lib/inbox/wording';
import { InboxRow } from './InboxRow';

export function InboxList(pages: RemotePages<InboxItem>): ReactNode {
  const { t } = useTranslation();
  const today = useLocalDay();
  const offline = useOffline();
  const markRead = useMarkRead();
  const open = useCallback(
    (item: InboxItem) => {
      if (!item.read && !offline) markRead(item.run ? { run: item.run.id, upTo: item.seq } : { id: item.id });
      const target = inboxTarget(item);
      if (target) router.navigate(target);
    },
    [offline, markRead],
  );

  const action = { label: t('inbox.empty.action'), onPress: () => router.navigate('/schedule/new') };
  const empty = (
    <EmptyNote icon={InboxIcon} title={t('inbox.empty.title')} message={t('inbox.empty.message')} action={action} />
  );
  return (
    <PagedList pages={pages} draw={(item) => <InboxRow item={item} today={today} onOpen={open} />} empty={empty} />
  );
}
