// A month as a grid, with a dot for each space that has something on a day.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthOfDay } from '@core/days';
import { ColourDot, Txt } from '@/components/ui';
import { GAP, SIZE } from '@/constants';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import { monthText, weekdayNames } from '@/lib/i18n/format';
import { DayTarget, type DaysProps } from './DayTarget';

const MOST_DOTS = 4;
// Seven columns always share the width.
const MAX_GRID_SCALE = 1.4;
const DOT = SIZE.dot - 1;

interface CellProps extends Pick<DaysProps, 'onChoose'> {
  day: string;
  count: number;
  /** Space-separated, so that an unchanged day is not drawn again. */
  colours: string;
  inMonth: boolean;
  isToday: boolean;
  chosen: boolean;
}

const Cell = memo(function Cell({ colours, inMonth, ...target }: CellProps): ReactNode {
  const tone = target.isToday ? 'accent' : inMonth ? 'text' : 'quiet';
  return (
    <DayTarget {...target} style={styles.cell}>
      <Txt
        variant={inMonth ? 'control' : 'quiet'}
        tone={tone}
        maxFontSizeMultiplier={MAX_GRID_SCALE}
        style={target.isToday && styles.bold}
      >
        {Number(target.day.slice(8))}
      </Txt>
      <View style={styles.dots}>
        {colours ? colours.split(' ').map((colour) => <ColourDot key={colour} colour={colour} size={DOT} />) : null}
      </View>
    </DayTarget>
  );
});

export function MonthDays({ days, schedules, today, chosen, onChoose }: DaysProps): ReactNode {
  const lookOf = useSpaceLook();
  const month = monthOfDay(chosen);
  const weeks = Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));

  function cell(day: string, column: number): ReactNode {
    const onDay = schedules?.[day] ?? [];
    const spaceIds = new Set(onDay.map(({ spaceId }) => spaceId));
    const colours = new Set([...spaceIds].map((spaceId) => lookOf(spaceId).colour));
    return (
      <Cell
        key={column}
        day={day}
        count={onDay.length}
        colours={[...colours].slice(0, MOST_DOTS).join(' ')}
        inMonth={monthOfDay(day) === month}
        isToday={day === today}
        chosen={day === chosen}
        onChoose={onChoose}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={monthText(month)} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdayNames('weekdaysNarrow').map((initial, column) => (
          <Txt key={column} variant="caption" maxFontSizeMultiplier={MAX_GRID_SCALE} centred style={styles.head}>
            {initial}
          </Txt>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -GAP.md, marginBottom: -GAP.sm },
  week: { flexDirection: 'row' },
  head: { flex: 1, paddingBottom: GAP.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.hair },
  bold: { fontWeight: '700' },
  dots: { flexDirection: 'row', gap: GAP.hair, height: DOT },
});
