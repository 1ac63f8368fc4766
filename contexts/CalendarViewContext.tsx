// Where the Calendar tab stands. It is kept out of the route, since a change of route redraws every navigator.
import { createContext, useContext, useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { ScheduleFilter } from '@/lib/calendar/filter';
import type { CalendarSpan } from '@/lib/calendar/periods';

export interface CalendarView {
  span: CalendarSpan;
  /** Undefined is today, whichever day that has become. */
  day: string | undefined;
  filter: ScheduleFilter;
}

const CalendarViewContext = createContext<StoreApi<CalendarView> | null>(null);

export function CalendarViewProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<CalendarView>(() => ({ span: 'month', day: undefined, filter: 'all' })));
  return <CalendarViewContext value={store}>{children}</CalendarViewContext>;
}

export function useCalendarViewStore(): StoreApi<CalendarView> {
  return useContext(CalendarViewContext)!;
}
