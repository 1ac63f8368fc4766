// The owner makes an invite: choose its role, then share its code.
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inviteInput, type Invite, type Space } from '@core/space';
import { Button, Card, ChipGroup, Field, Txt, useSpokenOnIos } from '@/components/ui';
import { CORNER, GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useNotice } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useHousehold';
import { useSpaceWrites } from '@/hooks/useSpaceWrites';
import { shareText } from '@/lib/device/share';
import { momentText } from '@/lib/format';

export function InviteCard({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const writes = useSpaceWrites();
  const offline = useOffline();
  const [role, setRole] = useState<Invite['role']>('editor');
  const [invite, setInvite] = useState<Invite | null>(null);
  const create = useAction(async () => setInvite(await writes.invite({ spaceId: space.id, role })));

  return (
    <Card title={t('space.invite.title')} style={styles.card}>
      {invite ? (
        <>
          <InviteCode invite={invite} name={space.name} />
          <Button small kind="quiet" label={t('space.invite.another')} onPress={() => setInvite(null)} />
        </>
      ) : (
        <>
          <Field label={t('space.invite.role')} hint={t(`space.invite.about.${role}`)}>
            <ChipGroup
              label={t('space.invite.role')}
              options={inviteInput.shape.role.options.map((value) => ({ value, label: t(`space.role.${value}`) }))}
              value={role}
              onChange={setRole}
            />
          </Field>
          <Button label={t('space.invite.create')} busy={create.busy} disabled={offline} onPress={create.run} />
        </>
      )}
    </Card>
  );
}

function InviteCode({ invite: { code, role, expiresAt }, name }: { invite: Invite; name: string }): ReactNode {
  const { t } = useTranslation();
  const notify = useNotice();
  const until = momentText(expiresAt);
  const spelt = t('space.invite.code', { code: [...code].join(' ') });
  useSpokenOnIos(spelt);
  const share = (): Promise<unknown> =>
    shareText(t('space.invite.message', { name, code, until })).then(
      (outcome) => outcome === 'copied' && notify(t('space.invite.copied')),
      () => notify(t('space.invite.shareFailed'), { retry: share }),
    );
  return (
    <>
      <View style={[styles.ticket, { backgroundColor: usePalette().well }]}>
        <Txt variant="code" tone="wood" role="heading" aria-level={3} aria-label={spelt} selectable centred>
          {code}
        </Txt>
        <Txt variant="quiet" centred>
          {t('space.invite.terms', { role: t(`space.role.${role}`), until })}
        </Txt>
      </View>
      <Button icon={Share} label={t('space.invite.share')} onPress={share} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  ticket: { gap: GAP.xs, padding: GAP.lg, borderRadius: CORNER.md },
});
