// Where an invite or link code is typed.
import type { ReactNode } from 'react';
import { TextField, Txt } from '@/components/ui';
import type { CodeEntry } from '@/hooks/useCodeEntry';

interface CodeFieldProps {
  entry: CodeEntry;
  label: string;
  hint: string;
  autoFocus?: boolean;
}

export function CodeField({ entry, ...field }: CodeFieldProps): ReactNode {
  return (
    <>
      <TextField
        code
        {...field}
        error={entry.error}
        value={entry.code}
        onChangeText={entry.setCode}
        enterKeyHint="go"
        onSubmitEditing={entry.submit}
      />
      {entry.advice && <Txt variant="quiet">{entry.advice}</Txt>}
    </>
  );
}
