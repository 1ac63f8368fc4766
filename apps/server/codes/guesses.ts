// Limits wrong guesses at a code. They are counted in the guessing transaction, so processes and parallel requests
// share one count.
import { ApiError, type ApiErrorCode } from '@core/api-error';
import { MINUTE_MS } from '@core/days';
import type { Context } from '../context';
import { digestOf, transact, type Write } from '../database/write';
import { networkOf } from '../http/network';

export const GUESS_WINDOW_MS = 15 * MINUTE_MS;
export const WRONG_GUESSES = { account: 10, address: 30 };

export interface Guesser {
  /** A user's id or, before they have one, their provider and subject. */
  account: string;
  address: string;
}

/** Runs `attempt` as a write. When it finds nothing, the guess is counted and refused with `wrong`. */
export async function limitGuesses<Result>(
  context: Context,
  { account, address }: Guesser,
  wrong: ApiErrorCode,
  attempt: (write: Write) => Promise<Result | undefined>,
): Promise<Result> {
  const allowances = [
    { guesser: digestOf(`account ${account}`), limit: WRONG_GUESSES.account },
    { guesser: digestOf(`address ${networkOf(address)}`), limit: WRONG_GUESSES.address },
  ];
  const result = await transact(context, async (write) => {
    const { db, at } = write;
    const windowStart = new Date(Date.parse(at) - GUESS_WINDOW_MS).toISOString();
    for (const { guesser, limit } of allowances) {
      const recent = await db
        .selectFrom('wrong_guesses')
        .select('at')
        .where('guesser', '=', guesser)
        .where('at', '>', windowStart)
        .execute();
      if (recent.length >= limit) throw new ApiError('too_many_tries');
    }
    const found = await attempt(write);
    if (found !== undefined) return found;
    await db.deleteFrom('wrong_guesses').where('at', '<=', windowStart).execute();
    await db
      .insertInto('wrong_guesses')
      .values(allowances.map(({ guesser }) => ({ guesser, at })))
      .execute();
    return undefined;
  });
  if (result === undefined) throw new ApiError(wrong);
  return result;
}
