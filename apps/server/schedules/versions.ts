// Stores a new version of a schedule, once it is known to be allowed and to have won.
import { shiftDay } from '@core/days';
import { invalidField } from '@core/problems';
import { REPEAT_LIMITS } from '@core/repeat-rule';
import { contentOf, sameContent, type Schedule, type ScheduleContent, type ScheduleInput } from '@core/schedule';
import { settledTiming } from '@core/series';
import { flag } from '../database/flag';
import { prepared } from '../database/prepared';
import type { Write } from '../database/write';
import { advanceFeed, leaveFeed } from '../sync/feeds';
import { settleAssignees } from './assignees';
import { noLaterThan } from './conflict';
import { realignExceptions } from './exceptions';
import type { Sighting } from './inbox-items';
import { columnsOf, nextVersion, scheduleOf, type ScheduleRow } from './rows';

export interface Edit {
  id: string;
  userId: string;
  input: ScheduleInput;
  /** What an import or a split sets beside the content. */
  columns?: Partial<ScheduleRow>;
}

export type SettledContent = ScheduleContent & Pick<Schedule, 'bounds'>;

const NEW_ROW = {
  done: 0,
  doneBy: null,
  externalEventId: null,
  externalCalendarId: null,
  readOnly: 0,
  cutAfter: null,
} as const;

const insertRow = prepared((db, row: ScheduleRow) => db.insertInto('schedules').values(row).returning('id'));

/** What the input means on top of the `current` version. It writes nothing, and refuses what cannot be stored. */
export async function settleContent(
  { db }: Write,
  { userId, input }: Edit,
  current?: Schedule,
): Promise<SettledContent> {
  const { spaceId, repeat = current?.repeat ?? null } = input;
  const assigneeIds = await settleAssignees(
    db,
    { feedId: spaceId ?? userId, spaceId },
    input.assigneeIds,
    current?.assigneeIds,
  );
  const content = contentOf({ ...input, repeat, assigneeIds });
  return { ...content, ...settledTiming(content, current) };
}

async function requireRoomForSeries(
  write: Write,
  feedId: string,
  { bounds }: SettledContent,
  row?: ScheduleRow,
): Promise<void> {
  // It may still be yesterday in the series' zone.
  const yesterday = shiftDay(write.at.slice(0, 10), -1);
  const runs = (lastDate: string | null): boolean => lastDate === null || lastDate >= yesterday;
  if (!bounds || !runs(bounds.lastDate) || (row?.rule && row.feedId === feedId && runs(row.lastDate))) return;
  const running = await write.db
    .selectFrom('schedules')
    .select('lastDate')
    .where('feedId', '=', feedId)
    .where('rule', 'is not', null)
    .where((eb) => eb('lastDate', 'is', null).or('lastDate', '>=', yesterday))
    .execute();
  if (running.length >= REPEAT_LIMITS.runningSeries)
    throw invalidField('repeat', 'too_many_series', REPEAT_LIMITS.runningSeries);
}

/** Gives the new row, and who saw which version, for their Inboxes. */
export async function storeVersion(
  write: Write,
  { id, userId, input, columns }: Edit,
  content: SettledContent,
  former?: ScheduleRow,
): Promise<{ row: ScheduleRow; before?: Sighting; after: Sighting }> {
  const current = former && !former.deleted ? scheduleOf(former) : undefined;
  const feed = { feedId: content.spaceId ?? userId, spaceId: content.spaceId };
  await requireRoomForSeries(write, feed.feedId, content, former);
  const formerReaderIds =
    current && former && former.feedId !== feed.feedId ? await leaveFeed(write, former) : undefined;
  const { rev, readerIds } = await advanceFeed(write, feed);
  const version = {
    ...columns,
    ...columnsOf(content),
    ...feed,
    ...(content.repeat && { done: flag(false), doneBy: null }),
    updatedAt: nextVersion(former, noLaterThan(write.at, input.updatedAt)),
    updatedBy: former && current && sameContent(current, content) ? former.updatedBy : userId,
    deleted: flag(false),
    rev,
  };
  const row = { ...(former ?? { ...NEW_ROW, id, ownerId: userId }), ...version };
  if (former) {
    await write.db.updateTable('schedules').set(version).where('id', '=', id).execute();
    await realignExceptions(write, former, row);
  } else await insertRow(write.db, row);
  const before = current && { schedule: current, readerIds: formerReaderIds ?? readerIds };
  return { row, before, after: { schedule: scheduleOf(row), readerIds } };
}
