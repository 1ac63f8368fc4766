// Says so when the app is offline or too old, cannot sync, or holds something that the server refused.
import { router, usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@core/api-error';
import { Banner } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAccountState, useOffline, useUnsent } from '@/hooks/useHousehold';
import { OtherDatabaseError } from '@/lib/api/client';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const offline = useOffline();
  const failing = useAccountState(({ failure }) => failure !== null);
  const outdated = useAccountState(({ failure }) => isApiError(failure, 'upgrade_required'));
  const otherDatabase = useAccountState(({ failure }) => failure instanceof OtherDatabaseError);
  const slowed = useAccountState(({ failure }) => isApiError(failure, 'rate_limited'));
  const unsent = useUnsent();
  const shown = usePathname();
  const refused = unsent.find(({ refusal }) => refusal);

  if (otherDatabase) {
    return (
      <Banner icon={CircleAlert} title={t('sync.otherDatabase.title')} message={t('sync.otherDatabase.message')} />
    );
  }
  if (offline) {
    const message = unsent.length ? t('sync.waiting', { count: unsent.length }) : t('sync.readOnly');
    return <Banner icon={CloudOff} title={t('sync.offline')} message={message} />;
  }
  if (outdated) return <Banner icon={CircleAlert} title={t('sync.update')} message={t('sync.outdated')} />;
  if (refused) {
    const path = refused.kind === 'schedule' ? `/schedule/${refused.id}` : `/ledger/entry/${refused.id}/edit`;
    // Its own page gives the reason.
    if (shown === path) return null;
    const action = { label: t('sync.review'), onPress: () => router.push(path) };
    return <Banner icon={CircleAlert} tone="danger" message={t('sync.refused')} action={action} />;
  }
  if (slowed) return <Banner icon={CloudOff} message={t('sync.slowed')} />;
  if (!failing) return null;
  return <Banner icon={CloudOff} message={t('sync.failing')} action={{ label: t('common.retry'), onPress: sync }} />;
}
