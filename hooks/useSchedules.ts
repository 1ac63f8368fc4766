// Schedules for the screens, read from the cache for only the days shown.
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { findSchedule, schedulesByDay, type LocalSchedule } from '@/lib/cache/schedules';
import type { Account } from '@/lib/sync/types';
import { useAccountState } from './useHousehold';
import { useZoneOffset } from './useNow';
import type { Remote } from './useRemote';

export type SchedulesByDay = Record<string, LocalSchedule[]>;

/** The schedules on consecutive days. Until the first sync has ended, days that hold nothing count as still loading. */
export function useSchedulesOn(days: readonly string[]): Remote<SchedulesByDay> {
  const account = useAccount();
  const zone = useZoneOffset();
  const settled = useAccountState(({ loaded, offline }) => loaded || offline);
  const failure = useAccountState(({ loaded, failure }) => (loaded ? null : failure));
  const { data, error, refetch } = useQuery({
    queryKey: ['schedules', days[0], days.length, zone],
    queryFn: () => schedulesByDay(account.cache, days),
  });
  return {
    data: settled || days.some((day) => data?.[day]?.length) ? data : undefined,
    error: error ?? failure,
    retry: () => void Promise.all([refetch(), account.sync()]),
  };
}

/** A link or a notification can name a schedule that has not arrived yet, so a miss is checked with the server. */
async function findOrFetch(account: Account, id: string): Promise<LocalSchedule | null> {
  const cached = await findSchedule(account.cache, id);
  if (cached) return cached;
  await account.sync();
  const [synced, { failure }] = [await findSchedule(account.cache, id), account.state.getState()];
  if (!synced && failure) throw failure;
  return synced;
}

/** `data` is null when the schedule was deleted or is out of the person's sight. */
export function useSchedule(id: string): Remote<LocalSchedule | null> {
  const account = useAccount();
  const { data, error, refetch } = useQuery({ queryKey: ['schedules', id], queryFn: () => findOrFetch(account, id) });
  return { data, error, retry: () => void refetch() };
}
