// Plans for links whose event was not found: whether that is a deletion, and whether to ask before passing it on.
import { fieldsOf, isAkin, sameFields } from '../fields';
import { groupedBy } from '../match';
import { mayEdit } from '../merge';
import { inWindow, isLeaving, isResting } from '../snapshot';
import type { Link } from '../types';
import type { Draft } from './draft';

/** This many events vanishing at once is more likely a fault of the calendar than a person's doing. */
const MANY = 5;

export function planUnfound({ snapshot, plan, hasUnmarked, vanished }: Draft, link: Link): void {
  const schedule = snapshot.schedules.get(link.scheduleId);
  const calendar = snapshot.calendars.get(link.calendarId);
  const leaving = isLeaving(snapshot, link);
  if (calendar ? !calendar.visible || snapshot.unsearched.has(link.scheduleId) : !leaving) return;
  if (isResting(snapshot, link)) return;
  const unmade = link.maker && link.pending;
  const mayDelete = schedule && mayEdit(snapshot, schedule);
  const hasTwin = snapshot.matches.marked.has(link.scheduleId) || hasUnmarked(link.phone);
  if (leaving || unmade || !mayDelete || !inWindow(snapshot, link.phone) || (link.maker && hasTwin)) {
    plan.unlink.push(link);
  } else vanished.push(link);
}

/** With no marker to go by, an event that was edited and given a new id looks deleted. Its schedule is no mere copy. */
function mayHaveChanged({ snapshot }: Draft, link: Link): boolean {
  return link.match?.of === 'schedule' && [...snapshot.matches.free].some(({ fields }) => isAkin(fields, link.phone));
}

function planVanished(draft: Draft, vanished: readonly Link[]): void {
  const { snapshot, plan } = draft;
  const bySchedule = [...groupedBy(vanished, ({ scheduleId }) => scheduleId).values()];
  const count = new Set(bySchedule.map(([link]) => link!.eventId)).size;
  const inhabited = new Set(snapshot.events.map(({ calendarId }) => calendarId));
  for (const links of bySchedule) {
    const { scheduleId } = links[0]!;
    const schedule = snapshot.schedules.get(scheduleId)!;
    const fields = fieldsOf(schedule);
    const doubtful = links.some((link) => {
      const many = count >= MANY || (count > 1 && !inhabited.has(link.calendarId));
      const foreign = link.maker !== null && link.maker !== snapshot.maker;
      const edited = !sameFields(fields, link.app);
      return link.doubted || many || foreign || schedule.spaceId || edited || mayHaveChanged(draft, link);
    });
    const decision = doubtful ? snapshot.decisions.get(scheduleId) : 'delete';
    if (decision === 'delete') plan.removeSchedules.push(schedule);
    else if (decision === 'keep' && schedule.readOnly) plan.releaseSchedules.push(schedule);
    else if (decision === 'keep') plan.unlink.push(...links);
    else {
      plan.pendingDeletions.push({ scheduleId, kind: schedule.spaceId ? 'shared' : 'personal', fields });
      for (const link of links) if (!link.doubted) plan.links.push({ ...link, doubted: true });
    }
  }
}

/** Losing one of an event's copies costs no schedule: only losing the last does. */
export function planMissing(draft: Draft): void {
  const { snapshot, plan, vanished, unchosen, ownLinks } = draft;
  const ending = new Set([...vanished, ...unchosen, ...plan.unlink]);
  const isLast = (link: Link): boolean => (ownLinks.get(link.scheduleId) ?? []).every((each) => ending.has(each));
  for (const link of [...vanished, ...unchosen]) if (!isLast(link)) plan.unlink.push(link);

  const withdrawn = new Set(unchosen.filter(isLast).map(({ scheduleId }) => scheduleId));
  for (const scheduleId of withdrawn) plan.removeSchedules.push(snapshot.schedules.get(scheduleId)!);
  planVanished(
    draft,
    vanished.filter((link) => isLast(link) && !withdrawn.has(link.scheduleId)),
  );
}
