// A guardian corrects a linked child's name or birth year.
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChildLink } from '@core/child';
import { SheetPage, type SheetHandle } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { correctChild } from '@/lib/api/child-links';
import { ChildFields, readChildDetails } from './ChildFields';

export function CorrectChildSheet({ link }: { link: ChildLink }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const sheet = useRef<SheetHandle>(null);
  const draft = useDraft(link.id, { childName: link.childName, birthYear: String(link.birthYear) });
  const save = useAction(async () => {
    await correctChild(account, link.id, readChildDetails(draft.values, link.birthYear));
    sheet.current?.leave();
  }, draft.values);
  return (
    <SheetPage ref={sheet} title={t('child.correct.title')} dirty={draft.dirty} save={save}>
      <ChildFields draft={draft} errors={save.errors} />
    </SheetPage>
  );
}
