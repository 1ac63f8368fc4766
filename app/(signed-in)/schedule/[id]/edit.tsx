// Edits a schedule.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleSheet } from '@/components/schedule/ScheduleSheet';
import { ScheduleStandIn } from '@/components/schedule/ScheduleStandIn';
import { EmptyNote, SheetPage } from '@/components/ui';
import { useHousehold } from '@/hooks/useHousehold';
import { useLastSeen } from '@/hooks/useLastSeen';
import { useOccurrence } from '@/hooks/useOccurrence';
import { rightsOver } from '@/lib/schedule/rights';

export default function EditScheduleRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const source = useOccurrence(id, date);
  const household = useHousehold();
  // Once open, the form stays with its text, even if the schedule is deleted or the role changes meanwhile.
  const latest = useLastSeen(source.data && rightsOver(source.data, household).edit && source.data);

  if (latest) return <ScheduleSheet original={latest} initial={latest} />;
  return (
    <SheetPage title={t('schedule.form.edit')}>
      {source.data ? <EmptyNote message={t('schedule.detail.cannotEdit')} /> : <ScheduleStandIn source={source} />}
    </SheetPage>
  );
}
