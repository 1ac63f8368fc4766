// Works out what a sync should change. It is pure: `apply.ts` does the changing.
import type { Schedule } from '@core/schedule';
import { rightsOver } from '../schedule/rights';
import { fieldsOf, likenessOf, sameFields } from './fields';
import { foremostCopy, groupedBy, type MatchedScene, type Matches } from './match';
import { isWritable, mergeSides, sameLink, type Merge } from './merge';
import { inWindow, isLeaving, isResting, type Scene } from './scene';
import type { Doubt, Fields, Link, SeenEvent } from './types';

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
  doubts: Doubt[];
}

interface Draft {
  scene: Scene;
  matches: Matches;
  /** Whether the phone has an event like this that the app did not write. */
  hasUnmarked(fields: Fields): boolean;
  plan: Plan;
  /** Links whose event is gone from a calendar that could be read. */
  vanished: Link[];
}

/** Says whether anything has to cross. */
function planMerge({ scene, plan }: Draft, schedule: Schedule, event: SeenEvent, via: string, link?: Link): boolean {
  const merge = mergeSides(scene, schedule, event, via, link);
  const lostMarker = merge.link.maker !== null && !event.marker && isWritable(scene, event);
  const crosses =
    Boolean(merge.link.intent) || lostMarker || (!merge.link.maker && merge.readOnly !== schedule.readOnly);
  if (!link || !sameLink(merge.link, link)) plan.links.push(merge.link);
  if (crosses) plan.merges.push(merge);
  return crosses;
}

function planRemoval({ scene, plan }: Draft, link: Link, event: SeenEvent): void {
  if (!isWritable(scene, event)) return void plan.unlink.push(link.scheduleId);
  if (link.maker) plan.links.push({ ...link, pending: true });
  plan.removeEvents.push(event);
}

function planImported(draft: Draft, link: Link, schedule?: Schedule, event?: SeenEvent): void {
  const { scene, plan } = draft;
  if (!event && !isLeaving(scene, link)) return planUnfound(draft, link, schedule);
  const chosen = event && scene.importIds.includes(event.calendarId);
  if (!schedule) {
    const agreed = chosen && !link.pending && scene.deletedByHand.has(link.scheduleId);
    if (agreed && sameFields(event.fields, link.phone)) planRemoval(draft, link, event);
    else plan.unlink.push(link.scheduleId);
  } else if (chosen) planMerge(draft, schedule, event, event.calendarId, link);
  else if (schedule.spaceId) plan.unlink.push(schedule.id);
  else plan.removeSchedules.push(schedule);
}

function planExported(draft: Draft, link: Link, schedule: Schedule | undefined, event: SeenEvent): void {
  const { scene, plan, matches } = draft;
  if (!schedule) return planRemoval(draft, link, event);
  const ours = (event.marker ?? link).maker === scene.maker;
  const copies = (matches.marked.get(schedule.id) ?? []).filter(
    (copy) => copy !== event && copy.calendarId === event.calendarId,
  );
  for (const copy of copies) {
    const { person, maker } = copy.marker!;
    // Another copy by the same maker is the person's own doing, unless nothing tells the two apart.
    const spare = maker === event.marker?.maker ? ours && sameFields(copy.fields, event.fields) : event.marker;
    if (person === scene.person && spare && isWritable(scene, copy)) plan.removeEvents.push(copy);
  }
  // The phone that made an event would take its removal for a deletion, so no other phone moves it.
  const leaving = isLeaving(scene, link) && event.calendarId !== scene.exportId;
  const going = ours && (leaving || copies.some(({ marker }) => marker!.person < scene.person));
  if (going && sameFields(event.fields, link.phone)) planRemoval(draft, link, event);
  else if (going) planMerge(draft, schedule, event, link.via, link);
  else if (scene.exportId) planMerge(draft, schedule, event, scene.exportId, link);
  else plan.unlink.push(schedule.id);
}

function planUnfound({ scene, plan, matches, hasUnmarked, vanished }: Draft, link: Link, schedule?: Schedule): void {
  const calendar = scene.calendars.get(link.calendarId);
  const leaving = isLeaving(scene, link);
  if (calendar ? !calendar.visible || scene.unsearched.has(link.scheduleId) : !leaving) return;
  if (isResting(scene, link)) return;
  const unmade = link.maker && link.pending;
  const mayDelete = schedule && rightsOver({ ...schedule, readOnly: false }, scene.household).edit;
  // Deleting one of two copies of an event deletes no schedule.
  const hasTwin = matches.marked.has(link.scheduleId) || hasUnmarked(link.phone);
  if (leaving || unmade || !mayDelete || !inWindow(scene, link.phone) || (link.maker && hasTwin)) {
    plan.unlink.push(link.scheduleId);
  } else vanished.push(link);
}

function planVanished({ scene, plan, vanished }: Draft): void {
  const count = new Set(vanished.map(({ eventId }) => eventId)).size;
  const inhabited = new Set(scene.events.map(({ calendarId }) => calendarId));
  for (const link of vanished) {
    const schedule = scene.schedules.get(link.scheduleId)!;
    const fields = fieldsOf(schedule);
    const many = count >= MANY || (count > 1 && !inhabited.has(link.calendarId));
    const foreign = link.maker !== null && link.maker !== scene.maker;
    const doubtful = link.doubted || many || foreign || schedule.spaceId || !sameFields(fields, link.app);
    const verdict = doubtful ? scene.verdicts.get(schedule.id) : 'delete';
    if (verdict === 'delete') plan.removeSchedules.push(schedule);
    else if (verdict === 'keep' && schedule.readOnly) plan.releaseSchedules.push(schedule);
    else if (verdict === 'keep') plan.unlink.push(schedule.id);
    else {
      plan.doubts.push({ scheduleId: schedule.id, kind: schedule.spaceId ? 'shared' : 'personal', fields });
      if (!link.doubted) plan.links.push({ ...link, doubted: true });
    }
  }
}

function isOwnImport({ household }: Scene, { externalEventId, ownerId }: Schedule): boolean {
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
function planStranded({ scene, plan }: Draft, unclaimed: Iterable<Schedule>, recognised: Set<string>): void {
  for (const { via, maker } of scene.links) if (!maker) recognised.delete(via);
  for (const schedule of unclaimed) {
    const { id: scheduleId, externalCalendarId: via, spaceId, readOnly: repeats } = schedule;
    const fields = fieldsOf(schedule);
    if (!via || !recognised.has(via) || spaceId || !inWindow(scene, fields)) continue;
    const sides = { app: fields, phone: fields };
    plan.links.push({ scheduleId, eventId: '', calendarId: via, via, maker: null, repeats, ...sides, doubted: true });
    plan.doubts.push({ scheduleId, kind: 'personal', fields });
  }
}

/** Events of the chosen calendars with no link. One that is in the app already, as after a reinstall, is linked. */
function planImports(draft: Draft, unlinked: readonly Schedule[]): void {
  const { scene, plan, matches } = draft;
  const events = [...matches.free].filter((event) => scene.importIds.includes(event.calendarId));
  if (events.length === 0) return;
  const waiting = new Set(unlinked.filter((schedule) => isOwnImport(scene, schedule)));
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
  const written = [...scene.schedules.values()].filter((schedule) => !isOwnImport(scene, schedule));
  const inApp = new Set(written.map((schedule) => likenessOf(fieldsOf(schedule))));

  for (const event of events.filter((each) => !adopt(each, byLikeness.get(likenessOf(each.fields))))) {
    // Android's ids are small numbers that every phone uses, so an id is not enough.
    const akin = byId.get(`${event.calendarId} ${event.id}`)?.filter((schedule) => {
      const { title, when } = fieldsOf(schedule);
      return when === event.fields.when || (!event.repeats && title === event.fields.title);
    });
    if (adopt(event, akin) || inApp.has(likenessOf(event.fields))) continue;
    if (inWindow(scene, event.fields)) plan.imports.push(event);
  }
  planStranded(draft, waiting, recognised);
}

function planExports(draft: Draft, unlinked: readonly Schedule[], exportId: string): void {
  const { scene, plan, matches } = draft;
  const target = scene.calendars.get(exportId);
  if (!target?.visible || !target.writable) return;
  for (const schedule of unlinked.filter((each) => !isOwnImport(scene, each))) {
    const copies = matches.marked.get(schedule.id);
    const own = foremostCopy(scene, copies);
    const fields = fieldsOf(schedule);
    if (own) planMerge(draft, schedule, own, exportId);
    else if (copies?.some(({ calendarId }) => calendarId === exportId) || draft.hasUnmarked(fields)) continue;
    else if (inWindow(scene, fields)) plan.exports.push(schedule);
  }

  // The schedule may have been deleted while this phone had no links, or lost with a server's data.
  const linkedIds = new Set(scene.links.map(({ scheduleId }) => scheduleId));
  for (const [scheduleId, copies] of matches.marked) {
    if (scene.schedules.has(scheduleId) || linkedIds.has(scheduleId)) continue;
    const event = foremostCopy(scene, copies);
    if (event?.calendarId !== exportId || event.repeats) continue;
    const verdict = scene.verdicts.get(scheduleId);
    if (verdict) plan[verdict === 'delete' ? 'removeEvents' : 'releaseEvents'].push(event);
    else plan.doubts.push({ scheduleId, kind: 'leftover', fields: event.fields });
  }
}

export function planSync(scene: MatchedScene): Plan {
  const additions = { links: [], imports: [], exports: [], merges: [], releaseEvents: [], releaseSchedules: [] };
  const plan: Plan = { ...additions, unlink: [], removeEvents: [], removeSchedules: [], doubts: [] };
  let unmarked: Set<string> | undefined;
  const hasUnmarked = (sought: Fields): boolean => {
    unmarked ??= new Set(scene.events.flatMap(({ marker, fields }) => (marker ? [] : likenessOf(fields))));
    return unmarked.has(likenessOf(sought));
  };
  const draft: Draft = { scene, plan, hasUnmarked, matches: scene.matches, vanished: [] };
  const unlinked = new Map([...scene.schedules].filter(([, { unsent }]) => !unsent));

  for (const link of scene.links) {
    const schedule = scene.schedules.get(link.scheduleId);
    const event = draft.matches.linked.get(link.scheduleId);
    unlinked.delete(link.scheduleId);
    if (schedule?.unsent) continue;
    if (!link.maker) planImported(draft, link, schedule, event);
    else if (event) planExported(draft, link, schedule, event);
    else planUnfound(draft, link, schedule);
  }
  planVanished(draft);
  planImports(draft, [...unlinked.values()]);
  if (scene.exportId) planExports(draft, [...unlinked.values()], scene.exportId);
  return plan;
}
