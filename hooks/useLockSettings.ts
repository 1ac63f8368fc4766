// The lock's settings, and changing them with a word on whatever went wrong.
import { useStore } from 'zustand';
import { useShowToast } from '@/contexts/ToastContext';
import type { LockChange } from '@/lib/lock/app-lock';
import { explainUnlessMeant } from '@/lib/lock/explain';
import { isWanted, type LockPreference } from '@/lib/lock/preference';
import { useAccountState } from './useHousehold';
import { useCheckMethod, useSessionLock } from './useLock';

interface LockSettings {
  preference: LockPreference;
  /** Resolves with whether the change was made. */
  change(wanted: LockChange): Promise<boolean>;
  lockNow(): void;
}

export function useLockSettings(): LockSettings {
  const lock = useSessionLock();
  const toast = useShowToast();

  async function change(wanted: LockChange): Promise<boolean> {
    const outcome = await lock.change(wanted);
    if (outcome === 'passed') return true;
    const message = explainUnlessMeant(outcome);
    if (message) toast(message, outcome === 'noScreenLock' ? undefined : { retry: () => void change(wanted) });
    return false;
  }

  return { preference: useStore(lock.preference), change, lockNow: () => lock.send({ type: 'lockNow' }) };
}

/** Why the lock is off here although it was on, or is on for another device. Null when there is nothing to say. */
export function useLockGap(): 'noScreenLock' | 'onElsewhere' | null {
  const preference = useStore(useSessionLock().preference);
  const method = useCheckMethod();
  const accountFlag = useAccountState(({ household }) => household.user.lockEnabled);
  if (preference.enabled) return null;
  if (isWanted(preference, accountFlag)) return method === 'none' ? 'noScreenLock' : null;
  return accountFlag && !preference.unsent ? 'onElsewhere' : null;
}
