// The routes of a series' occurrences, and of what rings for the caller.
import { z } from 'zod';
import { ApiError } from '@core/api-error';
import { yearOfDay } from '@core/days';
import { dayField, listOf } from '@core/fields';
import { failing } from '@core/problems';
import { REPEAT_LIMITS } from '@core/repeat-rule';
import { occurrenceAnswer, occurrenceSchema, reminderField, scheduleInput, splitInput } from '@core/schedule';
import { changesSchema } from '@core/sync';
import type { Api, Context } from '../context';
import { inSnapshot } from '../database/store';
import { transact } from '../database/write';
import { idParams, noContent } from '../http/input';
import { requireRole } from '../spaces/access';
import { cancelOccurrence, saveOccurrence, tickOccurrence } from './occurrence-actions';
import { listOccurrences, occurrenceSeenBy } from './occurrences';
import { chooseOwnReminder, muteSpace } from './own-reminders';
import { scheduleSeenBy } from './rows';
import { endSeries, splitSeries } from './split';

const dateParams = idParams.extend({ date: dayField.describe("The occurrence's original date, in the series' zone") });

const { windowYears } = REPEAT_LIMITS;
const windowQuery = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { ...failing('before_start'), path: ['to'] })
  .refine(({ from, to }) => to <= `${yearOfDay(from) + windowYears}${from.slice(4)}`, {
    ...failing('window_too_long', windowYears),
    path: ['to'],
  });

export function occurrenceRoutes(app: Api, context: Context): void {
  app.get(
    '/schedules/:id/occurrences',
    { schema: { params: idParams, querystring: windowQuery, response: { 200: listOf(occurrenceSchema) } } },
    ({ caller, params, query }) =>
      inSnapshot(context.store.db, async (view) => {
        const schedule = await scheduleSeenBy(view, caller.id, params.id);
        if (!schedule) throw new ApiError('not_found');
        return { items: await listOccurrences(view, schedule, query.from, query.to) };
      }),
  );

  app.get(
    '/schedules/:id/occurrences/:date',
    { schema: { params: dateParams, response: { 200: occurrenceSchema } } },
    async ({ caller, params: { id, date } }) => {
      const occurrence = await inSnapshot(context.store.db, (view) => occurrenceSeenBy(view, caller.id, id, date));
      if (!occurrence?.date) throw new ApiError('not_found');
      return occurrence;
    },
  );

  app.put(
    '/schedules/:id/occurrences/:date',
    { schema: { params: dateParams, body: scheduleInput, response: { 200: occurrenceAnswer } } },
    ({ caller, params, body }) => transact(context, (write) => saveOccurrence(write, caller.id, params, body)),
  );

  app.put(
    '/schedules/:id/occurrences/:date/done',
    { schema: { params: dateParams, body: z.object({ done: z.boolean() }), response: { 200: occurrenceAnswer } } },
    ({ caller, params, body }) => transact(context, (write) => tickOccurrence(write, caller.id, params, body.done)),
  );

  for (const [tail, erase] of [
    ['', cancelOccurrence],
    ['/following', endSeries],
  ] as const) {
    app.delete(
      `/schedules/:id/occurrences/:date${tail}`,
      { schema: { params: dateParams, response: noContent } },
      async ({ caller, params }, reply) => {
        await transact(context, (write) => erase(write, caller.id, params));
        return reply.code(204).send();
      },
    );
  }

  app.post(
    '/schedules/:id/split',
    { schema: { params: idParams, body: splitInput, response: { 200: changesSchema.shape.items.element } } },
    ({ caller, params, body }) => transact(context, (write) => splitSeries(write, caller.id, params.id, body)),
  );
}

export function ringingRoutes(app: Api, context: Context): void {
  app.put(
    '/schedules/:id/reminder',
    { schema: { params: idParams, body: z.object({ reminderMin: reminderField }), response: noContent } },
    async ({ caller, params, body }, reply) => {
      await transact(context, (write) => chooseOwnReminder(write, caller.id, params.id, body.reminderMin));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/schedules/:id/reminder',
    { schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await transact(context, (write) => chooseOwnReminder(write, caller.id, params.id));
      return reply.code(204).send();
    },
  );

  app.put(
    '/spaces/:id/muted',
    { schema: { params: idParams, body: z.object({ muted: z.boolean() }), response: noContent } },
    async ({ caller, params, body }, reply) => {
      await transact(context, async (write) => {
        await requireRole(write.db, caller.id, params.id, 'read');
        await muteSpace(write, caller.id, params.id, body.muted);
      });
      return reply.code(204).send();
    },
  );
}
