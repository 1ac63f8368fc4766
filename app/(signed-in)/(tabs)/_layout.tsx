// The tabs, under their floating pill.
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabPill } from '@/components/navigation/TabPill';
import { withScreenBoundary } from '@/components/shell/ScreenBoundary';
import { Inert } from '@/components/ui';

export default function PillTabs(): ReactNode {
  return (
    <Inert when={!useIsFocused()}>
      <Tabs
        screenLayout={withScreenBoundary}
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => <TabPill {...bar} />}
      />
    </Inert>
  );
}
