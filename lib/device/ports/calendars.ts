// What the app needs of the phone's calendars.
import type { ScheduleTimes } from '@core/schedule';

export interface PhoneCalendar {
  id: string;
  name: string;
  /** The account that it belongs to, such as iCloud. */
  source: string;
  writable: boolean;
  /** Android lists a hidden calendar but none of its events. */
  visible: boolean;
}

/** Times are written as a schedule's are, and are empty if the phone gave none. */
export interface EventContent extends ScheduleTimes {
  title: string;
  notes: string;
}

export interface PhoneEvent extends EventContent {
  /** Shared by the occurrences of a series, and liable to change. */
  id: string;
  calendarId: string;
  repeats: boolean;
}

export type CalendarPermission = 'granted' | 'unasked' | 'denied';

export interface PhoneCalendars {
  permission(): Promise<CalendarPermission>;
  ask(): Promise<void>;
  list(): Promise<PhoneCalendar[]>;
  /** False from a change of zone until the app has restarted: all-day events would be read a day out. */
  zoneIsCurrent(): boolean;
  events(calendarId: string, fromMs: number, toMs: number): Promise<PhoneEvent[]>;
  find(id: string): Promise<PhoneEvent | null>;
  create(calendarId: string, content: EventContent): Promise<PhoneEvent>;
  /** This and `remove` throw if the event has changed since it was read, or repeats. */
  update(event: PhoneEvent, change: Partial<EventContent>): Promise<PhoneEvent>;
  remove(event: PhoneEvent): Promise<void>;
}
