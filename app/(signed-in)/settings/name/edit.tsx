// Settings → the person's own display name.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '@/components/space/TextSheet';
import { useAccount } from '@/contexts/AccountContext';
import { useHousehold } from '@/hooks/useHousehold';
import { updateAccount } from '@/lib/api/account';

export default function DisplayNameRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { user } = useHousehold();
  return (
    <TextSheet
      title={t('settings.changeName')}
      label={t('auth.profile.name')}
      field="displayName"
      initial={user.displayName}
      onSave={(displayName) => updateAccount(account, { displayName })}
    />
  );
}
