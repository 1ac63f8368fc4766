// Stored exceptions. One that is gone stays as a blank row, which is how devices hear of it.
import type { Selectable } from 'kysely';
import { isBlank } from '@core/occurrences';
import type { OccurrenceChanges, Schedule, ScheduleException } from '@core/schedule';
import { firstDayOf, withoutOccurrence } from '@core/series';
import { ROWS_PER_STEP } from '../database/steps';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import type { Write } from '../database/write';
import { advanceFeed } from '../sync/feeds';
import { scheduleOf, type ScheduleRow } from './rows';

type ExceptionRow = Selectable<Tables['schedule_exceptions']>;

/** An exception apart from the series and feed that it belongs to. */
export type ExceptionState = Pick<ExceptionRow, 'date' | keyof typeof BLANK_EXCEPTION>;

export const BLANK_EXCEPTION = {
  changes: '{}',
  cancelled: 0,
  done: 0,
  doneBy: null,
  updatedAt: null,
  updatedBy: null,
} as const;

export function exceptionOf(row: ExceptionState & Pick<ExceptionRow, 'scheduleId' | 'spaceId'>): ScheduleException {
  const { scheduleId, spaceId, date, doneBy, updatedAt } = row;
  const changes = JSON.parse(row.changes) as OccurrenceChanges;
  return {
    scheduleId,
    spaceId,
    date,
    changes,
    cancelled: row.cancelled === 1,
    done: row.done === 1,
    doneBy,
    updatedAt,
  };
}

export function exceptionRows(db: Db, scheduleId: string, from = '0', to = '9'): Promise<ExceptionRow[]> {
  return db
    .selectFrom('schedule_exceptions')
    .selectAll()
    .where('scheduleId', '=', scheduleId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
}

/** An exception's `changes` without the names of anyone but these people. */
export function namingOnly(memberIds: readonly string[], changes: string): string {
  const parsed = JSON.parse(changes) as OccurrenceChanges;
  return JSON.stringify({ ...parsed, assigneeIds: parsed.assigneeIds?.filter((id) => memberIds.includes(id)) });
}

/** Stores them for the series, each at a new revision of its feed. Gives that feed's readers, if anything was stored. */
export async function storeExceptions(
  write: Write,
  series: ScheduleRow,
  states: readonly ExceptionState[],
): Promise<string[]> {
  if (states.length === 0) return [];
  const { rev, readerIds } = await advanceFeed(write, series, states.length);
  const place = { scheduleId: series.id, spaceId: series.spaceId, feedId: series.feedId, changedAt: write.at };
  const rows = states.map((state, index): ExceptionRow => ({
    ...state,
    ...place,
    changes: namingOnly(readerIds, state.changes),
    rev: rev - index,
  }));
  const columns = Object.keys(rows[0]!) as (keyof ExceptionRow)[];
  while (rows.length > 0) {
    await write.db
      .insertInto('schedule_exceptions')
      .values(rows.splice(0, ROWS_PER_STEP))
      .onConflict((conflict) =>
        conflict
          .columns(['scheduleId', 'date'])
          .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((column) => [column, ref(`excluded.${column}`)]))),
      )
      .execute();
  }
  return readerIds;
}

const blanked = ({ date }: ExceptionState): ExceptionState => ({ date, ...BLANK_EXCEPTION });
const inEffect = (row: ExceptionRow): boolean => !isBlank(exceptionOf(row));
const datesOf = ({ repeat, bounds }: Schedule): string =>
  [repeat?.rule, bounds?.localStart.slice(0, 10), bounds?.lastDate].join();

/** After a new version: exceptions whose dates are gone go too, and the rest follow the series into its feed. */
export async function realignExceptions(write: Write, former: ScheduleRow, row: ScheduleRow): Promise<void> {
  const series = scheduleOf(row);
  // A device that missed the deletion still holds the old exceptions, so a series that comes back announces them as gone.
  const arrives = former.deleted === 1 || former.feedId !== row.feedId;
  if (!arrives && datesOf(scheduleOf(former)) === datesOf(series)) return;
  const rows = await exceptionRows(write.db, row.id);
  const dropped = new Set(withoutOccurrence(series, rows.filter(inEffect)));
  await storeExceptions(
    write,
    row,
    rows.flatMap((each) => (dropped.has(each) ? blanked(each) : arrives ? each : [])),
  );
  // The tick of a one-off goes to its first occurrence.
  if (former.done && series.repeat)
    await storeExceptions(write, row, [
      { ...BLANK_EXCEPTION, date: firstDayOf(series), done: 1, doneBy: former.doneBy },
    ]);
}

/** Gives a new series those of another's exceptions, from a date on, that fit it. */
export async function inheritExceptions(write: Write, row: ScheduleRow, sourceId: string, from: string): Promise<void> {
  const rows = (await exceptionRows(write.db, sourceId, from)).filter(inEffect);
  const dropped = new Set(withoutOccurrence(scheduleOf(row), rows));
  await storeExceptions(
    write,
    row,
    rows.filter((each) => !dropped.has(each)),
  );
}
