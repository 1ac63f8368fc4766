// Creating and listing spaces and their members.
import { listOf } from '@core/fields';
import { memberSchema, spaceInput, spaceSchema } from '@core/space';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { idParams } from '../http/input';
import { membersOf, requireRole, spacesOf } from './access';
import { createSpace } from './joining';

export function spaceRoutes(app: Api, context: Context): void {
  const { db } = context.store;

  app.post(
    '/spaces',
    { config: { access: 'adult' }, schema: { body: spaceInput, response: { 200: spaceSchema } } },
    ({ caller, body }) => transact(context, (write) => createSpace(write, caller.id, body)),
  );

  app.get('/spaces', { schema: { response: { 200: listOf(spaceSchema) } } }, async ({ caller }) => ({
    items: await spacesOf(db, caller.id),
  }));

  app.get(
    '/spaces/:id/members',
    { schema: { params: idParams, response: { 200: listOf(memberSchema) } } },
    async ({ caller, params }) => {
      await requireRole(db, caller.id, params.id, 'read');
      return { items: await membersOf(db, [params.id]) };
    },
  );
}
