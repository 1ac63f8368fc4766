// Stands in for a screen that threw, with a way to try it again and a way out. The other screens keep their state.
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryClientContext } from '@tanstack/react-query';
import { Button, EmptyNote, goBackOrHome, SectionBoundary } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { StartupPage } from './StartupPage';

function ScreenFault({ retry }: { retry: () => void }): ReactNode {
  const { t } = useTranslation();
  // What the screen had read may be the cause, so that is read again first. Sign-in has no queries.
  const queries = useContext(QueryClientContext);
  const again = useAction(async () => {
    await queries?.refetchQueries({ type: 'inactive' });
    retry();
  });
  return (
    <StartupPage>
      <EmptyNote
        icon={CloudAlert}
        title={t('sync.fault.title')}
        message={t('sync.fault.message')}
        action={{ label: t('common.retry'), onPress: again.run }}
      />
      <Button kind="quiet" label={t('common.back')} onPress={goBackOrHome} />
    </StartupPage>
  );
}

/** A navigator's `screenLayout`. */
export function withScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <SectionBoundary fallback={(retry) => <ScreenFault retry={retry} />}>{children}</SectionBoundary>;
}
