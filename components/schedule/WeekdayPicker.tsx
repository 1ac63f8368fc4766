// The seven days of the week, in the device's order, of which any can be chosen.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable, Txt, useTextRoom } from '@/components/ui';
import { BAR_TEXT_SCALE, CORNER, GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useConventions } from '@/hooks/useConventions';
import { weekdayNames } from '@/lib/i18n/format';
import { weekdayName } from '@/lib/schedule/repeat-wording';

interface WeekdayPickerProps {
  /** 0 is Sunday. None stands for the start's. */
  weekdays: readonly number[];
  startWeekday: number;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, startWeekday, onChange }: WeekdayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { wood, outline } = usePalette();
  const { firstWeekday } = useConventions();
  const width = useTextRoom().narrow ? SIZE.chip : SIZE.avatar;
  // The only day can be taken off before another is chosen.
  const [touched, setTouched] = useState(false);
  const shown = weekdays.length > 0 || touched ? weekdays : [startWeekday];

  function toggle(weekday: number): void {
    setTouched(true);
    onChange(shown.includes(weekday) ? shown.filter((other) => other !== weekday) : [...shown, weekday].sort());
  }

  return (
    <View role="group" aria-label={t('schedule.repeat.weekdays')} style={styles.week}>
      {weekdayNames('weekdaysNarrow').map((_, place, letters) => {
        const weekday = (firstWeekday + place) % 7;
        const chosen = shown.includes(weekday);
        return (
          <Tappable
            key={weekday}
            role="checkbox"
            aria-checked={chosen}
            aria-label={weekdayName(weekday)}
            onPress={() => toggle(weekday)}
            style={styles.target}
          >
            <View
              style={[
                styles.disc,
                { width },
                chosen ? { backgroundColor: wood, borderColor: wood } : { borderColor: outline },
              ]}
            >
              <Txt variant="control" tone={chosen ? 'onFill' : 'quiet'} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {letters[weekday]}
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row reaches into the card's padding, so that on a small phone each day keeps the width of a month's cell.
  week: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -GAP.lg },
  target: {
    flex: 1,
    maxWidth: GAP.hero,
    height: GAP.hero,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  disc: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: SIZE.border,
  },
});
