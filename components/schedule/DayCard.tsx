// A card with one day's schedules, or what stands in for them.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyNote, PendingNote, SectionBoundary, Txt } from '@/components/ui';
import type { Remote } from '@/hooks/useRemote';
import type { SchedulesByDay } from '@/hooks/useSchedules';
import { DayTimeline } from './DayTimeline';

interface DayCardProps {
  title: string;
  day: string;
  source: Remote<SchedulesByDay>;
  empty: string;
  /** Where the empty state's button leads. Without it the empty state is one quiet line. */
  addPath?: string;
  action?: ReactNode;
}

function Contents({ day, source, empty, addPath }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const schedules = source.data?.[day];
  if (!schedules) return <PendingNote compact source={source} />;
  if (schedules.length > 0) return <DayTimeline day={day} schedules={schedules} />;
  if (!addPath) return <Txt variant="quiet">{empty}</Txt>;
  return (
    <EmptyNote compact message={empty} action={{ label: t('schedule.add'), onPress: () => router.push(addPath) }} />
  );
}

export function DayCard(props: DayCardProps): ReactNode {
  return (
    <Card title={props.title} action={props.action} role="region" aria-label={props.title}>
      <SectionBoundary>
        <Contents {...props} />
      </SectionBoundary>
    </Card>
  );
}
