// Shares the server's time. One person's requests run one at a time, and with rests between them once that person has
// had more than their share while others wanted the server too.
import { setImmediate as othersServed, setTimeout as sleep } from 'node:timers/promises';
import { RateLimiter } from './rate';

/** In milliseconds of work: a fifth of the time, after the first two seconds. */
const SHARE = { burst: 2000, perSecond: 200 };
/** A longer turn was mostly waiting. This also keeps every rest short. */
const LONGEST_TURN_MS = 250;
/** Someone who was served this recently counts as wanting the server. */
const RECENT_MS = 5000;

export type InTurn = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

export interface Stopwatch {
  now(): number;
  sleep(ms: number): Promise<unknown>;
}

function createPacing({ now, sleep }: Stopwatch): InTurn {
  const shares = new RateLimiter(now, SHARE);
  let last = { userId: '', at: -Infinity };
  let someoneElseAt = -Infinity;

  return async (userId, work) => {
    const restMs = shares.msUntil(userId, 0);
    if (restMs > 0) await sleep(restMs);
    const began = now();
    if (last.userId !== userId) someoneElseAt = last.at;
    last = { userId, at: began };
    const contended = began - someoneElseAt < RECENT_MS;
    try {
      return await work();
    } finally {
      if (contended) shares.charge(userId, Math.min(now() - began, LONGEST_TURN_MS));
    }
  };
}

/** Those who wait behind a request that met an outage fail with it, and do not each wait out a deadline. */
export function createTurns(
  isOutage: (error: Error) => boolean,
  stopwatch: Stopwatch = { now: () => performance.now(), sleep },
): InTurn {
  const latest = new Map<string, Promise<unknown>>();
  const paced = createPacing(stopwatch);

  async function waitFor(earlier: Promise<unknown>): Promise<void> {
    await earlier.catch((error: Error) => {
      if (isOutage(error)) throw error;
    });
    await othersServed();
  }

  return async (userId, work) => {
    const earlier = latest.get(userId);
    const turn = earlier ? waitFor(earlier).then(() => paced(userId, work)) : paced(userId, work);
    latest.set(userId, turn);
    try {
      return await turn;
    } finally {
      // SQLite answers without yielding, so a turn must outlast the requests that arrived together with it.
      void othersServed().then(() => latest.get(userId) === turn && latest.delete(userId));
    }
  };
}
