// Carries signals between server processes with LISTEN and NOTIFY.
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db, Signal } from './store';

const CHANNEL = 'calendar_signals';
const RETRY_MS = 500;
// A payload holds less than 8,000 bytes.
const IDS_PER_PAYLOAD = 150;

/** PostgreSQL delivers these when the transaction commits, and never if it does not. */
export async function sendSignals(trx: Db, signals: Signal[]): Promise<void> {
  for (const { type, userIds } of signals) {
    for (let from = 0; from < userIds.length; from += IDS_PER_PAYLOAD) {
      const payload = JSON.stringify({ type, userIds: userIds.slice(from, from + IDS_PER_PAYLOAD) });
      await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(trx);
    }
  }
}

/** Listens until the returned function is called, connecting again whenever the connection is lost. */
export async function listenForSignals(
  config: pg.ClientConfig,
  log: FastifyBaseLogger,
  deliver: (signal: Signal) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', (err) => log.warn({ err }, 'Live updates lost the database'));
    client.on('notification', ({ payload }) => deliver(JSON.parse(payload!) as Signal));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    client.once('end', reconnectSoon);
    deliver({ type: 'revoked', userIds: 'everyone' });
    deliver({ type: 'changed', userIds: 'everyone' });
  }

  function reconnectSoon(): void {
    if (!stopped) retry = setTimeout(() => connect().catch(reconnectSoon), RETRY_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
