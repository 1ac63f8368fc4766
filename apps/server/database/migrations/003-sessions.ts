// Sessions say how they were opened, when they were used and when they expire, and whether their device has the lock on.
import { sql } from 'kysely';
import type { Db } from '../store';

/** The social accounts that can have opened a stored session: those that were linked before it began. */
const OPENERS = `from identities where identities."userId" = sessions."userId" and "linkedAt" <= sessions."createdAt"`;

// A session with no possible opener came from a social account that has since been unlinked. With several, its provider
// stays unknown. The last use that was recorded is the last time that its device opened a socket.
const STATEMENTS = `
delete from sessions where not exists (select 1 ${OPENERS});
alter table sessions add column provider text;
alter table sessions add column "localMode" integer not null default 0;
alter table sessions add column "confirmedAt" text not null default '';
alter table sessions add column "lastUsedAt" text not null default '';
alter table sessions add column "expiresAt" text not null default '';
alter table sessions add column "lockEnabled" integer;
update sessions set
  provider = (select case when count(*) = 1 then min(identities.provider) end ${OPENERS}),
  "localMode" = case when exists (select 1 ${OPENERS} and "providerSubject" like 'local·%') then 1 else 0 end,
  "confirmedAt" = "createdAt",
  "lastUsedAt" = coalesce((select "updatedAt" from push_tokens where "sessionId" = sessions.id), "createdAt");
create index sessions_by_expiry on sessions ("expiresAt");

create table deleted_sessions (id text primary key, "expiresAt" text not null);
create index deleted_sessions_by_expiry on deleted_sessions ("expiresAt")`;

export async function up(db: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  // Not every use was recorded, so each stored session gets its full 180 days from the upgrade.
  await sql`update sessions set "expiresAt" = ${new Date(Date.now() + 180 * 86_400_000).toISOString()}`.execute(db);
}
