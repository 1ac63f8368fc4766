// Stands where spaces are missing. Only a device that is in sync with the server may say that there are none.
import type { ReactNode } from 'react';
import { ErrorNote, LoadingNote } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAccountState } from '@/hooks/useHousehold';

export function AwaitingSpaces({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const loaded = useAccountState((state) => state.loaded);
  const failure = useAccountState((state) => state.failure);
  if (failure) return <ErrorNote error={failure} onRetry={() => void account.sync()} />;
  return loaded ? children : <LoadingNote />;
}
