// Takes out of the tray whatever is no longer true, no longer this person's, or says more than the lock allows.
import { findSchedule } from '../cache/schedules';
import type { LocalNotification, Notifier } from '../device/ports/notifier';
import { stillDue } from '../reminders/upcoming';
import type { Account } from '../sync/types';

/** The notice that reminders have stopped, which stays until someone signs in. */
export const SIGNED_OUT_ID = 'signed-out';

async function stillStands(
  account: Account,
  { userId, spaceId, scheduleId, date, channel, at }: LocalNotification,
): Promise<boolean> {
  const { spaces } = account.state.getState().household;
  if (userId !== account.userId || (spaceId && !spaces.some(({ id }) => id === spaceId))) return false;
  if (channel === 'reminders') return (await stillDue(account, { scheduleId, date, at })) !== null;
  return !scheduleId || (await findSchedule(account.cache, scheduleId)) !== null;
}

/** `signedOut` is asked as the tray is read, since the session can end after `account` was taken. */
export async function reconcileTray(
  account: Account | null,
  notifier: Notifier,
  revealing: boolean,
  signedOut = (): boolean => account === null,
): Promise<void> {
  for (const notification of await notifier.shown()) {
    const stays =
      notification.id === SIGNED_OUT_ID
        ? signedOut()
        : account && (revealing || !notification.revealing) && (await stillStands(account, notification));
    if (!stays) await notifier.dismiss(notification.id);
  }
}
