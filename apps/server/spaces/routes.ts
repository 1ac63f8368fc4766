// Creating, listing, renaming and deleting spaces.
import { listOf } from '@core/fields';
import { renameInput, spaceInput, spaceSchema } from '@core/space';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { idParams, noContent } from '../http/input';
import { spacesOf } from './access';
import { createSpace } from './joining';
import { deleteSpace, renameSpace } from './owning';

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

  app.patch(
    '/spaces/:id',
    { schema: { params: idParams, body: renameInput, response: { 200: spaceSchema } } },
    ({ caller, params, body }) => transact(context, (write) => renameSpace(write, caller.id, params.id, body.name)),
  );

  app.delete(
    '/spaces/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await transact(context, (write) => deleteSpace(write, caller.id, params.id));
      return reply.code(204).send();
    },
  );
}
