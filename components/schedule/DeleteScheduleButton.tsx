// Deletes a schedule, after asking.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/useAction';
import { useOffline, useSpace } from '@/hooks/useHousehold';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { deleteSchedule } from '@/lib/sync/schedule-writes';

export function DeleteScheduleButton({
  schedule,
  onDeleted,
}: {
  schedule: LocalSchedule;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const space = useSpace(schedule.spaceId)?.name;
  const disabled = useOffline() && !schedule.unsent;
  const removal = useAction(async () => {
    await deleteSchedule(account, schedule.id);
    onDeleted();
  });

  async function ask(): Promise<void> {
    const { title } = schedule;
    const agreed = await confirm({
      title: t('schedule.form.deleteTitle'),
      message: space ? t('schedule.form.deleteShared', { title, space }) : t('schedule.form.deletePersonal', { title }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) removal.run();
  }

  return (
    <Button kind="danger" label={t('schedule.form.delete')} busy={removal.busy} disabled={disabled} onPress={ask} />
  );
}
