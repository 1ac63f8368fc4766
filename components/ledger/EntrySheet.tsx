// The editor for a new or an existing ledger entry.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOfDay } from '@core/days';
import { ENTRY_STATUSES, entryContent, writtenIn } from '@core/ledger';
import { typedNumber } from '@core/ledger-rules';
import { ApiError } from '@core/api-error';
import { OfflineNote } from '@/components/shell/OfflineNote';
import {
  Banner,
  ChipGroup,
  DateTimeRow,
  DeleteButton,
  Field,
  RowGroup,
  SheetPage,
  TextField,
  type SheetHandle,
} from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useEntrySave } from '@/hooks/useEntrySave';
import { explainError, explainFields } from '@/lib/i18n/explain';
import { monthText } from '@/lib/i18n/format';
import { deleteEntry } from '@/lib/ledger/entry-writes';
import type { LocalEntry } from '@/lib/ledger/stored-entries';
import { MoneyFields, NO_MONEY, type MoneyValues } from './MoneyFields';

type EntryValues = MoneyValues & Pick<LocalEntry, 'date' | 'memo' | 'status'>;

/** `original` is null for a new entry, and `date` is the day that the form opens on. */
export function EntrySheet({ original, date }: { original: LocalEntry | null; date: string }): ReactNode {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const account = useAccount();
  const toast = useShowToast();
  const { id, values, change, dirty } = useDraft<EntryValues>(
    original?.id,
    original
      ? { ...writtenIn(original), amount: String(original.amount) }
      : { ...NO_MONEY, date, memo: '', status: 'actual' },
  );
  const { amount, categoryId, memo } = values;
  const saveContent = useEntrySave(id, original);
  const save = useAction(
    async () => {
      await saveContent(entryContent.parse({ ...values, amount: typedNumber(amount) }, { reportInput: true }));
      if (monthOfDay(values.date) !== monthOfDay(date))
        toast(t('ledger.entry.elsewhere', { month: monthText(values.date) }));
      sheet.current?.leave();
    },
    { amount, categoryId, date: values.date, memo },
  );

  const refused = original?.unsent?.refusal;
  const refusal = refused && new ApiError(refused.code, refused);
  const errors = dirty ? save.errors : { ...explainFields(refusal), ...save.errors };
  const queueable = !original || Boolean(original.unsent);

  return (
    <SheetPage
      ref={sheet}
      title={t(original ? 'ledger.entry.edit' : 'ledger.entry.new')}
      dirty={dirty}
      onSave={save.run}
      saving={save.busy}
    >
      <OfflineNote queued={queueable ? t('ledger.entry.offline') : undefined} />
      {refusal && (
        <Banner icon={CircleAlert} tone="danger" title={t('schedule.refused')} message={explainError(refusal)} />
      )}
      <MoneyFields values={values} onChange={change} errors={errors} />
      <RowGroup>
        <DateTimeRow
          label={t('ledger.entry.when')}
          day={values.date}
          onDayChange={(day) => change({ date: day })}
          error={errors.date}
        />
      </RowGroup>
      <Field label={t('ledger.status.label')} hint={values.status === 'planned' ? t('ledger.status.hint') : undefined}>
        <ChipGroup
          label={t('ledger.status.label')}
          options={ENTRY_STATUSES.map((value) => ({ value, label: t(`ledger.status.${value}`) }))}
          value={values.status}
          onChange={(status) => change({ status })}
        />
      </Field>
      <TextField
        multiline
        label={t('schedule.form.memo')}
        placeholder={t('ledger.entry.memoHint')}
        value={memo}
        onChangeText={(typed) => change({ memo: typed })}
        error={errors.memo}
      />
      {original && (
        <DeleteButton
          label={t('ledger.entry.delete')}
          title={t('ledger.entry.deleteTitle')}
          message={t('ledger.entry.deleteMessage')}
          unsent={queueable}
          remove={() => deleteEntry(account, id).then(() => sheet.current?.leave())}
        />
      )}
    </SheetPage>
  );
}
