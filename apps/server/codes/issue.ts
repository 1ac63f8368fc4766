// Makes invite and link codes.
import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@core/codes';
import { HOUR_MS } from '@core/days';
import type { Write } from '../database/write';

/** A code that the table has never held, and when it stops working. */
export async function issueCode(
  write: Write,
  table: 'invites' | 'child_links',
  hours: number,
): Promise<{ code: string; expiresAt: string }> {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  const taken = await write.db.selectFrom(table).select('code').where('code', '=', code).executeTakeFirst();
  if (taken) return issueCode(write, table, hours);
  return { code, expiresAt: new Date(Date.parse(write.at) + hours * HOUR_MS).toISOString() };
}
