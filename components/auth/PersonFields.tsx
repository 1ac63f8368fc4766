// A name and a birth year, for a newcomer or for a child.
import { useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '@/components/ui';

type FieldProps = ComponentProps<typeof TextField>;

export function PersonFields({ name, year }: { name: FieldProps; year: Omit<FieldProps, 'label'> }): ReactNode {
  const { t } = useTranslation();
  const yearField = useRef<TextInput>(null);
  return (
    <>
      <TextField
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => yearField.current?.focus()}
        {...name}
      />
      <TextField
        ref={yearField}
        label={t('auth.profile.birthYear')}
        placeholder={t('auth.profile.birthYearExample')}
        inputMode="numeric"
        {...year}
      />
    </>
  );
}
