// A schedule's detail.
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Copy from 'lucide-react-native/icons/copy';
import { DismissImportButton } from '@/components/phone-calendar/DismissImportButton';
import { ScheduleFacts } from '@/components/schedule/ScheduleFacts';
import { ScheduleStandIn } from '@/components/schedule/ScheduleStandIn';
import { Button, goBackOrHome, PushedPage } from '@/components/ui';
import { useHousehold, useOffline } from '@/hooks/useHousehold';
import { useOccurrence } from '@/hooks/useOccurrence';
import { rightsOver } from '@/lib/schedule/rights';
import { occurrenceRoute } from '@/lib/schedule/route';

export default function ScheduleRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const source = useOccurrence(id, date);
  const household = useHousehold();
  const offline = useOffline();
  const schedule = source.data;
  const edit = schedule && rightsOver(schedule, household).edit && (
    <Button
      small
      kind="secondary"
      label={t('common.edit')}
      disabled={offline && !schedule.unsent}
      onPress={() => router.push(occurrenceRoute(schedule, 'edit'))}
    />
  );
  return (
    <PushedPage title={t('schedule.detail.title')} actions={edit}>
      {schedule ? <ScheduleFacts schedule={schedule} /> : <ScheduleStandIn source={source} />}
      {schedule && (
        <Button
          kind="secondary"
          icon={Copy}
          label={t('schedule.detail.duplicate')}
          onPress={() => router.push(`/schedule/new?copy=${schedule.key}`)}
        />
      )}
      {schedule?.readOnly && <DismissImportButton schedule={schedule} onDeleted={goBackOrHome} />}
    </PushedPage>
  );
}
