// What a journey imports: `test` with a `world` of its own, and the checks that journeys share.
import { test as base, expect } from '@playwright/test';
import { World } from './world';

export { expect };
export * from './axe';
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
