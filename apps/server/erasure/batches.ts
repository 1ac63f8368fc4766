// Deleting or clearing any number of rows, as steps of a long deletion.
import { sql, type Expression, type RawBuilder } from 'kysely';
import { ROWS_PER_STEP, type Step } from '../database/steps';
import type { Tables } from '../database/tables';

/** Takes the rows whose `column` is `value`, or among what that query selects. `key` tells those rows apart. */
type Batch = <Table extends keyof Tables>(
  table: Table,
  column: keyof Tables[Table] & string,
  value: string | Expression<unknown>,
  key?: (keyof Tables[Table] & string)[],
) => Step;

function batched(change: (table: Expression<unknown>, column: Expression<unknown>) => RawBuilder<unknown>): Batch {
  return (table, column, value, key) => {
    const [from, where] = [sql.table(table), sql.ref(column)];
    const keys = sql.join((key ?? ['id']).map((name) => sql.ref(name)));
    const batch = sql`select ${keys} from ${from} where ${where} in (${value}) limit ${ROWS_PER_STEP}`;
    const statement = sql`${change(from, where)} where (${keys}) in (${batch})`;
    return async ({ db }) => (await statement.execute(db)).numAffectedRows ?? 0;
  };
}

export const deleting: Batch = batched((table) => sql`delete from ${table}`);

/** Sets the column to null. */
export const clearing: Batch = batched((table, column) => sql`update ${table} set ${column} = null`);
