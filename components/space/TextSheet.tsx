// A sheet with one text field: a space's name, or a post.
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { SIZE } from '@/constants';
import { useAction } from '@/hooks/useAction';

interface TextSheetProps {
  title: string;
  label: string;
  /** The field's name in the request. A `body` takes several lines. */
  field: 'name' | 'displayName' | 'body';
  initial?: string;
  onSave: (text: string) => Promise<unknown>;
}

export function TextSheet({ title, label, field, initial = '', onSave }: TextSheetProps): ReactNode {
  const sheet = useRef<SheetHandle>(null);
  const [text, setText] = useState(initial);
  const save = useAction(
    async () => {
      await onSave(text);
      sheet.current?.leave();
    },
    { [field]: text },
  );
  return (
    <SheetPage ref={sheet} title={title} dirty={text.trim() !== initial} save={save}>
      <TextField
        autoFocus
        multiline={field === 'body'}
        style={field === 'body' && styles.long}
        label={label}
        error={save.errors[field]}
        value={text}
        onChangeText={setText}
      />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ long: { minHeight: 2 * SIZE.memo } });
