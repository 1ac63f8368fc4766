// Answers "what changed since?" from the feeds that a person reads.
import { LIMITS } from '@core/limits';
import { inSnapshot, type Db } from '../database/store';
import { writeCursor, type Cursor, type Place } from './cursor';
import { readHeads, type FeedHead, type Heads } from './heads';
import { Page } from './page';
import { lastRevBefore, readFeed } from './read-feed';

/** Bounds what is read in vain when long changes follow short ones. */
const MOST_PER_READ = 300;

/** Where a reader starts: a cursor, an instant in milliseconds, or nothing. */
export type Since = Cursor | number | undefined;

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

async function readPage(db: Db, heads: Heads, since: Since, pageBytes: number): Promise<Buffer> {
  const { era, feeds, ...summary } = heads;
  const { places, reset } = placesIn(heads, since);
  const readable = new Set(feeds.map((feed) => feed.feedId));
  const page = new Page(pageBytes);

  /** Moves the place on for as long as the page has room, and says whether it reached the feed's end. */
  async function drain({ feedId, rev }: FeedHead, place: Place): Promise<boolean> {
    while (place.rev < rev) {
      const limit = Math.min(page.wanted(), MOST_PER_READ);
      const changes = await readFeed(db, feedId, place, readable, limit);
      const taken = page.take(changes);
      place.rev = changes[taken - 1]?.position ?? place.rev;
      if (taken < changes.length) return false;
      if (changes.length < limit) break;
    }
    return true;
  }

  let more = false;
  for (const feed of feeds) {
    const place = places.get(feed.slot)!;
    if (typeof since === 'number' && feed.rev > 0)
      place.rev = await lastRevBefore(db, feed, new Date(since).toISOString());
    const finished: boolean = more ? place.rev === feed.rev : await drain(feed, place);
    if (finished) places.set(feed.slot, { rev: feed.rev });
    else more = true;
  }
  return page.toJson({ cursor: writeCursor({ era, places }), more, ...summary, ...(reset && { reset }) });
}

/** A page of `Changes`, as JSON. */
export async function readChanges(
  db: Db,
  userId: string,
  since: Since,
  pageBytes: number = LIMITS.syncPageBytes,
): Promise<Buffer> {
  const heads = await readHeads(db, userId);
  const { places } = placesIn(heads, since);
  const isUpToDate = heads.feeds.every(({ slot, rev }) => places.get(slot)!.rev === rev);
  if (isUpToDate) return readPage(db, heads, since, pageBytes);
  return inSnapshot(db, async (view) => readPage(view, await readHeads(view, userId), since, pageBytes));
}
