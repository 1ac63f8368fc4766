// What a journey imports: `test` with a `world` of its own, and the checks that journeys share.
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { World } from './world';

export { expect };
export * from './fit';
export * from './ringing';
export * from './screens';
export type { Account } from './account';
export type { Profile } from './profile';
export type { World };

export const test = base.extend<{ world: World; startsAt: string }>({
  startsAt: ['2027-03-02T10:00:00+09:00', { option: true }],
  world: async ({ browser, startsAt }, use) => {
    const world = new World(browser, startsAt);
    await world.start();
    await use(world);
    await world.stop();
    expect(world.pageErrors, 'uncaught errors in the pages').toEqual([]);
  },
});

/** Fails on any serious or critical violation that axe finds on the screen. */
export async function expectAccessible(page: Page): Promise<void> {
  // The app has no frames, so axe need not open a second page to gather their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
  expect.soft(grave, `accessibility of ${page.url()}`).toEqual([]);
}
