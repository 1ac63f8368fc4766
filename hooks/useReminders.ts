// Whether reminders can ring on this device, and the way to put it right when they cannot.
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { openSystemSettings } from '@/lib/device/system-settings';
import { MOST_PENDING, upcomingReminders } from '@/lib/reminders/upcoming';
import { useAccountState } from './useHousehold';
import { useMinute } from './useNow';

export interface Silence {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function useRemindersOn(): boolean {
  return useAccountState(({ household }) => household.prefs.reminders);
}

/** Why the device would not ring a reminder; null when it would. */
export function useSilence(): Silence | null {
  const { state, ask, reconcile } = useRuntime().notifications;
  const { t } = useTranslation();
  const { permission, channelMuted, failure } = useStore(state);
  if (permission === 'unsupported') return { message: t('reminders.silent.unsupported') };
  if (permission === 'unasked') {
    return { message: t('reminders.silent.unasked'), action: { label: t('reminders.allow'), onPress: ask } };
  }
  if (permission === 'denied' || channelMuted) {
    if (!openSystemSettings) return { message: t('reminders.silent.blocked') };
    const action = { label: t('common.openSettings'), onPress: openSystemSettings };
    return {
      message: t(permission === 'denied' ? 'reminders.silent.denied' : 'reminders.silent.channelMuted'),
      action,
    };
  }
  if (!failure) return null;
  return {
    message: t('reminders.silent.failed'),
    action: { label: t('common.retry'), onPress: reconcile },
  };
}

export function useHasUpcomingReminder(): boolean {
  const account = useAccount();
  const muted = useAccountState(({ household }) => household.spaces.map((space) => space.muted).join());
  const { data: lastAt = 0 } = useQuery({
    queryKey: ['schedules', 'last-reminder', muted],
    queryFn: async () => (await upcomingReminders(account, Date.now(), MOST_PENDING)).at(-1)?.at ?? 0,
  });
  return lastAt > useMinute();
}
