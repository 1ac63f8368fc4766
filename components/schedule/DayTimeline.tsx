// One day's schedules in order. On today, a line marks the present time.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localDayOf } from '@core/days';
import { DayRows } from '@/components/calendar/DayRows';
import { GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useMinute } from '@/hooks/useNow';
import type { PlacedSchedule } from '@/lib/calendar/placed';
import { clockText } from '@/lib/i18n/format';
import { ScheduleRow, TimeCell } from './ScheduleRow';

function NowLine({ now }: { now: number }): ReactNode {
  const { t } = useTranslation();
  const time = clockText(now);
  return (
    <View accessible role="img" aria-label={t('calendar.now', { time })} style={styles.now}>
      <TimeCell tone="accent" upper={time} />
      <View style={[styles.line, { backgroundColor: usePalette().accent }]} />
    </View>
  );
}

interface DayTimelineProps {
  day: string;
  schedules: readonly PlacedSchedule[];
  inSight: number;
}

export function DayTimeline({ day, schedules, inSight }: DayTimelineProps): ReactNode {
  const now = useMinute();
  const next = schedules.findIndex(({ schedule }) => !schedule.allDay && Date.parse(schedule.start) > now);
  const begun = next < 0 ? schedules.length : next;
  return (
    <View>
      <DayRows key={day} schedules={schedules} inSight={inSight}>
        {(shown) => {
          const rows = shown.map((placed) => <ScheduleRow key={placed.schedule.key} placed={placed} day={day} />);
          if (day === localDayOf(now) && begun <= rows.length) rows.splice(begun, 0, <NowLine key="now" now={now} />);
          return rows;
        }}
      </DayRows>
    </View>
  );
}

const styles = StyleSheet.create({
  now: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  line: { flex: 1, height: SIZE.border },
});
