// Deletes a ledger record, after asking.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/useAction';

interface RemoveButtonProps {
  record: 'entry' | 'recurring';
  disabled: boolean;
  remove: () => Promise<void>;
}

export function RemoveButton({ record, disabled, remove }: RemoveButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, busy } = useAction(remove);
  const question = {
    title: t(`ledger.${record}.deleteTitle`),
    message: t(`ledger.${record}.deleteMessage`),
    confirmLabel: t('common.delete'),
    destructive: true,
  };
  const ask = async (): Promise<void> => void ((await confirm(question)) && run());
  return <Button kind="danger" label={t(`ledger.${record}.delete`)} busy={busy} disabled={disabled} onPress={ask} />;
}
