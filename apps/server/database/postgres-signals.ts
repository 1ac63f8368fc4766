// Carries signals between server processes with LISTEN and NOTIFY.
import { sql } from 'kysely';
import pg from 'pg';
import { DEADLINE_MS, withinDeadline } from './postgres-deadline';
import type { Db, Log, Signal } from './store';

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
  log: Log,
  deliver: (signal: Signal) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  const listen = (): Promise<unknown> => withinDeadline(client, client.query(`listen ${CHANNEL}`));

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', (err) => log.warn({ err }, 'Live updates lost the database'));
    client.on('notification', ({ payload }) => deliver(JSON.parse(payload!) as Signal));
    try {
      await client.connect();
      await listen();
    } catch (error) {
      void client.end();
      throw error;
    }
    // Listening is silent, so a frozen link shows only when it is asked something. Failing ends the connection.
    const probe = setInterval(() => void Promise.allSettled([listen()]), DEADLINE_MS).unref();
    client.once('end', () => clearInterval(probe)).once('end', reconnectSoon);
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
    await withinDeadline(client, client.end());
  };
}
