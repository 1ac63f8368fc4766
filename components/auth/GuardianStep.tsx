// What someone under 14 sees in place of an account: ask a guardian for a link code, and enter it.
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/space/CodeField';
import { Button, Card, Medallion, Txt } from '@/components/ui';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import type { Applicant, SignInFlow } from '@/hooks/useSignIn';
import { AuthPage } from './AuthPage';

export function GuardianStep({ flow, applicant }: { flow: SignInFlow; applicant: Applicant }): ReactNode {
  const { t } = useTranslation();
  const entry = useCodeEntry((code) => flow.redeem(applicant, code));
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
      <CodeField label={t('child.code.label')} entry={entry} hint={t('auth.guardian.where')} />
      <Button label={t('child.code.action')} busy={entry.busy} onPress={entry.submit} />
      <Button small kind="quiet" label={t('auth.guardian.back')} onPress={flow.startOver} />
    </AuthPage>
  );
}
