// The ledger: categories, entries, recurring items and a month's totals, for their adult owner alone.
import { z } from 'zod';
import { ApiError } from '@core/api-error';
import { HOUR_MS, utcDay } from '@core/days';
import { dayField, listOf, monthField, uuidField, tombstoneSchema } from '@core/fields';
import {
  categoryInput,
  categorySchema,
  entryInput,
  entrySchema,
  recurringInput,
  recurringSchema,
  totalsSchema,
  type LedgerEntry,
} from '@core/ledger';
import { totalsOf } from '@core/ledger-rules';
import type { Api, Context } from '../context';
import { transact, type Write } from '../database/write';
import { idParams, noContent } from '../http/input';
import { eraseCategory, listCategories, saveCategory } from './categories';
import { entriesIn, entryOf, eraseEntry, saveEntry } from './entries';
import { refuseOtherUsers, requireOwn } from './owner';
import { planMonths, recurringOf } from './planning';
import { eraseRecurring, listRecurring, saveRecurring } from './recurring';

const ownerOnly = { config: { access: 'adult' }, preValidation: refuseOtherUsers } as const;

const ownQuery = z.object({ userId: uuidField.optional().describe("Any but the session's gets 403") });
const datedQuery = ownQuery.extend({ today: dayField.optional().describe("The device's day; by default, UTC's") });
const monthQuery = datedQuery.extend({ month: monthField });
const languageQuery = ownQuery.extend({
  language: z.enum(['en', 'ko']).optional().describe('Of the starter categories; by default, from Accept-Language'),
});

/** The world's zones run from this far behind UTC to this far ahead. */
const ZONE_HOURS = { west: -12, east: 14 };

/** A device whose clock is wrong gets the nearest day that it is somewhere. */
function todayOf(write: Write, query: z.infer<typeof datedQuery>): string {
  const dayAt = (offsetHours: number): string => utcDay(Date.parse(write.at) + offsetHours * HOUR_MS);
  const [earliest, latest, claimed] = [dayAt(ZONE_HOURS.west), dayAt(ZONE_HOURS.east), query.today ?? dayAt(0)];
  return claimed < earliest ? earliest : claimed > latest ? latest : claimed;
}

export function ledgerRoutes(app: Api, context: Context): void {
  const openMonth = (userId: string, query: z.infer<typeof monthQuery>): Promise<LedgerEntry[]> =>
    transact(context, async (write) => {
      await planMonths(write, await recurringOf(write.db, userId), todayOf(write, query), query.month);
      return entriesIn(write.db, userId, query.month);
    });
  const one = { params: idParams, querystring: ownQuery };

  app.get(
    '/ledger/summary',
    { ...ownerOnly, schema: { querystring: monthQuery, response: { 200: totalsSchema } } },
    async ({ caller, query }) => totalsOf(await openMonth(caller.id, query)),
  );

  app.get(
    '/ledger/entries',
    { ...ownerOnly, schema: { querystring: monthQuery, response: { 200: listOf(entrySchema) } } },
    async ({ caller, query }) => ({ items: await openMonth(caller.id, query) }),
  );

  app.get(
    '/ledger/entries/:id',
    { ...ownerOnly, schema: { ...one, response: { 200: entrySchema } } },
    async ({ caller, params }) => {
      const row = await requireOwn(context.store.db, 'ledger_entries', caller.id, params.id);
      if (row.deleted) throw new ApiError('not_found');
      return entryOf(row);
    },
  );

  app.put(
    '/ledger/entries/:id',
    { ...ownerOnly, schema: { ...one, body: entryInput, response: { 200: z.union([entrySchema, tombstoneSchema]) } } },
    ({ caller, params, body }) => transact(context, (write) => saveEntry(write, caller.id, params.id, body)),
  );

  app.get(
    '/ledger/categories',
    { ...ownerOnly, schema: { querystring: languageQuery, response: { 200: listOf(categorySchema) } } },
    async ({ caller, query, headers }) => {
      const language = query.language ?? (/^ko\b/i.test(headers['accept-language'] ?? '') ? 'ko' : 'en');
      return { items: await transact(context, (write) => listCategories(write, caller.id, language)) };
    },
  );

  app.put(
    '/ledger/categories/:id',
    { ...ownerOnly, schema: { ...one, body: categoryInput, response: { 200: categorySchema } } },
    ({ caller, params, body }) => transact(context, (write) => saveCategory(write, caller.id, params.id, body)),
  );

  app.get(
    '/ledger/recurring',
    { ...ownerOnly, schema: { querystring: datedQuery, response: { 200: listOf(recurringSchema) } } },
    async ({ caller, query }) => ({
      items: await transact(context, (write) => listRecurring(write, caller.id, todayOf(write, query))),
    }),
  );

  app.put(
    '/ledger/recurring/:id',
    {
      ...ownerOnly,
      schema: { ...one, querystring: datedQuery, body: recurringInput, response: { 200: recurringSchema } },
    },
    ({ caller, params, query, body }) =>
      transact(context, (write) => saveRecurring(write, { ...params, userId: caller.id }, body, todayOf(write, query))),
  );

  const erasers = { entries: eraseEntry, categories: eraseCategory, recurring: eraseRecurring };
  for (const [records, erase] of Object.entries(erasers)) {
    app.delete(
      `/ledger/${records}/:id`,
      { ...ownerOnly, schema: { ...one, querystring: datedQuery, response: noContent } },
      async ({ caller, params, query }, reply) => {
        await transact(context, (write) => erase(write, caller.id, params.id, todayOf(write, query)));
        return reply.code(204).send();
      },
    );
  }
}
