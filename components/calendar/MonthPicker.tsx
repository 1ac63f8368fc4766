// Jumps to any month: a year, stepped by one or by ten, and its twelve months.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { shiftMonth, yearOfDay } from '@core/days';
import { LIMITS } from '@core/limits';
import { IconButton, Tappable, Txt, useDismissKey, useTextRoom } from '@/components/ui';
import { CORNER, GAP, SIZE, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { monthNameText, monthText } from '@/lib/i18n/format';

interface MonthPickerProps {
  month: string;
  onPick: (month: string) => void;
  onClose: () => void;
}

export function MonthPicker({ month: shown, onPick, onClose }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const { wood, line } = usePalette();
  const { cramped } = useTextRoom();
  const [year, setYear] = useState(yearOfDay(shown));
  const step = (by: number): void => setYear(Math.min(Math.max(year + by, LIMITS.firstYear), LIMITS.lastYear));
  useDismissKey(useIsFocused(), onClose);

  return (
    <View style={[styles.picker, { borderTopColor: line }]}>
      <View style={styles.years}>
        <IconButton icon={ChevronsLeft} label={t('calendar.jump.previousDecade')} onPress={() => step(-10)} />
        <IconButton icon={ChevronLeft} label={t('calendar.jump.previousYear')} onPress={() => step(-1)} />
        <Txt variant="figure" aria-live="polite" centred style={styles.year}>
          {t('calendar.jump.year', { year })}
        </Txt>
        <IconButton icon={ChevronRight} label={t('calendar.jump.nextYear')} onPress={() => step(1)} />
        <IconButton icon={ChevronsRight} label={t('calendar.jump.nextDecade')} onPress={() => step(10)} />
      </View>
      <View role="radiogroup" aria-label={t('calendar.jump.label')} style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index)).map((month) => (
          <Tappable
            key={month}
            guarded
            role="radio"
            aria-checked={month === shown}
            aria-label={monthText(month)}
            onPress={() => onPick(month)}
            style={[styles.month, cramped ? styles.half : styles.third, month === shown && { backgroundColor: wood }]}
          >
            <Txt
              variant="control"
              tone={month === shown ? 'onFill' : 'text'}
              maxFontSizeMultiplier={TYPE_SCALE.date.maxScale}
            >
              {monthNameText(month)}
            </Txt>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { padding: GAP.xs, borderTopWidth: SIZE.border },
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  year: { paddingHorizontal: GAP.sm },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { minHeight: SIZE.row, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.md },
  third: { width: '33.3%' },
  half: { width: '50%' },
});
