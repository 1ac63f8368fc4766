// Answers "what changed since?" from the feeds that a person reads.
import { sql } from 'kysely';
import type { Changes } from '@core/sync';
import { inSnapshot, type Db } from '../database/store';
import { scheduleOf, type ScheduleRow } from '../schedules/rows';
import { writeCursor, type Cursor, type Place } from './cursor';
import { readHeads, type FeedHead, type Heads } from './heads';

export const CHANGES_PER_PAGE = 2000;

/** Where a reader starts: a cursor, an instant in milliseconds, or nothing. */
export type Since = Cursor | number | undefined;

/** A schedule as it is now, at the revision where it changed in a feed or left it. */
type FeedRow = ScheduleRow & { position: number };

/** The revision before the feed's first change after `instant`, so that the history up to there is never read. */
async function lastRevBefore(db: Db, { feedId, rev }: FeedHead, instant: string): Promise<number> {
  // A bare min(rev) would be answered by walking the feed from its start.
  const first = sql<number | null>`min(rev + 0) - 1`.as('rev');
  const found = await db
    .selectFrom('schedules')
    .select(first)
    .where('feedId', '=', feedId)
    .where('updatedAt', '>', instant)
    .unionAll(db.selectFrom('schedule_exits').select(first).where('feedId', '=', feedId).where('at', '>', instant))
    .execute();
  return Math.min(...found.map((row) => row.rev ?? rev));
}

async function readFeed(
  db: Db,
  { feedId }: FeedHead,
  { rev, began = 0, since }: Place,
  limit: number,
): Promise<FeedRow[]> {
  const instant = since === undefined ? undefined : new Date(since).toISOString();
  const changed = await db
    .selectFrom('schedules')
    .selectAll()
    .select('rev as position')
    .where('feedId', '=', feedId)
    .where('rev', '>', rev)
    .$if(instant !== undefined, (query) => query.where((eb) => eb('rev', '>', began).or('updatedAt', '>', instant!)))
    .orderBy('rev')
    .limit(limit)
    .$narrowType<{ position: number }>()
    .execute();
  const left = await db
    .selectFrom('schedule_exits as exits')
    .innerJoin('schedules', 'schedules.id', 'exits.scheduleId')
    .selectAll('schedules')
    .select('exits.rev as position')
    .where('exits.feedId', '=', feedId)
    .where('exits.rev', '>', instant ? rev : Math.max(rev, began))
    .$if(instant !== undefined, (query) => query.where((eb) => eb('exits.rev', '>', began).or('at', '>', instant!)))
    .orderBy('exits.rev')
    .limit(limit)
    .execute();
  return [...changed, ...left].sort((a, b) => a.position - b.position).slice(0, limit);
}

/** The reader's place in each feed. A cursor from another era, or ahead of a feed, is void. */
function placesIn({ era, feeds }: Heads, since: Since): { places: Map<number, Place>; reset: boolean } {
  const cursor = typeof since === 'object' ? since : undefined;
  const isAhead = ({ slot, rev }: FeedHead): boolean => {
    const place = cursor?.places.get(slot);
    return place !== undefined && Math.max(place.rev, place.began ?? 0) > rev;
  };
  const reset = cursor !== undefined && (cursor.era !== era || feeds.some(isAhead));
  const known = reset ? undefined : cursor?.places;
  const instant = typeof since === 'number' ? since : undefined;
  const places = new Map(
    feeds.map(({ slot, rev }) => [slot, known?.get(slot) ?? { rev: 0, began: rev, since: instant }]),
  );
  return { places, reset };
}

async function readPage(db: Db, heads: Heads, since: Since, pageSize: number): Promise<Changes> {
  const { era, feeds, ...summary } = heads;
  const { places, reset } = placesIn(heads, since);
  const readable = new Set(feeds.map((feed) => feed.feedId));
  const items = new Map<string, Changes['items'][number]>();
  let room = pageSize;
  let more = false;

  for (const feed of feeds) {
    const place = places.get(feed.slot)!;
    if (typeof since === 'number' && feed.rev > 0)
      place.rev = await lastRevBefore(db, feed, new Date(since).toISOString());
    const rows = place.rev < feed.rev ? await readFeed(db, feed, place, room + 1) : [];
    const taken = rows.slice(0, room);
    // An exit is answered with the schedule itself if the reader still sees it, so the order of feeds does not matter.
    for (const row of taken) {
      items.set(row.id, !row.deleted && readable.has(row.feedId) ? scheduleOf(row) : { id: row.id, deleted: true });
    }
    const finished = taken.length === rows.length;
    places.set(feed.slot, finished ? { rev: feed.rev } : { ...place, rev: taken.at(-1)?.position ?? place.rev });
    more ||= !finished;
    room -= taken.length;
  }
  return {
    items: [...items.values()],
    cursor: writeCursor({ era, places }),
    more,
    ...summary,
    ...(reset && { reset }),
  };
}

export async function readChanges(db: Db, userId: string, since: Since, pageSize = CHANGES_PER_PAGE): Promise<Changes> {
  const heads = await readHeads(db, userId);
  const { places } = placesIn(heads, since);
  const isUpToDate = heads.feeds.every(({ slot, rev }) => places.get(slot)!.rev === rev);
  if (isUpToDate) return readPage(db, heads, since, pageSize);
  return inSnapshot(db, async (view) => readPage(view, await readHeads(view, userId), since, pageSize));
}
