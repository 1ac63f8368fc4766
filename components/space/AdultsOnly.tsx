// Sends a child who follows a link to an adults' screen back to their spaces. The server refuses them too.
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsChild } from '@/hooks/useHousehold';

export function AdultsOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsChild() ? <Redirect href="/spaces" /> : children;
}
