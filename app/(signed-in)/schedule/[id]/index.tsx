// A schedule's detail.
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleFacts } from '@/components/schedule/ScheduleFacts';
import { ScheduleStandIn } from '@/components/schedule/ScheduleStandIn';
import { Button, PushedPage } from '@/components/ui';
import { useHousehold, useOffline } from '@/hooks/useHousehold';
import { useSchedule } from '@/hooks/useSchedules';
import { rightsOver } from '@/lib/schedule/rights';

export default function ScheduleRoute(): ReactNode {
  const { t } = useTranslation();
  const source = useSchedule(useLocalSearchParams<{ id: string }>().id);
  const household = useHousehold();
  const offline = useOffline();
  const schedule = source.data;
  const edit = schedule && rightsOver(schedule, household).edit && (
    <Button
      small
      kind="secondary"
      label={t('common.edit')}
      disabled={offline && !schedule.unsent}
      onPress={() => router.push(`/schedule/${schedule.id}/edit`)}
    />
  );
  return (
    <PushedPage title={t('schedule.detail.title')} actions={edit}>
      {schedule ? <ScheduleFacts schedule={schedule} /> : <ScheduleStandIn source={source} />}
    </PushedPage>
  );
}
