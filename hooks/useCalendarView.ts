// The Calendar's filter, and what adding a schedule takes from it and does to it.
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AccountContext';
import { useCalendarViewStore } from '@/contexts/CalendarViewContext';
import { passesFilter, spaceIdOf, type Filterable, type ScheduleFilter } from '@/lib/calendar/filter';
import { useSpace } from './useHousehold';

/** A filter on a space that the person has lost shows everything again. */
export function useCalendarFilter(): ScheduleFilter {
  const filter = useStore(useCalendarViewStore(), (view) => view.filter);
  return useSpace(filter) || !spaceIdOf(filter) ? filter : 'all';
}

/** Call the result with a schedule that was just saved. It lifts a filter that would hide it. */
export function useKeepInView(): (saved: Filterable) => void {
  const view = useCalendarViewStore();
  const { userId } = useAccount();
  return (saved) => {
    if (!passesFilter(saved, view.getState().filter, userId)) view.setState({ filter: 'all' });
  };
}
