// Child links.
import { z } from 'zod';
import { signedInSchema, userSchema } from '@core/account';
import { childDetailsInput, childLinkInput, childLinkSchema, linkCodeInput } from '@core/child';
import { listOf, uuidField } from '@core/fields';
import { codeInput } from '@core/space';
import { readUser, userIdOf } from '../account/users';
import { verifyProof } from '../auth/providers';
import { openSession, originOf } from '../auth/sessions';
import { limitGuesses } from '../codes/guesses';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { idParams, noContent } from '../http/input';
import { correctChild } from './details';
import { childLinkOf, linksOfGuardian, linksSeenBy, registerChild } from './links';
import { redeemLinkCode } from './redeem';
import { revokeOwnLink } from './revoke';

export function childRoutes(app: Api, context: Context): void {
  const { db } = context.store;

  app.post(
    '/child-links',
    { config: { access: 'adult' }, schema: { body: childLinkInput, response: { 200: childLinkSchema } } },
    ({ caller, body }) =>
      transact(context, async (write) => childLinkOf(await registerChild(write, caller.id, body), write.at)),
  );

  app.get(
    '/child-links',
    {
      config: { access: 'adult' },
      schema: { querystring: z.object({ spaceId: uuidField.optional() }), response: { 200: listOf(childLinkSchema) } },
    },
    async ({ caller, query }) => {
      const at = new Date(context.now()).toISOString();
      const links = await (query.spaceId ? linksSeenBy(db, caller.id, query.spaceId) : linksOfGuardian(db, caller.id));
      return { items: links.map((link) => childLinkOf(link, at)) };
    },
  );

  app.patch(
    '/child-links/:id',
    {
      config: { access: 'adult' },
      schema: { params: idParams, body: childDetailsInput, response: { 200: childLinkSchema } },
    },
    ({ caller, params, body }) =>
      transact(context, async (write) => childLinkOf(await correctChild(write, caller.id, params.id, body), write.at)),
  );

  app.post(
    '/child-links/:id/revoke',
    { config: { access: 'adult' }, schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      await transact(context, (write) => revokeOwnLink(write, caller.id, params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/child-links/redeem',
    { config: { access: 'public' }, schema: { body: linkCodeInput, response: { 200: signedInSchema } } },
    async ({ body, ip }) => {
      const identity = await verifyProof(context, body);
      const account = (await userIdOf(db, identity)) ?? `${identity.provider} ${identity.providerSubject}`;
      const signedIn = await limitGuesses(context, { account, address: ip }, 'link_code_invalid', async (write) => {
        const childId = await redeemLinkCode(write, (await userIdOf(write.db, identity)) ?? identity, body.code);
        return childId === undefined ? undefined : openSession(write, childId, originOf(context, identity));
      });
      context.grants.keep(identity, body);
      return signedIn;
    },
  );

  app.post(
    '/child-links/accept',
    { config: { access: 'account' }, schema: { body: codeInput, response: { 200: userSchema } } },
    ({ caller, body, ip }) =>
      limitGuesses(context, { account: caller.id, address: ip }, 'link_code_invalid', async (write) => {
        const childId = await redeemLinkCode(write, caller.id, body.code);
        return childId === undefined ? undefined : readUser(write.db, childId);
      }),
  );
}
