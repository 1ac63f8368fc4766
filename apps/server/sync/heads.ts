// Where everything that a person reads now stands, in one query.
import { sql } from 'kysely';
import { ApiError } from '@core/api-error';
import type { Changes } from '@core/sync';
import { prepared } from '../database/prepared';
import type { Db } from '../database/store';
import { seenSpaces } from '../spaces/access';

export interface FeedHead {
  slot: number;
  feedId: string;
  rev: number;
}

export interface Heads extends Pick<Changes, 'spaceIds' | 'stamps' | 'unread'> {
  era: number;
  databaseId: string;
  feeds: FeedHead[];
}

const selectHeads = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('users')
    .leftJoin(seenSpaces(db, userId).select(['slot', 'spaceId', 'spaces.rev']).as('seen'), (join) => join.onTrue())
    .select(['users.rev', 'householdStamp', 'inboxStamp', 'newsStamp', 'retractionStamp', 'ledgerStamp'])
    .select(['seen.slot', 'seen.spaceId', 'seen.rev as spaceRev'])
    .select((eb) => [
      eb.selectFrom('history').select('era').as('era'),
      eb.selectFrom('history').select('databaseId').as('databaseId'),
      eb
        .selectFrom('inbox_items')
        .select('seq')
        .where('userId', '=', userId)
        .where('read', '=', sql.lit(0))
        .orderBy('seq', 'desc')
        .limit(sql.lit(1))
        .as('unreadSeq'),
    ])
    .where('users.id', '=', userId)
    .orderBy('seen.slot'),
);

export async function readHeads(db: Db, userId: string): Promise<Heads> {
  const rows = await selectHeads(db, { userId });
  const [own] = rows;
  if (!own) throw new ApiError('signed_out');

  const era = own.era!;
  const spaces = rows.flatMap((row) =>
    row.spaceId ? { slot: row.slot!, feedId: row.spaceId, rev: row.spaceRev! } : [],
  );
  return {
    era,
    databaseId: own.databaseId!,
    feeds: [{ slot: 0, feedId: userId, rev: own.rev }, ...spaces],
    spaceIds: spaces.map((feed) => feed.feedId),
    stamps: {
      household: era + own.householdStamp,
      inbox: era + own.inboxStamp,
      news: era + own.newsStamp,
      // It needs no era: a device drops all that it has kept when the era changes.
      retraction: own.retractionStamp,
      ledger: era + own.ledgerStamp,
    },
    unread: own.unreadSeq !== null,
  };
}
