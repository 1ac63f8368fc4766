// GET /health: whether the server could store a change now.
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '@core/api-error';
import { MINUTE_MS } from '@core/days';
import type { Api, Context } from '../context';
import { transact, type Write } from '../database/write';

/** A small write can still fit into a page that is half empty, so the trial needs new ones. */
const TRIAL_BYTES = 64_000;

async function trialWrite({ db, at }: Write): Promise<void> {
  await db
    .updateTable('heartbeat')
    .set({ at: randomBytes(TRIAL_BYTES / 2).toString('hex') })
    .execute();
  await db.updateTable('heartbeat').set({ at }).execute();
}

export function healthRoutes(app: Api, context: Context): void {
  const { store, now } = context;
  let writableUntil = 0;
  app.addHook('onError', async (_request, _reply, error) => {
    if (store.isOutage(error)) writableUntil = 0;
  });

  app.get(
    '/health',
    { config: { access: 'public' }, schema: { response: { 200: z.object({ ok: z.boolean() }) } } },
    async () => {
      if (store.isDiskFull()) throw new ApiError('unavailable', { message: 'The disk is full' });
      await store.db.selectFrom('history').select('era').execute();
      if (now() >= writableUntil) {
        await transact(context, trialWrite);
        writableUntil = now() + MINUTE_MS;
      }
      return { ok: true };
    },
  );
}
