// A month as a grid: a row for each week, with its days to choose from and the titles laid across them.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { daysFrom, monthOfDay, weeksCovering } from '@core/days';
import { Txt } from '@/components/ui';
import { GAP, SIZE, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useConventions } from '@/hooks/useConventions';
import { useDays } from '@/hooks/useDays';
import { useKoreanDays, type KoreanDays } from '@/hooks/useKoreanDays';
import { layOutWeek } from '@/lib/calendar/month-layout';
import { placedOn, type PlacedSchedule } from '@/lib/calendar/placed';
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

interface MonthWeekProps extends Pick<PageProps, 'today' | 'onChoose'> {
  first: string;
  month: string;
  /** Undefined when the chosen day is in another week. */
  chosen: string | undefined;
  schedules: PlacedSchedule[];
  /** Whether the schedules are all that there are. */
  whole: boolean;
  /** It is new whenever the language or the way of writing dates is. */
  korean: KoreanDays;
}

function sameWeek({ schedules: before, ...was }: MonthWeekProps, { schedules, ...now }: MonthWeekProps): boolean {
  return shallow(was, now) && shallow(before, schedules);
}

const MonthWeek = memo(function MonthWeek(props: MonthWeekProps): ReactNode {
  const { first, month, chosen, today, schedules, whole, korean, onChoose } = props;
  const { line } = usePalette();
  const { titled, height } = useWeekMetrics();
  const days = daysFrom(first, 7);
  const holidayOn = (day: string): string | undefined => (titled ? korean.holidayOn(day)?.shortName : undefined);
  const layout = layOutWeek(schedules, days, LINES_IN_A_DAY, (day) => Boolean(holidayOn(day)));
  return (
    <View style={[styles.week, { height, borderTopColor: line }]}>
      <MonthTitles layout={layout} holidays={days.map(holidayOn)} />
      {days.map((day, column) => (
        <DayTarget
          key={day}
          day={day}
          spoken={spokenDay(day, today, korean.holidayOn(day)?.name, whole ? layout.counts[column] : undefined)}
          tone={dateTone(korean, day)}
          isToday={day === today}
          chosen={day === chosen}
          outside={monthOfDay(day) !== month}
          onChoose={onChoose}
          style={styles.cell}
        />
      ))}
    </View>
  );
}, sameWeek);

export const MonthDays = memo(function MonthDays({ chosen, today, filter, onChoose }: PageProps): ReactNode {
  const korean = useKoreanDays();
  const month = monthOfDay(chosen);
  const days = weeksCovering(month, useConventions().firstWeekday);
  const { data, whole } = useDays(days[0]!, days.at(-1)!, filter);
  return (
    <View role="radiogroup" aria-label={monthText(month)}>
      {Array.from({ length: days.length / 7 }, (_, row) => {
        const [first, last] = [days[row * 7]!, days[row * 7 + 6]!];
        return (
          <MonthWeek
            key={first}
            first={first}
            month={month}
            chosen={first <= chosen && chosen <= last ? chosen : undefined}
            today={today}
            schedules={placedOn(data ?? [], first, last)}
            whole={whole && data !== undefined}
            korean={korean}
            onChoose={onChoose}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', paddingBottom: GAP.xs },
  week: { flexDirection: 'row', borderTopWidth: SIZE.border },
  cell: { flex: 1 },
});
