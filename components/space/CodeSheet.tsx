// A sheet that takes a code: an invite, or a further guardian's link code.
import { useRef, type ReactNode } from 'react';
import { SheetPage, type SheetHandle } from '@/components/ui';
import { useShowToast } from '@/contexts/ToastContext';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { CodeField } from './CodeField';

interface CodeSheetProps {
  title: string;
  saveLabel: string;
  label: string;
  hint: string;
  /** Gives what to say once the code is accepted, and where to go if not back. */
  send(code: string): Promise<{ confirmation: string; path?: string }>;
}

export function CodeSheet({ title, saveLabel, send, ...field }: CodeSheetProps): ReactNode {
  const toast = useShowToast();
  const sheet = useRef<SheetHandle>(null);
  const entry = useCodeEntry(async (code) => {
    const { confirmation, path } = await send(code);
    toast(confirmation);
    sheet.current?.leave(path);
  });
  return (
    <SheetPage
      ref={sheet}
      title={title}
      dirty={entry.code.trim() !== ''}
      saveLabel={saveLabel}
      save={{ ...entry, run: entry.submit }}
    >
      <CodeField autoFocus entry={entry} {...field} />
    </SheetPage>
  );
}
