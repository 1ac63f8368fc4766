// What someone under 14 sees in place of an account.
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Medallion, Txt } from '@/components/ui';
import type { SignInFlow } from '@/hooks/useSignIn';
import { AuthPage } from './AuthPage';

export function GuardianStep({ flow }: { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <AuthPage
      picture={<Medallion icon={HeartHandshake} />}
      title={t('auth.guardian.title')}
      line={t('auth.guardian.line')}
      onBack={flow.startOver}
    >
      <Card>
        <Txt role="alert" centred>
          {t('auth.guardian.message')}
        </Txt>
      </Card>
      <Button kind="secondary" label={t('auth.guardian.back')} onPress={flow.startOver} />
    </AuthPage>
  );
}
