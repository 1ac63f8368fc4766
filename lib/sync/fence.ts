// Keeps a fetch from undoing a save. Writes run in order, and a fetch that overlapped one is stale and is made again.
import { createMutex, type Mutex } from '../util/mutex';

export interface Fence {
  write: Mutex;
  /** Waits until no write is under way, and gives a check for whether one has begun since. */
  quiet(): Promise<() => boolean>;
}

export function createFence(): Fence {
  const mutex = createMutex();
  let begun = 0;
  return {
    write: (work) =>
      mutex(() => {
        begun += 1;
        return work();
      }),
    quiet: () =>
      mutex(async () => {
        const before = begun;
        return () => begun !== before;
      }),
  };
}
