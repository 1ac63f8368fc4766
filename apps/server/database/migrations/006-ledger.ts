// A recurring item has a memo, which its entries inherit.
import { sql } from 'kysely';
import type { Db } from '../store';

export async function up(db: Db): Promise<void> {
  await sql`alter table recurring_items add column memo text not null default ''`.execute(db);
}
