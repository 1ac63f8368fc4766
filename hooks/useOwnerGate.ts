// The owner check before a grave step, with a word on why it did not pass.
import { useState } from 'react';
import { useShowToast } from '@/contexts/ToastContext';
import type { GraveStep } from '@/lib/lock/check';
import { useCheckMethod } from './useLock';
import { useOwnerCheck } from './useOwnerCheck';

export interface OwnerGate {
  /** The device cannot check its owner. */
  noScreenLock: boolean;
  pass(): Promise<boolean>;
}

export function useOwnerGate(step: GraveStep): OwnerGate {
  const check = useOwnerCheck();
  const toast = useShowToast();
  const method = useCheckMethod();
  const [lacking, setLacking] = useState(false);
  return {
    noScreenLock: lacking || method === 'none',
    async pass() {
      const result = await check(step);
      setLacking(!result.passed && result.reason === 'noScreenLock');
      if (!result.passed && result.message && result.reason !== 'noScreenLock') toast(result.message);
      return result.passed;
    },
  };
}
