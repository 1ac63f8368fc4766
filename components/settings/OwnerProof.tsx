// Makes sure that a change to the account is its owner's: the device's own check, then a fresh sign-in with a linked
// account when the server asks for one, or when the device has no screen lock to check with.
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isApiError } from '@core/api-error';
import { Button, Card, Txt, useSpokenOnIos } from '@/components/ui';
import { GAP } from '@/constants';
import { useAccount } from '@/contexts/AccountContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useFirstFocus } from '@/hooks/useFirstFocus';
import { useHousehold } from '@/hooks/useHousehold';
import { useOwnerCheck } from '@/hooks/useOwnerCheck';
import { confirmIdentity } from '@/lib/api/account';
import type { GraveStep } from '@/lib/lock/check';
import { ProviderProofs } from './ProviderProofs';

/** Runs `work` if the owner is there, and again after a sign-in that the server asked for. */
type AsOwner = (step: GraveStep, work: () => Promise<void>) => Promise<void>;

const AsOwnerContext = createContext<AsOwner | null>(null);

export function useAsOwner(): AsOwner {
  return useContext(AsOwnerContext)!;
}

/** The sign-in takes the place of `children`, which stay mounted. */
export function OwnerProof({ children }: { children: ReactNode }): ReactNode {
  const check = useOwnerCheck();
  const toast = useShowToast();
  const [asking, setAsking] = useState<{ answer(confirmed: boolean): void }>();
  useEffect(() => () => asking?.answer(false), [asking]);

  function askToSignIn(): Promise<boolean> {
    return new Promise<boolean>((answer) => setAsking({ answer })).finally(() => setAsking(undefined));
  }

  async function isOwner(step: GraveStep): Promise<boolean> {
    const result = await check(step);
    if (result.passed) return true;
    if (result.reason === 'noScreenLock') return askToSignIn();
    if (result.message) toast(result.message);
    return false;
  }

  const asOwner: AsOwner = async (step, work) => {
    if (!(await isOwner(step))) return;
    try {
      await work();
    } catch (error) {
      if (!isApiError(error, 'confirmation_required')) throw error;
      if (await askToSignIn()) await work();
    }
  };

  return (
    <AsOwnerContext value={asOwner}>
      {asking && <FreshSignIn answer={asking.answer} />}
      <View style={asking ? styles.waiting : styles.page}>{children}</View>
    </AsOwnerContext>
  );
}

function FreshSignIn({ answer }: { answer(confirmed: boolean): void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { identities } = useHousehold();
  const cancel = useFirstFocus();
  useSpokenOnIos(t('account.proof.title'));
  return (
    <Card title={t('account.proof.title')} style={styles.page}>
      <Txt variant="quiet" aria-live="polite">
        {t('account.proof.message')}
      </Txt>
      <ProviderProofs
        among={identities.map(({ provider }) => provider)}
        whenRefused={t('account.proof.notYours')}
        whenNone={t('account.proof.noneHere')}
        onChoose={async (obtain) => {
          const proof = await obtain();
          if (!proof) return;
          await confirmIdentity(account, proof);
          answer(true);
        }}
      />
      <Button ref={cancel} kind="quiet" label={t('common.cancel')} onPress={() => answer(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({ page: { gap: GAP.md }, waiting: { display: 'none' } });
