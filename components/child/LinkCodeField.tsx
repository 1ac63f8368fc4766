// Where a child types the code that a guardian gave them.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';
import type { CodeEntry } from '@/hooks/useCodeEntry';

export function LinkCodeField({ entry, hint }: { entry: CodeEntry; hint: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      code
      label={t('account.code.label')}
      hint={hint}
      error={entry.error}
      value={entry.code}
      onChangeText={entry.setCode}
      enterKeyHint="go"
      onSubmitEditing={entry.submit}
    />
  );
}
