// Makes the device's pending reminders equal the wanted ones, writing only what differs.
import { HOUR_MS, MINUTE_MS } from '@core/days';
import type { LocalNotification, Notifier } from '../device/ports/notifier';
import type { Account } from '../sync/types';
import { recordArmed } from './rung';
import { MOST_PENDING, stillDue, upcomingReminders } from './upcoming';
import { reminderNotification, runningOutNotification } from './wording';

/** Android may deliver an alarm this late. One that is later still was lost. */
const LONGEST_DELAY_MS = HOUR_MS;

/** iOS cuts a time to whole seconds. One this close counts as due, or it could be set again just after it rang. */
const EARLIEST_MS = 1000;

const COMPARED = ['id', 'at', 'title', 'body', 'userId', 'timeSensitive'] as const;

async function wantedNotifications(
  account: Account,
  pending: LocalNotification[],
  revealing: boolean,
  now: number,
): Promise<LocalNotification[]> {
  const wanted = await upcomingReminders(account, now, MOST_PENDING + 1);
  const [leftOut] = wanted.splice(MOST_PENDING);
  // After the last one that fits, and before the first that would be missed.
  const warnAt = leftOut ? Math.min(wanted.at(-1)!.at + MINUTE_MS, leftOut.at - MINUTE_MS) : now;
  // Due but not yet delivered, like the second of two at one minute: cancelling it now would silence it.
  for (const late of pending.filter(({ at }) => at <= now && at > now - LONGEST_DELAY_MS)) {
    const schedule = await stillDue(account, late);
    if (schedule) wanted.push({ schedule, at: late.at });
  }
  const { household } = account.state.getState();
  const reminders = wanted.map(({ schedule, at }) => reminderNotification(schedule, at, household, revealing));
  return warnAt > now ? [...reminders, runningOutNotification(warnAt, account.userId)] : reminders;
}

/** With no account, no permission or reminders switched off, none is wanted. Switched off, they still reach the Inbox. */
export async function reconcileReminders(
  account: Account | null,
  notifier: Notifier,
  revealing: boolean,
): Promise<void> {
  const [pending, permission] = await Promise.all([notifier.pending(), notifier.permission()]);
  const now = Date.now() + EARLIEST_MS;
  const coming = account && permission === 'granted' ? await wantedNotifications(account, pending, revealing, now) : [];
  const wanted = account?.state.getState().household.prefs.reminders ? coming : [];

  const armed = pending.filter(({ id }) => notifier.isArmed(id));
  const isSet = (notification: LocalNotification): boolean =>
    armed.some((held) => COMPARED.every((key) => held[key] === notification[key]));
  const unwanted = pending.filter(({ id }) => !wanted.some((notification) => notification.id === id));

  // Cancelling comes first, to stay within the system's limit. One write that fails does not stop the others.
  const outcomes = [
    ...(await Promise.allSettled(unwanted.map(({ id }) => notifier.cancel(id)))),
    ...(await Promise.allSettled(
      wanted.filter((notification) => !isSet(notification)).map((notification) => notifier.post(notification)),
    )),
  ];
  if (account) await recordArmed(account.cache, coming, now);
  const failed = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failed) throw failed.reason;
}
