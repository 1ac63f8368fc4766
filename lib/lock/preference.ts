// The lock's stored preference, and the rule that turns its three copies into one answer.
import { z } from 'zod';
import type { CheckMethod } from '../device/ports/lock';

export const LOCK_DELAYS = [0, 30, 60, 300] as const;

const preferenceSchema = z.object({
  enabled: z.boolean(),
  delaySeconds: z.literal(LOCK_DELAYS),
  /** Notifications may carry titles and names although the lock is on. */
  showText: z.boolean(),
  offered: z.boolean(),
  /** The account has not yet heard of the last change to `enabled`, so its own flag is out of date. */
  unsent: z.boolean(),
});
export type LockPreference = z.infer<typeof preferenceSchema>;

export const DEFAULT_PREFERENCE: LockPreference = {
  enabled: false,
  delaySeconds: 60,
  showText: false,
  offered: false,
  unsent: false,
};

export interface PreferenceSources {
  read(): Promise<string | null>;
  /** The copy in the session's record; null after a fresh sign-in. */
  sessionCopy(): boolean | null;
  /** `User.lockEnabled`, as last heard. It makes no request. */
  accountFlag(): Promise<boolean>;
  method(): Promise<CheckMethod>;
  report(error: unknown): void;
}

export interface Decision {
  preference: LockPreference;
  /** What storage holds, or null if it could not be read. */
  stored: LockPreference | null;
}

async function readStored(sources: PreferenceSources): Promise<LockPreference | null> {
  try {
    const text = await sources.read();
    return text === null ? DEFAULT_PREFERENCE : preferenceSchema.parse(JSON.parse(text));
  } catch (error) {
    sources.report(error);
    return null;
  }
}

async function canCheck(sources: PreferenceSources): Promise<boolean> {
  return (await sources.method().catch(sources.report)) !== 'none';
}

/** The account's flag counts only on a device that could let its owner back in. */
export async function accountWantsLock(sources: PreferenceSources, { unsent }: LockPreference): Promise<boolean> {
  return !unsent && (await sources.accountFlag()) && canCheck(sources);
}

/** Any copy turns the lock on, and so does a preference that cannot be read. Never rejects. */
export async function decidePreference(sources: PreferenceSources): Promise<Decision> {
  const stored = await readStored(sources);
  const known = stored ?? DEFAULT_PREFERENCE;
  const copy = sources.sessionCopy();
  // Signing in again is the way back for an owner whose device has lost its screen lock.
  if (copy === null && !(await canCheck(sources))) {
    return { stored, preference: { ...known, enabled: false, unsent: known.unsent && !known.enabled } };
  }
  const enabled = !stored || stored.enabled || copy === true || (await accountWantsLock(sources, stored));
  return { stored, preference: { ...known, enabled } };
}
