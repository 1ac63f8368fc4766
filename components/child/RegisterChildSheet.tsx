// Child registration: a name, a birth year, consent and the owner check; then the link code.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CONSENT_STATEMENTS, CONSENT_VERSION, isWaiting, type ChildLink, type ConsentStatement } from '@core/child';
import { NoScreenLockNote } from '@/components/lock/NoScreenLockNote';
import { Button, Card, goBackOrHome, SheetPage, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useFirstSeen } from '@/hooks/useFirstSeen';
import { useMinute } from '@/hooks/useNow';
import { useOwnerGate } from '@/hooks/useOwnerGate';
import { useRemote } from '@/hooks/useRemote';
import { childLinksOf, registerChild } from '@/lib/api/child-links';
import { ChildFields, readChildDetails } from './ChildFields';
import { ConsentList } from './ConsentList';
import { LinkCode } from './LinkCode';

interface RegisterChildProps {
  spaceId: string;
  /** The name of a child who is in the space already, for someone who becomes their further guardian. */
  name?: string;
}

export function RegisterChildSheet(props: RegisterChildProps): ReactNode {
  const [link, setLink] = useState<ChildLink>();
  return link ? <Registered made={link} /> : <Registration {...props} onRegistered={setLink} />;
}

/** The code is offered only while it works, and the child may well enter it while this is open. */
function Registered({ made }: { made: ChildLink }): ReactNode {
  const { t } = useTranslation();
  const listed = useRemote(childLinksOf(made.spaceId)).data?.items.find(({ id }) => id === made.id);
  // The list may be older than the link. Once it has held the link, a list without it means that it was cancelled.
  const link = useFirstSeen(listed) ? listed : made;
  const now = useMinute();
  const name = made.childName;
  return (
    <SheetPage title={t('child.code.label')}>
      <Card>
        {link && isWaiting(link, now) ? (
          <>
            <Txt>{t('child.register.next', { name })}</Txt>
            <LinkCode fresh link={link} />
          </>
        ) : (
          <Txt role="alert">
            {t(link?.state === 'linked' ? 'child.register.linked' : 'child.register.ended', { name })}
          </Txt>
        )}
      </Card>
      <Button kind="secondary" label={t('child.register.done')} onPress={goBackOrHome} />
    </SheetPage>
  );
}

function Registration({
  spaceId,
  name,
  onRegistered,
}: RegisterChildProps & { onRegistered(link: ChildLink): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const gate = useOwnerGate('guardianConsent');
  // One id for the life of the form, so that a retry after a lost answer makes no second code.
  const draft = useDraft(undefined, { childName: name ?? '', birthYear: '' });
  const [agreed, setAgreed] = useState<ConsentStatement[]>([]);
  const [tried, setTried] = useState(false);
  const consented = agreed.length === CONSENT_STATEMENTS.length;

  const { run, busy, unconfirmed, errors } = useAction(async () => {
    setTried(true);
    const input = {
      ...readChildDetails(draft.values),
      id: draft.id,
      spaceId,
      consentVersion: CONSENT_VERSION,
    } as const;
    Keyboard.dismiss();
    if (consented && (await gate.pass())) onRegistered(await registerChild(account, input));
  }, draft.values);

  return (
    <SheetPage
      title={t(name ? 'child.children.join' : 'child.children.register')}
      dirty={draft.dirty}
      save={{ busy, unconfirmed }}
    >
      <ChildFields draft={draft} errors={errors} />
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
