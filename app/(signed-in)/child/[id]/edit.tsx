// Corrects a child's details. `id` is the guardian's link.
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectChildSheet } from '@/components/child/CorrectChildSheet';
import { EmptyNote, PendingNote, SheetPage } from '@/components/ui';
import { useRemote } from '@/hooks/useRemote';
import { OWN_CHILD_LINKS } from '@/lib/api/child-links';

export default function CorrectChildRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const links = useRemote(OWN_CHILD_LINKS);
  const link = links.data?.items.find(({ id }) => id === params.id);
  if (link) return <CorrectChildSheet link={link} />;
  return (
    <SheetPage title={t('child.correct.title')}>
      {links.data ? <EmptyNote message={t('child.correct.gone')} /> : <PendingNote source={links} />}
    </SheetPage>
  );
}
