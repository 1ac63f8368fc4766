// Schedules imported from a phone's calendars.
import { z } from 'zod';
import { listOf, uuidField } from '@core/fields';
import { importAnswer, IMPORTS_PER_BATCH } from '@core/imports';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { importBatch } from './batch';

const batchOf = <Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> =>
  z.object({ items: z.array(item).min(1).max(IMPORTS_PER_BATCH) });

export function importRoutes(app: Api, context: Context): void {
  const item = z.looseObject({}).describe('A `save` or a `withdraw`. Each is checked, and answered, by itself.');
  app.post(
    '/imports',
    { schema: { body: batchOf(item), response: { 200: listOf(importAnswer) } } },
    async ({ caller, body }) => ({
      items: await transact(context, (write) => importBatch(write, caller.id, body.items)),
    }),
  );

  // Which of the caller's imports a person deleted. A phone deletes its owner's own event on no lesser evidence.
  app.post(
    '/imports/deleted',
    { schema: { body: batchOf(uuidField), response: { 200: listOf(z.string()) } } },
    async ({ caller, body }) => {
      const rows = await context.store.db
        .selectFrom('schedules')
        .select(['id', 'ownerId', 'deleted', 'externalEventId'])
        .where('id', 'in', body.items)
        .execute();
      const deleted = rows.filter((row) => row.ownerId === caller.id && row.deleted && row.externalEventId !== null);
      return { items: deleted.map(({ id }) => id) };
    },
  );
}
