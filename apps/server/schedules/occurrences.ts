// Reading the occurrences of a stored series.
import { ApiError } from '@core/api-error';
import { occurrenceOn, occurrencesOn, soleOccurrence } from '@core/occurrences';
import { invalidField } from '@core/problems';
import type { SpaceAction } from '@core/roles';
import { isSeries, type Occurrence, type Schedule, type Series } from '@core/schedule';
import { datesBetween, occursOn } from '@core/series';
import type { Db } from '../database/store';
import { BLANK_EXCEPTION, exceptionOf, exceptionRows, type ExceptionState } from './exceptions';
import { requireRow, scheduleOf, scheduleSeenBy, type ScheduleRow } from './rows';

/** By original date. A one-off counts under the day of its `start`. */
export async function listOccurrences(db: Db, schedule: Schedule, from: string, to: string): Promise<Occurrence[]> {
  const day = schedule.start.slice(0, 10);
  if (!schedule.repeat) return from <= day && day <= to ? [soleOccurrence(schedule)] : [];
  const rows = await exceptionRows(db, schedule.id, from, to);
  return occurrencesOn(schedule, datesBetween(schedule, from, to), rows.map(exceptionOf));
}

/** Without a date, or for a one-off, it is the schedule itself. */
export async function occurrenceSeenBy(
  db: Db,
  userId: string,
  id: string,
  date?: string | null,
): Promise<Occurrence | undefined> {
  const schedule = await scheduleSeenBy(db, userId, id);
  if (!schedule) return undefined;
  return schedule.repeat && date ? (await listOccurrences(db, schedule, date, date))[0] : soleOccurrence(schedule);
}

/** One date of a series, as a write finds it. The occurrence may be a cancelled one. */
export interface StoredOccurrence {
  row: ScheduleRow;
  series: Series;
  state: ExceptionState;
  occurrence: Occurrence;
}

export async function requireOccurrence(
  db: Db,
  userId: string,
  id: string,
  date: string,
  action: SpaceAction,
): Promise<StoredOccurrence> {
  const row = await requireRow(db, userId, id, action);
  if (row.deleted) throw new ApiError('not_found');
  const series = scheduleOf(row);
  if (!isSeries(series) || !occursOn(series, date)) throw invalidField('date', 'no_occurrence');
  const [stored] = await exceptionRows(db, id, date, date);
  const occurrence = occurrenceOn(series, date, stored && exceptionOf(stored));
  return { row, series, state: stored ?? { ...BLANK_EXCEPTION, date }, occurrence };
}
