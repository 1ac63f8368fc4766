// The month switcher, with that month's income, spend and net, and what is only planned.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftMonth } from '@core/days';
import { monthField } from '@core/fields';
import { Card, PeriodStepper, Txt } from '@/components/ui';
import { GAP, type Tone } from '@/constants';
import type { LedgerMonth } from '@/hooks/useLedger';
import type { Remote } from '@/hooks/useRemote';
import { monthText, wonText } from '@/lib/format';
import { LedgerStandIn } from './LedgerStandIn';

export function netTone(net: number): Tone {
  return net > 0 ? 'good' : net < 0 ? 'danger' : 'text';
}

function Totals({ totals, whole }: LedgerMonth): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.figures}>
        {(['income', 'spend', 'net'] as const).map((name) => {
          const [label, figure] = [t(`ledger.totals.${name}`), wonText(totals[name])];
          return (
            <View key={name} accessible role="group" aria-label={`${label}, ${figure}`} style={styles.figure}>
              <Txt variant="quiet">{label}</Txt>
              <Txt variant="strong" tone={name === 'net' ? netTone(totals.net) : 'text'}>
                {figure}
              </Txt>
            </View>
          );
        })}
      </View>
      <View>
        <Txt variant="quiet">
          {totals.upcoming > 0
            ? t('ledger.totals.upcoming', { amount: wonText(totals.upcoming) })
            : t('ledger.totals.noUpcoming')}
        </Txt>
        {totals.plannedIncome > 0 && (
          <Txt variant="quiet">{t('ledger.totals.plannedIncome', { amount: wonText(totals.plannedIncome) })}</Txt>
        )}
      </View>
      {!whole && (
        <Txt variant="quiet" tone="danger">
          {t('ledger.totals.partial')}
        </Txt>
      )}
    </>
  );
}

interface MonthTotalsCardProps {
  month: string;
  onChoose: (month: string) => void;
  source: Remote<LedgerMonth>;
}

export function MonthTotalsCard({ month, onChoose, source }: MonthTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <PeriodStepper
        title={monthText(month)}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        onStep={(by) => onChoose(monthField.safeParse(shiftMonth(month, by)).data ?? month)}
      />
      {source.data ? <Totals {...source.data} /> : <LedgerStandIn compact source={source} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A sum is never cut or broken: one that does not fit takes the next line.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
    rowGap: GAP.xs,
  },
  figure: { maxWidth: '100%' },
});
