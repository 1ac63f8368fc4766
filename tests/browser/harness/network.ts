// Faults on the way back from the server.
import type { Page, Route } from '@playwright/test';

/** Intercepts the next request whose method and path match, as in `PUT /schedules/…`. */
async function onNext(page: Page, request: RegExp, handle: (route: Route) => Promise<void>): Promise<void> {
  let met = false;
  await page.route('**/*', (route) => {
    if (met || !request.test(`${route.request().method()} ${new URL(route.request().url()).pathname}`))
      return route.fallback();
    met = true;
    return handle(route);
  });
}

/** The server carries out the next such request, but its answer is lost. */
export function loseAnswer(page: Page, request: RegExp): Promise<void> {
  return onNext(page, request, (route) => route.fetch().then(() => route.abort()));
}

/** The server carries out the next such request, and its answer arrives when the returned function is called. */
export async function holdAnswer(page: Page, request: RegExp): Promise<() => void> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await onNext(page, request, async (route) => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  return release;
}
