// A new schedule, on the day and in the space that the link names.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { dayField } from '@core/fields';
import { ScheduleSheet } from '@/components/schedule/ScheduleSheet';
import { useHousehold } from '@/hooks/useHousehold';
import { useLocalDay, useMinute } from '@/hooks/useNow';
import { suggestedTimes } from '@/lib/schedule/draft-times';
import { writableSpaces } from '@/lib/schedule/rights';

export default function NewScheduleRoute(): ReactNode {
  const { day, space } = useLocalSearchParams<{ day?: string; space?: string }>();
  const today = useLocalDay();
  const times = suggestedTimes(dayField.safeParse(day).data ?? today, useMinute());
  const spaceId = writableSpaces(useHousehold()).find(({ id }) => id === space)?.id ?? null;
  return <ScheduleSheet original={null} initial={{ spaceId, title: '', reminderMin: null, memo: '', ...times }} />;
}
