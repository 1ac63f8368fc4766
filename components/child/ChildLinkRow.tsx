// One child link: how it stands, its code while that works, and the way to end it.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChildLink } from '@core/child';
import type { HouseholdSpace } from '@core/sync';
import { Button, Row } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/useAction';
import { useChildLinkWrites } from '@/hooks/useChildLinks';
import { useOffline } from '@/hooks/useHousehold';
import { useMinute } from '@/hooks/useNow';
import { LinkCode } from './LinkCode';

interface ChildLinkRowProps {
  link: ChildLink;
  space: HouseholdSpace;
}

export const ChildLinkRow = memo(function ChildLinkRow({ link, space }: ChildLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { revoke } = useChildLinkWrites();
  const [now, offline, own] = [useMinute(), useOffline(), link.guardianId === useAccount().userId];
  const name = link.childName;
  const linked = link.state === 'linked';
  const waiting = link.state === 'pending' && Date.parse(link.expiresAt) > now;
  const ending = linked ? 'unlink' : waiting ? 'cancel' : 'remove';
  const guardian = space.members.find(({ userId }) => userId === link.guardianId)?.displayName;

  const { run, busy } = useAction(async () => {
    const sure =
      ending === 'remove' ||
      (await confirm({
        title: t(`account.children.${ending}.title`, { name }),
        message: t(`account.children.${ending}.message`),
        confirmLabel: t(`account.children.${ending}.action`),
        cancelLabel: t('account.children.keep'),
        destructive: true,
      }));
    if (sure) await revoke(link.id);
  });

  const guarded = own ? t('account.children.yours') : t('account.children.theirs', { guardian });
  const action = t(`account.children.${ending}.action`);
  const end = (own || !linked) && (
    <Button
      small
      kind="danger"
      label={action}
      aria-label={`${action}, ${name}`}
      busy={busy}
      disabled={offline}
      onPress={run}
    />
  );
  return (
    <>
      <Row
        label={name}
        detail={linked ? guarded : t(waiting ? 'account.children.waiting' : 'account.children.expired')}
        trailing={end}
      />
      {waiting && <LinkCode link={link} />}
    </>
  );
});
