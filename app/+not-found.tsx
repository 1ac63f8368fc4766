// A link that matches no screen.
import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote, PushedPage } from '@/components/ui';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  const home = { label: t('common.notFound.home'), onPress: () => router.dismissTo('/') };
  return (
    <PushedPage title={t('common.notFound.title')}>
      <EmptyNote icon={Signpost} message={t('common.notFound.message')} action={home} />
    </PushedPage>
  );
}
