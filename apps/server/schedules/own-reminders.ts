// What one person has chosen about ringing. It travels in their personal feed and household, so nobody else sees it.
import { ApiError } from '@core/api-error';
import type { ReminderMinutes } from '@core/schedule';
import { flag } from '../database/flag';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import { advanceFeed } from '../sync/feeds';
import { scheduleSeenBy } from './rows';

async function storeOwnReminder(
  write: Write,
  userId: string,
  scheduleId: string,
  minutes?: ReminderMinutes | null,
): Promise<void> {
  const { rev } = await advanceFeed(write, { feedId: userId, spaceId: null });
  const choice = { chosen: flag(minutes !== undefined), reminderMin: minutes ?? null, rev };
  await write.db
    .insertInto('own_reminders')
    .values({ ...choice, scheduleId, userId })
    .onConflict((conflict) => conflict.columns(['scheduleId', 'userId']).doUpdateSet(choice))
    .execute();
}

/** Anyone who sees the schedule may. Null is no reminder; without `minutes`, the schedule's own holds again. */
export async function chooseOwnReminder(
  write: Write,
  userId: string,
  id: string,
  minutes?: ReminderMinutes | null,
): Promise<void> {
  if (!(await scheduleSeenBy(write.db, userId, id))) throw new ApiError('not_found');
  await storeOwnReminder(write, userId, id, minutes);
}

export async function inheritOwnReminders(write: Write, id: string, sourceId: string): Promise<void> {
  const choices = await write.db
    .selectFrom('own_reminders')
    .selectAll()
    .where('scheduleId', '=', sourceId)
    .where('chosen', '=', 1)
    .execute();
  for (const { userId, reminderMin } of choices) await storeOwnReminder(write, userId, id, reminderMin);
}

export async function muteSpace(write: Write, userId: string, spaceId: string, muted: boolean): Promise<void> {
  await write.db.deleteFrom('muted_spaces').where('userId', '=', userId).where('spaceId', '=', spaceId).execute();
  if (muted) await write.db.insertInto('muted_spaces').values({ userId, spaceId }).execute();
  write.stamp('household', [userId]);
}

export async function mutedSpaceIds(db: Db, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('muted_spaces').select('spaceId').where('userId', '=', userId).execute();
  return rows.map(({ spaceId }) => spaceId);
}
