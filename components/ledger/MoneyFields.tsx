// The fields that an entry and a recurring item share: income or expense, the amount, and the category.
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entryContent, MONEY_FLOWS, type MoneyFlow } from '@core/ledger';
import { typedNumber } from '@core/ledger-rules';
import { ChipGroup, EmptyNote, Field, PendingNote, SegmentedSwitch, TextField } from '@/components/ui';
import { useCategories } from '@/hooks/useLedger';
import { wonText } from '@/lib/i18n/format';

/** What an entry and a recurring item share. The amount stays as typed until the save. */
export interface MoneyValues {
  type: MoneyFlow;
  amount: string;
  categoryId: string | undefined;
}

export const NO_MONEY: MoneyValues = { type: 'expense', amount: '', categoryId: undefined };

export function FlowSwitch({ value, onChange }: { value: MoneyFlow; onChange: (flow: MoneyFlow) => void }): ReactNode {
  const { t } = useTranslation();
  const options = MONEY_FLOWS.map((flow) => ({ value: flow, label: t(`ledger.flow.${flow}`) }));
  return <SegmentedSwitch label={t('ledger.form.type')} options={options} value={value} onChange={onChange} />;
}

interface MoneyFieldsProps {
  values: MoneyValues;
  onChange: (part: Partial<MoneyValues>) => void;
  errors: Record<string, string>;
}

function CategoryChoice({ values, onChange, errors }: MoneyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const source = useCategories();
  // The record's own category stays on offer, even once it is archived.
  const [first] = useState(values);
  const options = source.data
    ?.filter(({ id, kind, archived }) =>
      id === first.categoryId ? first.type === values.type : kind === values.type && !archived,
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  const label = t('ledger.form.category');
  const add = (): void => router.push({ pathname: '/ledger/categories/new', params: { kind: values.type } });
  return (
    <Field label={label} error={errors.categoryId && t('ledger.form.chooseCategory')}>
      {!options ? (
        <PendingNote compact source={source} />
      ) : options.length === 0 ? (
        <EmptyNote
          compact
          message={t('ledger.categories.none')}
          action={{ label: t('ledger.categories.add'), onPress: add }}
        />
      ) : (
        <ChipGroup
          label={label}
          options={options}
          value={values.categoryId}
          onChange={(categoryId) => onChange({ categoryId })}
        />
      )}
    </Field>
  );
}

export function MoneyFields(props: MoneyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values, onChange, errors } = props;
  const [startsEmpty] = useState(values.amount === '');
  const amount = entryContent.shape.amount.safeParse(typedNumber(values.amount)).data;
  return (
    <>
      <FlowSwitch
        value={values.type}
        onChange={(type) => type !== values.type && onChange({ type, categoryId: undefined })}
      />
      <TextField
        prominent
        label={t('ledger.form.amount')}
        hint={amount ? wonText(amount) : t('ledger.form.amountHint')}
        keyboardType="number-pad"
        returnKeyType="done"
        autoFocus={startsEmpty}
        value={values.amount}
        onChangeText={(typed) => onChange({ amount: typed })}
        error={errors.amount}
      />
      <CategoryChoice {...props} />
    </>
  );
}
