// One child link: how it stands, its code while that works, and the way to end it.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChildLink } from '@core/child';
import type { HouseholdSpace } from '@core/sync';
import { Button, Row } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirmed } from '@/hooks/useConfirmed';
import { useMinute } from '@/hooks/useNow';
import { revokeChildLink } from '@/lib/api/child-links';
import { LinkCode } from './LinkCode';

interface ChildLinkRowProps {
  link: ChildLink;
  space: HouseholdSpace;
}

export const ChildLinkRow = memo(function ChildLinkRow({ link, space }: ChildLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [now, own] = [useMinute(), link.guardianId === useAccount().userId];
  const name = link.childName;
  const linked = link.state === 'linked';
  const waiting = link.state === 'pending' && Date.parse(link.expiresAt) > now;
  const ending = linked ? 'unlink' : waiting ? 'cancel' : 'remove';
  const guardian = space.members.find(({ userId }) => userId === link.guardianId)?.displayName;

  const action = t(`child.children.${ending}.action`);
  const question =
    ending === 'remove'
      ? undefined
      : {
          title: t(`child.children.${ending}.title`, { name }),
          message: t(`child.children.${ending}.message`),
          confirmLabel: action,
          cancelLabel: t('child.children.keep'),
        };
  const ender = useConfirmed(question, () => revokeChildLink(account, link.id));

  const guarded = own ? t('child.children.yours') : t('child.children.theirs', { guardian });
  const end = (own || !linked) && (
    <Button small kind="danger" label={action} aria-label={`${action}, ${name}`} {...ender} />
  );
  return (
    <>
      <Row
        label={name}
        detail={linked ? guarded : t(waiting ? 'child.children.waiting' : 'child.children.expired')}
        trailing={end}
      />
      {waiting && <LinkCode link={link} />}
    </>
  );
});
