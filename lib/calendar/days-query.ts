// The query for the schedules of some days, shared by the screens and by what reads ahead of them.
import { replaceEqualDeep, type QueryKey } from '@tanstack/react-query';
import { occurrencesNear } from '../cache/occurrences';
import type { Account } from '../sync/types';
import { placeOnDays, type PlacedSchedule } from './placed';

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
    queryKey: ['schedules', 'days', from, to, zone],
    queryFn: async () => placeOnDays(await occurrencesNear(cache, from, to), from, to),
    structuralSharing: keepUnchanged,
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
