// The schedules of the days on screen, read from the cache.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useReducer } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { daysQuery } from '@/lib/calendar/days-query';
import { passesFilter, type ScheduleFilter } from '@/lib/calendar/filter';
import type { PlacedSchedule } from '@/lib/calendar/placed';
import { useAccountState } from './useHousehold';
import { useZoneOffset } from './useNow';
import type { Remote } from './useRemote';

export interface Days extends Remote<PlacedSchedule[]> {
  /** False until the first sync has ended. A day that holds nothing may not be called empty before then. */
  whole: boolean;
}

export function useDays(from: string, to: string, filter: ScheduleFilter = 'all'): Days {
  const account = useAccount();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const loaded = useAccountState((state) => state.loaded);
  const failure = useAccountState((state) => (state.loaded ? null : state.failure));
  const zone = useZoneOffset();
  const query = useMemo(() => daysQuery(account, from, to, zone), [account, from, to, zone]);

  // A screen that is out of sight draws its changes once, when it is seen again.
  const { data, error, refetch } = useQuery({
    ...query,
    notifyOnChangeProps: () => (navigation.isFocused() ? ['data', 'error'] : []),
  });
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    function catchUp(): void {
      const state = queries.getQueryState(query.queryKey);
      if (navigation.isFocused() && (state?.data !== data || state?.error !== error)) redraw();
    }
    catchUp();
    return navigation.addListener('focus', catchUp);
  }, [navigation, queries, query, data, error]);

  const read = loaded || data?.length ? data : undefined;
  return useMemo(
    () => ({
      data: read?.filter(({ schedule }) => passesFilter(schedule, filter, account.userId)),
      whole: loaded,
      error: error ?? failure,
      retry: () => void Promise.all([refetch(), account.sync()]),
    }),
    [read, loaded, error, failure, refetch, filter, account],
  );
}
