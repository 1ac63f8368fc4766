// The lock of the signed-in session. The value changes only on signing in or out, so locking re-renders no screen.
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { currentPresence } from '@/lib/device/presence';
import { createAppLock, type AppLock } from '@/lib/lock/app-lock';
import { watchAccount, watchDevice } from '@/lib/lock/watch';
import { useAccountOpening } from './AccountContext';
import { useRuntime, useSession } from './RuntimeContext';

const AppLockContext = createContext<AppLock | null>(null);

export function LockProvider({ children }: { children: ReactNode }): ReactNode {
  const { lockPorts, notifications } = useRuntime();
  const { record } = useSession();
  const { account } = useAccountOpening();
  const token = record?.token;
  const userId = record?.user.id;
  // Made while rendering, so that a new session is never drawn behind the last one's open lock.
  const lock = useMemo(
    () => (token && userId ? createAppLock(lockPorts(token, userId), currentPresence()) : null),
    [lockPorts, token, userId],
  );

  useEffect(() => (lock ? watchDevice(lock, notifications.reconcile) : undefined), [lock, notifications]);
  useEffect(() => (lock && account ? watchAccount(lock, account) : undefined), [lock, account]);

  return <AppLockContext value={lock}>{children}</AppLockContext>;
}

/** Null while nobody is signed in. */
export function useAppLock(): AppLock | null {
  return useContext(AppLockContext);
}
