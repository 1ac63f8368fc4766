// Invite codes.
import { codeInput, inviteInput, inviteSchema, spaceSchema } from '@core/space';
import { limitGuesses } from '../codes/guesses';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { createInvite, redeemInvite } from './invites';

export function inviteRoutes(app: Api, context: Context): void {
  app.post(
    '/invites',
    { config: { access: 'adult' }, schema: { body: inviteInput, response: { 200: inviteSchema } } },
    ({ caller, body }) => transact(context, (write) => createInvite(write, caller.id, body)),
  );

  app.post(
    '/invites/redeem',
    { config: { access: 'adult' }, schema: { body: codeInput, response: { 200: spaceSchema } } },
    ({ caller, body, ip }) =>
      limitGuesses(context, { account: caller.id, address: ip }, 'invite_invalid', (write) =>
        redeemInvite(write, caller.id, body.code),
      ),
  );
}
