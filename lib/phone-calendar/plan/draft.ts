// A plan in the making, and the steps that each part of the planning takes.
import type { LocalOccurrence } from '../../cache/occurrences';
import { fieldsOf, likenessOf } from '../fields';
import { groupedBy, type MatchedSnapshot } from '../match';
import { isEmpty, isWritable, mergeSides, sameLink, type Merge, type Pairing } from '../merge';
import type { Fields, Link, PendingDeletion, SeenEvent } from '../types';

export interface Plan {
  /** Written before anything else is touched. */
  links: Link[];
  unlink: Link[];
  imports: SeenEvent[];
  exports: LocalOccurrence[];
  merges: Merge[];
  removeEvents: SeenEvent[];
  removeSchedules: LocalOccurrence[];
  /** Imports that give way to a schedule just like them. */
  folds: { spare: LocalOccurrence; kept: LocalOccurrence }[];
  /** Kept at the person's word, as an ordinary event or schedule. */
  releaseEvents: SeenEvent[];
  releaseSchedules: LocalOccurrence[];
  pendingDeletions: PendingDeletion[];
}

export interface Draft {
  snapshot: MatchedSnapshot;
  plan: Plan;
  /** Links whose event is gone from a calendar that could be read. */
  vanished: Link[];
  /** Links of imports whose event is no longer in a chosen calendar. */
  unchosen: Link[];
  /** By schedule, its links to events that the app did not write, with those that this plan adds. */
  ownLinks: Map<string, Link[]>;
  /** Whether the phone has an event like this that the app did not write. */
  hasUnmarked(fields: Fields): boolean;
  schedulesLike(fields: Fields): readonly LocalOccurrence[];
}

export function newDraft(snapshot: MatchedSnapshot): Draft {
  const additions = { links: [], imports: [], exports: [], merges: [], releaseEvents: [], releaseSchedules: [] };
  const removals = { unlink: [], removeEvents: [], removeSchedules: [], folds: [], pendingDeletions: [] };
  const alike = groupedBy(snapshot.schedules.values(), (schedule) => likenessOf(fieldsOf(schedule)));
  const own = snapshot.links.filter(({ maker }) => !maker);
  let unmarked: Set<string> | undefined;
  return {
    snapshot,
    plan: { ...additions, ...removals },
    vanished: [],
    unchosen: [],
    ownLinks: groupedBy(own, ({ scheduleId }) => scheduleId),
    hasUnmarked(sought) {
      unmarked ??= new Set(snapshot.events.flatMap(({ marker, fields }) => (marker ? [] : likenessOf(fields))));
      return unmarked.has(likenessOf(sought));
    },
    schedulesLike: (fields) => alike.get(likenessOf(fields)) ?? [],
  };
}

/** Two events in one calendar are two things, however alike, so a schedule takes at most one from each. */
export function hasRoomIn({ ownLinks }: Draft, { key }: LocalOccurrence, calendarId: string): boolean {
  return !ownLinks.get(key)?.some((link) => link.calendarId === calendarId);
}

export function planMerge({ snapshot, plan }: Draft, pairing: Pairing): Link {
  const merge = mergeSides(snapshot, pairing);
  const { link, schedule, event } = merge;
  // When two of its events were edited, the second waits for the next pass, and meets the first's edit there.
  const edits = (each: Merge): boolean => each.schedule === schedule && !isEmpty(each.toApp);
  if (link.match && edits(merge) && plan.merges.some(edits)) return link;
  const lostMarker = link.maker !== null && !event.marker && isWritable(snapshot, event);
  if (!pairing.earlier || !sameLink(link, pairing.earlier)) plan.links.push(link);
  if (link.intent || lostMarker || merge.readOnly !== schedule.readOnly) plan.merges.push(merge);
  return link;
}

/** An event with no schedule is deleted or kept as the person says. True if it is kept. */
export function planLeftover({ snapshot, plan }: Draft, scheduleId: string, event: SeenEvent): boolean {
  const decision = snapshot.decisions.get(scheduleId);
  if (decision === 'delete') plan.removeEvents.push(event);
  if (!decision) plan.pendingDeletions.push({ scheduleId, kind: 'leftover', fields: event.fields });
  return decision === 'keep';
}
