// Delete account: what goes, what stands in the way, and the question and check that come before it.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProviderProof } from '@core/account';
import { NoScreenLockNote } from '@/components/lock/NoScreenLockNote';
import { Banner, Button, Card, Row, RowGroup, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useHousehold, useOffline } from '@/hooks/useHousehold';
import { useOwnerGate } from '@/hooks/useOwnerGate';
import { confirmIdentity } from '@/lib/api/account';
import { ProviderProofs } from './ProviderProofs';

export function DeleteAccountPanel(): ReactNode {
  const { t } = useTranslation();
  const { user, spaces, childSpaceIds = [] } = useHousehold();
  if (user.guardianIds.length > 0) return <Banner message={t('account.deletion.linkedChild')} />;

  const obstacles = spaces.flatMap(({ id, name, role }) => {
    const steps = [
      childSpaceIds.includes(id) && t('account.deletion.unlinkFirst'),
      role === 'owner' && t('account.deletion.transferFirst'),
    ].filter(Boolean);
    const open = (): void => router.navigate(`/space/${id}?tab=members`);
    return steps.length > 0 ? <Row key={id} label={name} detail={steps.join('\n')} onPress={open} /> : [];
  });
  return (
    <>
      <Card>
        <Txt>{t(user.kind === 'child' ? 'account.deletion.goesChild' : 'account.deletion.goes')}</Txt>
        {user.kind === 'adult' && <Txt variant="quiet">{t('account.deletion.stays')}</Txt>}
      </Card>
      {obstacles.length > 0 ? <RowGroup label={t('account.deletion.first')}>{obstacles}</RowGroup> : <LastStep />}
    </>
  );
}

function LastStep(): ReactNode {
  const { t } = useTranslation();
  const [confirm, offline] = [useConfirm(), useOffline()];
  const { identities } = useHousehold();
  const account = useAccount();
  const { accounts } = useRuntime();
  const gate = useOwnerGate('deleteAccount');

  /** A fresh sign-in with a linked account stands for the owner check on a device that has none. */
  async function askAndErase(proof?: ProviderProof): Promise<void> {
    if (proof) await confirmIdentity(account, proof);
    const sure = await confirm({
      title: t('account.deletion.question'),
      message: t('account.deletion.final'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure && (proof || (await gate.pass()))) await accounts.delete(account);
  }
  const { run, busy } = useAction(() => askAndErase());

  if (!gate.noScreenLock) {
    return (
      <Button kind="destructive" label={t('account.deletion.action')} busy={busy} disabled={offline} onPress={run} />
    );
  }
  return (
    <>
      <NoScreenLockNote />
      <ProviderProofs
        heading={t('account.deletion.signInAgain')}
        among={identities.map(({ provider }) => provider)}
        onProof={askAndErase}
      />
    </>
  );
}
