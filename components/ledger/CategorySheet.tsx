// Adds or renames a category, archives it, or brings it back.
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { isApiError } from '@core/api-error';
import { categoryInput, type Category, type CategoryInput, type MoneyFlow } from '@core/ledger';
import { namesakes } from '@core/ledger-rules';
import { OfflineNote } from '@/components/shell/OfflineNote';
import { Banner, Button, Field, SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useOffline } from '@/hooks/useHousehold';
import { useCategories } from '@/hooks/useLedger';
import { explainError } from '@/lib/i18n/explain';
import { saveCategory } from '@/lib/ledger/list-writes';
import { FlowSwitch } from './MoneyFields';

export function CategorySheet({ original, kind }: { original?: Category; kind: MoneyFlow }): ReactNode {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const account = useAccount();
  const offline = useOffline();
  const { id, values, change, dirty } = useDraft(original?.id, { name: original?.name ?? '', kind });
  const [taken, setTaken] = useState<{ input: CategoryInput; message: string }>();
  const save = useAction(
    async (archived: boolean) => {
      setTaken(undefined);
      const input = categoryInput.parse({ ...values, archived });
      try {
        await saveCategory(account, id, input);
        sheet.current?.leave();
      } catch (error) {
        if (!isApiError(error, 'name_taken')) throw error;
        setTaken({ input, message: explainError(error) });
      }
    },
    { name: values.name },
  );
  const archived = original?.archived ?? false;
  const categories = useCategories().data ?? [];
  const twin = taken && namesakes(categories, taken.input).find((other) => other.archived);
  const restore = useAction(async (other: Category) => {
    await saveCategory(account, other.id, categoryInput.parse({ ...other, archived: false }));
    sheet.current?.leave();
  });
  const edit: typeof change = (part) => {
    change(part);
    setTaken(undefined);
  };

  return (
    <SheetPage
      ref={sheet}
      title={t(original ? 'ledger.categories.edit' : 'ledger.categories.new')}
      dirty={dirty}
      save={{ ...save, run: () => save.run(archived) }}
    >
      <OfflineNote />
      {!original && <FlowSwitch value={values.kind} onChange={(flow) => edit({ kind: flow })} />}
      <TextField
        label={t('ledger.categories.name')}
        autoFocus={!original}
        returnKeyType="done"
        onSubmitEditing={() => save.run(archived)}
        value={values.name}
        onChangeText={(name) => edit({ name })}
        error={save.errors.name ?? taken?.message}
      />
      {twin && (
        <Banner
          icon={ArchiveRestore}
          message={t('ledger.categories.archivedTwin')}
          action={{ label: t('ledger.categories.restore'), onPress: () => restore.run(twin) }}
        />
      )}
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
