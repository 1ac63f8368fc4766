// The owner makes an invite with a role, and shares or revokes those that are still open.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { memberLimitOf, type Invite } from '@core/space';
import type { HouseholdSpace } from '@core/sync';
import { Button, Card, ErrorNote, Field, Txt } from '@/components/ui';
import { GAP } from '@/constants';
import { useAccount } from '@/contexts/AccountContext';
import { useAction } from '@/hooks/useAction';
import { useConfirmed } from '@/hooks/useConfirmed';
import { useOffline } from '@/hooks/useHousehold';
import { useMinute } from '@/hooks/useNow';
import { useRemote } from '@/hooks/useRemote';
import { createInvite, openInvitesOf, revokeInvite } from '@/lib/api/invites';
import { momentText } from '@/lib/i18n/format';
import { CodeDisplay } from './CodeDisplay';
import { RoleField } from './RoleField';

export function InviteCard({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const offline = useOffline();
  const now = useMinute();
  const [role, setRole] = useState<Invite['role']>('editor');
  const [madeId, setMadeId] = useState<string>();
  const create = useAction(async () => setMadeId((await createInvite(account, { spaceId: space.id, role })).id));
  const { data, error, retry } = useRemote(openInvitesOf(space.id));
  // Oldest first and above the form, so that a new code appears where the person is looking.
  const open = data?.items.filter(({ expiresAt }) => Date.parse(expiresAt) > now).reverse();
  // An invite that is left over would work again once a seat is free, so it stays in sight to be revoked.
  const full = space.members.length >= memberLimitOf(space.type);
  if (full && !open?.length) return null;

  return (
    <Card title={t('space.invite.title')} style={styles.card}>
      {open && open.length > 0 && (
        <Field label={t('space.invite.open')}>
          {open.map((invite) => (
            <OpenInvite key={invite.id} invite={invite} name={space.name} fresh={invite.id === madeId} />
          ))}
        </Field>
      )}
      {full ? (
        <Txt variant="quiet">{t('space.invite.full')}</Txt>
      ) : (
        <>
          <RoleField label={t('space.invite.role')} value={role} onChange={setRole} />
          <Button label={t('space.invite.create')} busy={create.busy} disabled={offline} onPress={create.run} />
        </>
      )}
      {Boolean(error) && !offline && <ErrorNote compact error={error} onRetry={retry} />}
    </Card>
  );
}

function OpenInvite({ invite, name, fresh }: { invite: Invite; name: string; fresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, code, role, expiresAt } = invite;
  const account = useAccount();
  const until = momentText(expiresAt);
  const label = t('space.invite.revoke');
  const revoke = useConfirmed(
    {
      title: t('space.invite.revokeTitle'),
      message: t('space.invite.revokeMessage', { code }),
      confirmLabel: label,
      cancelLabel: t('space.invite.keep'),
    },
    () => revokeInvite(account, id),
  );
  return (
    <CodeDisplay
      code={code}
      fresh={fresh}
      label={t('space.join.code')}
      note={t('space.invite.terms', { role: t(`space.role.${role}`), until })}
      shareText={t('space.invite.message', { name, code, until })}
      withdraw={{ label, ...revoke }}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: GAP.md } });
