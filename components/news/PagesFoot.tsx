// The foot of a paged list while a page is loading or has failed.
import type { ReactNode } from 'react';
import { ErrorNote, LoadingNote } from '@/components/ui';
import { useOffline } from '@/hooks/useHousehold';
import type { RemotePages } from '@/hooks/useRemote';

export function PagesFoot({ data, error, retry, loadingMore }: RemotePages<unknown>): ReactNode {
  // Offline, the banner already says why what is shown may be old.
  const explained = useOffline() && data;
  if (error && !explained) return <ErrorNote compact={Boolean(data)} error={error} onRetry={retry} />;
  return loadingMore || !data ? <LoadingNote /> : null;
}
