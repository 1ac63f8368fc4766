// Settings → Linked accounts.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityRows } from '@/components/settings/IdentityRows';
import { OwnerProof } from '@/components/settings/OwnerProof';
import { PushedPage } from '@/components/ui';

export default function LinkedAccountsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('account.identities.title')}>
      <OwnerProof>
        <IdentityRows />
      </OwnerProof>
    </PushedPage>
  );
}
