// The tables of schedules.
import type { Generated } from 'kysely';
import type { ReminderMinutes } from '@core/schedule';
import type { Flag } from '../flag';

interface SchedulesTable {
  id: string;
  ownerId: string | null;
  spaceId: string | null;
  title: string;
  start: string;
  end: string;
  allDay: Flag;
  reminderMin: ReminderMinutes | null;
  memo: string;
  done: Generated<Flag>;
  doneBy: string | null;
  externalEventId: string | null;
  externalCalendarId: string | null;
  readOnly: Generated<Flag>;
  updatedAt: string;
  /** The author of this version, who is told if it loses a conflict. */
  updatedBy: string | null;
  deleted: Generated<Flag>;
  /** The space's id or, for a personal schedule, its owner's. */
  feedId: string;
  /** Its place in that feed; null once deleted. */
  rev: number | null;
}

export interface ScheduleTables {
  schedules: SchedulesTable;
  /** A schedule left a feed, by deletion or by a move. */
  schedule_exits: { scheduleId: string; feedId: string; rev: number; at: string };
}
