// A space's home.
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingSpaces } from '@/components/space/AwaitingSpaces';
import { SpaceHome } from '@/components/space/SpaceHome';
import { EmptyNote, PushedPage } from '@/components/ui';
import { useSpace } from '@/hooks/useHousehold';

export default function SpaceHomeRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const space = useSpace(id);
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
  return <SpaceHome key={space.id} space={space} asked={tab} />;
}
