// The editor for a new or an existing recurring item. A new one starts this month.
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOfDay } from '@core/days';
import { recurringInput, type RecurringItem } from '@core/ledger';
import { typedNumber } from '@core/ledger-rules';
import { OfflineNote } from '@/components/shell/OfflineNote';
import { DeleteButton, SheetPage, TextField, Txt, type SheetHandle } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useLocalDay } from '@/hooks/useNow';
import { deleteRecurring, saveRecurring } from '@/lib/ledger/list-writes';
import { EndMonthField } from './EndMonthField';
import { MoneyFields, NO_MONEY, type MoneyValues } from './MoneyFields';

type RecurringValues = MoneyValues & Pick<RecurringItem, 'memo' | 'startMonth' | 'endMonth'> & { dayOfMonth: string };

export function RecurringSheet({ original }: { original?: RecurringItem }): ReactNode {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const account = useAccount();
  const current = monthOfDay(useLocalDay());
  const { id, values, change, dirty } = useDraft<RecurringValues>(
    original?.id,
    original
      ? { ...original, amount: String(original.amount), dayOfMonth: String(original.dayOfMonth) }
      : { ...NO_MONEY, memo: '', dayOfMonth: '', startMonth: current, endMonth: null },
  );
  const { amount, categoryId, memo, dayOfMonth, endMonth } = values;
  const save = useAction(
    async () => {
      const numbers = { amount: typedNumber(amount), dayOfMonth: typedNumber(dayOfMonth) };
      await saveRecurring(account, id, recurringInput.parse({ ...values, ...numbers }, { reportInput: true }));
      sheet.current?.leave();
    },
    { amount, categoryId, memo, dayOfMonth, endMonth },
  );

  return (
    <SheetPage
      ref={sheet}
      title={t(original ? 'ledger.recurring.edit' : 'ledger.recurring.new')}
      dirty={dirty}
      save={save}
    >
      <OfflineNote />
      <MoneyFields values={values} onChange={change} errors={save.errors} />
      <TextField
        label={t('ledger.recurring.day')}
        hint={t('ledger.recurring.dayHint')}
        keyboardType="number-pad"
        returnKeyType="done"
        value={dayOfMonth}
        onChangeText={(typed) => change({ dayOfMonth: typed })}
        error={save.errors.dayOfMonth}
      />
      <TextField
        label={t('schedule.form.memo')}
        placeholder={t('ledger.recurring.memoHint')}
        returnKeyType="done"
        value={memo}
        onChangeText={(typed) => change({ memo: typed })}
        error={save.errors.memo}
      />
      <EndMonthField
        value={endMonth}
        earliest={values.startMonth > current ? values.startMonth : current}
        onChange={(month) => change({ endMonth: month })}
        error={save.errors.endMonth}
      />
      {original && (
        <>
          <Txt variant="quiet">{t('ledger.recurring.editHint')}</Txt>
          <DeleteButton
            label={t('ledger.recurring.delete')}
            title={t('ledger.recurring.deleteTitle')}
            message={t('ledger.recurring.deleteMessage')}
            remove={() => deleteRecurring(account, id).then(() => sheet.current?.leave())}
          />
        </>
      )}
    </SheetPage>
  );
}
