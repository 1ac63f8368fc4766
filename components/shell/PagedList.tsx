// A list that the server gives a page at a time, with its loading, failed and empty states.
import type { ReactElement, ReactNode } from 'react';
import { ErrorNote, LoadingNote, PageList } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';
import type { RemotePages } from '@/hooks/useRemote';

interface PagedListProps<Item> {
  pages: RemotePages<Item>;
  draw(item: Item): ReactElement;
  head?: ReactElement;
  empty?: ReactElement;
}

export function PagedList<Item extends { id: string }>({ pages, draw, head, empty }: PagedListProps<Item>): ReactNode {
  const { data, error, retry, loadingMore, loadMore } = pages;
  // Offline, the banner already says why what is shown may be old.
  const explained = useOffline() && data;
  const failed = Boolean(error) && !explained;
  const loading = loadingMore || !data ? <LoadingNote /> : null;
  return (
    <PageList
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => draw(item)}
      onEndReached={loadMore}
      ListHeaderComponent={head}
      ListEmptyComponent={data && !failed ? empty : null}
      ListFooterComponent={failed ? <ErrorNote compact={Boolean(data)} error={error} onRetry={retry} /> : loading}
    />
  );
}
