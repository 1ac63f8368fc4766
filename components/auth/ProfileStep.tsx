// Profile setup for a newcomer: a display name and a birth year.
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { profileInput } from '@core/account';
import { Button, Medallion, useDiscardQuestion } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { Applicant, SignInFlow } from '@/hooks/useSignIn';
import { readBirthYear } from '@/lib/auth/birth-year';
import { AuthPage } from './AuthPage';
import { PersonFields } from './PersonFields';

export function ProfileStep({ flow, applicant }: { flow: SignInFlow; applicant: Applicant }): ReactNode {
  const { t } = useTranslation();
  const mayDiscard = useDiscardQuestion();
  const suggested = applicant.localName?.trim() ?? '';
  const [displayName, setDisplayName] = useState(suggested);
  const [year, setYear] = useState('');
  const { run, busy, errors } = useAction(
    () => {
      const birthYear = readBirthYear(year, new Date().getFullYear());
      return flow.register(applicant, profileInput.parse({ displayName, birthYear }));
    },
    { displayName, birthYear: year, 'profile.birthYear': year },
  );

  const back = async (): Promise<void> => {
    if ((displayName === suggested && year === '') || (await mayDiscard())) flow.startOver();
  };

  return (
    <AuthPage
      picture={<Medallion icon={Sprout} />}
      title={t('auth.profile.title')}
      line={t('auth.profile.line')}
      onBack={() => void back()}
    >
      <PersonFields
        name={{
          label: t('auth.profile.name'),
          hint: t('auth.profile.nameHint'),
          error: errors.displayName,
          value: displayName,
          onChangeText: setDisplayName,
          autoComplete: 'name',
        }}
        year={{
          hint: t('auth.profile.birthYearHint'),
          error: (errors.birthYear ?? errors['profile.birthYear']) && t('auth.profile.birthYearError'),
          value: year,
          onChangeText: setYear,
          onSubmitEditing: () => run(),
        }}
      />
      <Button label={t('auth.profile.action')} busy={busy} onPress={run} />
    </AuthPage>
  );
}
