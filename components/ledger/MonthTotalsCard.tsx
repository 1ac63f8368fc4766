// The month switcher, with that month's income, spend and net, and what is only planned.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftMonth } from '@core/days';
import { monthField } from '@core/fields';
import { Card, PendingNote, PeriodStepper, Txt, useTextRoom } from '@/components/ui';
import { GAP, TYPE_SCALE, type Tone } from '@/constants';
import type { LedgerMonth } from '@/hooks/useLedger';
import type { Remote } from '@/hooks/useRemote';
import { monthText, wonText } from '@/lib/i18n/format';

const FIGURES = ['income', 'spend', 'net'] as const;
const CHARACTER_WIDTH = 0.58 * TYPE_SCALE.sum.fontSize;
const MARGINS = 5 * GAP.lg;

export function netTone(net: number): Tone {
  return net > 0 ? 'good' : net < 0 ? 'danger' : 'text';
}

function Totals({ totals, whole }: LedgerMonth): ReactNode {
  const { t } = useTranslation();
  const { width, scale, cramped } = useTextRoom();
  // A sum is never cut or broken: when three do not fit side by side, each takes a line.
  const characters = FIGURES.map((name) => wonText(totals[name])).join('').length;
  const abreast = !cramped && characters * CHARACTER_WIDTH * scale + MARGINS <= width;
  return (
    <>
      <View style={abreast && styles.spread}>
        {FIGURES.map((name) => {
          const [label, figure] = [t(`ledger.totals.${name}`), wonText(totals[name])];
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${label}, ${figure}`}
              style={!abreast && styles.spread}
            >
              <Txt variant="quiet">{label}</Txt>
              <Txt variant="sum" tone={name === 'net' ? netTone(totals.net) : 'text'} style={!abreast && styles.last}>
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
      {source.data ? <Totals {...source.data} /> : <PendingNote compact source={source} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  last: { marginLeft: 'auto' },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
    paddingVertical: GAP.hair,
  },
});
