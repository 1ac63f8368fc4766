// A space's home.
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '@core/roles';
import { seatsIn } from '@core/space';
import { AwaitingSpaces } from '@/components/space/AwaitingSpaces';
import { InviteCard } from '@/components/space/InviteCard';
import { MemberList } from '@/components/space/MemberList';
import { EmptyNote, PushedPage } from '@/components/ui';
import { useSpace } from '@/hooks/useHousehold';

export default function SpaceHomeRoute(): ReactNode {
  const { t } = useTranslation();
  const space = useSpace(useLocalSearchParams<{ id: string }>().id);
  if (!space) {
    const action = { label: t('space.gone.action'), onPress: () => router.dismissTo('/spaces') };
    return (
      <PushedPage title={t('space.gone.title')}>
        <AwaitingSpaces>
          <EmptyNote icon={Users} message={t('space.gone.message')} action={action} />
        </AwaitingSpaces>
      </PushedPage>
    );
  }
  return (
    <PushedPage typedTitle title={space.name}>
      <MemberList space={space} />
      {may(space.role, 'manage') && space.members.length < seatsIn(space.type) && (
        <InviteCard key={space.id} space={space} />
      )}
    </PushedPage>
  );
}
