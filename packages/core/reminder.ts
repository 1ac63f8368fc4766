// Whose phone a schedule rings, and how long before.
import type { ReminderMinutes, Schedule } from './schedule';

export interface Reminded extends Pick<Schedule, 'reminderMin' | 'assigneeIds'> {
  /** What the reader chose in place of the schedule's reminder: null for none, and absent if they have not chosen. */
  ownReminderMin?: ReminderMinutes | null;
}

/** A person's own choice always holds. Otherwise it rings for those named, or all if nobody is, unless they muted the space. */
export function reminderFor(
  { ownReminderMin, reminderMin, assigneeIds }: Reminded,
  userId: string,
  muted = false,
): ReminderMinutes | null {
  if (ownReminderMin !== undefined) return ownReminderMin;
  return !muted && (assigneeIds.length === 0 || assigneeIds.includes(userId)) ? reminderMin : null;
}
