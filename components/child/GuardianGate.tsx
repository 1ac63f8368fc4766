// A child whose last link was revoked sees only this: enter a new code, or leave. The server refuses their writes too.
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/AuthPage';
import { DeleteAccountPanel } from '@/components/settings/DeleteAccountPanel';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { CodeField } from '@/components/space/CodeField';
import { Button, Medallion, Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { useAccountState } from '@/hooks/useHousehold';
import { acceptLinkCode } from '@/lib/api/child-links';

export function GuardianGate({ children }: { children: ReactNode }): ReactNode {
  const alone = useAccountState(({ household: { user } }) => user.kind === 'child' && user.guardianIds.length === 0);
  return alone ? <WithoutGuardian /> : children;
}

function WithoutGuardian(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const entry = useCodeEntry((code) => acceptLinkCode(account, code));
  const [deleting, setDeleting] = useState(false);
  if (deleting) {
    return (
      <AuthPage
        picture={<Medallion icon={UserX} />}
        title={t('account.deletion.title')}
        line={t('account.deletion.line')}
        onBack={() => setDeleting(false)}
      >
        <DeleteAccountPanel />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      picture={<Medallion icon={HeartHandshake} />}
      title={t('auth.guardian.title')}
      line={t('child.alone.line')}
    >
      <CodeField label={t('child.code.label')} entry={entry} hint={t('child.alone.message')} />
      <Button label={t('child.code.action')} busy={entry.busy} onPress={entry.submit} />
      <RowGroup>
        <SignOutRow />
        <Row icon={UserX} tone="danger" label={t('account.deletion.title')} onPress={() => setDeleting(true)} />
      </RowGroup>
    </AuthPage>
  );
}
