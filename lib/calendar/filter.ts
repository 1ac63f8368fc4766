// Which schedules the Calendar shows.
import type { Schedule } from '@core/schedule';

export const NAMED_FILTERS = ['all', 'mine', 'personal'] as const;

/** One of `NAMED_FILTERS`, or a space's id. */
export type ScheduleFilter = string;

export type Filterable = Pick<Schedule, 'spaceId' | 'assigneeIds'>;

/** The space that a person with this filter is looking at, if it is one. */
export function spaceIdOf(filter: ScheduleFilter): string | undefined {
  return NAMED_FILTERS.some((name) => name === filter) ? undefined : filter;
}

/** The form for a new schedule on that day, or today. It is shared only if the person is looking at a space. */
export function newSchedulePath(day: string | undefined, filter: ScheduleFilter): string {
  const space = spaceIdOf(filter);
  return `/schedule/new?${[day && `day=${day}`, space && `space=${space}`].filter(Boolean).join('&')}`;
}

/** Mine is what is personal, names this person, or names nobody. */
export function passesFilter({ spaceId, assigneeIds }: Filterable, filter: ScheduleFilter, userId: string): boolean {
  if (filter === 'all') return true;
  if (filter === 'mine') return spaceId === null || assigneeIds.length === 0 || assigneeIds.includes(userId);
  return (spaceId ?? 'personal') === filter;
}
