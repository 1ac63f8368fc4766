// A recurring item's optional last month, chosen as a year and a month.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftMonth } from '@core/days';
import { monthField } from '@core/fields';
import { Card, ChipGroup, Field, PeriodStepper, RowGroup, ToggleRow } from '@/components/ui';
import { monthText } from '@/lib/i18n/format';

const MONTHS_IN_YEAR = 12;

interface EndMonthFieldProps {
  value: string | null;
  /** Where the choice starts when it is turned on. */
  earliest: string;
  onChange: (month: string | null) => void;
  error?: string;
}

export function EndMonthField({ value, earliest, onChange, error }: EndMonthFieldProps): ReactNode {
  const { t } = useTranslation();
  const year = value?.slice(0, 4);
  return (
    <Field error={value ? error : undefined}>
      <RowGroup>
        <ToggleRow
          label={t('ledger.recurring.ends')}
          detail={value ? t('ledger.recurring.until', { month: monthText(value) }) : t('ledger.recurring.endless')}
          value={value !== null}
          onChange={(ends) => onChange(ends ? earliest : null)}
        />
      </RowGroup>
      {value && (
        <Card>
          <PeriodStepper
            title={t('ledger.recurring.year', { year })}
            previousLabel={t('ledger.recurring.previousYear')}
            nextLabel={t('ledger.recurring.nextYear')}
            onStep={(by) => onChange(monthField.safeParse(shiftMonth(value, by * MONTHS_IN_YEAR)).data ?? value)}
          />
          <ChipGroup
            label={t('ledger.recurring.lastMonth')}
            options={t('common.dates.monthsShort')
              .split(' ')
              .map((label, index) => ({ value: shiftMonth(`${year}-01`, index), label }))}
            value={value}
            onChange={onChange}
          />
        </Card>
      )}
    </Field>
  );
}
