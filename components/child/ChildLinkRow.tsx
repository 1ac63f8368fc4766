// One child link: how it stands, its code while that works, and the ways to correct and end it.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { isWaiting, type ChildLink } from '@core/child';
import type { Member } from '@core/space';
import { Button, IconButton, Row } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirmed } from '@/hooks/useConfirmed';
import { useMinute } from '@/hooks/useNow';
import { revokeChildLink } from '@/lib/api/child-links';
import { LinkCode } from './LinkCode';

interface ChildLinkRowProps {
  link: ChildLink;
  /** The members of its space; none for a guardian who is no longer there. */
  members: readonly Member[];
}

export const ChildLinkRow = memo(function ChildLinkRow({ link, members }: ChildLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [now, own] = [useMinute(), link.guardianId === account.userId];
  const name = link.childName;
  const linked = link.state === 'linked';
  const waiting = isWaiting(link, now);
  const ending = linked ? 'unlink' : waiting ? 'cancel' : 'remove';
  const guardian = members.find(({ userId }) => userId === link.guardianId)?.displayName ?? t('common.formerMember');
  const outside = members.length > 0 && !members.some(({ userId }) => userId === link.childUserId);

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

  const guarded = own
    ? t(outside ? 'child.children.outside' : 'child.children.yours')
    : t('child.children.theirs', { guardian });
  const buttons = (own || !linked) && (
    <View style={styles.buttons}>
      {linked && (
        <IconButton
          icon={Pencil}
          label={`${t('common.edit')}, ${name}`}
          disabled={ender.disabled}
          onPress={() => router.navigate(`/child/${link.id}/edit`)}
        />
      )}
      <Button small kind="danger" label={action} aria-label={`${action}, ${name}`} {...ender} />
    </View>
  );
  return (
    <>
      <Row
        label={name}
        detail={linked ? guarded : t(waiting ? 'child.children.waiting' : 'child.children.expired')}
        trailing={buttons}
      />
      {waiting && <LinkCode link={link} />}
    </>
  );
});

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', alignItems: 'center' } });
