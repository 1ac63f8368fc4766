// The first screen: the ways of signing in that this server and this device share.
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Provider, SignInOptions } from '@core/account';
import { Banner, Button, PendingNote } from '@/components/ui';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import type { SignInFlow } from '@/hooks/useSignIn';
import { useSignInOptions } from '@/hooks/useSignInOptions';
import { AuthPage } from './AuthPage';
import { HomeDrawing } from './HomeDrawing';
import { LocalNameField } from './LocalNameField';
import { ProviderButton } from './ProviderButton';

// The picture takes what the buttons leave of the screen's height.
const PICTURE = { least: 80, most: 200, rest: 520 };

export function WelcomeStep({ flow }: { flow: SignInFlow }): ReactNode {
  const { ending } = useRuntime().accounts;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const source = useSignInOptions();
  const options = source.data;
  const ended = useStore(ending);
  useEffect(() => () => ending.setState(null), [ending]);
  return (
    <AuthPage
      picture={<HomeDrawing height={Math.min(Math.max(height - PICTURE.rest, PICTURE.least), PICTURE.most)} />}
      title={t('common.appName')}
      line={t('auth.line')}
    >
      {ended && <Banner message={t(`auth.ended.${ended}`)} />}
      {options ? <WaysIn flow={flow} {...options} /> : <PendingNote compact source={source} />}
    </AuthPage>
  );
}

function WaysIn({ flow, local, providers }: SignInOptions & { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const [chosen, setChosen] = useState<Provider | 'sample'>();
  const { run, busy, errors } = useAction(
    (way: Provider | 'sample') => {
      setChosen(way);
      return way === 'sample' ? flow.openSample() : flow.start(way, local ? name : undefined);
    },
    { name },
  );

  if (providers.length === 0) {
    return <Banner icon={Smartphone} message={t(Platform.OS === 'web' ? 'auth.needsPhone' : 'auth.noProvider')} />;
  }
  return (
    <>
      {local && (
        <LocalNameField
          error={errors.name}
          value={name}
          onChangeText={setName}
          onSubmitEditing={() => run(providers[0]!)}
        />
      )}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={busy && chosen === provider}
          onPress={() => run(provider)}
        />
      ))}
      {local && (
        <Button
          small
          kind="quiet"
          label={t('auth.local.sample')}
          busy={busy && chosen === 'sample'}
          onPress={() => run('sample')}
        />
      )}
    </>
  );
}
