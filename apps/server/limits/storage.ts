// Limits what one person stores. Measuring reads all their rows, so it waits until they have written a good deal more.
import { sql } from 'kysely';
import { ApiError } from '@core/api-error';
import { MINUTE_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import type { WriteContext } from '../database/write';

const MEGABYTE = 1_000_000;

/** What a record counts for beside its text, and what a deleted one or an occurrence's tick does. */
const [RECORD_BYTES, TRACE_BYTES] = [500, 100];

type Measured = { [Table in keyof Tables]: { table: Table; maker: keyof Tables[Table]; bytes: string } }[keyof Tables];

const OVERHEAD = `case deleted when 1 then ${TRACE_BYTES} else ${RECORD_BYTES} end`;
const MEASURED: Measured[] = [
  { table: 'schedules', maker: 'ownerId', bytes: `${OVERHEAD} + octet_length(title) + octet_length(memo)` },
  { table: 'schedule_exceptions', maker: 'updatedBy', bytes: `${RECORD_BYTES} + octet_length(changes)` },
  { table: 'schedule_exceptions', maker: 'doneBy', bytes: `${TRACE_BYTES}` },
  { table: 'posts', maker: 'authorId', bytes: `${OVERHEAD} + octet_length(body)` },
  { table: 'comments', maker: 'authorId', bytes: `${RECORD_BYTES} + octet_length(body)` },
  { table: 'ledger_entries', maker: 'userId', bytes: `${OVERHEAD} + octet_length(memo)` },
];

async function bytesStoredBy(db: Db, userId: string): Promise<number> {
  let total = 0;
  for (const { table, maker, bytes } of MEASURED) {
    const { rows } = await sql<{ bytes: number | null }>`
      select sum(${sql.raw(bytes)}) as bytes from ${sql.table(table)} where ${sql.ref(maker)} = ${userId}`.execute(db);
    total += rows[0]!.bytes ?? 0;
  }
  return total;
}

/** Counts a request of that many bytes against the person, or refuses it. */
export type StorageQuota = (userId: string, requestBytes: number) => Promise<void>;

export function createStorageQuota(
  { store, now }: WriteContext,
  megabytes: number = LIMITS.storedMegabytes,
): StorageQuota {
  const limit = megabytes * MEGABYTE;
  const leastAllowance = limit / 100;
  /** `allowance` is what may be written before the next measurement. */
  const meters = new Map<string, { allowance: number; fullUntil: number }>();

  return async (userId, requestBytes) => {
    const meter = meters.get(userId) ?? { allowance: leastAllowance, fullUntil: 0 };
    meters.set(userId, meter);
    if (meter.allowance <= 0 && now() >= meter.fullUntil) {
      const room = limit - (await bytesStoredBy(store.db, userId));
      if (room > 0) meter.allowance = Math.max(room / 20, leastAllowance);
      else meter.fullUntil = now() + MINUTE_MS;
    }
    if (meter.allowance <= 0) throw new ApiError('storage_full', { limit: megabytes });
    meter.allowance -= RECORD_BYTES + requestBytes;
  };
}
