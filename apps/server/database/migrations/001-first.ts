// The whole data model, in SQL that SQLite and PostgreSQL both accept. tables.ts says what the columns mean.
import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../store';

const SCHEMA = `
create table history (era bigint not null);
create table write_turns (unused integer);

create table users (
  id text primary key,
  "authId" text not null,
  "displayName" text not null,
  "birthYear" integer not null,
  kind text not null,
  "lockEnabled" integer not null default 0,
  "createdAt" text not null,
  rev integer not null default 0,
  "lastSlot" integer not null default 0,
  "lastInboxSeq" integer not null default 0,
  "householdStamp" integer not null default 0,
  "inboxStamp" integer not null default 0,
  "newsStamp" integer not null default 0,
  "ledgerStamp" integer not null default 0
);

create table identities (
  provider text not null,
  "providerSubject" text not null,
  "userId" text not null references users on delete cascade,
  "linkedAt" text not null,
  "refreshToken" text,
  primary key (provider, "providerSubject"),
  unique ("userId", provider)
);

create table sessions (
  id text primary key,
  "userId" text not null references users on delete cascade,
  "createdAt" text not null
);
create index sessions_by_user on sessions ("userId");

create table push_tokens (
  token text primary key,
  "sessionId" text not null unique references sessions on delete cascade,
  "userId" text not null references users on delete cascade,
  platform text not null,
  "updatedAt" text not null
);
create index push_tokens_by_user on push_tokens ("userId");

create table alert_prefs (
  "userId" text primary key references users on delete cascade,
  reminders integer not null default 1,
  invites integer not null default 1,
  activity integer not null default 1
);

create table spaces (
  id text primary key,
  type text not null,
  name text not null,
  "ownerId" text references users on delete set null,
  "createdAt" text not null,
  "deletedAt" text,
  rev integer not null default 0
);
create index spaces_by_owner on spaces ("ownerId");

create table memberships (
  "spaceId" text not null references spaces on delete cascade,
  "userId" text not null references users on delete cascade,
  role text not null,
  status text not null,
  "joinedAt" text not null,
  colour integer not null,
  slot integer not null,
  primary key ("spaceId", "userId")
);
create index memberships_by_user on memberships ("userId", status, slot);
create unique index one_owner on memberships ("spaceId") where role = 'owner' and status = 'active';

create table invites (
  id text primary key,
  "spaceId" text not null references spaces on delete cascade,
  code text not null unique,
  role text not null,
  "createdBy" text not null references users on delete cascade,
  "expiresAt" text not null,
  state text not null
);
create index invites_by_space on invites ("spaceId", "expiresAt");
create index invites_by_creator on invites ("createdBy");

create table child_links (
  id text primary key,
  "spaceId" text not null references spaces on delete cascade,
  "guardianId" text not null references users on delete cascade,
  "childName" text not null,
  "birthYear" integer not null,
  "consentVersion" text not null,
  "consentAt" text not null,
  code text not null unique,
  "expiresAt" text not null,
  "childUserId" text references users on delete cascade,
  state text not null,
  "locationEnabled" integer not null default 0 check ("locationEnabled" = 0)
);
create index child_links_by_space on child_links ("spaceId");
create index child_links_by_guardian on child_links ("guardianId");
create index child_links_by_child on child_links ("childUserId");

create table wrong_guesses (guesser text not null, at text not null);
create index wrong_guesses_by_guesser on wrong_guesses (guesser, at);
create index wrong_guesses_by_age on wrong_guesses (at);

create table schedules (
  id text primary key,
  "ownerId" text references users on delete set null,
  "spaceId" text references spaces on delete cascade,
  title text not null,
  start text not null,
  "end" text not null,
  "allDay" integer not null,
  "reminderMin" integer,
  memo text not null,
  done integer not null default 0,
  "doneBy" text references users on delete set null,
  "externalEventId" text,
  "externalCalendarId" text,
  "readOnly" integer not null default 0,
  "updatedAt" text not null,
  "updatedBy" text references users on delete set null,
  deleted integer not null default 0,
  "feedId" text not null,
  rev integer
);
create index schedules_by_feed on schedules ("feedId", rev);
create index schedules_by_owner on schedules ("ownerId");
create index schedules_by_editor on schedules ("updatedBy");
create index schedules_by_space on schedules ("spaceId") where "spaceId" is not null;
create index schedules_by_ticker on schedules ("doneBy") where "doneBy" is not null;

create table schedule_exits (
  "scheduleId" text not null references schedules on delete cascade,
  "feedId" text not null,
  rev integer not null,
  at text not null,
  primary key ("scheduleId", "feedId")
);
create index schedule_exits_by_feed on schedule_exits ("feedId", rev);

create table seen_writes (
  "userId" text not null references users on delete cascade,
  digest text not null,
  primary key ("userId", digest)
);

create table posts (
  id text primary key,
  "spaceId" text not null references spaces on delete cascade,
  seq integer not null,
  "authorId" text references users on delete set null,
  body text not null,
  "createdAt" text not null,
  "editedAt" text,
  deleted integer not null default 0,
  unique ("spaceId", seq)
);
create index posts_by_author on posts ("authorId");

create table comments (
  id text primary key,
  "postId" text not null references posts on delete cascade,
  seq integer not null,
  "authorId" text references users on delete set null,
  body text not null,
  "createdAt" text not null,
  unique ("postId", seq)
);
create index comments_by_author on comments ("authorId");

create table categories (
  id text primary key,
  "userId" text not null references users on delete cascade,
  name text not null,
  kind text not null,
  archived integer not null default 0,
  position integer not null default 0
);
create index categories_by_user on categories ("userId");

create table recurring_items (
  id text primary key,
  "userId" text not null references users on delete cascade,
  type text not null,
  amount integer not null,
  "categoryId" text not null references categories on delete cascade,
  "dayOfMonth" integer not null,
  "startMonth" text not null,
  "endMonth" text,
  active integer not null default 1
);
create index recurring_items_by_user on recurring_items ("userId");
create index recurring_items_by_category on recurring_items ("categoryId");

create table recurring_months (
  "recurringId" text not null references recurring_items on delete cascade,
  month text not null,
  "entryId" text,
  primary key ("recurringId", month)
);

create table ledger_entries (
  id text primary key,
  "userId" text not null references users on delete cascade,
  type text not null,
  amount integer not null,
  "categoryId" text not null references categories on delete cascade,
  date text not null,
  memo text not null,
  status text not null,
  "recurringId" text references recurring_items on delete set null,
  "updatedAt" text not null,
  deleted integer not null default 0
);
create index ledger_entries_by_date on ledger_entries ("userId", date);
create index ledger_entries_by_category on ledger_entries ("categoryId");
create index ledger_entries_by_recurring on ledger_entries ("recurringId", date) where "recurringId" is not null;

create table inbox_items (
  id text primary key,
  "userId" text not null references users on delete cascade,
  seq integer not null,
  kind text not null,
  event text not null,
  title text not null,
  "actorId" text references users on delete set null,
  "spaceId" text,
  detail text not null,
  "targetType" text not null,
  "targetId" text not null,
  "createdAt" text not null,
  read integer not null default 0,
  unique ("userId", seq)
);
create index inbox_unread on inbox_items ("userId", seq) where read = 0;
create index inbox_by_actor on inbox_items ("actorId") where "actorId" is not null`;

export async function up(db: Db): Promise<void> {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
  await db
    .insertInto('history')
    .values({ era: randomInt(1_000_000_000) })
    .execute();
}
