// The children of a family space: codes that wait, accounts that are linked, and Register child for its owner.
import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { may } from '@core/roles';
import type { HouseholdSpace } from '@core/sync';
import { Button, Card, Hairline, PendingNote, Txt } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';
import { useRemote } from '@/hooks/useRemote';
import { childLinksOf } from '@/lib/api/child-links';
import { ChildLinkRow } from './ChildLinkRow';

export function ChildLinks({ space }: { space: HouseholdSpace }): ReactNode {
  return space.type === 'family' && space.role !== 'child' && <FamilyLinks space={space} />;
}

function FamilyLinks({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const links = useRemote(childLinksOf(space.id));
  const { data, error } = links;
  const owner = may(space.role, 'manage');
  const failed = !data && Boolean(error);
  // Another adult is a guardian here only if they once owned the space.
  if (!owner && !data?.items.length && !(failed && !offline)) return null;

  return (
    <Card title={t('child.children.title')}>
      {!data && <PendingNote compact source={links} />}
      {data?.items.length === 0 && <Txt variant="quiet">{t('child.children.empty')}</Txt>}
      {data?.items.map((link, index) => (
        <Fragment key={link.id}>
          {index > 0 && <Hairline />}
          <ChildLinkRow link={link} space={space} />
        </Fragment>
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
