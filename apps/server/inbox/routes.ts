// Reading the Inbox, marking it read, and recording reminders that rang.
import { sql } from 'kysely';
import { z } from 'zod';
import { pageOf, type Page } from '@core/fields';
import { inboxItemSchema, markReadInput, rungInput } from '@core/inbox';
import type { InboxDetail, InboxItem, MarkReadInput, RungInput } from '@core/inbox';
import type { Api, Context } from '../context';
import type { Db } from '../database/store';
import { isReplay, transact, type Write } from '../database/write';
import { noContent } from '../http/input';
import { cutPage, PAGE_SIZE, seqParam } from '../http/paging';
import { aboutSchedule } from '../schedules/inbox-items';
import { scheduleSeenBy } from '../schedules/rows';
import { addToInboxes } from './add';

const inboxQuery = z.object({ before: seqParam, after: seqParam });

async function readInbox(
  db: Db,
  userId: string,
  { before, after = 0 }: z.infer<typeof inboxQuery>,
): Promise<Page<InboxItem>> {
  const rows = await db
    .selectFrom('inbox_items')
    .leftJoin('users', 'users.id', 'inbox_items.actorId')
    .selectAll('inbox_items')
    .select('users.displayName as actorName')
    .where('userId', '=', userId)
    .where('seq', '>', after)
    .$if(before !== undefined, (query) => query.where('seq', '<', before!))
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return cutPage(rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) as InboxDetail, read: row.read === 1 })));
}

async function markRead(write: Write, userId: string, which: MarkReadInput): Promise<void> {
  const { numUpdatedRows } = await write.db
    .updateTable('inbox_items')
    .set({ read: 1 })
    .where('userId', '=', userId)
    .where('read', '=', sql.lit(0))
    .where((eb) => ('id' in which ? eb('id', '=', which.id) : eb('seq', '<=', which.upTo)))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) write.stamp('inbox', [userId]);
}

/** A reminder whose schedule has since gone is dropped: nothing is left to show or open. */
async function recordRung(write: Write, userId: string, { items }: RungInput): Promise<void> {
  for (const { scheduleId, rangAt } of items) {
    const schedule = await scheduleSeenBy(write.db, userId, scheduleId);
    if (!schedule || (await isReplay(write, userId, ['rang', scheduleId, rangAt]))) continue;
    const createdAt = rangAt < write.at ? rangAt : write.at;
    await addToInboxes(write, [userId], { ...aboutSchedule('reminder_rang', scheduleId, schedule, null), createdAt });
  }
}

export function inboxRoutes(app: Api, context: Context): void {
  app.get(
    '/inbox',
    { schema: { querystring: inboxQuery, response: { 200: pageOf(inboxItemSchema) } } },
    ({ caller, query }) => readInbox(context.store.db, caller.id, query),
  );

  app.post('/inbox/read', { schema: { body: markReadInput, response: noContent } }, async ({ caller, body }, reply) => {
    await transact(context, (write) => markRead(write, caller.id, body));
    return reply.code(204).send();
  });

  app.post(
    '/inbox/reminders',
    { config: { access: 'account' }, schema: { body: rungInput, response: noContent } },
    async ({ caller, body }, reply) => {
      await transact(context, (write) => recordRung(write, caller.id, body));
      return reply.code(204).send();
    },
  );
}
