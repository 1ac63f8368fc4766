// Keeps a fetch from undoing a save. Writes run in order, and a fetch that overlapped one is stale and is made again.
import { oneAtATime, type Turns } from '../turns';

export interface Fence {
  write: Turns;
  /** Waits until no write is under way, and gives a check for whether one has begun since. */
  quiet(): Promise<() => boolean>;
}

export function createFence(): Fence {
  const inTurn = oneAtATime();
  let begun = 0;
  return {
    write: (work) =>
      inTurn(() => {
        begun += 1;
        return work();
      }),
    quiet: () =>
      inTurn(async () => {
        const before = begun;
        return () => begun !== before;
      }),
  };
}
