// The person's spaces by type, and the two ways of getting another.
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE_TYPES } from '@core/space';
import type { HouseholdSpace } from '@core/sync';
import { ChildrenElsewhere } from '@/components/child/ChildrenElsewhere';
import { Button, Emblem, EmptyNote, Row, RowGroup } from '@/components/ui';
import { colourOf, GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useHousehold, useIsChild, useOffline } from '@/hooks/useHousehold';
import { AwaitingSpaces } from './AwaitingSpaces';

const ICONS = { family: House, couple: Heart, friends: Users };

const SpaceRow = memo(function SpaceRow({ space }: { space: HouseholdSpace }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Emblem of={ICONS[space.type]} colour={colourOf(usePalette(), space)} />}
      label={space.name}
      detail={`${t('space.memberCount', { count: space.members.length })} · ${t(`space.role.${space.role}`)}`}
      onPress={() => router.navigate(`/space/${space.id}`)}
    />
  );
});

export function SpaceList(): ReactNode {
  const { t } = useTranslation();
  const { spaces } = useHousehold();
  const child = useIsChild();
  const offline = useOffline();
  return (
    <>
      {spaces.length === 0 && (
        <AwaitingSpaces>
          <EmptyNote
            icon={Users}
            title={t('space.empty.title')}
            message={t(child ? 'space.empty.child' : 'space.empty.message')}
          />
        </AwaitingSpaces>
      )}
      {SPACE_TYPES.map((type) => {
        const rows = spaces
          .filter((space) => space.type === type)
          .map((space) => <SpaceRow key={space.id} space={space} />);
        return (
          rows.length > 0 && (
            <RowGroup key={type} label={t(`space.type.${type}`)}>
              {rows}
            </RowGroup>
          )
        );
      })}
      <ChildrenElsewhere />
      {!child && (
        <View style={styles.ways}>
          <Button
            label={t('space.create')}
            disabled={offline}
            onPress={() => router.navigate('/space/new')}
            style={styles.way}
          />
          <Button
            kind="secondary"
            label={t('space.enterCode')}
            disabled={offline}
            onPress={() => router.navigate('/space/join')}
            style={styles.way}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm, marginTop: GAP.xs },
  way: { flexGrow: 1, flexShrink: 1 },
});
