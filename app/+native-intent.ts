// Links from outside the app wait for the unlock. The one that launches it waits by itself: no navigator exists yet.
import { waitForUnlock } from '@/lib/lock/links';

interface SystemLink {
  path: string;
  initial: boolean;
}

function afterUnlock({ path, initial }: SystemLink): string | Promise<string | null> {
  return initial ? path : waitForUnlock().then((follow) => (follow ? path : null));
}

export { afterUnlock as redirectSystemPath };
