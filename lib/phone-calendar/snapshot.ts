// Both sides as one pass found them: all that the plan is worked out from.
import { DAY_MS } from '@core/days';
import type { Household } from '@core/sync';
import type { LocalSchedule } from '../cache/schedules';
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
  schedules: Map<string, LocalSchedule>;
  /** Schedules whose event could not be looked for. */
  unsearched: Set<string>;
  /** Imports that the server says a person deleted. */
  deletedByHand: Set<string>;
  decisions: ReadonlyMap<string, DeletionDecision>;
}

export function inWindow({ now }: Snapshot, { when }: Fields): boolean {
  const { start, end } = timesIn(when);
  return Date.parse(end) >= now - BACK_MS && Date.parse(start) <= now + AHEAD_MS;
}

/** The calendar that brought the link about is no longer chosen. */
export function isLeaving(snapshot: Snapshot, { maker, via }: Link): boolean {
  return maker ? via !== snapshot.exportId : !snapshot.importIds.includes(via);
}

/** Out of the window, with nothing to pass on. That its event was not listed means nothing. */
export function isResting(snapshot: Snapshot, link: Link): boolean {
  const schedule = snapshot.schedules.get(link.scheduleId);
  if (!schedule || inWindow(snapshot, link.phone) || isLeaving(snapshot, link)) return false;
  return sameFields(link.app, fieldsOf(schedule));
}
