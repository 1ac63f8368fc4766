// A new schedule: on the day and in the space that the link names, or as a copy of another.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { dayField } from '@core/fields';
import { BlankScheduleSheet, CopiedScheduleSheet } from '@/components/schedule/NewScheduleSheet';

export default function NewScheduleRoute(): ReactNode {
  const { day, space, copy } = useLocalSearchParams<{ day?: string; space?: string; copy?: string }>();
  if (copy) return <CopiedScheduleSheet occurrenceKey={String(copy)} />;
  return <BlankScheduleSheet day={dayField.safeParse(day).data} spaceId={space ?? null} />;
}
