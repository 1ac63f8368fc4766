// Works out what a sync should change. It is pure: `apply.ts` does the changing.
import type { MatchedSnapshot } from '../match';
import { isLeaving } from '../snapshot';
import { planArrivals } from './arrivals';
import { newDraft, type Plan } from './draft';
import { planExported, planNewExports } from './exports';
import { planFolds } from './folds';
import { planMissing, planUnfound } from './missing';
import { planOwnEvent } from './own-events';

export type { Plan };

export function planSync(snapshot: MatchedSnapshot): Plan {
  const draft = newDraft(snapshot);
  const { schedules, matches } = snapshot;
  const links = snapshot.links.filter(({ scheduleId }) => !schedules.get(scheduleId)?.unsent);

  // The event that brought a schedule in speaks before its copies.
  const own = links.filter(({ maker }) => !maker);
  for (const link of [...own.filter(({ match }) => !match), ...own.filter(({ match }) => match)]) {
    const event = matches.linked.get(link);
    if (event || isLeaving(snapshot, link)) planOwnEvent(draft, link, event);
    else planUnfound(draft, link);
  }
  planArrivals(draft);
  // Exports come after, since a schedule that the phone already holds needs none.
  for (const link of links.filter(({ maker }) => maker)) {
    const event = matches.linked.get(link);
    if (event) planExported(draft, link, event);
    else planUnfound(draft, link);
  }
  planMissing(draft);
  planFolds(draft);
  if (snapshot.exportId) planNewExports(draft, snapshot.exportId);

  const asked = new Map(draft.plan.pendingDeletions.map((each) => [each.scheduleId, each]));
  return { ...draft.plan, pendingDeletions: [...asked.values()] };
}
