// One member, as the owner manages them. The sheet stays open through the change that it makes, and closes itself.
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberSheet } from '@/components/space/MemberSheet';
import { EmptyNote, SheetPage } from '@/components/ui';
import { useFirstSeen } from '@/hooks/useFirstSeen';
import { useSpace } from '@/hooks/useHousehold';

export default function MemberRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; userId: string }>();
  const space = useSpace(params.id);
  const member = space?.members.find(({ userId, role }) => userId === params.userId && role !== 'owner');
  const opened = useFirstSeen(member && space?.role === 'owner' && { space, member });
  if (opened) return <MemberSheet {...opened} />;
  return (
    <SheetPage title={t('space.member.title')}>
      <EmptyNote message={t('space.member.gone')} />
    </SheetPage>
  );
}
