// The tabs, under their floating pill.
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabPill } from '@/components/navigation/TabPill';

export default function PillTabs(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabPill {...bar} />} />;
}
