// A day that can be chosen, in the month or the week: outlined when chosen, and named in full for a screen reader.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/ui';
import { CORNER, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import type { SchedulesByDay } from '@/hooks/useSchedules';
import { dayText } from '@/lib/i18n/format';

export interface DaysProps {
  days: readonly string[];
  schedules: SchedulesByDay | undefined;
  today: string;
  chosen: string;
  onChoose: (day: string) => void;
}

interface DayTargetProps {
  day: string;
  count: number;
  isToday: boolean;
  chosen: boolean;
  onChoose: (day: string) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DayTarget({ day, count, isToday, chosen, onChoose, style, children }: DayTargetProps): ReactNode {
  const { t } = useTranslation();
  const { accent, well } = usePalette();
  const load = count > 0 ? t('calendar.count', { count }) : t('calendar.none');
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={[dayText(day), isToday && t('common.today'), load].filter(Boolean).join(', ')}
      onPress={() => onChoose(day)}
      style={[styles.target, style, chosen && { borderColor: accent, backgroundColor: well }]}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, borderRadius: CORNER.md, borderWidth: SIZE.stroke, borderColor: 'transparent' },
});
