// Stands in for a screen that threw, with a way to try it again and a way out. The other screens keep their state.
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyNote, goBackOrHome, SectionBoundary } from '@/components/ui';
import { StartupPage } from './StartupPage';

function ScreenFault({ retry }: { retry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StartupPage>
      <EmptyNote
        icon={CloudAlert}
        title={t('sync.fault.title')}
        message={t('sync.fault.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
      <Button kind="quiet" label={t('common.back')} onPress={goBackOrHome} />
    </StartupPage>
  );
}

/** A navigator's `screenLayout`. */
export function withScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <SectionBoundary fallback={(retry) => <ScreenFault retry={retry} />}>{children}</SectionBoundary>;
}
