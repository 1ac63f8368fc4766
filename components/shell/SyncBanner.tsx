// Says so when the app is offline, cannot sync, or holds something that the server refused.
import { router, usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAccountState, useOffline, useUnsent } from '@/hooks/useHousehold';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const offline = useOffline();
  const failing = useAccountState(({ failure }) => failure !== null);
  const unsent = useUnsent();
  const shown = usePathname();
  const refused = unsent.find(({ refusal }) => refusal);

  if (offline) {
    const message = unsent.length ? t('schedule.sync.waiting', { count: unsent.length }) : t('schedule.sync.readOnly');
    return <Banner icon={CloudOff} title={t('schedule.sync.offline')} message={message} />;
  }
  if (refused) {
    const path = refused.kind === 'schedule' ? `/schedule/${refused.id}` : `/ledger/entry/${refused.id}/edit`;
    // Its own page gives the reason.
    if (shown === path) return null;
    const action = { label: t('schedule.sync.review'), onPress: () => router.push(path) };
    return <Banner icon={CircleAlert} tone="danger" message={t('schedule.sync.refused')} action={action} />;
  }
  if (!failing) return null;
  return (
    <Banner icon={CloudOff} message={t('schedule.sync.failing')} action={{ label: t('common.retry'), onPress: sync }} />
  );
}
