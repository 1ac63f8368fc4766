// The phone's calendars as the sync needs them, and what it remembers about each event.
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

/** What the two sides share. `when` is `start/end`, and `title` is empty for an event that has none. */
export type Fields = Record<'title' | 'when' | 'memo', string>;

/** The line in an exported event's notes: its schedule, and tags for the person and the phone that wrote it. */
export interface Marker {
  scheduleId: string;
  person: string;
  maker: string;
}

export interface SeenEvent extends PhoneEvent {
  fields: Fields;
  /** Fields that were shortened to fit, and so are never written back. */
  shortened: (keyof Fields)[];
  marker: Marker | null;
}

export interface Link {
  scheduleId: string;
  eventId: string;
  /** Where the event was last seen. */
  calendarId: string;
  /** The chosen calendar that brought the link about. */
  via: string;
  /** The phone that exported the event; null for an import. */
  maker: string | null;
  repeats: boolean;
  /** Each side as it was when they last agreed. */
  app: Fields;
  phone: Fields;
  /** Recorded before the sync makes or removes one side, whose absence is then no deletion. */
  pending?: true;
  /** Recorded before values are copied across, so that they are not taken for edits. */
  intent?: { toApp: Partial<Fields>; toPhone: Partial<Fields> };
  /** The person has been asked about its vanished event, and nothing is deleted until they answer. */
  doubted?: true;
}

export interface Choices {
  importIds: string[];
  exportId: string | null;
}

/** A deletion that waits for the person: of a shared or personal schedule, or of an event with no schedule. */
export interface PendingDeletion {
  scheduleId: string;
  kind: 'shared' | 'personal' | 'leftover';
  fields: Fields;
}

export type DeletionDecision = 'delete' | 'keep';
