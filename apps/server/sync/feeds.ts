// Each space and each person has a feed of schedules, numbered by a counter that is raised in the writing transaction.
import { prepared } from '../database/prepared';
import type { Write } from '../database/write';
import { memberIdsOf } from '../spaces/access';

export interface Feed {
  /** The space's id or, when `spaceId` is null, the person's. */
  feedId: string;
  spaceId: string | null;
}

export interface FeedEntry {
  rev: number;
  readerIds: string[];
}

const [raiseSpace, raisePerson] = (['spaces', 'users'] as const).map((table) =>
  prepared((db, { id, count }: { id: string; count: number }) =>
    db
      .updateTable(table)
      .set((eb) => ({ rev: eb('rev', '+', count) }))
      .where('id', '=', id)
      .returning('rev'),
  ),
);

/** Takes the feed's next `count` revisions, gives the last of them, and wakes everyone who reads it. */
export async function advanceFeed(write: Write, { feedId, spaceId }: Feed, count = 1): Promise<FeedEntry> {
  const [raised] = await (spaceId ? raiseSpace : raisePerson)!(write.db, { id: feedId, count });
  const readerIds = spaceId ? await memberIdsOf(write.db, spaceId) : [feedId];
  write.wake(readerIds);
  return { rev: raised!.rev, readerIds };
}

/** Records that a schedule has left its feed, and returns that feed's readers. */
export async function leaveFeed(write: Write, schedule: Feed & { id: string }): Promise<string[]> {
  const { rev, readerIds } = await advanceFeed(write, schedule);
  const exit = { rev, at: write.at };
  await write.db
    .insertInto('schedule_exits')
    .values({ ...exit, scheduleId: schedule.id, feedId: schedule.feedId })
    .onConflict((conflict) => conflict.columns(['scheduleId', 'feedId']).doUpdateSet(exit))
    .execute();
  return readerIds;
}
