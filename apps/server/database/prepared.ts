// Queries that are built once. On the busiest paths, building and compiling a query costs more than running it.
import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './store';

class Placeholder {
  constructor(readonly index: number) {}
}

function mapLeaves(value: unknown, change: (leaf: unknown) => unknown): unknown {
  if (Array.isArray(value)) return value.map((item) => mapLeaves(item, change));
  if (value === undefined) return undefined;
  if (typeof value !== 'object' || value === null) return change(value);
  return Object.fromEntries(Object.entries(value).map(([name, item]) => [name, mapLeaves(item, change)]));
}

/**
 * `build` runs once for each database and each shape of its arguments (their names, and the lengths of lists), with a
 * placeholder for every value. So it may only hand the values to the query, never look at them.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const compiled = new WeakMap<DialectAdapter, Record<string, CompiledQuery<Row>>>();
  return async (db, args) => {
    const values: unknown[] = [];
    const shape = mapLeaves(args, (value) => values.push(value) - 1);
    const placeholders = (): Args => mapLeaves(shape, (index) => new Placeholder(index as number)) as Args;
    const { adapter } = db.getExecutor();
    if (!compiled.has(adapter)) compiled.set(adapter, {});
    const query = (compiled.get(adapter)![JSON.stringify(shape)] ??= build(db, placeholders()).compile());
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? values[value.index] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
