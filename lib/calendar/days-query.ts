// The query for the schedules of some days, shared by the screens and by what reads ahead of them.
import { replaceEqualDeep, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Tombstone } from '@core/fields';
import { soleOccurrence } from '@core/occurrences';
import type { Schedule } from '@core/schedule';
import { occurrencesNear } from '../cache/occurrences';
import type { Account } from '../sync/types';
import { inDayOrder, placeOnDays, type PlacedSchedule } from './placed';

const DAYS = ['schedules', 'days'];

interface DaysQuery {
  queryKey: QueryKey;
  queryFn(): Promise<PlacedSchedule[]>;
  structuralSharing: typeof keepUnchanged;
}

/** `zone` is the device's offset, with which the days of a timed schedule change. */
export function daysQuery(
  { cache }: Account,
  from: string,
  to: string,
  zone: number = new Date().getTimezoneOffset(),
): DaysQuery {
  return {
    queryKey: [...DAYS, from, to, zone],
    queryFn: async () => placeOnDays(await occurrencesNear(cache, from, to), from, to),
    structuralSharing: keepUnchanged,
  };
}

/** Puts a saved or deleted one-off into the days that have been read. A series needs its exceptions, and waits for the cache. */
export function showInDays(queries: QueryClient, saved: Schedule | Tombstone): void {
  if (!saved.deleted && saved.repeat) return;
  for (const [queryKey, placed] of queries.getQueriesData<PlacedSchedule[]>({ queryKey: DAYS })) {
    if (!placed) continue;
    const [from, to] = queryKey.slice(DAYS.length) as [string, string];
    const before = placed.find(({ schedule }) => schedule.id === saved.id)?.schedule;
    const after = saved.deleted ? [] : placeOnDays([{ ...before, ...soleOccurrence(saved) }], from, to);
    const others = placed.filter(({ schedule }) => schedule.id !== saved.id);
    if (before || after.length > 0) queries.setQueryData(queryKey, [...others, ...after].sort(inDayOrder));
  }
}

/** Keeps the objects of unchanged schedules even where they have moved in the list, so that only changed rows redraw. */
function keepUnchanged(before: unknown, after: unknown): unknown {
  if (!before) return after;
  const known = new Map((before as PlacedSchedule[]).map((placed) => [placed.schedule.key, placed]));
  const kept = (after as PlacedSchedule[]).map((placed) => replaceEqualDeep(known.get(placed.schedule.key), placed));
  const same = kept.length === known.size && kept.every((placed, index) => placed === (before as unknown[])[index]);
  return same ? before : kept;
}
