// Enter code: joins a space by its invite.
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@core/refusal';
import { SheetPage, TextField, type SheetHandle } from '@/components/ui';
import { useNotice } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useSpaceWrites } from '@/hooks/useSpaceWrites';
import { explainError } from '@/lib/explain';

export function JoinSpaceSheet(): ReactNode {
  const { t } = useTranslation();
  const notify = useNotice();
  const { join } = useSpaceWrites();
  const sheet = useRef<SheetHandle>(null);
  const [code, setCode] = useState('');
  const [verdict, setVerdict] = useState<string>();
  const { run, busy, errors } = useAction(async () => {
    setVerdict(undefined);
    try {
      const space = await join(code);
      notify(t('space.join.done', { name: space.name }));
      sheet.current?.leave(`/space/${space.id}`);
    } catch (error) {
      // The server's answer about this code belongs beside it. Retry is for when there was no answer.
      if (!isRefusal(error) || error.status >= 500) throw error;
      setVerdict(explainError(error));
    }
  }, ['code']);

  return (
    <SheetPage
      ref={sheet}
      title={t('space.join.title')}
      dirty={code.trim() !== ''}
      saveLabel={t('space.join.action')}
      onSave={run}
      saving={busy}
    >
      <TextField
        code
        autoFocus
        label={t('space.join.code')}
        hint={t('space.join.hint')}
        error={errors.code ?? verdict}
        value={code}
        onChangeText={setCode}
        enterKeyHint="go"
        onSubmitEditing={() => run()}
      />
    </SheetPage>
  );
}
