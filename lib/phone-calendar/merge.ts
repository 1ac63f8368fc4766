// Decides, field by field, what passes between a schedule and its event.
import type { Schedule } from '@core/schedule';
import { rightsOver } from '../schedule/rights';
import { FIELD_NAMES, fieldsOf, sameFields } from './fields';
import type { Snapshot } from './snapshot';
import type { Fields, Link, SeenEvent } from './types';

export interface Merge {
  /** The link as it stands before anything is copied. */
  link: Link;
  schedule: Schedule;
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

export function linkOf(scheduleId: string, event: SeenEvent, via: string, app = event.fields): Link {
  const { id: eventId, calendarId, repeats, marker, fields: phone } = event;
  return { scheduleId, eventId, calendarId, via, maker: marker?.maker ?? null, repeats, app, phone };
}

const PLAIN_PARTS = ['eventId', 'calendarId', 'via', 'maker', 'repeats', 'pending', 'doubted'] as const;

export function sameLink(a: Link, b: Link): boolean {
  const sameSides = sameFields(a.app, b.app) && sameFields(a.phone, b.phone);
  return (
    sameSides &&
    PLAIN_PARTS.every((part) => a[part] === b[part]) &&
    JSON.stringify(a.intent) === JSON.stringify(b.intent)
  );
}

/** With no earlier link, the side that the thing came from wins. */
export function mergeSides(
  snapshot: Snapshot,
  schedule: Schedule,
  event: SeenEvent,
  via: string,
  earlier?: Link,
): Merge {
  const [app, phone] = [fieldsOf(schedule), event.fields];
  const link = linkOf(schedule.id, event, via, { ...app });
  link.phone = { ...phone };
  link.maker ??= earlier?.maker ?? null;
  const known = earlier?.maker === link.maker ? earlier : undefined;
  const writable = isWritable(snapshot, event);
  const readOnly = !link.maker && !writable && schedule.spaceId === null;
  const mayEdit = rightsOver({ ...schedule, readOnly: false }, snapshot.household).edit;
  const merge: Merge = { link, schedule, event, toApp: {}, toPhone: {}, lost: {}, readOnly };

  for (const name of FIELD_NAMES) {
    if (app[name] === phone[name]) continue;
    const { toApp, toPhone } = known?.intent ?? {};
    const arrived = [toApp?.[name] === app[name] && app[name], toPhone?.[name] === phone[name] && phone[name]];
    const copied = arrived.find((value) => value !== false);
    const [appBefore, phoneBefore] = [copied ?? known?.app[name], copied ?? known?.phone[name]];
    const inApp = known ? app[name] !== appBefore : Boolean(link.maker);
    const onPhone = phone[name] !== phoneBefore;

    if (readOnly || (onPhone && !inApp && mayEdit && !(link.maker && event.repeats))) merge.toApp[name] = phone[name];
    else if ((inApp || (onPhone && link.maker)) && writable && !event.shortened.includes(name)) {
      merge.toPhone[name] = app[name];
      if (onPhone && mayEdit) merge.lost[name] = phone[name];
    } else continue;
    // Until the copy is made, the link must go on showing the same edit.
    link.app[name] = appBefore ?? (inApp ? phone[name] : app[name]);
    link.phone[name] = phoneBefore ?? link.app[name];
    link.intent = { toApp: merge.toApp, toPhone: merge.toPhone };
  }
  return merge;
}
