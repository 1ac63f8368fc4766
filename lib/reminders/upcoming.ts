// Which reminders ring next for this person: those that name them or nobody, outside muted spaces, and their own.
import { ringsAt } from '@core/days';
import { reminderFor } from '@core/reminder';
import { findOccurrence, type LocalOccurrence } from '../cache/occurrences';
import { upcomingRings, type Ring } from '../cache/rings';
import type { LocalNotification } from '../device/ports/notifier';
import type { Account } from '../sync/types';

/** iOS holds 64 pending notifications and drops the rest. */
export const MOST_PENDING = 60;

/** What a reminder was set for. */
export type ReminderTarget = Pick<LocalNotification, 'scheduleId' | 'date' | 'at'>;

function mutedSpaceIds({ state }: Account): string[] {
  return state.getState().household.spaces.flatMap(({ id, muted }) => (muted ? id : []));
}

export function upcomingReminders(account: Account, now: number, limit: number): Promise<Ring[]> {
  return upcomingRings(account.cache, now, limit, mutedSpaceIds(account));
}

/** The occurrence of a reminder that was set; null once it is ticked, moved or gone, or no longer rings for this person. */
export async function stillDue(
  account: Account,
  { scheduleId, date, at }: ReminderTarget,
): Promise<LocalOccurrence | null> {
  const occurrence = scheduleId ? await findOccurrence(account.cache, scheduleId, date) : null;
  if (!occurrence || occurrence.done) return null;
  const muted = mutedSpaceIds(account).some((id) => id === occurrence.spaceId);
  const reminderMin = reminderFor(occurrence, account.userId, muted);
  return ringsAt({ ...occurrence, reminderMin }) === at ? occurrence : null;
}
