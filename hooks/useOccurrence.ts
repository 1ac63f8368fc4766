// One occurrence, for its detail screen and its form.
import { useQuery } from '@tanstack/react-query';
import { localDayOf } from '@core/days';
import { dayField } from '@core/fields';
import { occurrenceKey, type OccurrenceRef } from '@core/schedule';
import { nextDates } from '@core/series';
import { useAccount } from '@/contexts/AccountContext';
import { findOccurrence, findOccurrences, type LocalOccurrence } from '@/lib/cache/occurrences';
import { findSchedule } from '@/lib/cache/schedules';
import type { Sql } from '@/lib/cache/types';
import type { Account } from '@/lib/sync/types';
import type { Remote } from './useRemote';

/** So many of a rule's dates are read to find the next few that were not cancelled. */
const DATES_READ = 40;

/** A link or a notification can name a schedule that has not arrived yet, so a miss is checked with the server. */
async function findOrFetch(account: Account, id: string, date?: string): Promise<LocalOccurrence | null> {
  const cached = await findOccurrence(account.cache, id, date);
  if (cached) return cached;
  await account.sync();
  const [synced, { failure }] = [await findOccurrence(account.cache, id, date), account.state.getState()];
  if (!synced && failure) throw failure;
  return synced;
}

/** `data` is null when it was deleted or is out of the person's sight. With no date, a series gives its current occurrence. */
export function useOccurrence(id: string, linkedDate?: string): Remote<LocalOccurrence | null> {
  const account = useAccount();
  const date = dayField.safeParse(linkedDate).data;
  const { data, error, refetch } = useQuery({
    queryKey: ['schedules', 'occurrence', id, date],
    queryFn: () => findOrFetch(account, id, date),
  });
  return { data, error, retry: () => void refetch() };
}

async function comingFrom(sql: Sql, id: string, date: string): Promise<LocalOccurrence[]> {
  const [series, today] = [await findSchedule(sql, id), localDayOf(Date.now())];
  const dates = series ? nextDates(series, DATES_READ, date > today ? date : today) : [];
  return findOccurrences(
    sql,
    dates.map((each) => occurrenceKey(id, each)),
  );
}

/** What is still to come of a series from this occurrence on. None for a one-off. */
export function useComingOccurrences(occurrence: OccurrenceRef | null): LocalOccurrence[] {
  const { cache } = useAccount();
  const { id, date } = occurrence ?? {};
  const { data = [] } = useQuery({
    queryKey: ['schedules', 'coming', id, date],
    queryFn: () => comingFrom(cache, id!, date!),
    enabled: Boolean(date),
  });
  return data;
}
