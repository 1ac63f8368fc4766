// Links from outside the app wait for the unlock. The one that launches it waits by itself: no navigator exists yet.
import { isKakaoAnswer } from '@/lib/device/kakao-answer';
import { mayFollowSystemLink } from '@/lib/lock/system-links';

interface SystemLink {
  path: string;
  initial: boolean;
}

function afterUnlock({ path, initial }: SystemLink): string | null | Promise<string | null> {
  // It is meant for Kakao's SDK, and names no screen.
  if (isKakaoAnswer(path)) return initial ? '/' : null;
  return initial ? path : mayFollowSystemLink().then((follow) => (follow ? path : null));
}

export { afterUnlock as redirectSystemPath };
