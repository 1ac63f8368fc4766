// Schedules imported from a phone's calendars.
import { z } from 'zod';
import { listOf, uuidField } from '@core/fields';
import { deletionsAnswer, importAnswer, IMPORTS_PER_BATCH } from '@core/imports';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { importBatch } from './batch';
import { deletionsAmong } from './deletions';

const batchOf = <Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> =>
  z.object({ items: z.array(item).min(1).max(IMPORTS_PER_BATCH) });

export function importRoutes(app: Api, context: Context): void {
  const item = z
    .looseObject({})
    .describe('A `save`, `withdraw` or `dismiss`. Each is checked, and answered, by itself.');
  app.post(
    '/imports',
    { schema: { body: batchOf(item), response: { 200: listOf(importAnswer) } } },
    async ({ caller, body }) => ({
      items: await transact(context, (write) => importBatch(write, caller.id, body.items)),
    }),
  );

  const matched = z.boolean().default(false).describe('The schedules are not imports, but were matched with an event.');
  app.post(
    '/imports/deleted',
    { schema: { body: batchOf(uuidField).extend({ matched }), response: { 200: deletionsAnswer } } },
    ({ caller, body }) => deletionsAmong(context.store.db, caller.id, body.items, body.matched),
  );
}
