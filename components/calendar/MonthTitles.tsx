// What is written in one week of the month: holidays, titles and "+N". Each is a single view, placed by its line and
// column. A screen reader skips them, and hears each day's count and then its list.
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { useSizedText, useTextRoom } from '@/components/ui/text-size';
import { GAP, SIZE, tintOf, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useSpaceLook } from '@/hooks/useSpaceLook';
import type { WeekLayout } from '@/lib/calendar/month-layout';
import { lastsForDays } from '@/lib/calendar/placed';

export const LINES_IN_A_DAY = 4;
const FEWEST_SYLLABLES = 3;
const COLUMN_PERCENT = 100 / 7;

interface WeekMetrics {
  /** False when text is so large that a day would hold too little of a title to tell what it is. */
  titled: boolean;
  /** The top of the first line, and the distance to the next. */
  top: number;
  pitch: number;
  height: number;
}

export function useWeekMetrics(): WeekMetrics {
  const { width, scale } = useTextRoom();
  return useMemo(() => {
    const { cell, date } = TYPE_SCALE;
    const titled = (width - 2 * GAP.sm) / 7 - GAP.xs >= FEWEST_SYLLABLES * cell.fontSize * scale;
    const textLine = Math.ceil(cell.lineHeight * Math.min(scale, cell.maxScale)) + SIZE.border;
    const top = Math.ceil(date.lineHeight * Math.min(scale, date.maxScale)) + GAP.xs;
    const pitch = titled ? textLine : SIZE.mark + GAP.hair;
    return { titled, top, pitch, height: top + (LINES_IN_A_DAY - 1) * pitch + textLine + GAP.hair };
  }, [width, scale]);
}

interface MonthTitlesProps {
  layout: WeekLayout;
  /** For each day, the short name of its holiday. */
  holidays: (string | undefined)[];
}

export function MonthTitles({ layout, holidays }: MonthTitlesProps): ReactNode {
  const { holiday, quiet, onFill } = usePalette();
  const lookOf = useSpaceLook();
  const { titled, top, pitch } = useWeekMetrics();
  const { metrics, maxFontSizeMultiplier } = useSizedText('cell');

  const at = (line: number, column: number, length = 1): Pick<ViewStyle, 'top' | 'left' | 'right'> => ({
    top: top + line * pitch,
    left: `${column * COLUMN_PERCENT}%`,
    right: `${(7 - column - length) * COLUMN_PERCENT}%`,
  });
  const write = (key: number, words: string, look: TextStyle, own: TextStyle): ReactNode => (
    <Text
      key={key}
      {...ONE_LINE}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.piece, metrics, look, own]}
    >
      {words}
    </Text>
  );

  return (
    <View aria-hidden testID="month-titles" style={styles.layer}>
      {holidays.map(
        (name, column) => name && write(column, name, styles.centred, { ...at(0, column), color: holiday }),
      )}
      {layout.bars.map(({ placed, line, column, length }) => {
        const { title, spaceId, allDay, done } = placed.schedule;
        const { colour } = lookOf(spaceId);
        const [key, place] = [line * 7 + column, at(line, column, length)];
        if (!titled) return <View key={key} style={[styles.mark, place, { backgroundColor: colour }]} />;
        const solid = allDay || lastsForDays(placed);
        return write(key, title, done ? styles.done : styles.title, {
          ...place,
          color: solid ? onFill : colour,
          backgroundColor: solid ? colour : tintOf(colour),
        });
      })}
      {layout.hidden.map(
        (count, column) =>
          count > 0 && write(column, `+${count}`, styles.centred, { ...at(LINES_IN_A_DAY - 1, column), color: quiet }),
      )}
    </View>
  );
}

// An ellipsis would take one of a title's five syllables. A browser hides the lines after the first instead.
const ONE_LINE = Platform.OS === 'web' ? {} : ({ numberOfLines: 1, ellipsizeMode: 'clip' } as const);

const title = { marginHorizontal: SIZE.border, paddingLeft: GAP.hair, borderRadius: GAP.xs };

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    overflow: 'hidden',
    ...Platform.select({ web: { height: '1lh', wordBreak: 'break-all' } as unknown as TextStyle }),
  },
  title,
  done: { ...title, textDecorationLine: 'line-through' },
  centred: { textAlign: 'center' },
  mark: { position: 'absolute', height: SIZE.mark, marginHorizontal: GAP.xs, borderRadius: SIZE.mark },
});
