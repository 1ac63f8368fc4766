// Reads from the server that are kept in the cache: the last answer shows at once, and stays readable offline.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { Page } from '@core/fields';
import { useAccount } from '@/contexts/AccountContext';
import type { Query } from '@/lib/api/types';
import { readDocument } from '@/lib/cache/documents';
import { fetchAndKeep, isWithdrawn } from '@/lib/sync/answers';

export interface Remote<Data> {
  /** Undefined while loading, and when it failed with nothing kept. */
  data: Data | undefined;
  error: unknown;
  retry(): void;
}

export interface RemotePages<Item> extends Remote<Item[]> {
  loadingMore: boolean;
  loadMore(): void;
}

function useKept<Data>(path: string): Data | undefined {
  const { cache } = useAccount();
  const kept = useQuery({ queryKey: ['kept', path], queryFn: () => readDocument<Data>(cache, path), gcTime: 0 });
  return kept.data ?? undefined;
}

export function useRemote<Data>(query: Query<Data>): Remote<Data> {
  const { topic, path } = query;
  const account = useAccount();
  const kept = useKept<Data>(path);
  const { data, error, refetch } = useQuery({
    queryKey: [topic, path],
    queryFn: () => fetchAndKeep(account, query),
  });
  return { data: isWithdrawn(error) ? undefined : (data ?? kept), error, retry: () => void refetch() };
}

/** The same for a list that is paged by `before`. Its first page is kept, unless each sync keeps it as `syncedAs`. */
export function useRemotePages<Item>(query: Query<Page<Item>>, syncedAs?: string): RemotePages<Item> {
  const { topic, path } = query;
  const account = useAccount();
  const kept = useKept<Page<Item>>(syncedAs ?? path);
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [topic, path],
    initialPageParam: null as number | null,
    getNextPageParam: (page: Page<Item>) => page.next,
    queryFn: ({ pageParam }): Promise<Page<Item>> => {
      if (pageParam !== null)
        return account.request('GET', `${path}${path.includes('?') ? '&' : '?'}before=${pageParam}`);
      return syncedAs ? account.request('GET', path) : fetchAndKeep(account, query);
    },
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? kept?.items, [data, kept]);

  // A list says only once that its end was reached, and that may be on the kept page or during a fetch that is cancelled.
  const [endReachedAt, setEndReachedAt] = useState(0);
  const owed = hasNextPage && !isFetching && !error && endReachedAt >= (items?.length ?? 0);
  useEffect(() => void (owed && fetchNextPage()), [owed, fetchNextPage]);

  return {
    data: isWithdrawn(error) ? undefined : items,
    error,
    retry: () => void refetch(),
    loadingMore: isFetchingNextPage,
    loadMore: () => setEndReachedAt(items?.length ?? 0),
  };
}
