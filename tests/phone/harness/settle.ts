// Waiting for the app. Timers are fake and the server is real, so Testing Library's `findBy` and `waitFor` do not fit.
import { drainSockets } from './network';
import { appProcess, nextTurn } from './process';

const QUIET_TURNS = 6;
const TIMEOUT_MS = 20_000;

const pause = (ms: number) => new Promise((resolve) => host.setTimeout(resolve, ms));

/** Resolves when the app has nothing left to do without the clock moving or the test letting something go. */
export async function settle() {
  const deadline = host.now() + TIMEOUT_MS;
  for (let quiet = 0; quiet < QUIET_TURNS;) {
    if (appProcess.crash) throw appProcess.crash;
    if (host.now() > deadline) throw new Error('The app never came to rest');
    const before = appProcess.calls;
    jest.advanceTimersByTime(0);
    if (quiet === 1) await drainSockets();
    await nextTurn();
    if (appProcess.busy > 0 && appProcess.calls === before) await pause(1);
    quiet = appProcess.busy === 0 && appProcess.calls === before ? quiet + 1 : 0;
  }
}

/** Retries `check` while up to three seconds pass on the phone, for what follows an animation or a short delay. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  for (let triesLeft = 60; ; triesLeft -= 1) {
    await settle();
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
    }
    jest.advanceTimersByTime(50);
    await pause(5);
  }
}
