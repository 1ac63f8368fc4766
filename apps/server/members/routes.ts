// A space's members: listing them, changing a role, removing and leaving.
import { listOf, uuidField } from '@core/fields';
import { memberSchema, roleInput } from '@core/space';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { idParams, noContent } from '../http/input';
import { membersOf, requireRole } from '../spaces/access';
import { changeRole, removeMember } from './changes';

const memberParams = idParams.extend({ userId: uuidField });

export function memberRoutes(app: Api, context: Context): void {
  const { db } = context.store;

  app.get(
    '/spaces/:id/members',
    { schema: { params: idParams, response: { 200: listOf(memberSchema) } } },
    async ({ caller, params }) => {
      await requireRole(db, caller.id, params.id, 'read');
      return { items: await membersOf(db, [params.id]) };
    },
  );

  app.patch(
    '/spaces/:id/members/:userId',
    { schema: { params: memberParams, body: roleInput, response: { 200: memberSchema } } },
    ({ caller, params, body }) =>
      transact(context, (write) => changeRole(write, caller.id, params.id, params.userId, body.role)),
  );

  app.delete(
    '/spaces/:id/members/:userId',
    { schema: { params: memberParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await transact(context, (write) => removeMember(write, caller.id, params.id, params.userId));
      return reply.code(204).send();
    },
  );
}
