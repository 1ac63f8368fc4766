// Holds the latest link or notification tap until the app is unlocked and has a navigator.
import { createStore } from 'zustand/vanilla';

/** A path of ours, or a system link whose own handler is waiting to hear whether to go on. */
export type HeldLink = { path: string } | { release(follow: boolean): void };

export const heldLink = createStore<HeldLink | null>(() => null);

function hold(link: HeldLink | null): void {
  const earlier = heldLink.getState();
  heldLink.setState(link, true);
  if (earlier && 'release' in earlier) earlier.release(false);
}

/** Navigates to `path` once: now if the app is open, otherwise after the unlock. */
export function openWhenUnlocked(path: string): void {
  hold({ path });
}

/** Resolves with true once a system link may be followed, or false if a later link took its place. */
export function waitForUnlock(): Promise<boolean> {
  return new Promise((release) => hold({ release }));
}

export function takeHeldLink(): HeldLink | null {
  const link = heldLink.getState();
  heldLink.setState(null, true);
  return link;
}
