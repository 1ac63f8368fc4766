// Settings → Notifications.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertToggles } from '@/components/settings/AlertToggles';
import { PushedPage } from '@/components/ui';

export default function AlertSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('settings.alerts.title')}>
      <AlertToggles />
    </PushedPage>
  );
}
