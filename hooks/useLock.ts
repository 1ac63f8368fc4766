// What the lock's own screens read: its state, its settings and the device's way of checking.
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAppLock } from '@/contexts/LockContext';
import { useSession } from '@/contexts/RuntimeContext';
import type { CheckMethod } from '@/lib/device/ports/lock';
import type { AppLock } from '@/lib/lock/app-lock';
import { viewOf, type LockView } from '@/lib/lock/machine';

const noChanges = () => (): void => {};

/** For screens that exist only while someone is signed in. */
export function useSessionLock(): AppLock {
  const lock = useAppLock();
  if (!lock) throw new Error('The app lock needs a session');
  return lock;
}

/** What the gate should draw, and whether the app may be mounted behind it. */
export function useLockView(): { view: LockView; admitted: boolean } {
  const state = useAppLock()?.state;
  const known = useSession().status !== 'loading';
  const subscribe = state?.subscribe ?? noChanges;
  return {
    view: useSyncExternalStore(subscribe, () => (state ? viewOf(state.getState()) : known ? 'open' : 'loading')),
    admitted: useSyncExternalStore(subscribe, () => state?.getState().admitted ?? known),
  };
}

export function useCheckMethod(): CheckMethod | null {
  return useStore(useSessionLock().method);
}
