// Reading the Inbox, marking it read, and recording reminders that rang.
import { pageOf } from '@core/fields';
import { inboxItemSchema, markReadInput, rungInput, type RungInput } from '@core/inbox';
import type { Api, Context } from '../context';
import { isReplay, transact, type Write } from '../database/write';
import { noContent } from '../http/input';
import { aboutSchedule } from '../schedules/inbox-items';
import { occurrenceSeenBy } from '../schedules/occurrences';
import { addToInboxes } from './add';
import { inboxQuery, markRead, readInbox } from './reading';

/** A reminder whose schedule has since gone is dropped: nothing is left to show or open. */
async function recordRung(write: Write, userId: string, { items }: RungInput): Promise<void> {
  for (const { scheduleId, date, rangAt } of items) {
    const schedule = await occurrenceSeenBy(write.db, userId, scheduleId, date);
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
