// What a reminder says when it rings, and what the form says about it beforehand.
import { localDayOf, shiftDay } from '@core/days';
import type { Occurrence } from '@core/schedule';
import type { Household } from '@core/sync';
import type { LocalNotification } from '../device/ports/notifier';
import { clockText, dayText, momentText, nearDayText } from '../i18n/format';
import { i18n } from '../i18n/instance';
import { occurrenceRoute } from '../schedule/route';

/** "Today" and "Tomorrow" are counted from the day on which it rings. */
function startText({ start, allDay }: Occurrence, at: number): string {
  const ringDay = localDayOf(at);
  if (!allDay) return momentText(start, ringDay);
  return i18n.t('common.dates.withTime', { day: nearDayText(start, ringDay), time: i18n.t('common.allDay') });
}

export function reminderNotification(
  schedule: Occurrence,
  at: number,
  household: Household,
  revealing: boolean,
): LocalNotification {
  const { id, key, date, title, spaceId } = schedule;
  const when = startText(schedule, at);
  const space = household.spaces.find((held) => held.id === spaceId);
  const text = revealing
    ? { title, body: space ? `${when} · ${space.name}` : when }
    : { title: i18n.t('reminders.notice.hiddenTitle'), body: i18n.t('reminders.notice.hidden', { when }) };
  return {
    ...text,
    id: `reminder-${key}`,
    channel: 'reminders',
    at,
    path: occurrenceRoute(schedule),
    userId: household.user.id,
    revealing,
    timeSensitive: true,
    scheduleId: id,
    date: date ?? undefined,
  };
}

/** Asks for the app to be opened, since the system holds only so many reminders and nothing else sets the next. */
export function runningOutNotification(at: number, userId: string): LocalNotification {
  const text = { title: i18n.t('reminders.runningOut.title'), body: i18n.t('reminders.runningOut.body') };
  return { ...text, id: 'running-out', channel: 'reminders', at, path: '/', userId, revealing: false };
}

/** Rings today at 14:30. */
export function ringText(at: number, now: number): string {
  const [day, today, time] = [localDayOf(at), localDayOf(now), clockText(at)];
  if (day === today) return i18n.t('reminders.note.today', { time });
  if (day === shiftDay(today, 1)) return i18n.t('reminders.note.tomorrow', { time });
  return i18n.t('reminders.note.onDay', { day: dayText(day, 'short'), time });
}
