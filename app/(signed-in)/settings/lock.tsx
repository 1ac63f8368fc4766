// Settings → App lock.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LockSettingsRows } from '@/components/lock/LockSettingsRows';
import { PushedPage } from '@/components/ui';

export default function LockSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('lock.settings.title')}>
      <LockSettingsRows />
    </PushedPage>
  );
}
