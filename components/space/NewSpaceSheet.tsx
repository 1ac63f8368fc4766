// Create space: its type and its name.
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE_TYPES, type SpaceType } from '@core/space';
import { ChipGroup, Field, SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { createSpace } from '@/lib/api/spaces';
import { freshId } from '@/lib/device/ids';

export function NewSpaceSheet(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const sheet = useRef<SheetHandle>(null);
  // One id for the life of the form, so that a retry after a lost answer makes no second space.
  const [id] = useState(freshId);
  const [type, setType] = useState<SpaceType>('family');
  const [name, setName] = useState('');
  const save = useAction(
    async () => {
      const space = await createSpace(account, { id, type, name });
      sheet.current?.leave(`/space/${space.id}?tab=members`);
    },
    { name },
  );

  return (
    <SheetPage ref={sheet} title={t('space.form.title')} dirty={name.trim() !== ''} save={save}>
      <Field label={t('space.form.type')} hint={t(`space.form.about.${type}`)}>
        <ChipGroup
          label={t('space.form.type')}
          options={SPACE_TYPES.map((value) => ({ value, label: t(`space.type.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Field>
      <TextField
        label={t('space.form.name')}
        placeholder={t(`space.form.example.${type}`)}
        error={save.errors.name}
        value={name}
        onChangeText={setName}
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
    </SheetPage>
  );
}
