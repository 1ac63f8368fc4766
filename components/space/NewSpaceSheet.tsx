// Create space: its type and its name.
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE_TYPES, type SpaceType } from '@core/space';
import { ChipGroup, Field, SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useSpaceWrites } from '@/hooks/useSpaceWrites';
import { freshId } from '@/lib/device/ids';

export function NewSpaceSheet(): ReactNode {
  const { t } = useTranslation();
  const { create } = useSpaceWrites();
  const sheet = useRef<SheetHandle>(null);
  // One id for the life of the form, so that a retry after a lost answer makes no second space.
  const [id] = useState(freshId);
  const [type, setType] = useState<SpaceType>('family');
  const [name, setName] = useState('');
  const { run, busy, errors } = useAction(
    async () => {
      const space = await create({ id, type, name });
      sheet.current?.leave(`/space/${space.id}?tab=members`);
    },
    { name },
  );

  return (
    <SheetPage ref={sheet} title={t('space.form.title')} dirty={name.trim() !== ''} onSave={run} saving={busy}>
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
        error={errors.name}
        value={name}
        onChangeText={setName}
        enterKeyHint="done"
        onSubmitEditing={() => run()}
      />
    </SheetPage>
  );
}
