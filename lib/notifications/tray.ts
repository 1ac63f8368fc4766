// Takes out of the tray whatever is no longer true, no longer this person's, or says more than the lock allows.
import { findSchedule } from '../cache/schedules';
import { dueAt } from '../reminders/upcoming';
import type { Account } from '../sync/types';
import type { LocalNotification, Notifier } from '../device/ports/notifier';

async function stillStands(
  account: Account,
  { userId, spaceId, scheduleId, channel, at }: LocalNotification,
): Promise<boolean> {
  const { spaces } = account.state.getState().household;
  if (userId !== account.userId || (spaceId && !spaces.some(({ id }) => id === spaceId))) return false;
  if (!scheduleId) return true;
  const schedule = await findSchedule(account.cache, scheduleId);
  return channel === 'reminders' ? dueAt(schedule) === at : schedule !== null;
}

export async function reconcileTray(account: Account | null, notifier: Notifier, revealing: boolean): Promise<void> {
  for (const notification of await notifier.shown()) {
    const stays = account && (revealing || !notification.revealing) && (await stillStands(account, notification));
    if (!stays) await notifier.dismiss(notification.id);
  }
}
