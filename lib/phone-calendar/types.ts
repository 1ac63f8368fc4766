// What the sync remembers about each of the phone's events.
import type { PhoneEvent } from '../device/ports/calendars';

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

/** How an event came to be linked with a schedule that it did not bring in: the two had one title and time. */
export interface Match {
  /** `import` is another copy of an event that the person imported; `schedule` is anything else in the app. */
  of: 'import' | 'schedule';
  /** Tells the link from the schedule's others. */
  tag: string;
}

/** One event and its schedule. A schedule has a link for each calendar that holds it. */
export interface Link {
  /** As everywhere in the sync, an occurrence of a series goes by its key. */
  scheduleId: string;
  eventId: string;
  /** Where the event was last seen. */
  calendarId: string;
  /** The chosen calendar that brought the link about. */
  via: string;
  /** The phone that exported the event; null for an event that a person made. */
  maker: string | null;
  match?: Match;
  repeats: boolean;
  /** The person's event could not be changed when it was last seen. */
  unwritable?: true;
  /** Each side as it was when they last agreed. */
  app: Fields;
  phone: Fields;
  /** Recorded before the sync makes or removes one side, whose absence is then no deletion. */
  pending?: true;
  /** Recorded before values are copied across, so that they are not taken for edits. */
  intent?: { toApp: Partial<Fields>; toPhone: Partial<Fields> };
  /** The person has been asked about its vanished event, and nothing is deleted until they answer. */
  doubted?: true;
  /** The schedule was deleted and the event stays. The link keeps it from being imported again. */
  dismissed?: true;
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
