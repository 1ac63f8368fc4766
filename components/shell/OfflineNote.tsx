// Tells a form's user, while offline, whether saving will work. A sheet covers the app's own banner.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';

/** `queued` is what to say when the save waits on the device instead of failing. */
export function OfflineNote({ queued }: { queued?: string }): ReactNode {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return <Banner icon={CloudOff} message={queued ?? t('schedule.form.offlineEdit')} />;
}
