// The month's spending by category, as bars. A screen reader hears each bar's name, sum and share.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { MonthTotals } from '@core/ledger';
import { Card, Txt, useTextRoom } from '@/components/ui';
import { GAP, SIZE, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { groupedDigits, wonText } from '@/lib/i18n/format';

const DIGIT_WIDTH = 0.6 * TYPE_SCALE.control.fontSize;
// With less than this for the margins, a name and a bar, the bar takes a line of its own.
const ROOM_BESIDE_SUM = 5 * SIZE.touch + GAP.lg;
const SHORTEST_BAR_PERCENT = 2;
const NAME_SHARE = 0.28;
const MARGINS = 4 * GAP.lg;

/** Roughly: a Latin letter is half as wide as it is tall, and Hangul is square. */
function widthOf(name: string): number {
  return (name.replace(/[^ -ɏ]/gu, '..').length * TYPE_SCALE.control.fontSize) / 2;
}

export function CategoryBars({ totals, nameOf }: { totals: MonthTotals; nameOf: (id: string) => string }): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { width, scale } = useTextRoom();
  const largest = totals.byCategory[0]?.amount;
  if (!largest) return null;
  const sumWidth = groupedDigits(largest).length * DIGIT_WIDTH;
  const nameRoom = (NAME_SHARE * (Math.min(width, SIZE.content) - MARGINS)) / scale;
  // A name is never cut, since two may differ only at the end.
  const longName = totals.byCategory.some(({ categoryId }) => widthOf(nameOf(categoryId)) > nameRoom);
  const stacked = longName || width / scale < sumWidth + ROOM_BESIDE_SUM;

  return (
    <Card title={t('ledger.chart.title')} role="region" aria-label={t('ledger.chart.title')}>
      {totals.byCategory.map(({ categoryId, amount }) => {
        const name = nameOf(categoryId);
        const percent = Math.round((100 * amount) / totals.spend);
        const length = Math.max((100 * amount) / largest, SHORTEST_BAR_PERCENT);
        const bar = (
          <View aria-hidden style={!stacked && styles.fill}>
            <Svg width="100%" height={GAP.md}>
              <Rect width={`${length}%`} height={GAP.md} rx={GAP.xs} fill={accent} />
            </Svg>
          </View>
        );
        const spoken = t('ledger.chart.bar', { name, amount: wonText(amount), percent });
        return (
          <View key={categoryId} accessible role="img" aria-label={spoken} style={styles.item}>
            <View style={[styles.line, stacked && styles.wrapping]}>
              <Txt variant="control" style={stacked ? styles.whole : styles.name}>
                {name}
              </Txt>
              {!stacked && bar}
              <Txt variant="control" style={[styles.sum, !stacked && { minWidth: sumWidth * scale }]}>
                {groupedDigits(amount)}
              </Txt>
            </View>
            {stacked && bar}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: GAP.xs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: GAP.sm },
  wrapping: { flexWrap: 'wrap' },
  whole: { flexShrink: 1 },
  fill: { flex: 1 },
  name: { width: `${100 * NAME_SHARE}%` },
  sum: { marginLeft: 'auto', textAlign: 'right', fontWeight: '600' },
});
