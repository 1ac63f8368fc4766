// Runs one person's requests one at a time, so that however many they send, someone else waits for only one of them.
import { setImmediate as othersServed } from 'node:timers/promises';

export type InTurn = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

/** Those who wait behind a request that met an outage fail with it, and do not each wait out a deadline. */
export function createTurns(isOutage: (error: Error) => boolean): InTurn {
  const latest = new Map<string, Promise<unknown>>();

  async function after<Result>(earlier: Promise<unknown>, work: () => Promise<Result>): Promise<Result> {
    await earlier.catch((error: Error) => {
      if (isOutage(error)) throw error;
    });
    await othersServed();
    return work();
  }

  return async (userId, work) => {
    const earlier = latest.get(userId);
    const turn = earlier ? after(earlier, work) : work();
    latest.set(userId, turn);
    try {
      return await turn;
    } finally {
      // SQLite answers without yielding, so a turn must outlast the requests that arrived together with it.
      void othersServed().then(() => latest.get(userId) === turn && latest.delete(userId));
    }
  };
}
