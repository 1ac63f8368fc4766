// One sync: read, plan and apply, again until there is nothing left to do.
import { applyPlan } from './apply';
import { planSync } from './plan';
import { isLeaving } from './snapshot';
import { takeSnapshot, type SyncParts } from './take-snapshot';
import type { PendingDeletion } from './types';

export interface Report {
  pendingDeletions: PendingDeletion[];
  skipped: number;
  /** Chosen calendars that are hidden, gone or could not be read. */
  unreadableIds: string[];
  /** A calendar that is no longer chosen still has links. */
  untidy: boolean;
}

// The longest chain is an edit that makes two schedules alike, the fold, the unlinking, the match with the removal of an
// export, its unlinking and a last look.
const MOST_PASSES = 6;

/** Call it only just after a fetch has finished, and before the next begins: the cache must be whole. */
export async function syncCalendars(parts: SyncParts): Promise<Report> {
  const refusedIds = new Set<string>();
  for (let pass = 1; ; pass += 1) {
    const snapshot = await takeSnapshot(parts);
    const plan = planSync(snapshot);
    const { done, skipped } = await applyPlan(parts, snapshot, plan, refusedIds);
    if (done > 0 && pass < MOST_PASSES) continue;
    const chosenIds = [...snapshot.importIds, snapshot.exportId ?? []].flat();
    return {
      pendingDeletions: plan.pendingDeletions,
      skipped,
      unreadableIds: chosenIds.filter((id) => !snapshot.calendars.get(id)?.visible),
      untidy: snapshot.links.some((link) => isLeaving(snapshot, link)),
    };
  }
}
