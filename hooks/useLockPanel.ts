// What the lock screen says and offers, from the device's method and the last attempt.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { CheckFailure, CheckMethod } from '@/lib/device/ports/lock';
import { openScreenLockSettings } from '@/lib/device/screen-lock-settings';
import { explainCheck } from '@/lib/lock/explain';
import { reportLockFault } from '@/lib/lock/ports';
import { useCheckMethod, useSessionLock } from './useLock';

/** Failures that trying again may never cure. */
const DEAD_ENDS: readonly (CheckFailure | null)[] = ['noScreenLock', 'unconfirmed', 'sensorUnavailable', 'broken'];

interface LockPanel {
  /** The method to lead with. */
  method: CheckMethod | null;
  unlockLabel: string;
  hint: string | null;
  trouble: string | null;
  unlock(): void;
  openSettings?: () => void;
  /** Signing in again may be the only way in. */
  deadEnd: boolean;
}

export function useLockPanel(): LockPanel {
  const { t } = useTranslation();
  const lock = useSessionLock();
  const deviceMethod = useCheckMethod();
  const lastFailure = useStore(lock.state, (state) => state.failure);
  const passcodeFirst = useStore(lock.state, (state) => state.passcodeFirst);
  const [settingsFailed, setSettingsFailed] = useState(false);

  const secret = Platform.OS === 'ios' ? 'passcode' : 'screenLock';
  const method = passcodeFirst && deviceMethod !== 'none' ? secret : deviceMethod;
  const named = method === 'none' ? null : method;
  const failure = method === 'none' ? 'noScreenLock' : lastFailure;

  function openSettings(): void {
    setSettingsFailed(false);
    openScreenLockSettings?.().catch((error: unknown) => {
      reportLockFault(error);
      setSettingsFailed(true);
    });
  }

  return {
    method,
    unlockLabel: named ? t(`lock.unlockWith.${named}`) : t('lock.unlock'),
    hint: named && named !== secret ? t(`lock.alsoWorks.${named === 'browser' ? named : secret}`) : null,
    trouble: settingsFailed
      ? t('lock.settingsFailed')
      : failure && failure !== 'duplicate'
        ? explainCheck(failure)
        : null,
    unlock() {
      setSettingsFailed(false);
      lock.send({ type: 'unlockPressed' });
    },
    openSettings: failure === 'noScreenLock' && openScreenLockSettings ? openSettings : undefined,
    deadEnd: DEAD_ENDS.includes(failure),
  };
}
