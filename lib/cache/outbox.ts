// Records made on this device that the server has not yet confirmed. They outlive a restart and a lost session.
import type { ApiErrorBody } from '@core/api-error';
import type { Sql } from './types';

export type OutboxKind = 'schedule' | 'entry';

export interface Unsent<Body = unknown> {
  id: string;
  kind: OutboxKind;
  body: Body;
  /** Deleted before it was confirmed. The server may have it even so, and is told. */
  removed: boolean;
  /** Why the server refused it. It then waits to be edited or deleted. */
  refusal: ApiErrorBody | null;
}

/** A record as this device knows it; `unsent` is set until the server has confirmed it. */
export type Local<Stored> = Stored & { unsent?: { refusal: ApiErrorBody | null } };

interface Row {
  id: string;
  kind: OutboxKind;
  json: string;
  removed: number;
  refusal: string | null;
}

async function select<Body>(sql: Sql, condition: string, ...values: string[]): Promise<Unsent<Body>[]> {
  const source = `SELECT * FROM outbox WHERE userId = ? AND ${condition} ORDER BY rowid`;
  return (await sql.all<Row>(source, sql.userId, ...values)).map(({ id, kind, json, removed, refusal }) => ({
    id,
    kind,
    body: JSON.parse(json) as Body,
    removed: removed === 1,
    refusal: JSON.parse(refusal ?? 'null') as ApiErrorBody | null,
  }));
}

export function listUnsent<Body>(sql: Sql, kind?: OutboxKind): Promise<Unsent<Body>[]> {
  return kind ? select(sql, 'kind = ?', kind) : select(sql, '1');
}

export async function findUnsent<Body>(sql: Sql, id: string): Promise<Unsent<Body> | undefined> {
  return (await select<Body>(sql, 'id = ?', id))[0];
}

/**
 * The records that a `SELECT json …` finds, with every unsent one of their kind laid over them. The caller narrows the
 * result. One statement reads both, so an item that is being confirmed is neither missed nor seen twice.
 */
export async function selectWithUnsent<Stored extends object>(
  sql: Sql,
  kind: OutboxKind,
  source: string,
  ...values: (string | number)[]
): Promise<Local<Stored>[]> {
  const [found] = await sql.all<{ stored: string | null; queued: string }>(
    `SELECT (SELECT group_concat(json) FROM (${source})) AS stored,
       (SELECT json_group_array(json_array(id, json(json), removed, json(refusal)))
        FROM outbox WHERE userId = ? AND kind = ?) AS queued`,
    ...values,
    sql.userId,
    kind,
  );
  const stored = JSON.parse(`[${found!.stored ?? ''}]`) as Local<Stored & { id?: string }>[];
  const queued = JSON.parse(found!.queued) as [id: string, body: Stored, removed: number, ApiErrorBody | null][];
  const overlaid = new Set<unknown>(queued.map(([id]) => id));
  return [
    ...stored.filter(({ id }) => !overlaid.has(id)),
    ...queued.filter(([, , removed]) => !removed).map(([, body, , refusal]) => ({ ...body, unsent: { refusal } })),
  ];
}

export async function enqueue(sql: Sql, kind: OutboxKind, body: { id: string }, removed = false): Promise<void> {
  const values = [body.id, sql.userId, kind, JSON.stringify(body), Number(removed)];
  await sql.run('REPLACE INTO outbox VALUES (?, ?, ?, ?, ?, NULL)', ...values);
}

// An item may be edited while it is on its way. The answer then concerns the old text, and the new one stays queued.
const UNCHANGED = 'id = ? AND json = ? AND removed = ?';

function asSent({ id, body, removed }: Unsent): [string, string, number] {
  return [id, JSON.stringify(body), Number(removed)];
}

export async function markSent(sql: Sql, item: Unsent): Promise<void> {
  await sql.run(`DELETE FROM outbox WHERE ${UNCHANGED}`, ...asSent(item));
}

export async function markRefused(sql: Sql, item: Unsent, refusal: ApiErrorBody): Promise<void> {
  await sql.run(`UPDATE outbox SET refusal = ? WHERE ${UNCHANGED}`, JSON.stringify(refusal), ...asSent(item));
}
