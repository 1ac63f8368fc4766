// The accessibility check. axe goes into a page once, since loading it costs more than running it.
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical violation that axe finds on the screen. */
export async function expectAccessible(page: Page): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const inPage: typeof axe = (window as any).axe;
    return (await inPage.run({ resultTypes: ['violations'] })).violations;
  });
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
  expect.soft(grave, `accessibility of ${page.url()}`).toEqual([]);
}
