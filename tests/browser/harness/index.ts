// What a journey imports: `test` with a `world` of its own, and the checks that journeys share.
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { World } from './world';

export { expect };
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
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
  expect.soft(grave, `accessibility of ${page.url()}`).toEqual([]);
}

/** Fails on any text or control that reaches past a side of the window, other than in a row that scrolls sideways. */
export async function expectToFit(page: Page): Promise<void> {
  const cutOff = await page.locator('[dir], [role], input').evaluateAll((elements) => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return elements
      .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(element))
      .map((element) => ({ text: element.textContent, box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.left < -1 || box.right > innerWidth + 1)
      .map(({ text }) => text);
  });
  expect.soft(cutOff, `cut off on ${page.url()}`).toEqual([]);
}
