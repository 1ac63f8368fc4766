// Signing in and out.
import { loginInput, PROVIDERS, signedInSchema, signInOptionsSchema } from '@core/account';
import type { Api, Context } from '../context';
import { transact } from '../database/write';
import { noContent } from '../http/input';
import { verifyProof } from './providers';
import { closeSession } from './sessions';
import { admit } from './sign-in';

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
      return transact(context, (write) => admit(write, identity, body.profile));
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
