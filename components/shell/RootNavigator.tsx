// Sends a person to Sign-in or into the app, by whether the device holds a session.
import Stack from 'expo-router/js-stack';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNote, LoadingNote } from '@/components/ui';
import { useSession, useRuntime } from '@/contexts/RuntimeContext';
import { onWake } from '@/lib/device/wake';
import { followDeviceLanguage } from '@/lib/i18n/instance';
import { withScreenBoundary } from './ScreenBoundary';
import { StartupPage } from './StartupPage';
import { useCardOptions } from './useCardOptions';

export function RootNavigator(): ReactNode {
  const { restore } = useRuntime().session;
  const { t } = useTranslation();
  const session = useSession();
  const card = useCardOptions();
  useEffect(() => onWake(() => void followDeviceLanguage()), []);

  if (session.status === 'loading' || session.status === 'unreadable') {
    return (
      <StartupPage>
        {session.status === 'unreadable' ? <ErrorNote error={session.error} onRetry={restore} /> : <LoadingNote />}
      </StartupPage>
    );
  }
  return (
    <Stack
      screenLayout={withScreenBoundary}
      screenOptions={{ ...card.page, animation: 'none', title: t('common.appName') }}
    >
      <Stack.Protected guard={session.status === 'signedIn'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={session.status === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
