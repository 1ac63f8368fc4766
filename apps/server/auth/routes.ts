// Signing in and out, linking social accounts, and the account's other devices.
import { z } from 'zod';
import {
  deviceSessionSchema,
  loginInput,
  proofInput,
  providerField,
  PROVIDERS,
  signedInSchema,
  signInOptionsSchema,
} from '@core/account';
import { ApiError } from '@core/api-error';
import { listOf } from '@core/fields';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { noContent } from '../http/input';
import { endSessions } from './ending';
import { confirmSession, linkIdentity, unlinkIdentity } from './linking';
import { verifyProof } from './providers';
import { listSessions, openSession, originOf } from './sessions';
import { findOrCreateUser } from './sign-in';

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
      const signedIn = await transact(context, async (write) =>
        openSession(write, await findOrCreateUser(write, identity, body.profile), originOf(context, identity)),
      );
      context.grants.keep(identity, body);
      return signedIn;
    },
  );

  app.post('/auth/link', { schema: { body: proofInput, response: noContent } }, async ({ caller, body }, reply) => {
    const identity = await verifyProof(context, body);
    await transact(context, (write) => linkIdentity(write, caller, identity));
    context.grants.keep(identity, body);
    return reply.code(204).send();
  });

  app.post(
    '/auth/confirm',
    { config: { access: 'account' }, schema: { body: proofInput, response: noContent } },
    async ({ caller, body }, reply) => {
      const identity = await verifyProof(context, body);
      await transact(context, (write) => confirmSession(write, caller, identity));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/auth/link/:provider',
    { schema: { params: z.object({ provider: providerField }), response: noContent } },
    async ({ caller, params }, reply) => {
      context.grants.release(await transact(context, (write) => unlinkIdentity(write, caller, params.provider)));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/logout',
    { config: { access: 'account' }, schema: { response: noContent } },
    async ({ caller }, reply) => {
      await transact(context, (write) => endSessions(write, caller.id, ({ id }) => id === caller.sessionId));
      return reply.code(204).send();
    },
  );

  app.get(
    '/auth/sessions',
    { config: { access: 'account' }, schema: { response: { 200: listOf(deviceSessionSchema) } } },
    async ({ caller }) => ({ items: await listSessions(context, caller) }),
  );

  app.delete(
    '/auth/sessions',
    { config: { access: 'account' }, schema: { response: noContent } },
    async ({ caller }, reply) => {
      await transact(context, (write) => endSessions(write, caller.id, ({ id }) => id !== caller.sessionId));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/auth/sessions/:id',
    { config: { access: 'account' }, schema: { params: deviceSessionSchema.pick({ id: true }), response: noContent } },
    async ({ caller, params }, reply) => {
      const ended = await transact(context, (write) => endSessions(write, caller.id, ({ id }) => id === params.id));
      if (ended === 0) throw new ApiError('not_found');
      return reply.code(204).send();
    },
  );
}
