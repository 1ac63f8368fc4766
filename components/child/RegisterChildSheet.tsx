// Child registration: a name, a birth year, consent and the owner check; then the link code.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  childLinkInput,
  CONSENT_STATEMENTS,
  CONSENT_VERSION,
  firstChildYear,
  type ChildLink,
  type ConsentStatement,
} from '@core/child';
import { PersonFields } from '@/components/auth/PersonFields';
import { NoScreenLockNote } from '@/components/lock/NoScreenLockNote';
import { Button, Card, goBackOrHome, SheetPage, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useOwnerGate } from '@/hooks/useOwnerGate';
import { registerChild } from '@/lib/api/child-links';
import { readBirthYear } from '@/lib/auth/birth-year';
import { freshId } from '@/lib/device/ids';
import { ConsentList } from './ConsentList';
import { LinkCode } from './LinkCode';

export function RegisterChildSheet({ spaceId }: { spaceId: string }): ReactNode {
  const [link, setLink] = useState<ChildLink>();
  return link ? <Registered link={link} /> : <Registration spaceId={spaceId} onRegistered={setLink} />;
}

function Registered({ link }: { link: ChildLink }): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetPage title={t('child.code.label')}>
      <Card>
        <Txt>{t('child.register.next', { name: link.childName })}</Txt>
        <LinkCode fresh link={link} />
      </Card>
      <Button kind="secondary" label={t('child.register.done')} onPress={goBackOrHome} />
    </SheetPage>
  );
}

function Registration({ spaceId, onRegistered }: { spaceId: string; onRegistered(link: ChildLink): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const gate = useOwnerGate('guardianConsent');
  // One id for the life of the form, so that a retry after a lost answer makes no second code.
  const [id] = useState(freshId);
  const [childName, setChildName] = useState('');
  const [year, setYear] = useState('');
  const [agreed, setAgreed] = useState<ConsentStatement[]>([]);
  const [tried, setTried] = useState(false);
  const last = new Date().getFullYear();
  const first = firstChildYear(last);
  const consented = agreed.length === CONSENT_STATEMENTS.length;

  const { run, busy, unconfirmed, errors } = useAction(
    async () => {
      setTried(true);
      const read = readBirthYear(year, last);
      const birthYear = read !== null && read >= first ? read : null;
      const input = childLinkInput.parse({ id, spaceId, childName, birthYear, consentVersion: CONSENT_VERSION });
      Keyboard.dismiss();
      if (consented && (await gate.pass())) onRegistered(await registerChild(account, input));
    },
    { childName, birthYear: year },
  );

  return (
    <SheetPage
      title={t('child.children.register')}
      dirty={(childName + year).trim() !== ''}
      save={{ busy, unconfirmed }}
    >
      <PersonFields
        name={{
          label: t('child.register.name'),
          error: errors.childName,
          value: childName,
          onChangeText: setChildName,
        }}
        year={{
          error: errors.birthYear && t('child.register.yearError', { first, last }),
          value: year,
          onChangeText: setYear,
        }}
      />
      <ConsentList
        agreed={agreed}
        onChange={setAgreed}
        error={tried && !consented ? t('child.register.tickAll') : undefined}
      />
      {gate.noScreenLock && <NoScreenLockNote />}
      <Button label={t('child.register.action')} busy={busy} onPress={run} />
    </SheetPage>
  );
}
