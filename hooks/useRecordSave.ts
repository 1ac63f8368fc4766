// Saves a schedule or a ledger entry. It asks before bringing back a deleted one, and says so when another change won.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Local } from '@/lib/cache/outbox';
import type { Edit, Versioned } from '@/lib/sync/record-writes';
import type { Account } from '@/lib/sync/types';

export interface RecordSave<Stored, Content> {
  id: string;
  /** The record's last known version; null for a new one. */
  latest: Local<Stored> | null;
  /** Whether it has been deleted since the form opened. */
  isDeleted?(): boolean | Promise<boolean>;
  save(account: Account, edit: Edit<Stored, Content>): Promise<boolean>;
  /** What to say when someone else's later change won. */
  lostMessage: string;
}

/** The result takes the content and what the person saw before changing it. It gives false if they chose not to save. */
export function useRecordSave<Stored extends Versioned, Content>({
  id,
  latest,
  isDeleted,
  save,
  lostMessage,
}: RecordSave<Stored, Content>): (content: Content, base?: Partial<Content>) => Promise<boolean> {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const toast = useShowToast();
  const [opened] = useState(latest);

  return async (content, base) => {
    const question = {
      title: t('sync.restore.title'),
      message: t('sync.restore.message'),
      confirmLabel: t('sync.restore.confirm'),
    };
    if ((await isDeleted?.()) && !(await confirm(question))) return false;
    const original = latest && opened && { ...latest, ...base, updatedAt: opened.updatedAt };
    if (!(await save(account, { id, content, original, savedAt: new Date().toISOString() }))) toast(lostMessage);
    return true;
  };
}
