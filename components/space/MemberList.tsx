// A space's members and their roles.
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@core/space';
import type { HouseholdSpace } from '@core/sync';
import { Emblem, Row, RowGroup } from '@/components/ui';
import { colourOf } from '@/constants';
import { useAccount } from '@/contexts/AccountContext';
import { usePalette } from '@/contexts/ThemeContext';

const MemberRow = memo(function MemberRow({
  member,
  colour,
  managed,
}: {
  member: Member;
  colour: string;
  managed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { displayName: name, userId, role } = member;
  const label = userId === useAccount().userId ? t('space.you', { name }) : name;
  const open = (): void => router.navigate(`/space/${member.spaceId}/member/${userId}/edit`);
  return (
    <Row
      onPress={managed ? open : undefined}
      leading={<Emblem of={name} colour={colour} />}
      label={label}
      value={t(`space.role.${role}`)}
    />
  );
});

export function MemberList({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  const colour = colourOf(usePalette(), space);
  return (
    <RowGroup label={`${t(`space.type.${space.type}`)} · ${t('space.memberCount', { count: space.members.length })}`}>
      {space.members.map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          colour={colour}
          managed={space.role === 'owner' && member.role !== 'owner'}
        />
      ))}
    </RowGroup>
  );
}
