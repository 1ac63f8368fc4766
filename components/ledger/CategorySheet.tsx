// Adds or renames a category, archives it, or brings it back.
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@core/api-error';
import { categoryInput, type Category, type MoneyFlow } from '@core/ledger';
import { OfflineNote } from '@/components/shell/OfflineNote';
import { Button, Field, SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useOffline } from '@/hooks/useHousehold';
import { explainError } from '@/lib/i18n/explain';
import { saveCategory } from '@/lib/ledger/list-writes';
import { FlowSwitch } from './MoneyFields';

export function CategorySheet({ original, kind }: { original?: Category; kind: MoneyFlow }): ReactNode {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const account = useAccount();
  const offline = useOffline();
  const { id, values, change, dirty } = useDraft(original?.id, { name: original?.name ?? '', kind });
  const [taken, setTaken] = useState<string>();
  const save = useAction(
    async (archived: boolean) => {
      setTaken(undefined);
      try {
        await saveCategory(account, id, categoryInput.parse({ ...values, archived }));
        sheet.current?.leave();
      } catch (error) {
        if (!isApiError(error, 'name_taken')) throw error;
        setTaken(explainError(error));
      }
    },
    { name: values.name },
  );
  const archived = original?.archived ?? false;

  return (
    <SheetPage
      ref={sheet}
      title={t(original ? 'ledger.categories.edit' : 'ledger.categories.new')}
      dirty={dirty}
      save={{ ...save, run: () => save.run(archived) }}
    >
      <OfflineNote />
      {!original && <FlowSwitch value={values.kind} onChange={(flow) => change({ kind: flow })} />}
      <TextField
        label={t('ledger.categories.name')}
        autoFocus={!original}
        returnKeyType="done"
        onSubmitEditing={() => save.run(archived)}
        value={values.name}
        onChangeText={(name) => {
          change({ name });
          setTaken(undefined);
        }}
        error={save.errors.name ?? taken}
      />
      {original && (
        <Field hint={t('ledger.categories.archiveHint')}>
          <Button
            kind="secondary"
            label={t(archived ? 'ledger.categories.restore' : 'ledger.categories.archive')}
            disabled={offline}
            onPress={() => save.run(!archived)}
          />
        </Field>
      )}
    </SheetPage>
  );
}
