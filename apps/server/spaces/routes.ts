// Creating, listing, renaming and deleting spaces.
import { listOf } from '@core/fields';
import { renameInput, spaceInput, spaceSchema } from '@core/space';
import type { Api, Context } from '../context';
import { continueDeletion } from '../database/steps';
import { transact } from '../database/write';
import { SPACE_DELETION } from '../erasure/deletions';
import { idParams, noContent } from '../http/input';
import { spacesOf } from './access';
import { createSpace } from './joining';
import { closeSpace, renameSpace } from './owning';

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
      await transact(context, (write) => closeSpace(write, caller.id, params.id));
      await continueDeletion(context, SPACE_DELETION, params.id);
      return reply.code(204).send();
    },
  );
}
