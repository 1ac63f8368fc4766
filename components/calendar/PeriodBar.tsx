// ‹ February 2027 ▾ Today ›
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, IconButton, Tappable, Txt, useTextRoom } from '@/components/ui';
import { BAR_TEXT_SCALE, CORNER, GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import type { CalendarSpan } from '@/lib/calendar/periods';

interface PeriodBarProps {
  span: CalendarSpan;
  title: string;
  /** Whether the months to jump to are open. */
  picking: boolean;
  onTitle: () => void;
  onStep: (by: -1 | 1) => void;
  /** Left out while today is the chosen day. */
  onToday?: () => void;
}

export function PeriodBar({ span, title, picking, onTitle, onStep, onToday }: PeriodBarProps): ReactNode {
  const { t } = useTranslation();
  const { outline } = usePalette();
  const { cramped } = useTextRoom();
  const byMonth = span === 'month';
  const today = onToday && (
    <Tappable guarded aria-label={t('calendar.backToToday')} onPress={onToday} style={styles.target}>
      <Txt
        variant="label"
        tone="wood"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={[styles.today, { borderColor: outline }]}
      >
        {t('common.today')}
      </Txt>
    </Tappable>
  );
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.side}>
          <IconButton
            icon={ChevronLeft}
            label={t(byMonth ? 'common.previousMonth' : 'calendar.previousWeek')}
            onPress={() => onStep(-1)}
          />
        </View>
        <Tappable
          aria-label={t('calendar.jump.open', { title })}
          aria-expanded={picking}
          aria-live="polite"
          onPress={onTitle}
          style={[styles.target, styles.shrinking]}
        >
          <Txt variant="heading" centred style={styles.shrinking}>
            {title}
          </Txt>
          <Glyph icon={picking ? ChevronUp : ChevronDown} size={SIZE.iconSm} tone="text" />
        </Tappable>
        <View style={[styles.side, styles.end, today && !cramped && styles.withToday]}>
          {!cramped && today}
          <IconButton
            icon={ChevronRight}
            label={t(byMonth ? 'common.nextMonth' : 'calendar.nextWeek')}
            onPress={() => onStep(1)}
          />
        </View>
      </View>
      {cramped && today}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  // The sides are equally wide while there is room, so the title stays in the middle.
  side: { flex: 1, flexDirection: 'row', minWidth: SIZE.touch },
  end: { justifyContent: 'flex-end' },
  withToday: { minWidth: 2 * SIZE.touch + GAP.xl },
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
  },
  shrinking: { flexShrink: 1 },
  today: { paddingHorizontal: GAP.sm, paddingVertical: GAP.hair, borderWidth: SIZE.border, borderRadius: CORNER.md },
});
