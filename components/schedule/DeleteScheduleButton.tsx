// Deletes a schedule, after saying who will lose it.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useSpace } from '@/hooks/useHousehold';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { deleteSchedule } from '@/lib/schedule/writes';

interface DeleteScheduleButtonProps {
  schedule: LocalSchedule;
  onDeleted: () => void;
}

export function DeleteScheduleButton({ schedule, onDeleted }: DeleteScheduleButtonProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id, title, spaceId, unsent } = schedule;
  const space = useSpace(spaceId)?.name;
  return (
    <DeleteButton
      label={t('schedule.form.delete')}
      title={t('schedule.form.deleteTitle')}
      message={space ? t('schedule.form.deleteShared', { title, space }) : t('schedule.form.deletePersonal', { title })}
      unsent={Boolean(unsent)}
      remove={() => deleteSchedule(account, id).then(onDeleted)}
    />
  );
}
