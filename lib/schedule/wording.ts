// Small phrases about schedules, in the app's language.
import type { ReminderMinutes } from '@core/schedule';
import { i18n } from '../i18n/instance';

/** The options for a phrase that counts in words up to nine, as handwriting would. */
export function counted(count: number): { count: number; number: string } {
  return { count, number: i18n.t('calendar.numbers').split(' ')[count - 1] ?? String(count) };
}

/** 30 min. */
export function reminderLabel(minutes: ReminderMinutes | null): string {
  return i18n.t(minutes === null ? 'schedule.reminder.none' : `schedule.reminder.m${minutes}`);
}

/** 30 min before. */
export function reminderPhrase(minutes: ReminderMinutes | null): string {
  return minutes ? i18n.t('schedule.before', { time: reminderLabel(minutes) }) : reminderLabel(minutes);
}
