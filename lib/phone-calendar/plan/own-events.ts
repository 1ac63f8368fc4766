// Plans for a linked event that a person made: one that was imported, or matched with a schedule.
import { fieldsOf, isAkin, likenessOf, sameFields } from '../fields';
import { isWritable, linkOf, mayEdit, sameLink } from '../merge';
import { inWindow, isChosenFor } from '../snapshot';
import type { Link, SeenEvent } from '../types';
import { hasRoomIn, planLeftover, planMerge, type Draft } from './draft';

/** The schedule stays deleted, and its event is left alone unless the person says otherwise. */
function planDismissed(draft: Draft, link: Link, event: SeenEvent): void {
  const { snapshot, plan } = draft;
  if (!inWindow(snapshot, event.fields)) return void plan.unlink.push(link);
  if (isWritable(snapshot, event) && planLeftover(draft, link.scheduleId, event)) return void plan.unlink.push(link);
  const dismissed: Link = { ...linkOf(link.scheduleId, event, event.calendarId), match: link.match, dismissed: true };
  if (!sameLink(dismissed, link)) plan.links.push(dismissed);
}

function planWithoutSchedule(draft: Draft, link: Link, event: SeenEvent): void {
  const { snapshot, plan } = draft;
  // A duplicate was deleted, or a series was split: the event belongs with what is left.
  const hasHeir = draft.schedulesLike(event.fields).some((each) => hasRoomIn(draft, each, event.calendarId));
  if (link.pending || hasHeir) return void plan.unlink.push(link);
  if (link.dismissed)
    return isAkin(event.fields, link.phone) ? planDismissed(draft, link, event) : void plan.unlink.push(link);

  const deletion = snapshot.deletions.get(link.scheduleId);
  const first = deletion === 'dismissed' && firstOccurrenceOf(draft, link.scheduleId);
  if (first) {
    plan.unlink.push(link);
    const match = { of: 'schedule', tag: link.match?.tag ?? '' } as const;
    const moved: Link = { ...link, scheduleId: first, match };
    plan.links.push(moved);
    draft.ownLinks.set(first, [moved]);
  } else if (!deletion || !sameFields(event.fields, link.phone)) plan.unlink.push(link);
  else if (deletion === 'deleted' && isWritable(snapshot, event)) plan.removeEvents.push(event);
  else planDismissed(draft, link, event);
}

/** The key that a one-off schedule goes by once it has been made to repeat. */
function firstOccurrenceOf({ snapshot }: Draft, id: string): string | undefined {
  return [...snapshot.schedules.values()].flatMap((each) => (each.id === id ? each.key : [])).sort()[0];
}

export function planOwnEvent(draft: Draft, link: Link, event?: SeenEvent): void {
  const { snapshot, plan } = draft;
  const schedule = snapshot.schedules.get(link.scheduleId);
  if (!event || !isChosenFor(snapshot, link, event.calendarId)) {
    const imported = schedule && !schedule.spaceId && link.match?.of !== 'schedule';
    return void (imported ? draft.unchosen : plan.unlink).push(link);
  }
  if (!schedule) return planWithoutSchedule(draft, link, event);
  // A viewer who moves their own event cannot move the space's schedule, so the two part.
  const parted =
    link.match &&
    !mayEdit(snapshot, schedule) &&
    ![link.phone, fieldsOf(schedule)].map(likenessOf).includes(likenessOf(event.fields));
  if (parted) plan.unlink.push(link);
  else planMerge(draft, { schedule, event, via: event.calendarId, earlier: link });
}
