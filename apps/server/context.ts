// What every feature is handed: the database, the clock and the sign-in providers.
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Grants } from './auth/grants';
import type { Issuer } from './auth/providers';
import type { WriteContext } from './database/write';

export interface Context extends WriteContext {
  issuers: readonly Issuer[];
  grants: Grants;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
