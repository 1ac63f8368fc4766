// Holds the latest link or notification tap until the app is unlocked and has a navigator.
import { createStore } from 'zustand/vanilla';
import type { LockView } from './machine';

/** A path of ours, or a system link whose own handler is waiting to hear whether to go on. */
type HeldLink = { path: string } | { release(follow: boolean): void };

export const heldLink = createStore<HeldLink | null>(() => null);

function hold(link: HeldLink): void {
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

export function followHeldLink(view: LockView, navigate: (path: string) => void): void {
  const link = heldLink.getState();
  if (!link || view !== 'open') return;
  heldLink.setState(null, true);
  if ('path' in link) navigate(link.path);
  else link.release(true);
}
