// How far an edit of an occurrence can reach, and what it would take away.
import { isBlank, occurrenceOn } from '@core/occurrences';
import { isSeries, type ScheduleContent, type Scope } from '@core/schedule';
import { withoutOccurrence } from '@core/series';
import { exceptionsOf, type LocalOccurrence } from '../cache/occurrences';
import { findSchedule } from '../cache/schedules';
import type { Sql } from '../cache/types';
import type { Edit } from '../sync/record-writes';
import { changesRepeat, editOfAll, editOfFollowing } from './series-edit';

export type OccurrenceEdit = Edit<LocalOccurrence, ScheduleContent>;

/** None for a one-off. One occurrence cannot have a space or a rule of its own. */
export function scopesFor(original: LocalOccurrence | null, content: ScheduleContent): Scope[] {
  if (!original?.date) return [];
  const concernsSeries = content.spaceId !== original.spaceId || changesRepeat(original, content);
  return concernsSeries ? ['following', 'all'] : ['one', 'following', 'all'];
}

/** The changed or ticked occurrences whose dates the edit would take out of the series, in order. */
export async function droppedBy(
  sql: Sql,
  { id, original, content }: Omit<OccurrenceEdit, 'savedAt'>,
  scope: Scope,
): Promise<LocalOccurrence[]> {
  const series = await findSchedule(sql, id);
  if (scope === 'one' || !original?.date || !series || !isSeries(series)) return [];
  const edit = { series, date: original.date, original, content };
  const exceptions = await exceptionsOf(sql, id, scope === 'all' ? undefined : edit.date);
  const shown = exceptions.filter((exception) => !exception.cancelled && !isBlank(exception));
  return withoutOccurrence(scope === 'all' ? editOfAll(edit) : editOfFollowing(edit), shown)
    .map((exception) => occurrenceOn(series, exception.date, exception))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}
