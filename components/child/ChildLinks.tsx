// The children of a family space: codes that wait, accounts that are linked, and the ways to become a guardian.
import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ChildLink } from '@core/child';
import { may } from '@core/roles';
import type { Member } from '@core/space';
import type { HouseholdSpace } from '@core/sync';
import { Button, Card, Hairline, PendingNote, Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useOffline } from '@/hooks/useHousehold';
import { useRemote } from '@/hooks/useRemote';
import { childLinksOf } from '@/lib/api/child-links';
import { ChildLinkRow } from './ChildLinkRow';

export function ChildLinks({ space }: { space: HouseholdSpace }): ReactNode {
  return space.type === 'family' && space.role !== 'child' && <FamilyLinks space={space} />;
}

/** The children here for whom this person has neither a link nor a code. */
function othersChildren({ members }: HouseholdSpace, links: readonly ChildLink[], userId: string): Member[] {
  const own = links.filter(({ guardianId, state }) => guardianId === userId && state !== 'expired');
  const isFor = (child: Member, link: ChildLink): boolean =>
    link.childUserId ? link.childUserId === child.userId : link.childName === child.displayName;
  return members.filter((member) => member.role === 'child' && !own.some((link) => isFor(member, link)));
}

function FamilyLinks({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const offline = useOffline();
  const links = useRemote(childLinksOf(space.id));
  const { data, error } = links;
  const owner = may(space.role, 'manage');
  const failed = !data && Boolean(error);
  const wards = data && may(space.role, 'becomeGuardian') ? othersChildren(space, data.items, userId) : [];
  if (!owner && wards.length === 0 && !data?.items.length && !(failed && !offline)) return null;

  return (
    <Card title={t('child.children.title')}>
      {!data && <PendingNote compact source={links} />}
      {data?.items.length === 0 && wards.length === 0 && <Txt variant="quiet">{t('child.children.empty')}</Txt>}
      {data?.items.map((link, index) => (
        <Fragment key={link.id}>
          {index > 0 && <Hairline />}
          <ChildLinkRow link={link} members={space.members} />
        </Fragment>
      ))}
      {wards.map((child) => (
        <Button
          key={child.userId}
          kind="secondary"
          icon={HeartHandshake}
          label={t('child.children.joinFor', { name: child.displayName })}
          disabled={offline}
          onPress={() => router.navigate(`/space/${space.id}/child/new?child=${child.userId}`)}
        />
      ))}
      {owner && (
        <Button
          kind="secondary"
          icon={Baby}
          label={t('child.children.register')}
          disabled={offline}
          onPress={() => router.navigate(`/space/${space.id}/child/new`)}
        />
      )}
    </Card>
  );
}
