// Devices learn that a post or comment was edited or deleted, apart from news being added.
import { sql } from 'kysely';
import type { Db } from '../store';

export async function up(db: Db): Promise<void> {
  await sql`alter table users add column "retractionStamp" integer not null default 0`.execute(db);
}
