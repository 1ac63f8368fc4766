// Which reminders ring next. The cost is that of the answer, whatever the size of the history.
import { DAY_MS, ringsAt } from '@core/days';
import type { Schedule } from '@core/schedule';
import { selectSchedules } from '../cache/schedules';
import type { Sql } from '../cache/types';

/** iOS holds 64 pending notifications and drops the rest. */
export const MOST_PENDING = 60;

// The index reads an all-day date as UTC. Within a day of now only the zone can say whether it has rung.
const CANDIDATES = `
  SELECT * FROM (SELECT json FROM schedules WHERE allDay = 0 AND ringMs > ? ORDER BY ringMs LIMIT ${MOST_PENDING})
  UNION ALL SELECT json FROM schedules WHERE allDay = 1 AND ringMs > ? AND ringMs <= ?
  UNION ALL SELECT * FROM (SELECT json FROM schedules WHERE allDay = 1 AND ringMs > ? ORDER BY ringMs LIMIT ${MOST_PENDING})`;

/** When the schedule's reminder is due; null if it has none, is done or is gone. */
export function dueAt(schedule: Schedule | null): number | null {
  return schedule && !schedule.done ? ringsAt(schedule) : null;
}

export async function upcomingReminders(sql: Sql, now: number): Promise<{ schedule: Schedule; at: number }[]> {
  const candidates = await selectSchedules(sql, CANDIDATES, now, now - DAY_MS, now + DAY_MS, now + DAY_MS);
  return candidates
    .map((schedule) => ({ schedule, at: dueAt(schedule) ?? now }))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
}
