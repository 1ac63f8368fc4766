// The devices that are signed in to this account: sign out one, or all but this one.
import { useQuery } from '@tanstack/react-query';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SESSION_IDLE_DAYS, type DeviceSession } from '@core/account';
import { localDayOf } from '@core/days';
import { Button, PendingNote, Row, RowGroup } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { endOtherSessions, endSession, listSessions } from '@/lib/api/account';
import { dayText, nearDayText } from '@/lib/i18n/format';
import { useAsOwner } from './OwnerProof';

const KINDS = ['ios', 'android', 'web'] as const;

export function DeviceRows(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [confirm, asOwner, offline] = [useConfirm(), useAsOwner(), useOffline()];
  // Never kept: an old list could hide the very device that the person is looking for.
  const { data, error, refetch } = useQuery({
    queryKey: ['household', 'sessions'],
    queryFn: () => listSessions(account),
    gcTime: 0,
  });
  const { run, busy } = useAction((id?: string) =>
    asOwner('signOutDevices', async () => {
      await (id ? endSession(account, id) : endOtherSessions(account));
      await refetch();
    }),
  );
  if (!data || error) return <PendingNote source={{ error, retry: () => void refetch() }} />;

  /** With no `id`, all the others. */
  async function askToSignOut(id?: string): Promise<void> {
    const sure = await confirm({
      title: t(id ? 'account.devices.oneTitle' : 'account.devices.allTitle'),
      message: t('account.devices.message'),
      confirmLabel: t('settings.signOut.action'),
      destructive: true,
    });
    if (sure) run(id);
  }

  const disabled = offline || busy;
  return (
    <>
      <RowGroup hint={t('account.devices.hint', { days: SESSION_IDLE_DAYS })}>
        {data.map((session) => (
          <DeviceRow
            key={session.id}
            session={session}
            disabled={disabled}
            onSignOut={() => void askToSignOut(session.id)}
          />
        ))}
      </RowGroup>
      {data.length > 1 && (
        <Button
          kind="danger"
          label={t('account.devices.all')}
          disabled={disabled}
          onPress={() => void askToSignOut()}
        />
      )}
    </>
  );
}

interface DeviceRowProps {
  session: DeviceSession;
  disabled: boolean;
  onSignOut(): void;
}

function DeviceRow({ session, disabled, onSignOut }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { current, platform, createdAt, lastUsedAt } = session;
  const name = t(`account.devices.kind.${KINDS.find((kind) => kind === platform) ?? 'other'}`);
  const used = current
    ? t('settings.thisDevice')
    : t('account.devices.lastUsed', { day: nearDayText(localDayOf(Date.parse(lastUsedAt))) });
  const since = t('account.devices.since', { day: dayText(localDayOf(Date.parse(createdAt)), 'date') });
  const label = t('settings.signOut.action');
  return (
    <Row
      icon={platform === 'web' ? Monitor : Smartphone}
      label={name}
      detail={`${used}\n${since}`}
      trailing={
        !current && (
          <Button
            small
            kind="danger"
            label={label}
            aria-label={`${label}, ${name}, ${used}`}
            disabled={disabled}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
