// The reminder that the form offers, and the one that a new schedule starts with.
import { REMINDER_MINUTES, type ReminderMinutes } from '@core/schedule';
import { preferences } from '../device/preferences';

const keyOf = (userId: string): string => `last-reminder:${userId}`;

/** On an all-day schedule anything short of a day means that day. */
export function offeredReminder(minutes: ReminderMinutes | null, allDay: boolean): ReminderMinutes | null {
  return allDay && minutes !== null && minutes < 1440 ? 0 : minutes;
}

export async function readLastReminder(userId: string): Promise<ReminderMinutes | null> {
  const stored = await preferences.read(keyOf(userId));
  return REMINDER_MINUTES.find((minutes) => String(minutes) === stored) ?? null;
}

export function writeLastReminder(userId: string, minutes: ReminderMinutes | null): Promise<void> {
  return preferences.write(keyOf(userId), String(minutes));
}
