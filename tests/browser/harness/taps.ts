// The time between taps. The app drops the second half of a double tap, so that must not depend on the machine's speed.
import type { Locator } from '@playwright/test';

/** Runs in the page: stamps each tap a second after the last, and the second click of a double click 50 ms after. */
export function paceTaps(): void {
  let time = 0;
  const stamp = (event: MouseEvent) => {
    time += (window as any).nextTapAfterMs ?? (event.detail > 1 ? 50 : 1000);
    delete (window as any).nextTapAfterMs;
    Object.defineProperty(event, 'timeStamp', { value: time });
  };
  addEventListener('click', stamp, { capture: true });
}

/** Two taps on one spot, with the first one's effect drawn in between. */
export async function doubleTap(target: Locator, apartMs: number, firstTapShows: () => Promise<void>): Promise<void> {
  const page = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.click(x + width / 2, y + height / 2);
  await firstTapShows();
  await page.evaluate((nextTapAfterMs) => void Object.assign(window, { nextTapAfterMs }), apartMs);
  await page.mouse.click(x + width / 2, y + height / 2);
}
