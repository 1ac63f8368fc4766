// A day that can be chosen, in the month or the week. A screen reader hears its date, its holiday and its count.
import { memo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable, Txt } from '@/components/ui';
import { CORNER, GAP, SIZE, TYPE_SCALE, type Tone } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import type { ScheduleFilter } from '@/lib/calendar/filter';

/** What a page of either kind is given. It shows the month or the week around the chosen day. */
export interface PageProps {
  chosen: string;
  today: string;
  filter: ScheduleFilter;
  onChoose: (day: string) => void;
}

interface DayTargetProps {
  day: string;
  spoken: string;
  tone: Tone;
  isToday: boolean;
  chosen: boolean;
  /** It belongs to a month before or after the one shown. */
  outside?: boolean;
  /** Printed above its number. */
  weekday?: string;
  onChoose: (day: string) => void;
  style: StyleProp<ViewStyle>;
}

export const DayTarget = memo(function DayTarget(props: DayTargetProps): ReactNode {
  const { day, spoken, tone, isToday, chosen, outside, weekday, onChoose, style } = props;
  const { accent } = usePalette();
  const soft = tone === 'text' ? 'quiet' : tone;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken}
      onPress={() => onChoose(day)}
      style={[styles.target, style, chosen && [styles.outlined, { borderColor: accent }]]}
    >
      {weekday && (
        <Txt variant="caption" tone={soft} maxFontSizeMultiplier={TYPE_SCALE.date.maxScale}>
          {weekday}
        </Txt>
      )}
      <Txt
        variant="date"
        tone={isToday ? 'onFill' : outside ? soft : tone}
        style={isToday ? [styles.today, { backgroundColor: accent }] : outside && styles.outside}
      >
        {Number(day.slice(8))}
      </Txt>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, alignItems: 'center', padding: SIZE.stroke },
  outlined: { padding: 0, borderWidth: SIZE.stroke, borderRadius: CORNER.sm },
  today: { paddingHorizontal: GAP.xs + GAP.hair, borderRadius: TYPE_SCALE.date.lineHeight / 2, overflow: 'hidden' },
  outside: { fontWeight: '300' },
});
