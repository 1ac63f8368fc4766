// The lock screen's last resort. It draws its own question, since the app's confirmations are behind the lock.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, FieldError, Txt, useSpokenOnIos } from '@/components/ui';
import { CORNER, GAP } from '@/constants';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useFirstFocus } from '@/hooks/useFirstFocus';
import { isUnconfirmed } from '@/lib/api/client';
import { fetchSignInOptions } from '@/lib/auth/proof';
import { reportLockFault } from '@/lib/lock/ports';

export function SignInAgain({ onCancel }: { onCancel(): void }): ReactNode {
  const { t } = useTranslation();
  const { accounts } = useRuntime();
  const [status, setStatus] = useState<'busy' | 'unreachable' | 'failed'>();
  const cancel = useFirstFocus();
  useSpokenOnIos(t('lock.signOut.title'));
  const attempt = useRef<AbortController>(undefined);
  useEffect(() => () => attempt.current?.abort(), []);

  async function signOut(): Promise<void> {
    const { signal } = (attempt.current = new AbortController());
    setStatus('busy');
    try {
      // Without the server nobody could sign in again, and the device's own copy would be gone for nothing.
      await fetchSignInOptions();
      if (!signal.aborted) await accounts.leave({ keepUnsent: true });
    } catch (error) {
      if (!isUnconfirmed(error)) reportLockFault(error);
      setStatus(isUnconfirmed(error) ? 'unreachable' : 'failed');
    }
  }

  return (
    <Card style={styles.card} role="alertdialog" aria-label={t('lock.signOut.title')}>
      <Txt variant="figure" role="heading" aria-level={1} aria-live="assertive" centred>
        {t('lock.signOut.title')}
      </Txt>
      <Txt tone="quiet" centred>
        {t('lock.signOut.message')}
      </Txt>
      <FieldError message={status && status !== 'busy' ? t(`lock.signOut.${status}`) : undefined} />
      <Button
        kind="destructive"
        label={t('lock.signOut.action')}
        busy={status === 'busy'}
        onPress={() => void signOut()}
      />
      <Button ref={cancel} kind="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 'auto', padding: GAP.lg, gap: GAP.md, borderRadius: CORNER.sheet },
});
