// What the server does by itself each minute: it notes the time, finishes deletions and drops what has run out.
import type { FastifyBaseLogger } from 'fastify';
import { MINUTE_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import { settleRestore } from './database/restores';
import { continueDeletion, inSteps, ROWS_PER_STEP, type Step } from './database/steps';
import type { WriteContext } from './database/write';
import { DELETIONS } from './erasure/deletions';

const pruneDigests: Step = async ({ db, at }) => {
  const expired = db.selectFrom('seen_writes').select(['userId', 'digest']).where('expiresAt', '<=', at);
  const { numDeletedRows } = await db
    .deleteFrom('seen_writes')
    .where((eb) => eb(eb.refTuple('userId', 'digest'), 'in', expired.limit(ROWS_PER_STEP).$asTuple('userId', 'digest')))
    .executeTakeFirstOrThrow();
  return numDeletedRows;
};

function trimInbox({ id, lastInboxSeq }: { id: string; lastInboxSeq: number }): Step {
  return async ({ db }) => {
    const oldest = db
      .selectFrom('inbox_items')
      .select('id')
      .where('userId', '=', id)
      .where('seq', '<=', lastInboxSeq - LIMITS.inboxItemsPerPerson)
      .limit(ROWS_PER_STEP);
    return (await db.deleteFrom('inbox_items').where('id', 'in', oldest).executeTakeFirstOrThrow()).numDeletedRows;
  };
}

async function doRound(context: WriteContext, goOn: () => boolean): Promise<void> {
  const { db } = context.store;
  await settleRestore(context);
  for (const deletion of DELETIONS) {
    const pending = await db.selectFrom('pending_deletions').select('id').where('kind', '=', deletion.kind).execute();
    for (const { id } of pending) if (goOn()) await continueDeletion(context, deletion, id, goOn);
  }
  const crowded = await db
    .selectFrom('users')
    .select(['id', 'lastInboxSeq'])
    .where('lastInboxSeq', '>', LIMITS.inboxItemsPerPerson)
    .execute();
  await inSteps(context, [pruneDigests, ...crowded.map(trimInbox)], goOn);
}

export interface Housekeeping {
  /** Does a round now, unless one is under way. A failure is logged, and the next round tries again. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

export function startHousekeeping(context: WriteContext, log: FastifyBaseLogger): Housekeeping {
  let round: Promise<void> | undefined;
  let stopped = false;
  const run = (): Promise<void> =>
    (round ??= doRound(context, () => !stopped)
      .catch((err: unknown) => log.error({ err }, 'Housekeeping failed'))
      .finally(() => (round = undefined)));
  const timer = setInterval(() => void run(), MINUTE_MS);
  return {
    run,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await round;
    },
  };
}
