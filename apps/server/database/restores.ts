// Notices that the database has been restored from a backup, and starts a new era.
// A SQLite backup is marked when it is made. On PostgreSQL the `history` row names the transaction that wrote it, and
// loading a dump writes the row in another.
import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { addToInboxes } from '../inbox/add';
import { transact, type Write, type WriteContext } from './write';

const PEOPLE_AT_ONCE = 500;

/** Devices start again from what is here. Sessions and codes that had ended since the backup must not work again. */
async function startEra(write: Write, restoredTo: string): Promise<void> {
  const { db } = write;
  await db
    .updateTable('history')
    .set((eb) => ({ era: eb('era', '+', randomInt(1_000_000, 1_000_000_000)) }))
    .execute();
  await db.deleteFrom('backup_mark').execute();
  await db.deleteFrom('sessions').execute();
  await db.updateTable('invites').set({ state: 'expired' }).where('state', '=', 'open').execute();
  await db.updateTable('child_links').set({ state: 'expired' }).where('state', '=', 'pending').execute();

  const userIds = (await db.selectFrom('identities').select('userId').distinct().execute()).map(({ userId }) => userId);
  userIds.forEach(write.revoked);
  for (let from = 0; from < userIds.length; from += PEOPLE_AT_ONCE) {
    await addToInboxes(write, userIds.slice(from, from + PEOPLE_AT_ONCE), {
      event: 'server_restored',
      title: '',
      spaceId: null,
      actorId: null,
      targetType: 'none',
      targetId: '',
      detail: { restoredTo },
    });
  }
}

/** Whether the row came from a dump. From here on it belongs to this database. */
async function wasLoaded({ db }: Write): Promise<boolean> {
  const { writtenIn, xmin } = await db
    .selectFrom('history')
    .select(['writtenIn', sql<string>`xmin::text`.as('xmin')])
    .executeTakeFirstOrThrow();
  if (writtenIn === xmin) return false;
  await nameTransaction(db);
  return writtenIn !== null;
}

function nameTransaction(db: Write['db']): Promise<unknown> {
  return db
    .updateTable('history')
    .set({ writtenIn: sql`(txid_current() % 4294967296)::text` })
    .execute();
}

/**
 * Gives the time to which the database went back, if it did. `declared` is for a restore that leaves no trace, such as
 * that of a disk's snapshot.
 */
export function settleRestore(context: WriteContext, declared = false): Promise<string | undefined> {
  const onPostgres = context.store.dialect === 'postgres';
  return transact(context, async (write) => {
    const { db, at } = write;
    const loaded = onPostgres && (await wasLoaded(write));
    const mark = await db.selectFrom('backup_mark').select('at').orderBy('at').executeTakeFirst();
    const lastBeat = await db.selectFrom('heartbeat').select('at').executeTakeFirstOrThrow();
    await db.updateTable('heartbeat').set({ at }).execute();
    if (!mark && !loaded && !declared) return undefined;

    const restoredTo = (mark ?? lastBeat).at;
    await startEra(write, restoredTo);
    if (onPostgres) await nameTransaction(db);
    return restoredTo;
  });
}
