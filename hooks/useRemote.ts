// Reads from the server that are kept in the cache: the last answer shows at once, and stays readable offline.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isApiError } from '@core/api-error';
import type { Page } from '@core/fields';
import { useAccount } from '@/contexts/AccountContext';
import type { Query } from '@/lib/api/types';
import { dropDocument, readDocument, writeDocument } from '@/lib/cache/documents';
import type { Account } from '@/lib/sync/types';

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

function isWithdrawn(error: unknown): boolean {
  return isApiError(error, 'not_found', 'not_allowed');
}

/** Keeps `answer` as the query's last answer. */
export async function keepAnswer<Data>(account: Account, { path, spaceId }: Query<Data>, answer: Data): Promise<void> {
  // One record, such as a post opened by a link, names its own space.
  const home = spaceId ?? (answer as { spaceId?: string }).spaceId;
  // An answer that arrives after its space was lost must not bring the space's data back.
  const held = !home || account.state.getState().household.spaces.some(({ id }) => id === home);
  if (held) await writeDocument(account.cache, path, answer, home);
}

async function fetchAndKeep<Data>(account: Account, query: Query<Data>): Promise<Data> {
  const { path } = query;
  try {
    const answer = await account.request<Data>('GET', path);
    await keepAnswer(account, query, answer);
    return answer;
  } catch (error) {
    if (isWithdrawn(error)) await dropDocument(account.cache, path);
    throw error;
  }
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

/** The same for a list that is paged by `before`. Its first page is kept. */
export function useRemotePages<Item>(query: Query<Page<Item>>): RemotePages<Item> {
  const { topic, path } = query;
  const account = useAccount();
  const kept = useKept<Page<Item>>(path);
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [topic, path],
    initialPageParam: null as number | null,
    getNextPageParam: (page: Page<Item>) => page.next,
    queryFn: ({ pageParam }): Promise<Page<Item>> =>
      pageParam === null
        ? fetchAndKeep(account, query)
        : account.request('GET', `${path}${path.includes('?') ? '&' : '?'}before=${pageParam}`),
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? kept?.items, [data, kept]);
  return {
    data: isWithdrawn(error) ? undefined : items,
    error,
    retry: () => void refetch(),
    loadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
