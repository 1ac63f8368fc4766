// The phone's calendars, the person's choices among them, and how the sync stands.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { onWake } from '@/lib/device/wake';
import type { CalendarPermission, PhoneCalendar, PhoneCalendars } from '@/lib/phone-calendar/types';
import { calendarStore, loadChoices, type CalendarState } from '@/lib/phone-calendar/watch';

export function useCalendarSync<Part>(select: (state: CalendarState) => Part): Part {
  return useStore(calendarStore(useAccount()), select);
}

/** Read again on each return, since both can change in the system's settings. */
export function usePhoneCalendars(
  device: PhoneCalendars,
): UseQueryResult<{ permission: CalendarPermission; calendars: PhoneCalendar[] }> {
  const account = useAccount();
  const query = useQuery({
    queryKey: ['phone-calendars'],
    gcTime: 0,
    async queryFn() {
      await loadChoices(account);
      const permission = await device.permission();
      return { permission, calendars: permission === 'granted' ? await device.list() : [] };
    },
  });
  const { refetch } = query;
  useEffect(() => onWake(() => void refetch()), [refetch]);
  return query;
}
