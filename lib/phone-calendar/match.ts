// Finds each link's event: by marker, then by id and content together, since an id may change or pass to another event.
import { DAY_MS } from '@core/days';
import { fieldsOf, isAkin, likenessOf, timesIn } from './fields';
import { inWindow, type Snapshot } from './snapshot';
import type { Fields, Link, SeenEvent } from './types';

export interface Matches {
  linked: Map<Link, SeenEvent>;
  /** Every marked event, by schedule id. */
  marked: Map<string, SeenEvent[]>;
  /** Unmarked events that no link claims. */
  free: Set<SeenEvent>;
}

export type MatchedSnapshot = Snapshot & { matches: Matches };

const FURTHEST_OCCURRENCE_MOVE_MS = 7 * DAY_MS;

export function groupedBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Of this person's copies, the one that counts. Two phones that see the same copies choose the same maker's. */
export function foremostCopy(
  snapshot: Snapshot,
  copies: readonly SeenEvent[] = [],
  link?: Link,
): SeenEvent | undefined {
  const rank = ({ calendarId, marker, id, fields }: SeenEvent): string =>
    [
      calendarId !== link?.calendarId,
      calendarId !== snapshot.exportId,
      marker!.maker,
      link && likenessOf(fields) !== likenessOf(link.phone),
      id !== link?.eventId,
    ].join();
  const own = copies.filter(({ marker }) => marker!.person === snapshot.person);
  return own.sort((a, b) => (rank(a) < rank(b) ? -1 : 1))[0];
}

/** Close enough to be one occurrence of a series, before and after a move. */
export function isNearby(a: Fields, b: Fields): boolean {
  return Math.abs(Date.parse(timesIn(a.when).start) - Date.parse(timesIn(b.when).start)) < FURTHEST_OCCURRENCE_MOVE_MS;
}

function mayBeSame(snapshot: Snapshot, link: Link, { fields, repeats }: SeenEvent): boolean {
  const current = inWindow(snapshot, link.phone);
  if (link.repeats && repeats) return link.phone.when === fields.when || (current && isNearby(link.phone, fields));
  return (!link.maker && current) || isAkin(link.phone, fields);
}

export function matchEvents(snapshot: Snapshot): Matches {
  const free = new Set(snapshot.events.filter(({ marker }) => !marker));
  const marked = groupedBy(
    snapshot.events.filter(({ marker }) => marker),
    ({ marker }) => marker!.scheduleId,
  );
  const linked = new Map<Link, SeenEvent>();
  for (const link of snapshot.links) {
    const copy = link.maker && foremostCopy(snapshot, marked.get(link.scheduleId), link);
    if (copy) linked.set(link, copy);
  }

  let waiting = snapshot.links.filter((link) => !linked.has(link));
  function pair(ofLink: (link: Link) => string | undefined, ofEvent: (event: SeenEvent) => string): void {
    const groups = groupedBy(waiting.length > 0 ? free : [], ofEvent);
    waiting = waiting.filter((link) => {
      const event = groups.get(ofLink(link) ?? '')?.find((each) => free.has(each) && mayBeSame(snapshot, link, each));
      if (event && free.delete(event)) linked.set(link, event);
      return !event;
    });
  }

  const likeness = ({ fields }: SeenEvent): string => likenessOf(fields);
  const scheduleLikeness = ({ maker, scheduleId }: Link): string | undefined => {
    const schedule = snapshot.schedules.get(scheduleId);
    return schedule && !maker ? likenessOf(fieldsOf(schedule)) : undefined;
  };
  pair(
    (link) => link.eventId + likenessOf(link.phone),
    (event) => event.id + likeness(event),
  );
  // What is left has changed. The earliest choose first, so that a series that moved keeps its order.
  waiting.sort((a, b) => (a.phone.when < b.phone.when ? -1 : 1));
  // An export never claims an unmarked event by likeness alone: that one is the person's own.
  pair(
    (link) => (link.maker ? undefined : link.calendarId + likenessOf(link.phone)),
    (event) => event.calendarId + likeness(event),
  );
  pair((link) => (link.maker ? undefined : likenessOf(link.phone)), likeness);
  pair(scheduleLikeness, likeness);
  pair(
    (link) => link.eventId,
    (event) => event.id,
  );
  return { linked, marked, free };
}
