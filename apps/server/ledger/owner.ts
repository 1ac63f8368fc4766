// Only its owner reaches any part of a ledger.
import type { FastifyRequest } from 'fastify';
import type { Selectable } from 'kysely';
import { ApiError } from '@core/api-error';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';

type LedgerTable = 'categories' | 'ledger_entries' | 'recurring_items';
export type Row<Table extends LedgerTable> = Selectable<Tables[Table]>;

function notYours(): ApiError {
  return new ApiError('not_allowed', { message: 'A ledger is open only to its owner' });
}

/** Runs before validation, so that naming someone else is refused whatever else the request holds. */
export async function refuseOtherUsers({ caller, query, body }: FastifyRequest): Promise<void> {
  for (const part of [query, body]) {
    const named = (part as { userId?: unknown } | null | undefined)?.userId ?? caller.id;
    if (typeof named !== 'string' || named.toLowerCase() !== caller.id) throw notYours();
  }
}

/** This person's record, or undefined when nobody has that id. */
export async function findOwn<Table extends LedgerTable>(
  db: Db,
  table: Table,
  userId: string,
  id: string,
): Promise<Row<Table> | undefined> {
  const row = await db.selectFrom<LedgerTable>(table).selectAll().where('id', '=', id).executeTakeFirst();
  if (row && row.userId !== userId) throw notYours();
  return row as Row<Table> | undefined;
}

export async function requireOwn<Table extends LedgerTable>(
  db: Db,
  table: Table,
  userId: string,
  id: string,
): Promise<Row<Table>> {
  const row = await findOwn(db, table, userId, id);
  if (!row) throw new ApiError('not_found');
  return row;
}
