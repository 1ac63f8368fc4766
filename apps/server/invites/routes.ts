// Invite codes.
import { listOf } from '@core/fields';
import { redeemInput, inviteInput, inviteSchema, spaceSchema } from '@core/space';
import { limitGuesses } from '../codes/guesses';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { idParams, noContent } from '../http/input';
import { createInvite, openInvites, redeemInvite, revokeInvite } from './invites';

export function inviteRoutes(app: Api, context: Context): void {
  app.post(
    '/invites',
    { config: { access: 'adult' }, schema: { body: inviteInput, response: { 200: inviteSchema } } },
    ({ caller, body }) => transact(context, (write) => createInvite(write, caller.id, body)),
  );

  app.get(
    '/invites',
    {
      config: { access: 'adult' },
      schema: { querystring: inviteInput.pick({ spaceId: true }), response: { 200: listOf(inviteSchema) } },
    },
    async ({ caller, query }) => ({
      items: await openInvites(context.store.db, caller.id, query.spaceId, new Date(context.now()).toISOString()),
    }),
  );

  app.post(
    '/invites/:id/revoke',
    { config: { access: 'adult' }, schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await transact(context, (write) => revokeInvite(write, caller.id, params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/invites/redeem',
    { config: { access: 'adult' }, schema: { body: redeemInput, response: { 200: spaceSchema } } },
    ({ caller, body, ip }) =>
      limitGuesses(context, { account: caller.id, address: ip }, 'invite_invalid', (write) =>
        redeemInvite(write, caller.id, body),
      ),
  );
}
