// One sync: read, plan and apply, again until there is nothing left to do.
import { applyPlan } from './apply';
import { planSync } from './plan';
import { isLeaving } from './scene';
import { survey, type SyncParts } from './survey';
import type { Doubt } from './types';

export interface Report {
  doubts: Doubt[];
  skipped: number;
  /** Chosen calendars that are hidden, gone or could not be read. */
  unreadableIds: string[];
  /** A calendar that is no longer chosen still has links. */
  untidy: boolean;
}

// The longest chain is an edit, its event's removal from the old target, the unlinking, the new export and a last look.
const MOST_PASSES = 5;

/** Call it only just after a fetch has finished, and before the next begins: the cache must be whole. */
export async function syncCalendars(parts: SyncParts): Promise<Report> {
  const refusedIds = new Set<string>();
  for (let pass = 1; ; pass += 1) {
    const scene = await survey(parts);
    const plan = planSync(scene);
    const { done, skipped } = await applyPlan(parts, scene, plan, refusedIds);
    if (done > 0 && pass < MOST_PASSES) continue;
    const chosenIds = [...scene.importIds, scene.exportId ?? []].flat();
    return {
      doubts: plan.doubts,
      skipped,
      unreadableIds: chosenIds.filter((id) => !scene.calendars.get(id)?.visible),
      untidy: scene.links.some((link) => isLeaving(scene, link)),
    };
  }
}
