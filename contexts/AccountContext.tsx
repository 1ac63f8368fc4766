// Opens the signed-in account and keeps it and its notifications up to date. It draws nothing, so it can sit outside the lock.
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { localDayOf, shiftDay } from '@core/days';
import { daysQuery } from '@/lib/calendar/days-query';
import { followSystemZone } from '@/lib/device/zone';
import type { OpenAccount } from '@/lib/runtime/open-account';
import { CalendarViewProvider } from './CalendarViewContext';
import { useSession, useRuntime } from './RuntimeContext';
import { openQueries } from './queries';

interface Opening {
  account?: OpenAccount;
  queries?: QueryClient;
  error?: unknown;
  retry(): void;
}

const OpeningContext = createContext<Opening | null>(null);
const AccountContext = createContext<OpenAccount | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { accounts } = useRuntime();
  const token = useSession().record?.token;
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<Omit<Opening, 'retry'> & { token: string }>();

  useEffect(() => {
    if (!token) return;
    let wanted = true;
    let stop: (() => void) | undefined;
    accounts.current().then(
      async (account) => {
        if (!wanted || !account) return;
        const { queries, close } = openQueries(account);
        stop = close;
        // With Home's days read first, Home is drawn once, and does not queue for the cache behind the sync.
        const today = localDayOf(Date.now());
        await queries.prefetchQuery(daysQuery(account, today, shiftDay(today, 1)));
        if (wanted) setResult({ token, account, queries });
      },
      (error: unknown) => wanted && setResult({ token, error }),
    );
    return () => {
      wanted = false;
      stop?.();
    };
  }, [accounts, token, attempt]);

  const opening = useMemo(
    () => ({ ...(result?.token === token && result), retry: () => setAttempt((count) => count + 1) }),
    [result, token],
  );

  const { account } = opening;
  useEffect(() => account?.watch(), [account]);
  // With only the tabs open, no form holds anything typed.
  useEffect(() => account && followSystemZone(() => !router.canDismiss()), [account]);

  return <OpeningContext value={opening}>{children}</OpeningContext>;
}

/** The account while it opens: neither `account` nor `error` is set until it has opened or failed. */
export function useAccountOpening(): Opening {
  return useContext(OpeningContext)!;
}

/** Gives the screens an open account and its queries. */
export function AccountScope({ account, children }: { account: OpenAccount; children: ReactNode }): ReactNode {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={useAccountOpening().queries!}>
        <CalendarViewProvider>{children}</CalendarViewProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): OpenAccount {
  return useContext(AccountContext)!;
}
