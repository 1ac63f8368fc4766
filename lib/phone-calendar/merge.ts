// Decides, field by field, what passes between a schedule and its event.
import type { LocalOccurrence } from '../cache/occurrences';
import { rightsOver } from '../schedule/rights';
import { FIELD_NAMES, fieldsOf, sameFields } from './fields';
import type { Snapshot } from './snapshot';
import type { Fields, Link, Match, SeenEvent } from './types';

export interface Pairing {
  schedule: LocalOccurrence;
  event: SeenEvent;
  via: string;
  /** Their link so far, or else how they were matched, if they were. */
  earlier?: Link;
  match?: Match;
}

export interface Merge {
  /** The link as it stands before anything is copied. */
  link: Link;
  schedule: LocalOccurrence;
  event: SeenEvent;
  toApp: Partial<Fields>;
  toPhone: Partial<Fields>;
  /** Edits made on the phone that an edit in the app overrules. They go to the Inbox. */
  lost: Partial<Fields>;
  readOnly: boolean;
}

export function isEmpty(fields: Partial<Fields>): boolean {
  return Object.keys(fields).length === 0;
}

export function isWritable(snapshot: Snapshot, event: SeenEvent): boolean {
  return !event.repeats && Boolean(snapshot.calendars.get(event.calendarId)?.writable);
}

/** Read-only means only that the screens do not change it: the sync does. */
export function mayEdit({ household }: Snapshot, schedule: LocalOccurrence): boolean {
  return rightsOver({ ...schedule, readOnly: false }, household).edit;
}

export function linkOf(scheduleId: string, event: SeenEvent, via: string, app = event.fields): Link {
  const { id: eventId, calendarId, repeats, marker, fields: phone } = event;
  return { scheduleId, eventId, calendarId, via, maker: marker?.maker ?? null, repeats, app, phone };
}

const PLAIN_PARTS = [
  'eventId',
  'calendarId',
  'via',
  'maker',
  'repeats',
  'unwritable',
  'pending',
  'doubted',
  'dismissed',
] as const;

export function sameLink(a: Link, b: Link): boolean {
  const sameSides = sameFields(a.app, b.app) && sameFields(a.phone, b.phone);
  return (
    sameSides &&
    PLAIN_PARTS.every((part) => a[part] === b[part]) &&
    JSON.stringify(a.intent) === JSON.stringify(b.intent)
  );
}

/**
 * A value crosses only from a side on which it changed, so a phone that is behind undoes nothing. With no earlier link,
 * the side that the thing came from wins, and a match changes neither.
 */
export function mergeSides(
  snapshot: Snapshot,
  { schedule, event, via, earlier, match = earlier?.match }: Pairing,
): Merge {
  const [app, phone] = [fieldsOf(schedule), event.fields];
  const link = linkOf(schedule.key, event, via, { ...app });
  link.phone = { ...phone };
  link.maker ??= earlier?.maker ?? null;
  link.match = match;
  const writable = isWritable(snapshot, event);
  if (!link.maker && !writable) link.unwritable = true;
  const known: Pick<Link, 'app' | 'phone' | 'intent'> | undefined =
    earlier?.maker === link.maker ? earlier : match && { app, phone };
  // Two phones may differ in what they can write, so each says so only when that is news.
  const saysRights = !link.maker && !match && (!earlier || earlier.unwritable !== link.unwritable);
  const readOnly = saysRights ? !writable && schedule.spaceId === null : schedule.readOnly;
  // Until the server has taken that, the link must go on showing it as news.
  if (readOnly !== schedule.readOnly) link.unwritable = writable || undefined;
  const editable = mayEdit(snapshot, schedule);
  const merge: Merge = { link, schedule, event, toApp: {}, toPhone: {}, lost: {}, readOnly };

  for (const name of FIELD_NAMES) {
    if (app[name] === phone[name]) continue;
    const { toApp, toPhone } = known?.intent ?? {};
    const arrived = [toApp?.[name] === app[name] && app[name], toPhone?.[name] === phone[name] && phone[name]];
    const copied = arrived.find((value) => value !== false);
    const [appBefore, phoneBefore] = [copied ?? known?.app[name], copied ?? known?.phone[name]];
    const inApp = known ? app[name] !== appBefore : Boolean(link.maker);
    const onPhone = phone[name] !== phoneBefore;
    // Notes that were written apart stay apart, and a person's own never reach a space through a match.
    if (match && name === 'memo' && (appBefore !== phoneBefore || (onPhone && schedule.spaceId))) continue;

    const phoneWins = readOnly
      ? onPhone || saysRights
      : onPhone && !inApp && editable && !(link.maker && event.repeats);
    if (phoneWins) merge.toApp[name] = phone[name];
    else if ((inApp || (onPhone && link.maker)) && writable && !event.shortened.includes(name)) {
      merge.toPhone[name] = app[name];
      if (onPhone && editable) merge.lost[name] = phone[name];
    } else continue;
    // Until the copy is made, the link must go on showing the same edit.
    link.app[name] = appBefore ?? (inApp ? phone[name] : app[name]);
    link.phone[name] = phoneBefore ?? link.app[name];
    link.intent = { toApp: merge.toApp, toPhone: merge.toPhone };
  }
  return merge;
}
