// A card with one day's schedules, or what stands in for them.
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayNotes } from '@/components/calendar/DayNotes';
import { Card, EmptyNote, PendingNote, SectionBoundary, Txt } from '@/components/ui';
import type { Days } from '@/hooks/useDays';
import { placedOn } from '@/lib/calendar/placed';
import { DayTimeline } from './DayTimeline';

interface DayCardProps {
  title: string;
  day: string;
  /** The schedules of this day, among others. */
  source: Days;
  /** How many of its rows can be on screen at first. */
  inSight: number;
  empty: string;
  /** Where the empty state's button leads. Without it the empty state is one quiet line. */
  addPath?: string;
  withLunarDate?: boolean;
}

function Contents({ day, source, inSight, empty, addPath }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const schedules = placedOn(source.data ?? [], day);
  if (schedules.length > 0) return <DayTimeline day={day} schedules={schedules} inSight={inSight} />;
  if (!source.data || !source.whole) return <PendingNote compact source={source} />;
  if (!addPath) return <Txt variant="quiet">{empty}</Txt>;
  return (
    <EmptyNote compact message={empty} action={{ label: t('schedule.add'), onPress: () => router.push(addPath) }} />
  );
}

export const DayCard = memo(function DayCard(props: DayCardProps): ReactNode {
  const { title, day, withLunarDate } = props;
  return (
    <Card title={title} aside={<DayNotes day={day} withLunarDate={withLunarDate} />} role="region" aria-label={title}>
      <SectionBoundary>
        <Contents {...props} />
      </SectionBoundary>
    </Card>
  );
});
