// Renames a space.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '@/components/space/TextSheet';
import { EmptyNote, SheetPage } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useFirstSeen } from '@/hooks/useFirstSeen';
import { useSpace } from '@/hooks/useHousehold';
import { renameSpace } from '@/lib/api/spaces';

export default function RenameSpaceRoute(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const space = useSpace(useLocalSearchParams<{ id: string }>().id);
  const opened = useFirstSeen(space?.role === 'owner' && space);
  if (!opened)
    return (
      <SheetPage title={t('space.rename.title')}>
        <EmptyNote message={t('space.rename.refused')} />
      </SheetPage>
    );
  return (
    <TextSheet
      title={t('space.rename.title')}
      label={t('space.form.name')}
      field="name"
      initial={opened.name}
      onSave={(name) => renameSpace(account, opened.id, name)}
    />
  );
}
