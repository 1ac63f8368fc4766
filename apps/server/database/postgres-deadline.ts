// A link that has frozen gives neither an answer nor an error, so every exchange with PostgreSQL has a deadline.
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

export const DEADLINE_MS = 5000;

/** Cuts the connection if the answer is late. pg's own `query_timeout` would put it back in the pool, still stuck. */
export function withinDeadline<Answer>(client: pg.Client | pg.PoolClient, answer: Promise<Answer>): Promise<Answer> {
  const timer = setTimeout(() => (client as pg.Client).connection.stream.destroy(), DEADLINE_MS);
  return answer.finally(() => clearTimeout(timer));
}

export function withDeadlines(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // Kysely's other use of `query` takes a cursor, and none is configured.
      const query: unknown = (text: string, values: unknown[]) => withinDeadline(client, client.query(text, values));
      return { query: query as PostgresPoolClient['query'], release: client.release };
    },
  };
}
