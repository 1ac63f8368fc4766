// The phone's calendars, the person's choices among them, and how the sync stands.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import type { CalendarPermission, PhoneCalendar, PhoneCalendars } from '@/lib/device/ports/calendars';
import { onWake } from '@/lib/device/wake';
import type { CalendarState } from '@/lib/phone-calendar/calendar-sync';

export function useCalendarSync<Part>(select: (state: CalendarState) => Part): Part {
  return useStore(useAccount().calendarSync.state, select);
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
      await account.calendarSync.loadChoices();
      const permission = await device.permission();
      return { permission, calendars: permission === 'granted' ? await device.list() : [] };
    },
  });
  const { refetch } = query;
  useEffect(() => onWake(() => void refetch()), [refetch]);
  return query;
}
