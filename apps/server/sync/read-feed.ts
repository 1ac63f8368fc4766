// Reads the changes of one feed, in the order of their revisions.
import { sql } from 'kysely';
import { prepared } from '../database/prepared';
import type { Db } from '../database/store';
import { readFeedExtras } from '../schedules/feed-extras';
import { scheduleOf, SHOWN_COLUMNS } from '../schedules/rows';
import type { Place } from './cursor';
import type { FeedHead } from './heads';
import type { Change } from './page';

/** The revision before the feed's first change after `instant`, so that the history up to there is never read. */
export async function lastRevBefore(db: Db, { feedId, rev }: FeedHead, instant: string): Promise<number> {
  // A bare min(rev) would be answered by walking the feed from its start.
  const first = sql<number | null>`min(rev + 0) - 1`.as('rev');
  const found = await db
    .selectFrom('schedules')
    .select(first)
    .where('feedId', '=', feedId)
    .where('updatedAt', '>', instant)
    .unionAll(db.selectFrom('schedule_exits').select(first).where('feedId', '=', feedId).where('at', '>', instant))
    .unionAll(
      db.selectFrom('schedule_exceptions').select(first).where('feedId', '=', feedId).where('changedAt', '>', instant),
    )
    .execute();
  return Math.min(...found.map((row) => row.rev ?? rev));
}

/** The revisions after `after`. Of those up to `began`, only the ones made after `instant`. */
type Range = { feedId: string; after: number; began: number; instant: string; limit: number };

const selectChanged = prepared((db, { feedId, after, began, instant, limit }: Range) =>
  db
    .selectFrom('schedules')
    .select([...SHOWN_COLUMNS, 'deleted', 'rev as position'])
    .where('feedId', '=', feedId)
    .where('rev', '>', after)
    .where((eb) => eb('rev', '>', began).or('updatedAt', '>', instant))
    .orderBy('rev')
    .limit(limit)
    .$narrowType<{ position: number }>(),
);

const selectLeft = prepared((db, { feedId, after, began, instant, limit }: Range) =>
  db
    .selectFrom('schedule_exits as exits')
    .innerJoin('schedules', 'schedules.id', 'exits.scheduleId')
    .selectAll('schedules')
    .select('exits.rev as position')
    .where('exits.feedId', '=', feedId)
    .where('exits.rev', '>', after)
    .where((eb) => eb('exits.rev', '>', began).or('at', '>', instant))
    .orderBy('exits.rev')
    .limit(limit),
);

/** The next `limit` changes after the reader's place. `readable` holds every feed that the reader sees. */
export async function readFeed(
  db: Db,
  feedId: string,
  { rev, began = 0, since }: Place,
  readable: ReadonlySet<string>,
  limit: number,
): Promise<(Change & { position: number })[]> {
  const instant = since === undefined ? '' : new Date(since).toISOString();
  const range = { feedId, after: rev, began, instant, limit };
  const changed = await selectChanged(db, range);
  const left = await selectLeft(db, instant ? range : { ...range, after: Math.max(rev, began) });
  // An exit is answered with the schedule itself if the reader still sees it, so the order of feeds does not matter.
  const exits = left.map((row) => (readable.has(row.feedId) ? row : { ...row, deleted: 1 }));
  const items = [...changed, ...exits].map((row) => ({
    position: row.position,
    list: 'items' as const,
    value: row.deleted ? { id: row.id, deleted: true as const } : scheduleOf(row),
  }));
  const extras = await readFeedExtras(db, feedId, rev, limit);
  return [...items, ...extras].sort((a, b) => a.position - b.position).slice(0, limit);
}
