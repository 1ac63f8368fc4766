// The signed-in person, their spaces, and how the device stands with the server.
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Household, HouseholdSpace } from '@core/sync';
import { useAccount } from '@/contexts/AccountContext';
import { listUnsent, type Unsent } from '@/lib/cache/outbox';
import type { AccountState } from '@/lib/sync/types';

export function useAccountState<Part>(select: (state: AccountState) => Part): Part {
  return useStore(useAccount().state, select);
}

export function useHousehold(): Household {
  return useAccountState(({ household }) => household);
}

/** Undefined for Personal, and for a space that the person is not, or no longer, in. */
export function useSpace(spaceId: string | null | undefined): HouseholdSpace | undefined {
  return useAccountState(({ household }) => household.spaces.find(({ id }) => id === spaceId));
}

export function useIsChild(): boolean {
  return useAccountState(({ household }) => household.user.kind === 'child');
}

export function useOffline(): boolean {
  return useAccountState(({ offline }) => offline);
}

/** What this device has made that the server has not confirmed. */
export function useUnsent(): Unsent[] {
  const { cache } = useAccount();
  const { data = [] } = useQuery({ queryKey: ['outbox'], queryFn: () => listUnsent(cache) });
  return data.filter(({ removed }) => !removed);
}
