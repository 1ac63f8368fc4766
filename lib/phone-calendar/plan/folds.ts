// Finds imports that the app holds twice, as when a partner shares the same event or two phones met it at different times.
import { fieldsOf, likenessOf } from '../fields';
import { isOwnImport, standingOf } from '../snapshot';
import { hasRoomIn, type Draft } from './draft';

/** The spare import is withdrawn, and a later pass links its events with the schedule that is kept. */
export function planFolds(draft: Draft): void {
  const { snapshot, plan, ownLinks } = draft;
  const changing = new Set([
    ...[...plan.links, ...plan.unlink, ...draft.vanished, ...draft.unchosen].map(({ scheduleId }) => scheduleId),
    ...[...plan.merges.map(({ schedule }) => schedule), ...plan.removeSchedules].map(({ key }) => key),
  ]);
  for (const [key, links] of [...ownLinks]) {
    const spare = snapshot.schedules.get(key);
    if (!spare || spare.spaceId || !isOwnImport(snapshot, spare) || changing.has(key)) continue;
    const fields = fieldsOf(spare);
    const kept = draft
      .schedulesLike(fields)
      .find(
        (each) =>
          each !== spare &&
          standingOf(snapshot, each) < standingOf(snapshot, spare) &&
          !each.unsent &&
          !changing.has(each.key) &&
          links.every(({ calendarId }) => hasRoomIn(draft, each, calendarId)),
      );
    if (!kept) continue;
    // Nothing may go with it that the phone does not hold, and a series cannot take a reminder for one occurrence.
    const onPhone =
      links.every((link) => snapshot.matches.linked.has(link) && likenessOf(link.phone) === likenessOf(fields)) &&
      links.some(({ phone }) => phone.memo === fields.memo);
    if (!onPhone || (kept.repeat && (spare.ownReminderMin ?? spare.reminderMin) !== null)) continue;
    plan.folds.push({ spare, kept });
    changing.add(key).add(kept.key);
    ownLinks.set(kept.key, [...(ownLinks.get(kept.key) ?? []), ...links]);
  }
}
