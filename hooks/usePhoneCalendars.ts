// The phone's calendars, the person's choices among them, and how the sync stands.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Schedule } from '@core/schedule';
import { useAccount } from '@/contexts/AccountContext';
import type { CalendarPermission, PhoneCalendar, PhoneCalendars } from '@/lib/device/ports/calendars';
import { onWake } from '@/lib/device/wake';
import type { CalendarState } from '@/lib/phone-calendar/calendar-sync';
import { hasMatchedEvent } from '@/lib/phone-calendar/links';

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

/** What to add to the question about deleting a schedule, if an event that a person made would go with it. */
export function usePhoneEventNote({ id, externalEventId }: Schedule): string | undefined {
  const { t } = useTranslation();
  const { cache } = useAccount();
  const matched = useQuery({ queryKey: ['phone-event', id], gcTime: 0, queryFn: () => hasMatchedEvent(cache, id) });
  return externalEventId !== null || matched.data ? t('phoneCalendar.eventGoesToo') : undefined;
}
