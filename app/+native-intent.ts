// Links from outside the app wait for the unlock. The one that launches it waits by itself: no navigator exists yet.
import { mayFollowSystemLink } from '@/lib/lock/system-links';

interface SystemLink {
  path: string;
  initial: boolean;
}

function afterUnlock({ path, initial }: SystemLink): string | Promise<string | null> {
  return initial ? path : mayFollowSystemLink().then((follow) => (follow ? path : null));
}

export { afterUnlock as redirectSystemPath };
