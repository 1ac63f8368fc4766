// Both sides as one pass found them: all that the plan is worked out from.
import { DAY_MS } from '@core/days';
import type { Household } from '@core/sync';
import type { LocalOccurrence } from '../cache/occurrences';
import type { PhoneCalendar } from '../device/ports/calendars';
import { fieldsOf, sameFields, timesIn } from './fields';
import type { Choices, Fields, Link, SeenEvent, DeletionDecision } from './types';

export const [BACK_MS, AHEAD_MS] = [30 * DAY_MS, 365 * DAY_MS];

export interface Snapshot extends Choices {
  now: number;
  household: Household;
  /** The tags that this person, and this phone, put in markers. */
  person: string;
  maker: string;
  /** `visible` is also false for a calendar whose query failed. */
  calendars: Map<string, PhoneCalendar>;
  events: SeenEvent[];
  links: Link[];
  /** By key. To the sync, each occurrence of a series is a schedule of its own. */
  schedules: Map<string, LocalOccurrence>;
  /** Schedules whose event could not be looked for. */
  unsearched: Set<string>;
  /** The missing schedules that somebody is known to have deleted. Only for `deleted` may a person's own event go too. */
  deletions: Map<string, 'deleted' | 'dismissed'>;
  decisions: ReadonlyMap<string, DeletionDecision>;
}

export function inWindow({ now }: Snapshot, { when }: Fields): boolean {
  const { start, end } = timesIn(when);
  return Date.parse(end) >= now - BACK_MS && Date.parse(start) <= now + AHEAD_MS;
}

export function isOwnImport({ household }: Snapshot, { externalEventId, ownerId, repeat }: LocalOccurrence): boolean {
  return externalEventId !== null && ownerId === household.user.id && !repeat;
}

/** Of two schedules that are alike, the one that sorts first is kept. All of a person's phones agree on it. */
export function standingOf(snapshot: Snapshot, schedule: LocalOccurrence): string {
  return `${Number(isOwnImport(snapshot, schedule) && !schedule.spaceId)}${schedule.key}`;
}

/** A person's own event is followed in a calendar that is imported, and in the target if it stands in for an export. */
export function isChosenFor({ importIds, exportId }: Choices, { match }: Link, calendarId: string): boolean {
  return importIds.includes(calendarId) || (match?.of === 'schedule' && calendarId === exportId);
}

/** The calendar that brought the link about is no longer chosen. */
export function isLeaving(snapshot: Snapshot, link: Link): boolean {
  return link.maker ? link.via !== snapshot.exportId : !isChosenFor(snapshot, link, link.via);
}

/** Out of the window, with nothing to pass on. That its event was not listed means nothing. */
export function isResting(snapshot: Snapshot, link: Link): boolean {
  const schedule = snapshot.schedules.get(link.scheduleId);
  if (!schedule || inWindow(snapshot, link.phone) || isLeaving(snapshot, link)) return false;
  return sameFields(link.app, fieldsOf(schedule));
}
