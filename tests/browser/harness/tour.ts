// What each file in tour/ is given: the sample household on Home, in one language, theme and size. A file that
// exports `startsSignedOut` begins at Sign-in instead.
import type { Page } from '@playwright/test';
import type en from '@/locales/en';
import type { Profile } from './profile';
import type { World } from './world';

export interface Tour {
  world: World;
  profile: Profile;
  page: Page;
  /** The app's strings in the tour's language. */
  say: typeof en;
  /** Checks that the screen fits and is accessible, and saves its picture under this name. */
  inspect(screen: string): Promise<void>;
  /** Presses `opener`, inspects what opens, and presses `closer`. */
  visit(screen: string, opener: string | RegExp, closer: string): Promise<void>;
}
