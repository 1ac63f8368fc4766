// Who a schedule is for: only people who can see it.
import { sql } from 'kysely';
import { invalidField } from '@core/problems';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import { memberIdsOf } from '../spaces/access';
import { advanceFeed, type Feed } from '../sync/feeds';
import { namingOnly } from './exceptions';
import { muteSpace } from './own-reminders';

/** The names to store: those `wanted`, or else the `stored` ones. A stored one who is not in a new space just drops out. */
export async function settleAssignees(
  db: Db,
  { feedId, spaceId }: Feed,
  wanted: string[] | undefined,
  stored: string[] = [],
): Promise<string[]> {
  const ids = wanted ?? stored;
  if (ids.length === 0) return ids;
  const members = spaceId ? await memberIdsOf(db, spaceId) : [feedId];
  if (ids.some((id) => !members.includes(id) && !stored.includes(id))) throw invalidField('assigneeIds', 'not_member');
  return ids.filter((id) => members.includes(id));
}

/** When a membership ends. Like a tick, it makes no new version, so it conflicts with nobody's edit. */
export async function forgetMember(write: Write, spaceId: string, userId: string): Promise<void> {
  const { db } = write;
  await muteSpace(write, userId, spaceId, false);
  const naming = `%"${userId}"%`;
  // Each `<>` is the condition of a partial index, which leaves out most of a history.
  const schedules = await db
    .selectFrom('schedules')
    .select(['id', 'assigneeIds'])
    .where('feedId', '=', spaceId)
    .where('assigneeIds', '<>', sql.lit('[]'))
    .where('assigneeIds', 'like', naming)
    .execute();
  const exceptions = await db
    .selectFrom('schedule_exceptions')
    .selectAll()
    .where('feedId', '=', spaceId)
    .where('changes', '<>', sql.lit('{}'))
    .where('changes', 'like', naming)
    .execute();
  const count = schedules.length + exceptions.length;
  if (count === 0) return;

  const entry = await advanceFeed(write, { feedId: spaceId, spaceId }, count);
  const otherIds = entry.readerIds.filter((id) => id !== userId);
  let { rev } = entry;
  for (const { id, assigneeIds } of schedules) {
    const named = JSON.stringify((JSON.parse(assigneeIds) as string[]).filter((each) => each !== userId));
    await db.updateTable('schedules').set({ assigneeIds: named, rev: rev-- }).where('id', '=', id).execute();
  }
  for (const { scheduleId, date, changes } of exceptions) {
    const kept = namingOnly(otherIds, changes);
    await db
      .updateTable('schedule_exceptions')
      .set({ changes: kept, rev: rev--, changedAt: write.at })
      .where('scheduleId', '=', scheduleId)
      .where('date', '=', date)
      .execute();
  }
}
