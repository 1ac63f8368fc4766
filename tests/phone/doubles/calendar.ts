// expo-calendar, with each platform's ways: how all-day events are kept, series that share an id, hidden calendars.
import { native } from '../harness/process';

const ios = host.platform === 'ios';
const WEEK_MS = 7 * 86_400_000;

export interface StoredEvent {
  id: string;
  calendarId: string;
  title: string | null;
  notes?: string | null;
  startDate: string;
  endDate: string;
  allDay?: boolean;
  timeZone?: string;
  alarms?: unknown[];
  /** It repeats weekly, this many times in all. */
  weeks?: number;
}

const calendarOf = (id: string, title: string, allowsModifications = true) => ({
  id,
  title,
  allowsModifications,
  source: { name: 'mina@example.com' },
  isVisible: ios ? undefined : true,
});

const fresh = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the person says when the system asks. */
  answer: 'granted' as 'granted' | 'denied',
  calendars: [calendarOf('1', 'Household'), calendarOf('2', 'Work'), calendarOf('3', 'Holidays', false)],
  events: [] as StoredEvent[],
  queriesThrow: false,
  /** Calls of any kind, those that read events, and those that change one. */
  calls: 0,
  reads: 0,
  writes: 0,
});

// Above the ids of the events in tests/fixtures.
let lastId = 100;

export const phoneCalendar = {
  ...fresh(),
  add(event: Omit<StoredEvent, 'id'>) {
    const added = { ...event, id: String(++lastId) };
    phoneCalendar.events.push(added);
    return added;
  },
  /** As a full sync with the calendar's server may. */
  renumber: () => phoneCalendar.events.forEach((event) => (event.id = String(++lastId))),
};

beforeEach(() => void Object.assign(phoneCalendar, fresh()));

const call = <Args extends unknown[], T>(work: (...args: Args) => T) =>
  native((...args: Args) => ((phoneCalendar.calls += 1), work(...args)));

const guarded = <Args extends unknown[], T>(work: (...args: Args) => T) =>
  call((...args: Args) => {
    if (phoneCalendar.permission !== 'granted') throw new Error('CALENDAR permission is required');
    return work(...args);
  });

/** Android keeps an all-day event at UTC midnights and refuses another zone; iOS gives it in the phone's zone. */
function store(event: StoredEvent, details: Record<string, unknown>) {
  const next = { ...event, ...JSON.parse(JSON.stringify(details)) };
  if (!ios && next.allDay && next.timeZone !== 'UTC') throw new Error('An all-day event must be in UTC');
  phoneCalendar.writes += 1;
  return Object.assign(event, next);
}

function objectOf(event: StoredEvent, week = 0) {
  const shifted = (date: string) => new Date(Date.parse(date) + week * WEEK_MS).toISOString();
  const object: Record<string, any> = {
    ...event,
    startDate: shifted(event.startDate),
    endDate: shifted(event.endDate),
    recurrenceRule: event.weeks ? { frequency: 'weekly' } : null,
    update: guarded((details: Record<string, unknown>) => void Object.assign(object, store(event, details))),
    // Android's deletes the whole series.
    delete: guarded(() => {
      phoneCalendar.writes += 1;
      phoneCalendar.events = phoneCalendar.events.filter((each) => each !== event);
    }),
  };
  return object;
}

function openCalendar(id: string) {
  const calendar = phoneCalendar.calendars.find((each) => each.id === id);
  if (!calendar) throw new Error(`Calendar with id ${id} could not be found`);
  return {
    listEvents: guarded((from: Date, to: Date) => {
      phoneCalendar.reads += 1;
      if (phoneCalendar.queriesThrow) throw new Error('Cursor returned by query is null');
      const last = Math.min(to.getTime(), ios ? from.getTime() + 4 * 365.25 * 86_400_000 : Infinity);
      return phoneCalendar.events
        .filter((event) => event.calendarId === id && calendar.isVisible !== false)
        .flatMap((event) => Array.from({ length: event.weeks ?? 1 }, (_, week) => objectOf(event, week)))
        .filter((event) => Date.parse(event.endDate) >= from.getTime() && Date.parse(event.startDate) <= last)
        .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
    }),
    createEvent: guarded((details: Record<string, unknown>) => {
      if (!calendar.allowsModifications) throw new Error('The calendar is read only');
      return objectOf(phoneCalendar.add(store({ calendarId: id } as StoredEvent, details)));
    }),
  };
}

const permissionNow = () => ({ status: phoneCalendar.permission, granted: phoneCalendar.permission === 'granted' });

jest.doMock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  ExpoCalendar: { get: guarded(openCalendar) },
  getCalendarPermissions: call(permissionNow),
  requestCalendarPermissions: call(() => {
    if (phoneCalendar.permission === 'undetermined') phoneCalendar.permission = phoneCalendar.answer;
    return permissionNow();
  }),
  getCalendars: guarded((type?: string) => {
    if (ios && !type) throw new Error('REMINDERS permission is required');
    return phoneCalendar.calendars.map((calendar) => ({ ...calendar }));
  }),
}));

jest.doMock('expo-calendar/legacy', () => ({
  getEventAsync: guarded((id: string) => {
    const event = phoneCalendar.events.find((each) => each.id === id);
    if (event) return objectOf(event);
    const code = ios ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';
    throw Object.assign(new Error(`Event with id ${id} could not be found`), { code });
  }),
}));
