// The ledger for the screens: read from the cache at once, and fetched behind that only if it has changed.
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Category, MonthTotals, RecurringItem } from '@core/ledger';
import { totalsOf } from '@core/ledger-rules';
import { useAccount } from '@/contexts/AccountContext';
import {
  CATEGORIES,
  findOrFetchEntry,
  reconcileList,
  monthList,
  readList,
  RECURRING,
  type LedgerList,
} from '@/lib/ledger/lists';
import { entriesOfMonth, type LocalEntry } from '@/lib/ledger/stored-entries';
import type { Account } from '@/lib/sync/types';
import { useAccountState, useOffline } from './useHousehold';
import { useLocalDay } from './useNow';
import type { Remote } from './useRemote';

function useReconciled<Item, Data>(list: LedgerList<Item>, read: (account: Account) => Promise<Data>): Remote<Data> {
  const account = useAccount();
  const period = list.period(useLocalDay());
  const firstSyncFailure = useAccountState(({ loaded, failure }) => (loaded ? null : failure));
  const cached = useQuery({ queryKey: ['ledger', list.key], queryFn: () => read(account) });
  const fetched = useQuery({
    queryKey: ['ledger', list.key, period],
    queryFn: () => reconcileList(account, list).then(() => null),
  });
  return {
    data: cached.data,
    error: cached.error ?? fetched.error ?? firstSyncFailure,
    retry: () => void Promise.all([cached.refetch(), fetched.refetch(), account.sync()]),
  };
}

function useItems<Item>(list: LedgerList<Item>): Remote<Item[]> {
  const source = useReconciled(list, ({ cache }) => readList(cache, list));
  return { ...source, data: source.data?.items };
}

export function useCategories(): Remote<Category[]> {
  return useItems(CATEGORIES);
}

export function useCategoryNames(): (id: string) => string {
  const { data } = useCategories();
  return useMemo(() => {
    const names = new Map(data?.map(({ id, name }) => [id, name]));
    return (id) => names.get(id) ?? '…';
  }, [data]);
}

export function useRecurringItems(): Remote<RecurringItem[]> {
  const { data, ...source } = useItems(RECURRING);
  // A list that version 0.2.0 cached has no memos.
  return { ...source, data: useMemo(() => data?.map((item) => ({ ...item, memo: item.memo ?? '' })), [data]) };
}

export interface LedgerMonth {
  entries: LocalEntry[];
  totals: MonthTotals;
  /** False when the month could not be fetched, and these are only the entries that were written on this device. */
  whole: boolean;
}

export function useLedgerMonth(month: string): Remote<LedgerMonth> {
  const list = monthList(month);
  const offline = useOffline();
  const source = useReconciled(list, async ({ cache }): Promise<LedgerMonth> => {
    const whole = (await readList(cache, list)) !== null;
    const entries = await entriesOfMonth(cache, month);
    return { entries, totals: totalsOf(entries), whole };
  });
  const { data, error } = source;
  const showable = data?.whole || (data?.entries.length && (offline || error));
  return { ...source, data: showable ? data : undefined };
}

/** `data` is null when the entry is gone. */
export function useEntry(id: string): Remote<LocalEntry | null> {
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['ledger', 'entry', id],
    queryFn: () => findOrFetchEntry(account, id),
  });
  return { data, error, retry: () => void refetch() };
}
