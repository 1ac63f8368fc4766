// The owner makes an invite with a role, and shares or revokes those that are still open.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inviteInput, type Invite, type Space } from '@core/space';
import { Button, Card, ChipGroup, ErrorNote, Field } from '@/components/ui';
import { GAP } from '@/constants';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { useMinute } from '@/hooks/useNow';
import { useRemote } from '@/hooks/useRemote';
import { useSpaceWrites } from '@/hooks/useSpaceWrites';
import { momentText } from '@/lib/format';
import { CodeDisplay } from './CodeDisplay';

export function InviteCard({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const writes = useSpaceWrites();
  const offline = useOffline();
  const now = useMinute();
  const [role, setRole] = useState<Invite['role']>('editor');
  const [madeId, setMadeId] = useState<string>();
  const create = useAction(async () => setMadeId((await writes.invite({ spaceId: space.id, role })).id));
  const { data, error, retry } = useRemote<{ items: Invite[] }>('household', `/invites?spaceId=${space.id}`, space.id);
  const open = data?.items.filter(({ expiresAt }) => Date.parse(expiresAt) > now);

  return (
    <Card title={t('space.invite.title')} style={styles.card}>
      <Field label={t('space.invite.role')} hint={t(`space.about.${role}`)}>
        <ChipGroup
          label={t('space.invite.role')}
          options={inviteInput.shape.role.options.map((value) => ({ value, label: t(`space.role.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      </Field>
      <Button label={t('space.invite.create')} busy={create.busy} disabled={offline} onPress={create.run} />
      {open && open.length > 0 && (
        <Field label={t('space.invite.open')}>
          {open.map((invite) => (
            <OpenInvite key={invite.id} invite={invite} name={space.name} fresh={invite.id === madeId} />
          ))}
        </Field>
      )}
      {Boolean(error) && !offline && <ErrorNote compact error={error} onRetry={retry} />}
    </Card>
  );
}

function OpenInvite({ invite, name, fresh }: { invite: Invite; name: string; fresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const { id, code, role, expiresAt } = invite;
  const confirm = useConfirm();
  const writes = useSpaceWrites();
  const disabled = useOffline();
  const { run, busy } = useAction(() => writes.revoke(id));
  const until = momentText(expiresAt);
  const label = t('space.invite.revoke');

  async function ask(): Promise<void> {
    const question = { title: t('space.invite.revokeTitle'), message: t('space.invite.revokeMessage', { code }) };
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) run();
  }

  return (
    <CodeDisplay
      code={code}
      fresh={fresh}
      note={t('space.invite.terms', { role: t(`space.role.${role}`), until })}
      shareText={t('space.invite.message', { name, code, until })}
      withdraw={{ label, busy, disabled, onPress: ask }}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: GAP.md } });
