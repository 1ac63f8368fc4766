// One day's schedules in order. On today, a line marks the present time.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localDayOf } from '@core/days';
import { GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useMinute } from '@/hooks/useNow';
import type { LocalSchedule } from '@/lib/cache/schedules';
import { clockText } from '@/lib/i18n/format';
import { ScheduleRow, TimeCell } from './ScheduleRow';

function NowLine({ now }: { now: number }): ReactNode {
  const { t } = useTranslation();
  const time = clockText(now);
  return (
    <View accessible role="img" aria-label={t('schedule.now', { time })} style={styles.now}>
      <TimeCell tone="accent">{time}</TimeCell>
      <View style={[styles.line, { backgroundColor: usePalette().accent }]} />
    </View>
  );
}

export function DayTimeline({ day, schedules }: { day: string; schedules: readonly LocalSchedule[] }): ReactNode {
  const now = useMinute();
  const rows = schedules.map((schedule) => <ScheduleRow key={schedule.id} schedule={schedule} day={day} />);
  if (day === localDayOf(now)) {
    const begun = schedules.filter(({ allDay, start }) => allDay || Date.parse(start) <= now).length;
    rows.splice(begun, 0, <NowLine key="now" now={now} />);
  }
  return <View>{rows}</View>;
}

const styles = StyleSheet.create({
  now: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  line: { flex: 1, height: SIZE.border },
});
