// How long the person has been away, judged by two clocks so that neither can be used to cheat the lock.
import type { Stamp } from '../device/ports/lock';

/** A network time correction may nudge the wall clock back by this much. */
const CLOCK_DRIFT_MS = 2_000;

/** Whether `limitMs` has gone by since `since`. Clocks that ran backwards count as yes. */
export function hasRunOut(since: Stamp, now: Stamp, limitMs: number): boolean {
  const wall = now.wall - since.wall;
  const monotonic = now.monotonic - since.monotonic;
  const setBack = wall < 0 || monotonic < 0 || wall < monotonic - CLOCK_DRIFT_MS;
  return setBack || Math.max(wall, monotonic) >= limitMs;
}
