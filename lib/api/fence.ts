// Keeps a fetch from undoing a save: one that overlapped a write is stale, and is made again.
import { NetworkError } from './client';

export interface Fence {
  /** Runs a request and the storing of its answer, after earlier work on the same record and beside any other. */
  exclusive<Result>(record: string, work: () => Promise<Result>): Promise<Result>;
  /** Waits until no write is under way, and gives a check for whether one has begun since. */
  quiet(): Promise<() => boolean>;
}

export function createFence(): Fence {
  const latest = new Map<string, Promise<unknown>>();
  let begun = 0;
  return {
    async exclusive(record, work) {
      begun += 1;
      // Behind a request that got no answer, work fails at once, so that nobody waits out two timeouts.
      const running = Promise.resolve(latest.get(record)).then(work, (error: unknown) =>
        error instanceof NetworkError ? Promise.reject(error) : work(),
      );
      latest.set(record, running);
      try {
        return await running;
      } finally {
        if (latest.get(record) === running) latest.delete(record);
      }
    },
    async quiet() {
      while (latest.size > 0) await Promise.allSettled(latest.values());
      const before = begun;
      return () => begun !== before;
    },
  };
}
