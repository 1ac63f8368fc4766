// Register child or, given `child`, become a further guardian of that member.
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { may } from '@core/roles';
import { RegisterChildSheet } from '@/components/child/RegisterChildSheet';
import { useAccountState, useSpace } from '@/hooks/useHousehold';

export default function RegisterChildRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string; child?: string }>();
  const space = useSpace(params.id);
  const child = space?.members.find(({ userId, role }) => userId === params.child && role === 'child');
  const loaded = useAccountState((state) => state.loaded);
  if (space?.type === 'family' && may(space.role, child ? 'becomeGuardian' : 'manage'))
    return <RegisterChildSheet spaceId={space.id} name={child?.displayName} />;
  return loaded && <Redirect href="/spaces" />;
}
