// The sync request.
import { z } from 'zod';
import { ApiError } from '@core/api-error';
import { instantField } from '@core/fields';
import { changesSchema } from '@core/sync';
import type { Api, Context } from '../context';
import { readChanges, type Since } from './changes';
import { readCursor } from './cursor';

const syncQuery = z.object({ since: z.string().optional().describe("The last answer's cursor, or an instant") });

function sinceOf(text: string | undefined): Since {
  if (!text) return undefined;
  const cursor = readCursor(text);
  if (cursor) return cursor;
  // The + of an offset arrives as a space unless it was escaped.
  const instant = instantField.safeParse(text.replace(' ', '+'));
  if (instant.success) return Math.max(0, Date.parse(instant.data));
  const message = 'since is neither a cursor nor an ISO 8601 instant';
  throw new ApiError('invalid_input', { field: 'since', problem: 'invalid', message });
}

export function syncRoutes(app: Api, { store }: Context): void {
  app.get(
    '/schedules',
    { schema: { querystring: syncQuery, response: { 200: changesSchema } } },
    // The page is JSON already, so it needs no second pass through zod.
    ({ caller, query }, reply) => {
      reply.type('application/json');
      return readChanges(store.db, caller.id, sinceOf(query.since)) as Promise<never>;
    },
  );
}
