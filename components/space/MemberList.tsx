// A space's members and their roles.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@core/space';
import type { HouseholdSpace } from '@core/sync';
import { Emblem, Row, RowGroup } from '@/components/ui';
import { colourOf } from '@/constants';
import { useAccount } from '@/contexts/AccountContext';
import { usePalette } from '@/contexts/ThemeContext';

const MemberRow = memo(function MemberRow({ member, colour }: { member: Member; colour: string }): ReactNode {
  const { t } = useTranslation();
  const { displayName: name, userId, role } = member;
  const label = userId === useAccount().userId ? t('space.you', { name }) : name;
  return <Row leading={<Emblem of={name} colour={colour} />} label={label} value={t(`space.role.${role}`)} />;
});

export function MemberList({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const colour = colourOf(usePalette(), space);
  return (
    <RowGroup label={`${t(`space.type.${space.type}`)} · ${t('space.memberCount', { count: space.members.length })}`}>
      {space.members.map((member) => (
        <MemberRow key={member.userId} member={member} colour={colour} />
      ))}
    </RowGroup>
  );
}
