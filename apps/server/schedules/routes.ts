// One schedule at a time. The list is in sync/.
import { z } from 'zod';
import { ApiError } from '@core/api-error';
import { scheduleInput, scheduleSchema } from '@core/schedule';
import { changesSchema } from '@core/sync';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { idParams, noContent } from '../http/input';
import { eraseSchedule, tickSchedule } from './actions';
import { occurrenceRoutes, ringingRoutes } from './repeat-routes';
import { scheduleSeenBy } from './rows';
import { saveSchedule } from './save';

export function scheduleRoutes(app: Api, context: Context): void {
  occurrenceRoutes(app, context);
  ringingRoutes(app, context);

  app.get(
    '/schedules/:id',
    { schema: { params: idParams, response: { 200: scheduleSchema } } },
    async ({ caller, params }) => {
      const schedule = await scheduleSeenBy(context.store.db, caller.id, params.id);
      if (!schedule) throw new ApiError('not_found');
      return schedule;
    },
  );

  app.put(
    '/schedules/:id',
    { schema: { params: idParams, body: scheduleInput, response: { 200: changesSchema.shape.items.element } } },
    ({ caller, params, body }) => transact(context, (write) => saveSchedule(write, caller.id, params.id, body)),
  );

  app.put(
    '/schedules/:id/done',
    { schema: { params: idParams, body: z.object({ done: z.boolean() }), response: { 200: scheduleSchema } } },
    ({ caller, params, body }) => transact(context, (write) => tickSchedule(write, caller.id, params.id, body.done)),
  );

  app.delete(
    '/schedules/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await transact(context, (write) => eraseSchedule(write, caller.id, params.id));
      return reply.code(204).send();
    },
  );
}
