// Profile setup for a newcomer: a display name, a birth year and, in the year of turning 14, whether that day has come.
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { birthdayDecides, needsGuardian, profileInput } from '@core/account';
import { Button, ChipGroup, Field, Medallion, useDiscardQuestion } from '@/components/ui';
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
  const [birthday, setBirthday] = useState<boolean | null>(null);
  const thisYear = new Date().getFullYear();
  const birthYear = readBirthYear(year, thisYear);
  const asksBirthday = birthYear !== null && birthdayDecides(birthYear, thisYear);
  const { run, busy, errors } = useAction(
    () => {
      // Sent for every year, since around New Year the server's year is not the device's.
      const birthdayPassed = asksBirthday ? birthday : !needsGuardian(birthYear ?? thisYear, thisYear);
      return flow.register(applicant, profileInput.parse({ displayName, birthYear, birthdayPassed }));
    },
    { displayName, birthYear: year, 'profile.birthYear': year, birthdayPassed: birthday },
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
      {asksBirthday && (
        <Field
          label={t('auth.profile.birthday.question')}
          error={errors.birthdayPassed && t('auth.profile.birthday.error')}
        >
          <ChipGroup
            label={t('auth.profile.birthday.question')}
            options={[
              { value: true, label: t('auth.profile.birthday.yes') },
              { value: false, label: t('auth.profile.birthday.no') },
            ]}
            value={birthday}
            onChange={setBirthday}
          />
        </Field>
      )}
      <Button label={t('auth.profile.action')} busy={busy} onPress={run} />
    </AuthPage>
  );
}
