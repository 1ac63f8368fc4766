// Signing in and out, and linking social accounts.
import { z } from 'zod';
import { loginInput, proofInput, providerField, PROVIDERS, signedInSchema, signInOptionsSchema } from '@core/account';
import { ApiError } from '@core/api-error';
import { userIdOf } from '../account/users';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { noContent } from '../http/input';
import { linkIdentity, unlinkIdentity } from './linking';
import { verifyProof } from './providers';
import { closeSession } from './sessions';
import { signIn } from './sign-in';

export function authRoutes(app: Api, context: Context, local: boolean): void {
  const providers = PROVIDERS.filter((provider) => context.issuers.some((issuer) => issuer.provider === provider));

  app.get(
    '/auth/options',
    { config: { access: 'public' }, schema: { response: { 200: signInOptionsSchema } } },
    async () => ({ local, providers }),
  );

  app.post(
    '/auth/login',
    { config: { access: 'public' }, schema: { body: loginInput, response: { 200: signedInSchema } } },
    async ({ body }) => {
      const identity = await verifyProof(context, body);
      const signedIn = await transact(context, (write) => signIn(write, identity, body.profile));
      context.grants.keep(identity, body);
      return signedIn;
    },
  );

  app.post('/auth/link', { schema: { body: proofInput, response: noContent } }, async ({ caller, body }, reply) => {
    const identity = await verifyProof(context, body);
    await transact(context, (write) => linkIdentity(write, caller.id, identity));
    context.grants.keep(identity, body);
    return reply.code(204).send();
  });

  // A device that has no screen lock checks its owner by a fresh sign-in, which must be this account's.
  app.post(
    '/auth/confirm',
    { config: { access: 'account' }, schema: { body: proofInput, response: noContent } },
    async ({ caller, body }, reply) => {
      if ((await userIdOf(context.store.db, await verifyProof(context, body))) !== caller.id) {
        throw new ApiError('bad_provider_token', { message: 'That social account is not linked to this account' });
      }
      return reply.code(204).send();
    },
  );

  app.delete(
    '/auth/link/:provider',
    { schema: { params: z.object({ provider: providerField }), response: noContent } },
    async ({ caller, params }, reply) => {
      context.grants.release(await transact(context, (write) => unlinkIdentity(write, caller.id, params.provider)));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/logout',
    { config: { access: 'account' }, schema: { response: noContent } },
    async ({ caller }, reply) => {
      await transact(context, (write) => closeSession(write, caller));
      return reply.code(204).send();
    },
  );
}
