// Waiting for reminders on the shared clock.
import { expect } from '@playwright/test';
import type { Profile } from './profile';
import type { World } from './world';

/** The titles of the reminders that have rung, leaving out notifications of Inbox items. */
export async function reminders(profile: Profile): Promise<string[]> {
  const shown = await profile.notifications();
  return shown.filter(({ tag }) => tag.startsWith('reminder')).map(({ title }) => title);
}

/** Stops the jump two seconds short, so a reminder that is set too early shows itself by its time. */
export async function ringsAt(world: World, profile: Profile, title: string, instant: string): Promise<void> {
  const due = Date.parse(instant);
  const rung = async () =>
    (await profile.notifications()).filter((shown) => shown.title === title && shown.tag.startsWith('reminder'));
  const before = (await rung()).length;
  await world.advanceTo(due - 2000);
  await expect.poll(rung, { intervals: [200] }).toHaveLength(before + 1);
  expect((await rung()).at(-1)!.shownAt).toBeGreaterThanOrEqual(due);
}
