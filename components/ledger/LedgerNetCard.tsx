// Home's card with this month's net. A child has no ledger, and sees nothing.
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { monthOfDay } from '@core/days';
import { Card, SectionBoundary, Tappable, Txt } from '@/components/ui';
import { CORNER, GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useIsChild } from '@/hooks/useHousehold';
import { useLedgerMonth } from '@/hooks/useLedger';
import { useLocalDay } from '@/hooks/useNow';
import { monthNameText, wonText } from '@/lib/i18n/format';
import { netTone } from './MonthTotalsCard';

function NetOfThisMonth(): ReactNode {
  const { t } = useTranslation();
  const { wood } = usePalette();
  const month = monthOfDay(useLocalDay());
  const { data, error } = useLedgerMonth(month);
  const net = data?.whole ? data.totals.net : undefined;
  const waiting = !data && !error;
  const title = t('ledger.home.title', { month: monthNameText(month) });
  const line = t(net !== undefined || waiting ? 'ledger.home.line' : 'ledger.home.notLoaded');
  const figure = net === undefined ? undefined : wonText(net, { signed: true });
  return (
    <Tappable
      aria-label={[title, line, figure].filter(Boolean).join(', ')}
      onPress={() => router.navigate('/ledger')}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Txt variant="control" tone="quiet" style={styles.words}>
          {title}
        </Txt>
        {net === undefined && !waiting && <Txt variant="quiet">{line}</Txt>}
        {net !== undefined && (
          <Txt variant="sum" tone={netTone(net)}>
            {figure}
          </Txt>
        )}
        {waiting && <ActivityIndicator aria-hidden color={wood} />}
      </Card>
    </Tappable>
  );
}

export const LedgerNetCard = memo(function LedgerNetCard(): ReactNode {
  if (useIsChild()) return null;
  return (
    <SectionBoundary>
      <NetOfThisMonth />
    </SectionBoundary>
  );
});

const styles = StyleSheet.create({
  target: { borderRadius: CORNER.lg },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    rowGap: 0,
    minHeight: SIZE.touch,
    paddingVertical: GAP.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
