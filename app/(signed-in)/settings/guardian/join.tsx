// Settings → Add a guardian, for a child.
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { AddGuardianSheet } from '@/components/child/AddGuardianSheet';
import { useIsChild } from '@/hooks/useHousehold';

export default function AddGuardianRoute(): ReactNode {
  return useIsChild() ? <AddGuardianSheet /> : <Redirect href="/settings" />;
}
