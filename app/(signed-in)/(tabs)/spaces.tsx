// The Spaces tab.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SpaceList } from '@/components/space/SpaceList';
import { TabPage } from '@/components/ui';

export default function SpacesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabPage title={t('space.title')} line={t('space.line')}>
      <SpaceList />
    </TabPage>
  );
}
