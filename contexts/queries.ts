// An account's queries. Each is read again when its subject, the first part of its key, changes.
import { QueryClient } from '@tanstack/react-query';
import type { Tombstone } from '@core/fields';
import type { Schedule } from '@core/schedule';
import { showInDays } from '@/lib/calendar/days-query';
import type { Account } from '@/lib/sync/types';

export function openQueries(account: Account): { queries: QueryClient; close(): void } {
  const options = { networkMode: 'always', retry: false } as const;
  const queries = new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
  const stops = [
    account.onChange((subject, saved) => {
      const queryKey = [subject];
      // What is off screen is forgotten, so a screen never opens on data that is known to be old.
      queries.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
      // Invalidating alone would let a first read that began before the change stand.
      void queries.cancelQueries({ queryKey });
      // At once, so that the screen's reads are ahead of the reminders' in the queue for the cache.
      void queries.invalidateQueries({ queryKey });
      if (subject === 'schedules' && saved) showInDays(queries, saved as Schedule | Tombstone);
    }),
    account.state.subscribe(({ offline }, before) => {
      if (offline || !before.offline) return;
      void queries.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
    }),
  ];
  return {
    queries,
    close() {
      stops.forEach((stop) => stop());
      queries.clear();
    },
  };
}
