// Long work as many short writes, so that other people's requests run between them.
import { setImmediate as nextTurn, setTimeout as rest } from 'node:timers/promises';
import { transact, type Write, type WriteContext } from './write';

export const ROWS_PER_STEP = 200;

/** A request does this much of a deletion itself, and leaves the rest to housekeeping. */
const STEPS_PER_REQUEST = 50;
const REST_MS = 20;

/** Handles at most ROWS_PER_STEP rows, and says how many. It is run until it handles fewer, and may be run again. */
export type Step = (write: Write) => Promise<number | bigint>;

/** How to erase something that may hold any number of rows. */
export interface Deletion {
  /** Stored with an unfinished deletion, so it never changes. */
  kind: string;
  steps(id: string): Step[];
}

/** Runs the steps in order. After each full one it asks whether to go on, and gives false if it stopped short. */
export async function inSteps(context: WriteContext, steps: readonly Step[], goOn = () => true): Promise<boolean> {
  for (const step of steps) {
    while ((await transact(context, step)) >= ROWS_PER_STEP) {
      if (!goOn()) return false;
      await rest(REST_MS);
    }
    await nextTurn();
  }
  return true;
}

/** Call it in the write that ends all access. From then on the deletion is finished even after a crash. */
export async function beginDeletion({ db }: Write, { kind }: Deletion, id: string): Promise<void> {
  await db
    .insertInto('pending_deletions')
    .values({ kind, id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function continueDeletion(
  context: WriteContext,
  deletion: Deletion,
  id: string,
  goOn?: () => boolean,
): Promise<void> {
  const crossOff: Step = async ({ db }) => {
    await db.deleteFrom('pending_deletions').where('kind', '=', deletion.kind).where('id', '=', id).execute();
    return 0;
  };
  let taken = 0;
  await inSteps(context, [...deletion.steps(id), crossOff], goOn ?? (() => ++taken < STEPS_PER_REQUEST));
}
