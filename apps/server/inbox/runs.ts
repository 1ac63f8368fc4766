// One person's additions to one space, each within an hour of the last, are a run. It is folded as it is written, so
// that reading a page costs the same however long its runs are.
import { HOUR_MS } from '@core/days';
import { prepared } from '../database/prepared';
import type { Write } from '../database/write';

export const RUN_GAP_MS = HOUR_MS;

/** A shorter run is shown item by item. */
export const FOLD_FROM = 3;

export interface RunPlace {
  runSeq: number | null;
  runSize: number;
}

const additionsSince = prepared((db, { actorId, since }: { actorId: string; since: string }) =>
  db
    .selectFrom('inbox_items')
    .select(['id', 'userId', 'spaceId', 'seq', 'runSeq', 'runSize', 'createdAt'])
    .where('actorId', '=', actorId)
    .where('folded', '=', 0)
    .where('event', '=', 'schedule_added')
    .where('createdAt', '>', since),
);

const fold = prepared((db, ids: string[]) => db.updateTable('inbox_items').set({ folded: 1 }).where('id', 'in', ids));

/** Folds what the actor's next addition will stand for, and gives its place for each reader who has a run under way. */
export async function extendRuns(
  { db, at }: Write,
  { actorId, spaceId }: { actorId: string; spaceId: string },
  readerIds: readonly string[],
): Promise<Map<string, RunPlace>> {
  // Far enough back for the first item of a run that is not folded yet.
  const since = new Date(Date.parse(at) - RUN_GAP_MS * (FOLD_FROM - 1)).toISOString();
  const recent = await additionsSince(db, { actorId, since });
  const shown = recent
    .filter((item) => item.spaceId === spaceId && item.runSeq !== null && readerIds.includes(item.userId))
    .sort((a, b) => a.seq - b.seq);
  const places = new Map<string, RunPlace>(
    shown
      .filter(({ createdAt }) => Date.parse(at) - Date.parse(createdAt) < RUN_GAP_MS)
      .map(({ userId, runSeq, runSize }) => [userId, { runSeq, runSize: runSize + 1 }]),
  );
  const ids = shown.flatMap(({ id, userId, runSeq }) => {
    const place = places.get(userId);
    return place?.runSeq === runSeq && place.runSize >= FOLD_FROM ? id : [];
  });
  if (ids.length > 0) await fold(db, ids);
  return places;
}
