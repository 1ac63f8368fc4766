// Plans for events with no link. One that the app already holds is linked with its schedule; the rest are imported.
import type { LocalOccurrence } from '../../cache/occurrences';
import { fieldsOf, likenessOf } from '../fields';
import { groupedBy, isNearby } from '../match';
import { isWritable } from '../merge';
import { inWindow, isOwnImport, standingOf } from '../snapshot';
import type { Match, SeenEvent } from '../types';
import { hasRoomIn, planMerge, type Draft } from './draft';

interface Arrivals extends Draft {
  /** The person's imports that have no link on this phone: another phone's, or its own from before it lost its links. */
  waiting: Set<LocalOccurrence>;
  /** Calendars that are imported but have no links, as after signing in again. */
  relinking: Set<string>;
  /** Events that were found under the ids that their import remembers. */
  recognised: SeenEvent[];
}

const originOfSchedule = (schedule: LocalOccurrence): string =>
  `${schedule.externalCalendarId} ${schedule.externalEventId}`;
const originOfEvent = (event: SeenEvent): string => `${event.calendarId} ${event.id}`;

function planLink(arrivals: Arrivals, schedule: LocalOccurrence, event: SeenEvent): void {
  const { snapshot, ownLinks, waiting } = arrivals;
  const sameOrigin = originOfSchedule(schedule) === originOfEvent(event);
  // Taken for the event that brought the import in, it has the last word, so a mere look-alike's notes must agree.
  const isSource = (sameOrigin || fieldsOf(schedule).memo === event.fields.memo) && waiting.has(schedule);
  const match: Match = { of: isOwnImport(snapshot, schedule) ? 'import' : 'schedule', tag: originOfEvent(event) };
  const link = planMerge(arrivals, { schedule, event, via: event.calendarId, match: isSource ? undefined : match });
  ownLinks.set(schedule.key, [...(ownLinks.get(schedule.key) ?? []), link]);
  if (waiting.delete(schedule) && sameOrigin) arrivals.recognised.push(event);
}

/** Says whether the app holds the event under the same title and times. */
function linkByLikeness(arrivals: Arrivals, event: SeenEvent): boolean {
  const { snapshot } = arrivals;
  const imported = snapshot.importIds.includes(event.calendarId);
  const rank = (each: LocalOccurrence): string =>
    `${originOfSchedule(each) !== originOfEvent(event)}${standingOf(snapshot, each)}`;
  const [schedule] = arrivals
    .schedulesLike(event.fields)
    .filter((each) => hasRoomIn(arrivals, each, event.calendarId) && (imported || !isOwnImport(snapshot, each)))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
  if (schedule && !schedule.unsent) planLink(arrivals, schedule, event);
  return Boolean(schedule);
}

/** Finds the imports of events that changed while they had no link, and gives the events that are left. */
function linkByOrigin(arrivals: Arrivals, events: SeenEvent[]): SeenEvent[] {
  // The earliest choose first, so that a series that moved keeps its order.
  const byOrigin = groupedBy(
    [...arrivals.waiting].sort((a, b) => (a.start < b.start ? -1 : 1)),
    originOfSchedule,
  );
  return events
    .sort((a, b) => (a.fields.when < b.fields.when ? -1 : 1))
    .filter((event) => {
      // Android's ids are small numbers that every phone uses, so an id is not enough.
      const schedule = byOrigin.get(originOfEvent(event))?.find((each) => {
        if (!arrivals.waiting.has(each)) return false;
        const fields = fieldsOf(each);
        const mayHaveMoved = !event.repeats || isNearby(fields, event.fields);
        return fields.when === event.fields.when || (mayHaveMoved && fields.title === event.fields.title);
      });
      if (schedule) planLink(arrivals, schedule, event);
      return !schedule;
    });
}

/** An event that several calendars hold is imported from one, a writable one if any. The next pass links the others. */
function planImports({ snapshot, plan }: Draft, events: readonly SeenEvent[]): void {
  const current = events.filter(({ fields }) => inWindow(snapshot, fields));
  for (const copies of groupedBy(current, ({ fields }) => likenessOf(fields)).values()) {
    const { calendarId } = copies.find((copy) => isWritable(snapshot, copy)) ?? copies[0]!;
    plan.imports.push(...copies.filter((copy) => copy.calendarId === calendarId));
  }
}

/**
 * Imports whose event went while this phone had no links. They are looked for once, as their calendar is linked again.
 * What is left of a series that was found again goes. Any other may still be another phone's, so the person is asked,
 * and the link names no event.
 */
function planStranded({ snapshot, plan, waiting, relinking, recognised }: Arrivals): void {
  const found = recognised.filter(({ calendarId }) => relinking.has(calendarId));
  const calendars = new Set(found.map(({ calendarId }) => calendarId));
  const series = new Set(found.flatMap((event) => (event.repeats ? originOfEvent(event) + event.fields.title : [])));
  // A series that moved may have a new id or title too.
  const arriving = plan.imports.filter(({ repeats, calendarId }) => repeats && relinking.has(calendarId));
  const movedTo = new Map(
    arriving.flatMap((event) => [event.fields.title, originOfEvent(event)].map((clue) => [clue, event.calendarId])),
  );

  for (const schedule of waiting) {
    const { key: scheduleId, externalCalendarId, spaceId, readOnly: repeats } = schedule;
    const [fields, origin] = [fieldsOf(schedule), originOfSchedule(schedule)];
    const via = calendars.has(externalCalendarId!)
      ? externalCalendarId
      : repeats && (movedTo.get(fields.title) ?? movedTo.get(origin));
    if (!via || spaceId || !inWindow(snapshot, fields)) continue;
    if (repeats && series.has(origin + fields.title)) plan.removeSchedules.push(schedule);
    else {
      const sides = { app: fields, phone: fields };
      plan.links.push({ scheduleId, eventId: '', calendarId: via, via, maker: null, repeats, ...sides, doubted: true });
      plan.pendingDeletions.push({ scheduleId, kind: 'personal', fields });
    }
  }
}

export function planArrivals(draft: Draft): void {
  const { snapshot } = draft;
  const isImported = ({ calendarId }: SeenEvent): boolean => snapshot.importIds.includes(calendarId);
  const events = [...snapshot.matches.free].filter(
    (event) => isImported(event) || event.calendarId === snapshot.exportId,
  );
  if (events.length === 0) return;

  const linked = new Set(snapshot.links.map(({ scheduleId }) => scheduleId));
  const imports = [...snapshot.schedules.values()].filter((each) => isOwnImport(snapshot, each));
  const waiting = new Set(imports.filter(({ key }) => !linked.has(key)));
  const relinking = new Set(snapshot.importIds);
  for (const { via, maker, match } of snapshot.links) if (!maker && match?.of !== 'schedule') relinking.delete(via);
  const arrivals: Arrivals = { ...draft, waiting, relinking, recognised: [] };

  // An import's own event claims it before any copy does.
  const origins = new Set([...waiting].map(originOfSchedule));
  const known = groupedBy(events, (event) => String(origins.has(originOfEvent(event))));
  const inTurn = [...(known.get('true') ?? []), ...(known.get('false') ?? [])];
  const unlike = inTurn.filter((event) => !linkByLikeness(arrivals, event) && isImported(event));
  planImports(draft, linkByOrigin(arrivals, unlike));
  planStranded(arrivals);
}
