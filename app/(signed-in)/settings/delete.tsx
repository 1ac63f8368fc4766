// Settings → Delete account.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountPanel } from '@/components/settings/DeleteAccountPanel';
import { PushedPage } from '@/components/ui';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('account.deletion.title')}>
      <DeleteAccountPanel />
    </PushedPage>
  );
}
