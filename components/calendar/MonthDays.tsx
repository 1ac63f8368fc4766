// A month as a grid: a row for each week, with its days to choose from and the titles laid across them.
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { monthOfDay, weeksCovering } from '@core/days';
import { Txt } from '@/components/ui';
import { GAP, SIZE, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useConventions } from '@/hooks/useConventions';
import { useDays } from '@/hooks/useDays';
import { useKoreanDays } from '@/hooks/useKoreanDays';
import { layOutWeek } from '@/lib/calendar/month-layout';
import { spokenDay } from '@/lib/calendar/wording';
import { monthText, weekdayNames } from '@/lib/i18n/format';
import { dateTone, SUNDAY } from './DayNotes';
import { DayTarget, type PageProps } from './DayTarget';
import { LINES_IN_A_DAY, MonthTitles, useWeekMetrics } from './MonthTitles';

/** The names of the weekdays, which stay in place while months slide beneath them. */
export const WeekdayHeads = memo(function WeekdayHeads(): ReactNode {
  useTranslation();
  const { firstWeekday } = useConventions();
  const { shown } = useKoreanDays();
  const names = weekdayNames('weekdaysNarrow');
  return (
    <View aria-hidden style={styles.heads}>
      {names.map((_, column) => {
        const weekday = (firstWeekday + column) % 7;
        return (
          <Txt
            key={column}
            variant="caption"
            tone={shown && weekday === SUNDAY ? 'holiday' : 'quiet'}
            maxFontSizeMultiplier={TYPE_SCALE.date.maxScale}
            centred
            style={styles.cell}
          >
            {names[weekday]}
          </Txt>
        );
      })}
    </View>
  );
});

export const MonthDays = memo(function MonthDays({ chosen, today, filter, onChoose }: PageProps): ReactNode {
  useTranslation();
  const { line } = usePalette();
  const { firstWeekday } = useConventions();
  const korean = useKoreanDays();
  const { titled, height } = useWeekMetrics();
  const month = monthOfDay(chosen);
  const days = useMemo(() => weeksCovering(month, firstWeekday), [month, firstWeekday]);
  const { data } = useDays(days[0]!, days.at(-1)!, filter);
  const weeks = useMemo(() => {
    const holidayOn = (day: string): string | undefined => (titled ? korean.holidayOn(day)?.shortName : undefined);
    return Array.from({ length: days.length / 7 }, (_, row) => {
      const week = days.slice(row * 7, row * 7 + 7);
      const layout = layOutWeek(data ?? [], week, LINES_IN_A_DAY, (day) => Boolean(holidayOn(day)));
      return { ...layout, days: week, holidays: week.map(holidayOn) };
    });
  }, [data, days, korean, titled]);

  return (
    <View role="radiogroup" aria-label={monthText(month)}>
      {weeks.map((week, row) => (
        <View key={row} style={[styles.week, { height, borderTopColor: line }]}>
          <MonthTitles week={week} />
          {week.days.map((day, column) => (
            <DayTarget
              key={day}
              day={day}
              spoken={spokenDay(day, today, korean.holidayOn(day)?.name, data && week.counts[column])}
              tone={dateTone(korean, day)}
              isToday={day === today}
              chosen={day === chosen}
              outside={monthOfDay(day) !== month}
              onChoose={onChoose}
              style={styles.cell}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', paddingBottom: GAP.xs },
  week: { flexDirection: 'row', borderTopWidth: SIZE.border },
  cell: { flex: 1 },
});
