// Sign out: says what would be lost, then wipes the device.
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { listUnsent } from '@/lib/cache/outbox';

export function SignOutRow(): ReactNode {
  const { accounts } = useRuntime();
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { cache } = useAccount();
  const { run } = useAction(async () => {
    const count = (await listUnsent(cache)).length;
    const sure = await confirm({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      destructive: count > 0,
    });
    if (sure) await accounts.leave({ keepUnsent: false });
  });
  return <Row icon={LogOut} tone="danger" label={t('settings.signOut.action')} chevron={false} onPress={run} />;
}
