// Opens the signed-in account and keeps it and its notifications up to date. It draws nothing, so it can sit outside the lock.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { followSystemZone } from '@/lib/device/zone';
import type { OpenAccount } from '@/lib/runtime/open-account';
import { CalendarViewProvider } from './CalendarViewContext';
import { useSession, useRuntime } from './RuntimeContext';

interface Opening {
  account?: OpenAccount;
  error?: unknown;
  retry(): void;
}

const OpeningContext = createContext<Opening | null>(null);
const AccountContext = createContext<OpenAccount | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { accounts } = useRuntime();
  const token = useSession().record?.token;
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ token: string; account?: OpenAccount; error?: unknown }>();

  useEffect(() => {
    if (!token) return;
    let wanted = true;
    let stops: (() => void)[] = [];
    accounts.current().then(
      (account) => {
        if (!wanted || !account) return;
        // With only the tabs open, no form holds anything typed.
        stops = [account.watch(), followSystemZone(() => !router.canDismiss())];
        setResult({ token, account });
      },
      (error: unknown) => wanted && setResult({ token, error }),
    );
    return () => {
      wanted = false;
      stops.forEach((stop) => stop());
    };
  }, [accounts, token, attempt]);

  const opening = useMemo(
    () => ({ ...(result?.token === token && result), retry: () => setAttempt((count) => count + 1) }),
    [result, token],
  );
  return <OpeningContext value={opening}>{children}</OpeningContext>;
}

/** The account while it opens: neither `account` nor `error` is set until it has opened or failed. */
export function useAccountOpening(): Opening {
  return useContext(OpeningContext)!;
}

/** Gives the screens an open account, and queries that are read again when their subject (the key's first part) changes. */
export function AccountScope({ account, children }: { account: OpenAccount; children: ReactNode }): ReactNode {
  const [queries] = useState(() => {
    const options = { networkMode: 'always', retry: false } as const;
    return new QueryClient({ defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options } });
  });

  useEffect(() => {
    const stops = [
      account.onChange((subject) => {
        const queryKey = [subject];
        // What is off screen is forgotten, so a screen never opens on data that is known to be old.
        queries.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
        // Invalidating alone would let a first read that began before the change stand.
        void queries.cancelQueries({ queryKey }).then(() => queries.invalidateQueries({ queryKey }));
      }),
      account.state.subscribe(({ offline }, before) => {
        if (offline || !before.offline) return;
        void queries.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      queries.clear();
    };
  }, [account, queries]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>
        <CalendarViewProvider>{children}</CalendarViewProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): OpenAccount {
  return useContext(AccountContext)!;
}
