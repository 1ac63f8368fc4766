// The floating pill: the tabs, and a + that adds what fits the open one.
import { router, type Href } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColourDot, Glyph, IconButton, Tappable, Txt, usePillClearance, type IconShape } from '@/components/ui';
import { CORNER, GAP, SIZE } from '@/constants';
import { useCalendarViewStore } from '@/contexts/CalendarViewContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useAccountState, useIsChild } from '@/hooks/useHousehold';
import { newSchedulePath } from '@/lib/calendar/filter';

const TABS = [
  { route: 'index', name: 'home', icon: House, adds: 'schedule' },
  { route: 'calendar', name: 'calendar', icon: CalendarDays, adds: 'schedule' },
  { route: 'spaces', name: 'spaces', icon: Users, adds: 'space' },
  { route: 'ledger', name: 'ledger', icon: Wallet, adds: 'entry' },
  { route: 'inbox', name: 'inbox', icon: Inbox, adds: 'schedule' },
] as const;

const EDITORS = { schedule: '/schedule/new', space: '/space/new', entry: '/ledger/entry/new' } as const;

type TabNavigation = BottomTabBarProps['navigation'];

function paramsOf(navigation: TabNavigation, route: string): object | undefined {
  return navigation.getState().routes.find(({ name }) => name === route)?.params;
}

export function TabPill({ state, navigation }: BottomTabBarProps): ReactNode {
  return <Pill open={state.routes[state.index]!.name} navigation={navigation} />;
}

// The navigator draws its bar again several times for each change of screen, most of which change nothing in it.
const Pill = memo(function Pill({ open, navigation }: { open: string; navigation: TabNavigation }): ReactNode {
  const { t } = useTranslation();
  const { card, line, accent, floatShadow } = usePalette();
  const child = useIsChild();
  const unread = useAccountState((account) => account.unread);
  const calendar = useCalendarViewStore();
  const bottom = usePillClearance() - SIZE.tabPill;

  const adds = (!child && TABS.find(({ route }) => route === open)?.adds) || 'schedule';

  // Only the Calendar shows a space, so only there does a new schedule start out shared.
  function editor(): Href {
    const { day, filter } = calendar.getState();
    if (open === 'calendar') return newSchedulePath(day, filter);
    const { month }: { month?: string } = paramsOf(navigation, open) ?? {};
    return { pathname: EDITORS[adds], params: adds === 'entry' && month ? { month } : {} };
  }

  return (
    <View style={[styles.dock, { bottom }]}>
      <View style={[styles.pill, { backgroundColor: card, borderColor: line, boxShadow: floatShadow }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ route, name, icon }) => {
            if (child && name === 'ledger') return null;
            return (
              <TabCell
                key={route}
                icon={icon}
                label={t(`common.tabs.${name}`)}
                chosen={route === open}
                dot={name === 'inbox' && unread}
                route={route}
                navigation={navigation}
              />
            );
          })}
        </View>
        <IconButton
          guarded
          icon={Plus}
          tone="onFill"
          label={t(`common.add.${adds}`)}
          onPress={() => router.navigate(editor())}
          style={[styles.add, { backgroundColor: accent }]}
        />
      </View>
    </View>
  );
});

interface TabCellProps {
  icon: IconShape;
  label: string;
  chosen: boolean;
  dot: boolean;
  route: string;
  navigation: TabNavigation;
}

const TabCell = memo(function TabCell({ icon, label, chosen, dot, route, navigation }: TabCellProps): ReactNode {
  const { t } = useTranslation();
  const { well, accent } = usePalette();
  const tone = chosen ? 'accent' : 'quiet';
  return (
    <Tappable
      role="tab"
      aria-selected={chosen}
      aria-label={dot ? t('common.tabs.unread') : label}
      onPress={() => navigation.navigate(route, paramsOf(navigation, route))}
      style={[styles.cell, chosen && { backgroundColor: well }]}
    >
      <View>
        <Glyph icon={icon} tone={tone} />
        {dot && (
          <View style={styles.dot}>
            <ColourDot colour={accent} size={SIZE.badge} />
          </View>
        )}
      </View>
      <Txt variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: GAP.md, right: GAP.md, alignItems: 'center', pointerEvents: 'box-none' },
  pill: {
    width: '100%',
    maxWidth: SIZE.dialog,
    height: SIZE.tabPill,
    flexDirection: 'row',
    alignItems: 'center',
    padding: GAP.xs,
    borderRadius: CORNER.round,
    borderWidth: SIZE.border,
  },
  tabs: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  // Handwriting leans past its own box, which would clip the last letter.
  label: { paddingHorizontal: GAP.hair },
  dot: { position: 'absolute', top: -GAP.hair, right: -GAP.sm },
  add: { width: SIZE.touch + GAP.xs, height: SIZE.touch + GAP.xs, marginLeft: GAP.hair },
});
