// Finds each link's event: by marker, then by id and content together, since an id may change or pass to another event.
import { DAY_MS } from '@core/days';
import { fieldsOf, likenessOf, timesIn } from './fields';
import { inWindow, type Snapshot } from './snapshot';
import type { Link, SeenEvent } from './types';

export interface Matches {
  /** By schedule id. */
  linked: Map<string, SeenEvent>;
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

function mayBeSame(snapshot: Snapshot, link: Link, { fields, repeats }: SeenEvent): boolean {
  const { title, when } = link.phone;
  if (link.repeats && repeats) {
    const moved = Date.parse(timesIn(fields.when).start) - Date.parse(timesIn(when).start);
    return when === fields.when || (inWindow(snapshot, link.phone) && Math.abs(moved) < FURTHEST_OCCURRENCE_MOVE_MS);
  }
  return (!link.maker && inWindow(snapshot, link.phone)) || title === fields.title || when === fields.when;
}

export function matchEvents(snapshot: Snapshot): Matches {
  const free = new Set(snapshot.events.filter(({ marker }) => !marker));
  const marked = groupedBy(
    snapshot.events.filter(({ marker }) => marker),
    ({ marker }) => marker!.scheduleId,
  );
  const linked = new Map<string, SeenEvent>();
  for (const link of snapshot.links) {
    const copy = link.maker && foremostCopy(snapshot, marked.get(link.scheduleId), link);
    if (copy) linked.set(link.scheduleId, copy);
  }

  let waiting = snapshot.links.filter(({ scheduleId }) => !linked.has(scheduleId));
  function pair(ofLink: (link: Link) => string | undefined, ofEvent: (event: SeenEvent) => string): void {
    const groups = groupedBy(waiting.length > 0 ? free : [], ofEvent);
    waiting = waiting.filter((link) => {
      const event = groups.get(ofLink(link) ?? '')?.find((each) => free.has(each) && mayBeSame(snapshot, link, each));
      if (event && free.delete(event)) linked.set(link.scheduleId, event);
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
  pair((link) => (link.maker ? undefined : likenessOf(link.phone)), likeness);
  pair(scheduleLikeness, likeness);
  pair(
    (link) => link.eventId,
    (event) => event.id,
  );
  return { linked, marked, free };
}
