// A guardian's links through a space that they have lost. Only they can end one, so it stays within their reach.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingNote, RowGroup } from '@/components/ui';
import { useHousehold } from '@/hooks/useHousehold';
import { useRemote } from '@/hooks/useRemote';
import { OWN_CHILD_LINKS } from '@/lib/api/child-links';
import { ChildLinkRow } from './ChildLinkRow';

export function ChildrenElsewhere(): ReactNode {
  const { spaces, childSpaceIds = [] } = useHousehold();
  const lostIds = childSpaceIds.filter((spaceId) => !spaces.some(({ id }) => id === spaceId));
  return lostIds.length > 0 && <LinksThrough spaceIds={lostIds} />;
}

function LinksThrough({ spaceIds }: { spaceIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const links = useRemote(OWN_CHILD_LINKS);
  return (
    <RowGroup label={t('child.elsewhere.title')} hint={t('child.elsewhere.hint')}>
      {!links.data && <PendingNote compact source={links} />}
      {links.data?.items
        .filter(({ spaceId }) => spaceIds.includes(spaceId))
        .map((link) => (
          <ChildLinkRow key={link.id} link={link} members={[]} />
        ))}
    </RowGroup>
  );
}
