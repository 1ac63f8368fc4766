// The schedules of the days on screen, read from the cache.
import { replaceEqualDeep, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { occurrencesNear } from '@/lib/cache/occurrences';
import { passesFilter, type ScheduleFilter } from '@/lib/calendar/filter';
import { placeOnDays, type PlacedSchedule } from '@/lib/calendar/placed';
import type { Account } from '@/lib/sync/types';
import { useAccountState } from './useHousehold';
import { useZoneOffset } from './useNow';
import type { Remote } from './useRemote';

interface DaysQuery {
  queryKey: QueryKey;
  queryFn(): Promise<PlacedSchedule[]>;
}

function daysQuery({ cache }: Account, from: string, to: string, zone: number): DaysQuery {
  return {
    queryKey: ['schedules', 'days', from, to, zone],
    queryFn: async () => placeOnDays(await occurrencesNear(cache, from, to), from, to),
  };
}

/** Keeps the objects of unchanged schedules even where they have moved in the list, so that only changed rows redraw. */
function keepUnchanged(before: unknown, after: unknown): unknown {
  if (!before) return after;
  const known = new Map((before as PlacedSchedule[]).map((placed) => [placed.schedule.key, placed]));
  const kept = (after as PlacedSchedule[]).map((placed) => replaceEqualDeep(known.get(placed.schedule.key), placed));
  const same = kept.length === known.size && kept.every((placed, index) => placed === (before as unknown[])[index]);
  return same ? before : kept;
}

/** Until the first sync has ended, days that hold nothing count as still loading. */
export function useDays(from: string, to: string, filter: ScheduleFilter = 'all'): Remote<PlacedSchedule[]> {
  const account = useAccount();
  const settled = useAccountState(({ loaded }) => loaded);
  const failure = useAccountState(({ loaded, failure }) => (loaded ? null : failure));
  const { data, error, refetch } = useQuery({
    ...daysQuery(account, from, to, useZoneOffset()),
    structuralSharing: keepUnchanged,
    // A screen that is out of sight stays up to date, and draws the changes once, when it is seen again.
    notifyOnChangeProps: useIsFocused() ? ['data', 'error'] : [],
  });
  const read = settled || data?.length ? data : undefined;
  return useMemo(
    () => ({
      data: read?.filter(({ schedule }) => passesFilter(schedule, filter, account.userId)),
      error: error ?? failure,
      retry: () => void Promise.all([refetch(), account.sync()]),
    }),
    [read, error, failure, refetch, filter, account],
  );
}

/** The result reads days ahead of the screen that will show them. */
export function useReadAhead(): (from: string, to: string) => void {
  const [account, queries, zone] = [useAccount(), useQueryClient(), useZoneOffset()];
  return useCallback(
    (from, to) => void queries.prefetchQuery(daysQuery(account, from, to, zone)),
    [account, queries, zone],
  );
}
