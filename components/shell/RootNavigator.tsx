// Sends a person to Sign-in or into the app, by whether the device holds a session.
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNote, LoadingNote } from '@/components/ui';
import { useSession, useRuntime } from '@/contexts/RuntimeContext';
import { onWake } from '@/lib/device/wake';
import { followDeviceLanguage } from '@/lib/i18n/instance';
import { PlainStack } from './PlainStack';
import { StartupPage } from './StartupPage';

export function RootNavigator(): ReactNode {
  const { restore } = useRuntime().session;
  const { t } = useTranslation();
  const session = useSession();
  useEffect(() => onWake(() => void followDeviceLanguage()), []);

  if (session.status === 'loading' || session.status === 'unreadable') {
    return (
      <StartupPage>
        {session.status === 'unreadable' ? <ErrorNote error={session.error} onRetry={restore} /> : <LoadingNote />}
      </StartupPage>
    );
  }
  return (
    <PlainStack screenOptions={{ title: t('common.appName') }}>
      <PlainStack.Protected guard={session.status === 'signedIn'}>
        <PlainStack.Screen name="(signed-in)" />
      </PlainStack.Protected>
      <PlainStack.Protected guard={session.status === 'signedOut'}>
        <PlainStack.Screen name="sign-in" />
      </PlainStack.Protected>
    </PlainStack>
  );
}
