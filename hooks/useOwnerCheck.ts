// A fresh check of the device's owner before a grave step, whether or not the app lock is on.
import { useCallback } from 'react';
import type { CheckFailure } from '@/lib/device/ports/lock';
import type { GraveStep } from '@/lib/lock/check';
import { explainUnlessMeant } from '@/lib/lock/explain';
import { useSessionLock } from './useLock';

export type OwnerCheckResult =
  | { passed: true }
  /** `message` is null when the person cancelled or tapped twice. For `noScreenLock`, show `NoScreenLockNote`. */
  | { passed: false; reason: CheckFailure; message: string | null };

export function useOwnerCheck(): (step: GraveStep) => Promise<OwnerCheckResult> {
  const lock = useSessionLock();
  return useCallback(
    async (step) => {
      const reason = await lock.check(step);
      return reason === 'passed' ? { passed: true } : { passed: false, reason, message: explainUnlessMeant(reason) };
    },
    [lock],
  );
}
