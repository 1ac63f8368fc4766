// Deletes what an editor holds, after asking.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/useAction';
import { Button } from './Button';

interface DeleteButtonProps {
  label: string;
  /** The question, and what a yes brings about. */
  title: string;
  message: string;
  disabled: boolean;
  remove: () => Promise<void>;
}

export function DeleteButton({ label, title, message, disabled, remove }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, busy } = useAction(remove);
  async function ask(): Promise<void> {
    if (await confirm({ title, message, confirmLabel: t('common.delete'), destructive: true })) run();
  }
  return <Button kind="danger" label={label} busy={busy} disabled={disabled} onPress={ask} />;
}
