// Which reminders ring next for this person. The cost is that of the answer, whatever the size of the history.
import { DAY_MS, localDayOf, localMidnight, ringsAt, shiftDay } from '@core/days';
import { expand, soleOccurrence } from '@core/occurrences';
import { reminderFor } from '@core/reminder';
import { seriesNear, type LocalOccurrence } from './occurrences';
import { IN_LIST, selectSchedules, type LocalSchedule } from './schedules';
import type { Sql } from './types';

export interface Ring {
  schedule: LocalOccurrence;
  at: number;
}

/** Series are expanded up to each of these days from now in turn, until enough rings are found. */
const HORIZONS = [2, 8, 32, 128, 512];

const AUDIBLE = `SELECT json FROM schedules
  WHERE (spaceId IS NULL OR spaceId NOT ${IN_LIST} OR id IN (SELECT scheduleId FROM own_reminders))`;

// The index counts an all-day reminder from midnight UTC. Within two days of now only the zone can say whether it has rung.
const UNSURE_MS = 2 * DAY_MS;
const ONE_OFFS = `
  SELECT * FROM (${AUDIBLE} AND allDay = 0 AND ringMs > ? ORDER BY ringMs LIMIT ?)
  UNION ALL ${AUDIBLE} AND allDay = 1 AND ringMs > ? AND ringMs <= ?
  UNION ALL SELECT * FROM (${AUDIBLE} AND allDay = 1 AND ringMs > ? ORDER BY ringMs LIMIT ?)`;

/** The soonest `limit` rings after `now`, in order. */
export async function upcomingRings(
  sql: Sql,
  now: number,
  limit: number,
  mutedSpaceIds: readonly string[],
): Promise<Ring[]> {
  const minutesOf = (schedule: LocalSchedule): ReturnType<typeof reminderFor> =>
    reminderFor(schedule, sql.userId, mutedSpaceIds.includes(schedule.spaceId ?? ''));
  const rings = new Map<string, Ring>();
  function consider(schedule: LocalOccurrence): void {
    const { start, allDay, done, key } = schedule;
    const at = done ? null : ringsAt({ start, allDay, reminderMin: minutesOf(schedule) });
    if (at !== null && at > now) rings.set(key, { schedule, at });
  }

  const muted = JSON.stringify(mutedSpaceIds);
  const values = [
    [muted, now, limit],
    [muted, now - UNSURE_MS, now + UNSURE_MS],
    [muted, now + UNSURE_MS, limit],
  ].flat();
  for (const found of await selectSchedules(sql, ONE_OFFS, ...values))
    if (!found.repeat) consider(soleOccurrence(found));

  const today = localDayOf(now);
  let first = today;
  for (const days of HORIZONS) {
    const last = shiftDay(today, days);
    const { schedules, exceptions } = await seriesNear(sql, first, last);
    const varied = new Set(
      exceptions.flatMap(({ scheduleId, changes }) =>
        'reminderMin' in changes || changes.assigneeIds ? scheduleId : [],
      ),
    );
    const ringing = schedules.filter((series) => minutesOf(series) !== null || varied.has(series.id));
    expand(ringing, exceptions, first, last).forEach(consider);
    // What starts after `last` rings a day before at most.
    const settled = localMidnight(shiftDay(last, 1)).getTime() - DAY_MS;
    if ([...rings.values()].filter(({ at }) => at < settled).length >= limit) break;
    first = shiftDay(last, 1);
  }
  return [...rings.values()].sort((a, b) => a.at - b.at || (a.schedule.key < b.schedule.key ? -1 : 1)).slice(0, limit);
}
