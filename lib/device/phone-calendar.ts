// The phone's calendars, through expo-calendar. Null where there are none, as in a browser.
import * as Calendar from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { DAY_MS, localDayOf, localMidnight, shiftDay } from '@core/days';
import type { ScheduleTimes } from '@core/schedule';
import type { EventContent, PhoneCalendars, PhoneEvent } from './ports/calendars';
import { isBehindSystem, systemZone } from './zone';

type NativeEvent = Calendar.ExpoCalendarEvent | Awaited<ReturnType<typeof getEventAsync>>;

const ios = Platform.OS === 'ios';
const NOT_FOUND = ios ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';

// An all-day event runs from local midnight to 23:59:59 on iOS, and from one UTC midnight to another on Android.
function timesOf({ startDate, endDate, allDay }: NativeEvent): ScheduleTimes {
  const start = Date.parse(startDate as string);
  const end = Date.parse(endDate as string) || start;
  if (Number.isNaN(start)) return { start: '', end: '', allDay: false };
  const instant = (ms: number): string => new Date(ms).toISOString();
  if (!allDay) return { start: instant(start), end: instant(end), allDay: false };
  const dayOf = ios ? localDayOf : (ms: number): string => instant(ms).slice(0, 10);
  return { start: dayOf(start), end: dayOf(Math.max(start, end - 1)), allDay: true };
}

function datesOf({ start, end, allDay }: ScheduleTimes): { startDate: Date; endDate: Date } {
  if (!allDay) return { startDate: new Date(start), endDate: new Date(end) };
  const dayAfter = shiftDay(end, 1);
  if (!ios) return { startDate: new Date(start), endDate: new Date(dayAfter) };
  return { startDate: localMidnight(start), endDate: new Date(localMidnight(dayAfter).getTime() - 1000) };
}

function kindOf(allDay: boolean): { allDay: boolean; timeZone?: string } {
  const timeZone = allDay ? !ios && 'UTC' : systemZone();
  return timeZone ? { allDay, timeZone } : { allDay };
}

function eventOf(event: NativeEvent): PhoneEvent {
  const { id, calendarId, title, notes, recurrenceRule, isDetached, originalId } = event;
  const repeats = Boolean(recurrenceRule || isDetached || originalId);
  return { id, calendarId, title: title ?? '', notes: notes ?? '', ...timesOf(event), repeats };
}

function isStanding({ status }: NativeEvent): boolean {
  return status !== Calendar.EventStatus.CANCELED;
}

/** Listing is the only way to a writable event on iOS, where `ExpoCalendarEvent.get` wants another kind of id. */
async function unchanged(event: PhoneEvent): Promise<Calendar.ExpoCalendarEvent> {
  const start = Date.parse(event.start);
  const calendar = await Calendar.ExpoCalendar.get(event.calendarId);
  const near = await calendar.listEvents(new Date(start - DAY_MS), new Date(start + DAY_MS));
  const found = near.find(({ id }) => id === event.id);
  const now = found && eventOf(found);
  const same = (['title', 'notes', 'start', 'end'] as const).every((key) => now?.[key] === event[key]);
  if (!found || !same || now?.repeats) throw new Error('The event has changed since it was read');
  return found;
}

async function update(event: PhoneEvent, { start, end, allDay, ...text }: Partial<EventContent>): Promise<PhoneEvent> {
  const native = await unchanged(event);
  const times = start && end ? { start, end, allDay: Boolean(allDay) } : undefined;
  const kind = times && times.allDay !== event.allDay ? kindOf(times.allDay) : undefined;
  // iOS sets the dates before `allDay`, so an event that is still all-day would lose their hours.
  if (ios && kind && !kind.allDay) await native.update(kind);
  await native.update({ ...text, ...kind, ...(times && datesOf(times)) });
  return eventOf(native);
}

export const phoneCalendars: PhoneCalendars | null = {
  async permission() {
    const { granted, status } = await Calendar.getCalendarPermissions();
    if (granted) return 'granted';
    return status === 'undetermined' ? 'unasked' : 'denied';
  },
  ask: async () => void (await Calendar.requestCalendarPermissions()),
  async list() {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    return calendars.map(({ id, title, source, allowsModifications, isVisible }) => ({
      id,
      name: title || source?.name || id,
      source: source?.name ?? '',
      writable: allowsModifications,
      visible: isVisible !== false,
    }));
  },
  zoneIsCurrent: () => !isBehindSystem(),
  // Asked of the calendar itself, which throws if it is gone; the module's own `listEvents` would then give none or all.
  async events(calendarId, fromMs, toMs) {
    const calendar = await Calendar.ExpoCalendar.get(calendarId);
    return (await calendar.listEvents(new Date(fromMs), new Date(toMs))).filter(isStanding).map(eventOf);
  },
  async find(id) {
    try {
      const event = await getEventAsync(id);
      return isStanding(event) ? eventOf(event) : null;
    } catch (error) {
      if ((error as { code?: string }).code === NOT_FOUND) return null;
      throw error;
    }
  },
  async create(calendarId, { title, notes, ...times }) {
    const calendar = await Calendar.ExpoCalendar.get(calendarId);
    return eventOf(
      await calendar.createEvent({ title, notes, alarms: [], ...kindOf(times.allDay), ...datesOf(times) }),
    );
  },
  update,
  remove: async (event) => (await unchanged(event)).delete(),
};
