// Schedules repeat and name people; a person can have a reminder of their own and can mute a space.
import { sql } from 'kysely';
import type { Db } from '../store';

const STATEMENTS = `
alter table schedules add column rule text;
alter table schedules add column "timeZone" text;
alter table schedules add column "localStart" text;
alter table schedules add column "localEnd" text;
alter table schedules add column "lastDate" text;
alter table schedules add column "cutAfter" text;
alter table schedules add column "assigneeIds" text not null default '[]';
create index series_by_feed on schedules ("feedId", "lastDate") where rule is not null;
create index schedules_with_assignees on schedules ("feedId", "assigneeIds") where "assigneeIds" <> '[]';

create table schedule_exceptions (
  "scheduleId" text not null references schedules on delete cascade,
  date text not null,
  changes text not null,
  cancelled integer not null,
  done integer not null,
  "doneBy" text references users on delete set null,
  "updatedAt" text,
  "updatedBy" text references users on delete set null,
  "spaceId" text,
  "feedId" text not null,
  rev integer,
  "changedAt" text not null,
  primary key ("scheduleId", date)
);
create index exceptions_by_feed on schedule_exceptions ("feedId", rev);
create index exceptions_by_change on schedule_exceptions ("feedId", "changedAt");
create index exceptions_with_changes on schedule_exceptions ("feedId") where changes <> '{}';
create index exceptions_by_ticker on schedule_exceptions ("doneBy") where "doneBy" is not null;
create index exceptions_by_editor on schedule_exceptions ("updatedBy") where "updatedBy" is not null;

create table own_reminders (
  "scheduleId" text not null references schedules on delete cascade,
  "userId" text not null references users on delete cascade,
  chosen integer not null,
  "reminderMin" integer,
  rev integer not null,
  primary key ("scheduleId", "userId")
);
create index own_reminders_by_feed on own_reminders ("userId", rev);

create table muted_spaces (
  "userId" text not null references users on delete cascade,
  "spaceId" text not null references spaces on delete cascade,
  primary key ("userId", "spaceId")
);
create index muted_spaces_by_space on muted_spaces ("spaceId")`;

export async function up(db: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
