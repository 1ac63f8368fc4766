// Tells a form's user, while offline, whether saving will work. A sheet covers the app's own banner.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';

export function OfflineNote({ queueable }: { queueable?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return <Banner icon={CloudOff} message={t(queueable ? 'ledger.entry.offline' : 'schedule.form.offlineEdit')} />;
}
