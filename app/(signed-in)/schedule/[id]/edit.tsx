// Edits a schedule.
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleSheet } from '@/components/schedule/ScheduleSheet';
import { ScheduleStandIn } from '@/components/schedule/ScheduleStandIn';
import { EmptyNote, SheetPage } from '@/components/ui';
import { useHousehold } from '@/hooks/useHousehold';
import { useSchedule } from '@/hooks/useSchedules';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { rightsOver } from '@/lib/schedule/rights';

export default function EditScheduleRoute(): ReactNode {
  const { t } = useTranslation();
  const source = useSchedule(useLocalSearchParams<{ id: string }>().id);
  const household = useHousehold();
  // Once open, the form stays with its text, even if the schedule is deleted or the role changes meanwhile.
  const [opened, setOpened] = useState<LocalSchedule>();
  if (!opened && source.data && rightsOver(source.data, household).edit) setOpened(source.data);

  if (opened) return <ScheduleSheet original={opened} initial={opened} />;
  return (
    <SheetPage title={t('schedule.form.edit')}>
      {source.data ? <EmptyNote message={t('schedule.detail.cannotEdit')} /> : <ScheduleStandIn source={source} />}
    </SheetPage>
  );
}
