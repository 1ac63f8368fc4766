// Replay digests expire, long deletions can be resumed, and the database knows which one it is and when it was restored.
import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../store';

const NINETY_DAYS_MS = 90 * 24 * 60 * 60 * 1000;

export async function up(db: Db): Promise<void> {
  // This digest says that a person has been given their first categories, which stays true.
  const lasting = createHash('sha256').update('["starter categories"]').digest('base64url');
  const statements = `
alter table seen_writes add column "expiresAt" text;
update seen_writes set "expiresAt" = '${new Date(Date.now() + NINETY_DAYS_MS).toISOString()}' where digest <> '${lasting}';
create index seen_writes_by_expiry on seen_writes ("expiresAt");

create table pending_deletions (kind text not null, id text not null, primary key (kind, id));

alter table history add column "databaseId" text not null default '${randomBytes(8).toString('hex')}';
alter table history add column "writtenIn" text;
create table if not exists backup_mark (at text not null);
create table heartbeat (at text not null);
insert into heartbeat values ('${new Date().toISOString()}')`;
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
