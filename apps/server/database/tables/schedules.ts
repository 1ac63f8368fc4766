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
  /** A JSON array. */
  assigneeIds: Generated<string>;
  /** A series' `repeat` and `bounds`; all null for a one-off. */
  rule: string | null;
  timeZone: string | null;
  localStart: string | null;
  localEnd: string | null;
  lastDate: string | null;
  /** The last version before "this and following" cut the series short. */
  cutAfter: string | null;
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

interface ExceptionsTable {
  scheduleId: string;
  date: string;
  /** A JSON object of the fields that differ from the series. */
  changes: string;
  cancelled: Flag;
  done: Flag;
  doneBy: string | null;
  updatedAt: string | null;
  updatedBy: string | null;
  /** The series' space and feed. */
  spaceId: string | null;
  feedId: string;
  /** Its place in that feed, and when it took it; null once the series is deleted. */
  rev: number | null;
  changedAt: string;
}

export interface ScheduleTables {
  schedules: SchedulesTable;
  schedule_exceptions: ExceptionsTable;
  /** `rev` is a place in the person's own feed. */
  own_reminders: { scheduleId: string; userId: string; chosen: Flag; reminderMin: ReminderMinutes | null; rev: number };
  muted_spaces: { userId: string; spaceId: string };
  /** A schedule left a feed, by deletion or by a move. */
  schedule_exits: { scheduleId: string; feedId: string; rev: number; at: string };
}
