// The Inbox tab.
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxList } from '@/components/inbox/InboxList';
import { IconButton, TabPage } from '@/components/ui';
import { useAccountState, useOffline } from '@/hooks/useHousehold';
import { useInboxItems, useMarkRead } from '@/hooks/useInbox';

export default function InboxRoute(): ReactNode {
  const { t } = useTranslation();
  const items = useInboxItems();
  const markRead = useMarkRead();
  const unread = useAccountState((state) => state.unread);
  const offline = useOffline();
  // Up to the newest one shown, so that an item which arrives meanwhile stays unread.
  const upTo = items.data?.[0]?.seq;
  const markAll = unread && upTo !== undefined && (
    <IconButton
      raised
      icon={CheckCheck}
      label={t('inbox.markAllRead')}
      disabled={offline}
      onPress={() => markRead({ upTo })}
    />
  );
  return (
    <TabPage
      scroll={false}
      title={t('inbox.title')}
      line={t(unread ? 'inbox.lineUnread' : 'inbox.lineRead')}
      actions={markAll}
    >
      <InboxList {...items} />
    </TabPage>
  );
}
