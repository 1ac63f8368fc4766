// A linked child enters the code of a further guardian.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeSheet } from '@/components/space/CodeSheet';
import { useAccount } from '@/contexts/AccountContext';
import { acceptLinkCode } from '@/lib/api/child-links';

export function AddGuardianSheet(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <CodeSheet
      title={t('child.guardians.add')}
      saveLabel={t('account.identities.link')}
      label={t('child.code.label')}
      hint={t('child.guardians.hint')}
      send={(code) => acceptLinkCode(account, code).then(() => ({ confirmation: t('child.guardians.added') }))}
    />
  );
}
