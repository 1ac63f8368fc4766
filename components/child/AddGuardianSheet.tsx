// A linked child enters the code of a further guardian.
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetPage, type SheetHandle } from '@/components/ui';
import { useNotice } from '@/contexts/ToastContext';
import { useChildLinkWrites } from '@/hooks/useChildLinks';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { LinkCodeField } from './LinkCodeField';

export function AddGuardianSheet(): ReactNode {
  const { t } = useTranslation();
  const notify = useNotice();
  const { accept } = useChildLinkWrites();
  const sheet = useRef<SheetHandle>(null);
  const entry = useCodeEntry(async (code) => {
    await accept(code);
    notify(t('account.guardians.added'));
    sheet.current?.leave();
  });
  return (
    <SheetPage
      ref={sheet}
      title={t('account.guardians.add')}
      dirty={entry.code.trim() !== ''}
      saveLabel={t('account.identities.link')}
      onSave={entry.submit}
      saving={entry.busy}
    >
      <LinkCodeField entry={entry} hint={t('account.guardians.hint')} />
    </SheetPage>
  );
}
