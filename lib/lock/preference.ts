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
  /** The account has not yet heard of the last change to `enabled`. */
  unsent: z.boolean(),
  /**
   * Why a lock that was on is off. `owner`: a passed check turned it off here, and no other device turns it on again.
   * `noScreenLock`: the device could no longer check anyone, and it comes back on as soon as the device can.
   */
  offBy: z.enum(['owner', 'noScreenLock']).nullable(),
});
export type LockPreference = z.infer<typeof preferenceSchema>;

export const DEFAULT_PREFERENCE: LockPreference = {
  enabled: false,
  delaySeconds: 60,
  showText: false,
  offered: false,
  unsent: false,
  offBy: null,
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
    if (text === null) return DEFAULT_PREFERENCE;
    const { offBy, ...stored } = preferenceSchema.partial({ offBy: true }).parse(JSON.parse(text));
    if (offBy !== undefined) return { ...stored, offBy };
    // Up to release 0.2.0 there was no `offBy`, and the account did not know which devices had the lock on.
    if (stored.enabled) return { ...stored, offBy: null, unsent: true };
    return { ...stored, offBy: stored.unsent ? 'owner' : null };
  } catch (error) {
    sources.report(error);
    return null;
  }
}

async function canCheck(sources: PreferenceSources): Promise<boolean> {
  return (await sources.method().catch(sources.report)) !== 'none';
}

/** Whether a lock that is off would be on, on a device that can check its owner. */
export function isWanted({ offBy }: LockPreference, accountFlag: boolean): boolean {
  return offBy ? offBy === 'noScreenLock' : accountFlag;
}

/** A lock comes on by itself only on a device that could let its owner back in. */
export async function comesOn(sources: PreferenceSources, preference: LockPreference): Promise<boolean> {
  return isWanted(preference, await sources.accountFlag()) && canCheck(sources);
}

export function turnedOn(preference: LockPreference): LockPreference {
  return { ...preference, enabled: true, offBy: null, unsent: preference.unsent || !preference.enabled };
}

/** Any copy turns the lock on, and so does a preference that cannot be read. Never rejects. */
export async function decidePreference(sources: PreferenceSources): Promise<Decision> {
  const stored = await readStored(sources);
  const copy = sources.sessionCopy();
  // The account is not told of a lock that is on only because storage failed.
  if (!stored && copy !== null) return { stored, preference: { ...DEFAULT_PREFERENCE, enabled: true } };
  const wasOn = !stored || stored.enabled || copy === true;
  let known = stored ?? DEFAULT_PREFERENCE;
  if (copy === null) {
    // What an earlier session turned off, or told the account, does not speak for this one.
    const offBy = wasOn || known.offBy === 'noScreenLock' ? 'noScreenLock' : null;
    known = { ...known, enabled: false, unsent: false, offBy };
    // Signing in again is the way back for an owner whose device has lost its screen lock.
    if (!(await canCheck(sources))) return { stored, preference: { ...known, offered: false } };
  }
  return { stored, preference: wasOn || (await comesOn(sources, known)) ? turnedOn(known) : known };
}
