// Deletes what an editor holds, after asking.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmed } from '@/hooks/useConfirmed';
import { Button } from './Button';

interface DeleteButtonProps {
  label: string;
  /** The question, and what a yes brings about. */
  title: string;
  message: string;
  /** The server has never had it, so it can go while offline. */
  unsent?: boolean;
  remove: () => Promise<void>;
}

export function DeleteButton({ label, title, message, unsent, remove }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const asking = useConfirmed({ title, message, confirmLabel: t('common.delete') }, remove, unsent);
  return <Button kind="danger" label={label} {...asking} />;
}
