// Makes invite and link codes.
import { randomInt } from 'node:crypto';
import { ApiError } from '@core/api-error';
import { CODE_ALPHABET, CODE_LENGTH } from '@core/codes';
import { HOUR_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import type { Write } from '../database/write';

/** `open` is how many codes of one kind a space has waiting. */
export function requireRoomForCode(open: number): void {
  if (open >= LIMITS.openCodesPerSpace) throw new ApiError('too_many_invites', { limit: LIMITS.openCodesPerSpace });
}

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
