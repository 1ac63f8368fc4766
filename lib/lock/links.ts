// Holds the latest link or notification tap until the app is unlocked and has a navigator.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LockView } from './machine';

/** A path of ours, or a system link whose own handler is waiting to hear whether to go on. */
type HeldLink = { path: string } | { release(follow: boolean): void };

export interface HeldLinks {
  held: StoreApi<HeldLink | null>;
  /** Navigates to `path` once: now if the app is open, otherwise after the unlock. */
  open(path: string): void;
  /** Resolves with true once a system link may be followed, or false if a later link took its place. */
  waitForUnlock(): Promise<boolean>;
  follow(view: LockView, navigate: (path: string) => void): void;
}

export function createHeldLinks(): HeldLinks {
  const held = createStore<HeldLink | null>(() => null);

  function hold(link: HeldLink): void {
    const earlier = held.getState();
    held.setState(link, true);
    if (earlier && 'release' in earlier) earlier.release(false);
  }

  return {
    held,
    open: (path) => hold({ path }),
    waitForUnlock: () => new Promise((release) => hold({ release })),
    follow(view, navigate) {
      const link = held.getState();
      if (!link || view !== 'open') return;
      held.setState(null, true);
      if ('path' in link) navigate(link.path);
      else link.release(true);
    },
  };
}
