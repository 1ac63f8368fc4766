// A linked child enters the code of a further guardian.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeSheet } from '@/components/space/CodeSheet';
import { useChildLinkWrites } from '@/hooks/useChildLinks';

export function AddGuardianSheet(): ReactNode {
  const { t } = useTranslation();
  const { accept } = useChildLinkWrites();
  return (
    <CodeSheet
      title={t('account.guardians.add')}
      saveLabel={t('account.identities.link')}
      label={t('account.code.label')}
      hint={t('account.guardians.hint')}
      send={(code) => accept(code).then(() => ({ confirmation: t('account.guardians.added') }))}
    />
  );
}
