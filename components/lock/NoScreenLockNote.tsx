// Says that the device cannot check its owner, and leads to where that is put right.
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useShowToast } from '@/contexts/ToastContext';
import { openScreenLockSettings } from '@/lib/device/screen-lock-settings';
import { explainCheck } from '@/lib/lock/explain';

export function NoScreenLockNote(): ReactNode {
  const { t } = useTranslation();
  const toast = useShowToast();
  const open = openScreenLockSettings;
  const action = open && {
    label: t('common.openSettings'),
    onPress: () => void open().catch(() => toast(t('lock.settingsFailed'))),
  };
  return <Banner icon={ShieldAlert} message={explainCheck('noScreenLock')} action={action ?? undefined} />;
}
