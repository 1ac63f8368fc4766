// The editor for a new or an existing ledger entry.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@core/api-error';
import { monthOfDay } from '@core/days';
import { ENTRY_STATUSES, entryContent, writtenIn } from '@core/ledger';
import { typedNumber } from '@core/ledger-rules';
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
import { useRecordSave } from '@/hooks/useRecordSave';
import { explainError, explainFields } from '@/lib/i18n/explain';
import { monthText } from '@/lib/i18n/format';
import { deleteEntry, saveEntry } from '@/lib/ledger/entry-writes';
import type { LocalEntry } from '@/lib/ledger/stored-entries';
import { MoneyFields, NO_MONEY, type MoneyValues } from './MoneyFields';

type EntryValues = MoneyValues & Pick<LocalEntry, 'date' | 'memo' | 'status'>;

interface EntrySheetProps {
  /** The entry's last known version; null for a new one. */
  original: LocalEntry | null;
  /** It was deleted while the form was open. */
  deleted?: boolean;
  /** The day that the form opens on. */
  date: string;
}

export function EntrySheet({ original, deleted, date }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const account = useAccount();
  const toast = useShowToast();
  const { id, values, base, change, dirty } = useDraft<EntryValues>(
    original?.id,
    original
      ? { ...writtenIn(original), amount: String(original.amount) }
      : { ...NO_MONEY, date, memo: '', status: 'actual' },
  );
  const { amount, categoryId, memo } = values;
  const store = useRecordSave({
    id,
    latest: original,
    isDeleted: () => Boolean(deleted),
    save: saveEntry,
    lostMessage: t('ledger.entry.lost'),
  });
  const save = useAction(
    async () => {
      const content = entryContent.parse({ ...values, amount: typedNumber(amount) }, { reportInput: true });
      if (!(await store(content, { ...base, amount: Number(base.amount) }))) return;
      if (monthOfDay(values.date) !== monthOfDay(date))
        toast(t('ledger.entry.elsewhere', { month: monthText(values.date) }));
      sheet.current?.leave();
    },
    { amount, categoryId, date: values.date, memo },
  );

  const refused = original?.unsent?.refusal;
  const refusal = refused && new ApiError(refused);
  const errors = dirty ? save.errors : { ...explainFields(refusal), ...save.errors };
  const queueable = !original || Boolean(original.unsent);

  return (
    <SheetPage ref={sheet} title={t(original ? 'ledger.entry.edit' : 'ledger.entry.new')} dirty={dirty} save={save}>
      <OfflineNote queued={queueable ? t('ledger.entry.offline') : undefined} />
      {refusal && (
        <Banner icon={CircleAlert} tone="danger" title={t('schedule.refused')} message={explainError(refusal)} />
      )}
      <MoneyFields values={values} onChange={change} errors={errors} />
      <RowGroup>
        <DateTimeRow
          label={t('ledger.entry.when')}
          dateLabel={t('ledger.entry.whenSpoken')}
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
