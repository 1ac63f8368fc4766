// Register child.
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { may } from '@core/roles';
import { RegisterChildSheet } from '@/components/child/RegisterChildSheet';
import { useAccountState, useSpace } from '@/hooks/useHousehold';

export default function RegisterChildRoute(): ReactNode {
  const space = useSpace(useLocalSearchParams<{ id: string }>().id);
  const loaded = useAccountState((state) => state.loaded);
  if (space?.type === 'family' && may(space.role, 'manage')) return <RegisterChildSheet spaceId={space.id} />;
  return loaded && <Redirect href="/spaces" />;
}
