// Reads from the server that are kept in the cache: the last answer shows at once, and stays readable offline.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@core/fields';
import { isApiError } from '@core/api-error';
import type { Topic } from '@core/sync';
import { useAccount } from '@/contexts/AccountContext';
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

/** Keeps `answer` as the last answer to `GET path`. */
export async function keepAnswer(account: Account, path: string, answer: unknown, spaceId?: string): Promise<void> {
  // One record, such as a post opened by a link, names its own space.
  const home = spaceId ?? (answer as { spaceId?: string }).spaceId;
  // An answer that arrives after its space was lost must not bring the space's data back.
  const held = !home || account.state.getState().household.spaces.some(({ id }) => id === home);
  if (held) await writeDocument(account.cache, path, answer, home);
}

async function fetchAndKeep<Data>(account: Account, path: string, spaceId?: string): Promise<Data> {
  try {
    const answer = await account.request<Data>('GET', path);
    await keepAnswer(account, path, answer, spaceId);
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

/** `GET path`, read again when `topic` changes. Name the space that the data belongs to, so that it leaves with it. */
export function useRemote<Data>(topic: Topic, path: string, spaceId?: string): Remote<Data> {
  const account = useAccount();
  const kept = useKept<Data>(path);
  const { data, error, refetch } = useQuery({
    queryKey: [topic, path],
    queryFn: () => fetchAndKeep<Data>(account, path, spaceId),
  });
  return { data: isWithdrawn(error) ? undefined : (data ?? kept), error, retry: () => void refetch() };
}

/** The same for a list that is paged by `before`. Its first page is kept. */
export function useRemotePages<Item>(topic: Topic, path: string, spaceId?: string): RemotePages<Item> {
  const account = useAccount();
  const kept = useKept<Page<Item>>(path);
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: [topic, path],
    initialPageParam: null as number | null,
    getNextPageParam: (page: Page<Item>) => page.next,
    queryFn: ({ pageParam }): Promise<Page<Item>> =>
      pageParam === null
        ? fetchAndKeep(account, path, spaceId)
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
