// Queries that are built once. On the busiest paths, building and compiling a query costs more than running it.
import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './store';

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * `build` runs once for each database, with placeholders for its arguments. So it may only hand them to the query as
 * values, never look at them, and every call must name the same arguments.
 */
export function prepared<Args extends Record<string, string | number | null>, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const compiled = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
  return async (db, args) => {
    const { adapter } = db.getExecutor();
    let query = compiled.get(adapter);
    if (!query) {
      const placeholders: unknown = Object.fromEntries(Object.keys(args).map((name) => [name, new Placeholder(name)]));
      compiled.set(adapter, (query = build(db, placeholders as Args).compile()));
    }
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? args[value.name] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
