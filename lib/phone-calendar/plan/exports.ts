// Plans for the events that the app writes: keeping each in step, taking it away, and making those that are missing.
import { fieldsOf, sameFields } from '../fields';
import { foremostCopy } from '../match';
import { isWritable } from '../merge';
import { inWindow, isLeaving, isOwnImport } from '../snapshot';
import type { Link, SeenEvent } from '../types';
import { planLeftover, planMerge, type Draft } from './draft';

function planRemoval({ snapshot, plan }: Draft, link: Link, event: SeenEvent): void {
  if (!isWritable(snapshot, event)) return void plan.unlink.push(link);
  plan.links.push({ ...link, pending: true });
  plan.removeEvents.push(event);
}

export function planExported(draft: Draft, link: Link, event: SeenEvent): void {
  const { snapshot, plan } = draft;
  const schedule = snapshot.schedules.get(link.scheduleId);
  if (!schedule) return planRemoval(draft, link, event);
  const ours = (event.marker ?? link).maker === snapshot.maker;
  const copies = (snapshot.matches.marked.get(schedule.key) ?? []).filter(
    (copy) => copy !== event && copy.calendarId === event.calendarId,
  );
  for (const copy of copies) {
    const { person, maker } = copy.marker!;
    // Another copy by the same maker is the person's own doing, unless nothing tells the two apart.
    const spare = maker === event.marker?.maker ? ours && sameFields(copy.fields, event.fields) : event.marker;
    if (person === snapshot.person && spare && isWritable(snapshot, copy)) plan.removeEvents.push(copy);
  }
  const leaving = isLeaving(snapshot, link) && event.calendarId !== snapshot.exportId;
  const doubled =
    (draft.ownLinks.has(schedule.key) && draft.hasUnmarked(event.fields)) ||
    copies.some(({ marker }) => marker!.person < snapshot.person);
  // The phone that made an event would take its removal for a deletion, so no other phone moves it.
  const going = ours && (leaving || doubled);
  const via = going ? link.via : snapshot.exportId;
  if (going && sameFields(event.fields, link.phone)) planRemoval(draft, link, event);
  else if (via) planMerge(draft, { schedule, event, via, earlier: link });
  else plan.unlink.push(link);
}

export function planNewExports(draft: Draft, exportId: string): void {
  const { snapshot, plan } = draft;
  const { marked } = snapshot.matches;
  const target = snapshot.calendars.get(exportId);
  if (!target?.visible || !target.writable) return;
  const linked = new Set(snapshot.links.flatMap(({ scheduleId, match }) => (match ? [] : scheduleId)));
  for (const schedule of snapshot.schedules.values()) {
    if (linked.has(schedule.key) || schedule.unsent || isOwnImport(snapshot, schedule)) continue;
    const copies = marked.get(schedule.key);
    const event = foremostCopy(snapshot, copies);
    const fields = fieldsOf(schedule);
    const shown = draft.ownLinks.has(schedule.key) || copies?.some(({ calendarId }) => calendarId === exportId);
    if (event) planMerge(draft, { schedule, event, via: exportId });
    else if (!shown && !draft.hasUnmarked(fields) && inWindow(snapshot, fields)) plan.exports.push(schedule);
  }

  // The schedule may have been deleted while this phone had no links, or lost with a server's data.
  for (const [scheduleId, copies] of marked) {
    if (snapshot.schedules.has(scheduleId) || linked.has(scheduleId)) continue;
    const event = foremostCopy(snapshot, copies);
    if (event?.calendarId !== exportId || event.repeats) continue;
    if (planLeftover(draft, scheduleId, event)) plan.releaseEvents.push(event);
  }
}
