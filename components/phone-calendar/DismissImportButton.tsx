// Takes a read-only import out of the app, after asking.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '@core/schedule';
import { DeleteButton } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { dismissImport } from '@/lib/phone-calendar/read-only';

export function DismissImportButton({ schedule, onDeleted }: { schedule: Schedule; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <DeleteButton
      label={t('phoneCalendar.dismiss.label')}
      title={t('phoneCalendar.dismiss.title')}
      message={t('phoneCalendar.dismiss.message', { title: schedule.title })}
      remove={() => dismissImport(account, schedule.id).then(onDeleted)}
    />
  );
}
