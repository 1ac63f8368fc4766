// Works out what a sync should change. It is pure: `apply.ts` does the changing.
import type { Schedule } from '@core/schedule';
import { rightsOver } from '../schedule/rights';
import { fieldsOf, likenessOf, sameFields } from './fields';
import { foremostCopy, groupedBy, type MatchedSnapshot, type Matches } from './match';
import { isWritable, mergeSides, sameLink, type Merge } from './merge';
import { inWindow, isLeaving, isResting, type Snapshot } from './snapshot';
import type { PendingDeletion, Fields, Link, SeenEvent } from './types';

/** This many events vanishing at once is more likely a fault of the calendar than a person's doing. */
const MANY = 5;

export interface Plan {
  /** Written before anything else is touched. */
  links: Link[];
  unlink: string[];
  imports: SeenEvent[];
  exports: Schedule[];
  merges: Merge[];
  removeEvents: SeenEvent[];
  removeSchedules: Schedule[];
  /** Kept at the person's word, as an ordinary event or schedule. */
  releaseEvents: SeenEvent[];
  releaseSchedules: Schedule[];
  pendingDeletions: PendingDeletion[];
}

interface Draft {
  snapshot: Snapshot;
  matches: Matches;
  /** Whether the phone has an event like this that the app did not write. */
  hasUnmarked(fields: Fields): boolean;
  plan: Plan;
  /** Links whose event is gone from a calendar that could be read. */
  vanished: Link[];
}

/** Says whether anything has to cross. */
function planMerge({ snapshot, plan }: Draft, schedule: Schedule, event: SeenEvent, via: string, link?: Link): boolean {
  const merge = mergeSides(snapshot, schedule, event, via, link);
  const lostMarker = merge.link.maker !== null && !event.marker && isWritable(snapshot, event);
  const crosses =
    Boolean(merge.link.intent) || lostMarker || (!merge.link.maker && merge.readOnly !== schedule.readOnly);
  if (!link || !sameLink(merge.link, link)) plan.links.push(merge.link);
  if (crosses) plan.merges.push(merge);
  return crosses;
}

function planRemoval({ snapshot, plan }: Draft, link: Link, event: SeenEvent): void {
  if (!isWritable(snapshot, event)) return void plan.unlink.push(link.scheduleId);
  if (link.maker) plan.links.push({ ...link, pending: true });
  plan.removeEvents.push(event);
}

function planImported(draft: Draft, link: Link, schedule?: Schedule, event?: SeenEvent): void {
  const { snapshot, plan } = draft;
  if (!event && !isLeaving(snapshot, link)) return planUnfound(draft, link, schedule);
  const chosen = event && snapshot.importIds.includes(event.calendarId);
  if (!schedule) {
    const agreed = chosen && !link.pending && snapshot.deletedByHand.has(link.scheduleId);
    if (agreed && sameFields(event.fields, link.phone)) planRemoval(draft, link, event);
    else plan.unlink.push(link.scheduleId);
  } else if (chosen) planMerge(draft, schedule, event, event.calendarId, link);
  else if (schedule.spaceId) plan.unlink.push(schedule.id);
  else plan.removeSchedules.push(schedule);
}

function planExported(draft: Draft, link: Link, schedule: Schedule | undefined, event: SeenEvent): void {
  const { snapshot, plan, matches } = draft;
  if (!schedule) return planRemoval(draft, link, event);
  const ours = (event.marker ?? link).maker === snapshot.maker;
  const copies = (matches.marked.get(schedule.id) ?? []).filter(
    (copy) => copy !== event && copy.calendarId === event.calendarId,
  );
  for (const copy of copies) {
    const { person, maker } = copy.marker!;
    // Another copy by the same maker is the person's own doing, unless nothing tells the two apart.
    const spare = maker === event.marker?.maker ? ours && sameFields(copy.fields, event.fields) : event.marker;
    if (person === snapshot.person && spare && isWritable(snapshot, copy)) plan.removeEvents.push(copy);
  }
  // The phone that made an event would take its removal for a deletion, so no other phone moves it.
  const leaving = isLeaving(snapshot, link) && event.calendarId !== snapshot.exportId;
  const going = ours && (leaving || copies.some(({ marker }) => marker!.person < snapshot.person));
  if (going && sameFields(event.fields, link.phone)) planRemoval(draft, link, event);
  else if (going) planMerge(draft, schedule, event, link.via, link);
  else if (snapshot.exportId) planMerge(draft, schedule, event, snapshot.exportId, link);
  else plan.unlink.push(schedule.id);
}

function planUnfound({ snapshot, plan, matches, hasUnmarked, vanished }: Draft, link: Link, schedule?: Schedule): void {
  const calendar = snapshot.calendars.get(link.calendarId);
  const leaving = isLeaving(snapshot, link);
  if (calendar ? !calendar.visible || snapshot.unsearched.has(link.scheduleId) : !leaving) return;
  if (isResting(snapshot, link)) return;
  const unmade = link.maker && link.pending;
  const mayDelete = schedule && rightsOver({ ...schedule, readOnly: false }, snapshot.household).edit;
  // Deleting one of two copies of an event deletes no schedule.
  const hasTwin = matches.marked.has(link.scheduleId) || hasUnmarked(link.phone);
  if (leaving || unmade || !mayDelete || !inWindow(snapshot, link.phone) || (link.maker && hasTwin)) {
    plan.unlink.push(link.scheduleId);
  } else vanished.push(link);
}

function planVanished({ snapshot, plan, vanished }: Draft): void {
  const count = new Set(vanished.map(({ eventId }) => eventId)).size;
  const inhabited = new Set(snapshot.events.map(({ calendarId }) => calendarId));
  for (const link of vanished) {
    const schedule = snapshot.schedules.get(link.scheduleId)!;
    const fields = fieldsOf(schedule);
    const many = count >= MANY || (count > 1 && !inhabited.has(link.calendarId));
    const foreign = link.maker !== null && link.maker !== snapshot.maker;
    const doubtful = link.doubted || many || foreign || schedule.spaceId || !sameFields(fields, link.app);
    const decision = doubtful ? snapshot.decisions.get(schedule.id) : 'delete';
    if (decision === 'delete') plan.removeSchedules.push(schedule);
    else if (decision === 'keep' && schedule.readOnly) plan.releaseSchedules.push(schedule);
    else if (decision === 'keep') plan.unlink.push(schedule.id);
    else {
      plan.pendingDeletions.push({ scheduleId: schedule.id, kind: schedule.spaceId ? 'shared' : 'personal', fields });
      if (!link.doubted) plan.links.push({ ...link, doubted: true });
    }
  }
}

function isOwnImport({ household }: Snapshot, { externalEventId, ownerId }: Schedule): boolean {
  return externalEventId !== null && ownerId === household.user.id;
}

function originKey({ externalCalendarId, externalEventId }: Schedule): string {
  return `${externalCalendarId} ${externalEventId}`;
}

/**
 * Imports whose event went while this phone had no links. They are looked for once, as their calendar is linked again,
 * and only if another of its imports was found under its old id. One may still be another phone's, so the person is
 * asked, and the link names no event.
 */
function planStranded({ snapshot, plan }: Draft, unclaimed: Iterable<Schedule>, recognised: Set<string>): void {
  for (const { via, maker } of snapshot.links) if (!maker) recognised.delete(via);
  for (const schedule of unclaimed) {
    const { id: scheduleId, externalCalendarId: via, spaceId, readOnly: repeats } = schedule;
    const fields = fieldsOf(schedule);
    if (!via || !recognised.has(via) || spaceId || !inWindow(snapshot, fields)) continue;
    const sides = { app: fields, phone: fields };
    plan.links.push({ scheduleId, eventId: '', calendarId: via, via, maker: null, repeats, ...sides, doubted: true });
    plan.pendingDeletions.push({ scheduleId, kind: 'personal', fields });
  }
}

/** Events of the chosen calendars with no link. One that is in the app already, as after a reinstall, is linked. */
function planImports(draft: Draft, unlinked: readonly Schedule[]): void {
  const { snapshot, plan, matches } = draft;
  const events = [...matches.free].filter((event) => snapshot.importIds.includes(event.calendarId));
  if (events.length === 0) return;
  const waiting = new Set(unlinked.filter((schedule) => isOwnImport(snapshot, schedule)));
  const byLikeness = groupedBy(waiting, (schedule) => likenessOf(fieldsOf(schedule)));
  const byId = groupedBy(waiting, originKey);
  const recognised = new Set<string>();
  const adopt = (event: SeenEvent, candidates: readonly Schedule[] = []): boolean => {
    const schedule = candidates.find((each) => waiting.delete(each));
    if (!schedule) return false;
    planMerge(draft, schedule, event, event.calendarId);
    if (originKey(schedule) === `${event.calendarId} ${event.id}`) recognised.add(event.calendarId);
    return true;
  };
  const written = [...snapshot.schedules.values()].filter((schedule) => !isOwnImport(snapshot, schedule));
  const inApp = new Set(written.map((schedule) => likenessOf(fieldsOf(schedule))));

  for (const event of events.filter((each) => !adopt(each, byLikeness.get(likenessOf(each.fields))))) {
    // Android's ids are small numbers that every phone uses, so an id is not enough.
    const akin = byId.get(`${event.calendarId} ${event.id}`)?.filter((schedule) => {
      const { title, when } = fieldsOf(schedule);
      return when === event.fields.when || (!event.repeats && title === event.fields.title);
    });
    if (adopt(event, akin) || inApp.has(likenessOf(event.fields))) continue;
    if (inWindow(snapshot, event.fields)) plan.imports.push(event);
  }
  planStranded(draft, waiting, recognised);
}

function planExports(draft: Draft, unlinked: readonly Schedule[], exportId: string): void {
  const { snapshot, plan, matches } = draft;
  const target = snapshot.calendars.get(exportId);
  if (!target?.visible || !target.writable) return;
  for (const schedule of unlinked.filter((each) => !isOwnImport(snapshot, each))) {
    const copies = matches.marked.get(schedule.id);
    const own = foremostCopy(snapshot, copies);
    const fields = fieldsOf(schedule);
    if (own) planMerge(draft, schedule, own, exportId);
    else if (copies?.some(({ calendarId }) => calendarId === exportId) || draft.hasUnmarked(fields)) continue;
    else if (inWindow(snapshot, fields)) plan.exports.push(schedule);
  }

  // The schedule may have been deleted while this phone had no links, or lost with a server's data.
  const linkedIds = new Set(snapshot.links.map(({ scheduleId }) => scheduleId));
  for (const [scheduleId, copies] of matches.marked) {
    if (snapshot.schedules.has(scheduleId) || linkedIds.has(scheduleId)) continue;
    const event = foremostCopy(snapshot, copies);
    if (event?.calendarId !== exportId || event.repeats) continue;
    const decision = snapshot.decisions.get(scheduleId);
    if (decision) plan[decision === 'delete' ? 'removeEvents' : 'releaseEvents'].push(event);
    else plan.pendingDeletions.push({ scheduleId, kind: 'leftover', fields: event.fields });
  }
}

export function planSync(snapshot: MatchedSnapshot): Plan {
  const additions = { links: [], imports: [], exports: [], merges: [], releaseEvents: [], releaseSchedules: [] };
  const plan: Plan = { ...additions, unlink: [], removeEvents: [], removeSchedules: [], pendingDeletions: [] };
  let unmarked: Set<string> | undefined;
  const hasUnmarked = (sought: Fields): boolean => {
    unmarked ??= new Set(snapshot.events.flatMap(({ marker, fields }) => (marker ? [] : likenessOf(fields))));
    return unmarked.has(likenessOf(sought));
  };
  const draft: Draft = { snapshot, plan, hasUnmarked, matches: snapshot.matches, vanished: [] };
  const unlinked = new Map([...snapshot.schedules].filter(([, { unsent }]) => !unsent));

  for (const link of snapshot.links) {
    const schedule = snapshot.schedules.get(link.scheduleId);
    const event = draft.matches.linked.get(link.scheduleId);
    unlinked.delete(link.scheduleId);
    if (schedule?.unsent) continue;
    if (!link.maker) planImported(draft, link, schedule, event);
    else if (event) planExported(draft, link, schedule, event);
    else planUnfound(draft, link, schedule);
  }
  planVanished(draft);
  planImports(draft, [...unlinked.values()]);
  if (snapshot.exportId) planExports(draft, [...unlinked.values()], snapshot.exportId);
  return plan;
}
