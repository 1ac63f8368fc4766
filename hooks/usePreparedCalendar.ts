// Draws the Calendar tab out of sight while the person reads Home, since that is where most go next.
import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent } from 'react';
import { localDayOf } from '@core/days';
import { useAccount } from '@/contexts/AccountContext';
import { daysQuery } from '@/lib/calendar/days-query';
import { daysOfPage } from '@/lib/calendar/periods';
import { conventions } from '@/lib/i18n/instance';

/** By then Home is painted, and the launch's sync is usually over. */
const AFTER_MS = 1000;

export function usePreparedCalendar(ready: boolean): void {
  const account = useAccount();
  const queries = useQueryClient();
  const tabs = useNavigation<BottomTabNavigationProp<{ calendar: undefined }>>();
  const prepare = useEffectEvent(async () => {
    const days = daysOfPage('month', localDayOf(Date.now()), conventions.getState().firstWeekday);
    await queries.prefetchQuery(daysQuery(account, days[0]!, days.at(-1)!));
    if (tabs.isFocused()) tabs.preload('calendar');
  });
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(prepare, AFTER_MS);
    return () => clearTimeout(timer);
  }, [ready]);
}
