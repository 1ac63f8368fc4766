// `User.lockEnabled`, which says whether any of the person's devices has the app lock on.
import { flag } from '../database/flag';
import type { Write } from '../database/write';

/** When no remaining device has said either way, the flag stands: the phone that replaces a lost one starts locked. */
export async function recountLock(write: Write, userId: string): Promise<void> {
  const { lockEnabled } = await write.db
    .selectFrom('sessions')
    .select(({ fn }) => fn.max('lockEnabled').as('lockEnabled'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (lockEnabled === null) return;
  await write.db.updateTable('users').set({ lockEnabled }).where('id', '=', userId).execute();
  write.stamp('household', [userId]);
}

export async function setDeviceLock(write: Write, userId: string, sessionId: string, on: boolean): Promise<void> {
  await write.db.updateTable('sessions').set('lockEnabled', flag(on)).where('id', '=', sessionId).execute();
  await recountLock(write, userId);
}
