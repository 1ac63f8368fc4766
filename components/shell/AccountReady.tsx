// Draws its children once the account's cache is open.
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote, PendingNote } from '@/components/ui';
import { AccountScope, useAccountOpening } from '@/contexts/AccountContext';
import { FromNewerRelease, OpenElsewhere } from '@/lib/device/ports/database';
import { StartupPage } from './StartupPage';

export function AccountReady({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { account, error, retry } = useAccountOpening();
  if (account) return <AccountScope account={account}>{children}</AccountScope>;
  if (error instanceof OpenElsewhere) {
    const action = { label: t('common.retry'), onPress: retry };
    return (
      <StartupPage>
        <EmptyNote icon={AppWindow} title={t('sync.otherTab')} message={t('sync.closeOtherTab')} action={action} />
      </StartupPage>
    );
  }
  if (error instanceof FromNewerRelease) {
    return (
      <StartupPage>
        <EmptyNote icon={CircleAlert} title={t('sync.update')} message={t('sync.newerRelease')} />
      </StartupPage>
    );
  }
  return (
    <StartupPage>
      <PendingNote source={{ error, retry }} />
    </StartupPage>
  );
}
