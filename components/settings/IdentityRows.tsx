// The social accounts that sign in to this account: unlink any but the last, and link another.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endsWithProvider, PROVIDERS, type LinkedIdentity } from '@core/account';
import { localDayOf } from '@core/days';
import { AwaitingSpaces } from '@/components/space/AwaitingSpaces';
import { Button, Emblem, Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useHousehold, useOffline } from '@/hooks/useHousehold';
import { linkIdentity, listSessions, unlinkIdentity } from '@/lib/api/account';
import { dayText } from '@/lib/i18n/format';
import { useAsOwner } from './OwnerProof';
import { ProviderProofs } from './ProviderProofs';

export function IdentityRows(): ReactNode {
  const { t } = useTranslation();
  const toast = useShowToast();
  const account = useAccount();
  const { identities } = useHousehold();
  const asOwner = useAsOwner();
  if (identities.length === 0) return <AwaitingSpaces>{null}</AwaitingSpaces>;

  const last = identities.length === 1;
  return (
    <>
      <RowGroup hint={t(last ? 'errors.api.last_identity' : 'account.identities.any')}>
        {identities.map((identity) => (
          <IdentityRow key={identity.provider} identity={identity} last={last} />
        ))}
      </RowGroup>
      <ProviderProofs
        heading={t('account.identities.another')}
        among={PROVIDERS.filter((provider) => !identities.some((linked) => linked.provider === provider))}
        onChoose={(obtain) =>
          asOwner('linkAccount', async () => {
            const proof = await obtain();
            if (!proof) return;
            await linkIdentity(account, proof);
            toast(t('account.identities.linked', { provider: t(`auth.provider.${proof.provider}`) }));
          })
        }
      />
    </>
  );
}

function IdentityRow({ identity, last }: { identity: LinkedIdentity; last: boolean }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const account = useAccount();
  const offline = useOffline();
  const provider = t(`auth.provider.${identity.provider}`);
  const label = t('account.identities.unlink');
  const asOwner = useAsOwner();
  // Two actions, so that Retry after a lost answer does not put the question again.
  const unlink = useAction(() => asOwner('unlinkAccount', () => unlinkIdentity(account, identity.provider)));
  const ask = useAction(async () => {
    const here = (await listSessions(account)).some((one) => one.current && endsWithProvider(one, identity.provider));
    const sure = await confirm({
      title: t('account.identities.unlinkTitle', { provider }),
      message: t(here ? 'account.identities.unlinkHere' : 'account.identities.unlinkMessage'),
      confirmLabel: label,
      destructive: true,
    });
    if (sure) unlink.run();
  });
  return (
    <Row
      leading={<Emblem of={provider} />}
      label={provider}
      detail={t('account.identities.since', { day: dayText(localDayOf(Date.parse(identity.linkedAt)), 'date') })}
      trailing={
        !last && (
          <Button
            small
            kind="danger"
            label={label}
            aria-label={`${label}, ${provider}`}
            busy={ask.busy || unlink.busy}
            disabled={offline}
            onPress={ask.run}
          />
        )
      }
    />
  );
}
