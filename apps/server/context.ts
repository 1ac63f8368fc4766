// What every feature is handed: the database, the clock, the sign-in providers and the rate limiter.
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
import type { RateLimiter } from './limits/rate';

export interface Context extends WriteContext {
  issuers: readonly Issuer[];
  grants: Grants;
  limiter: RateLimiter;
  /** The host's own Korean holidays. */
  holidaysFile?: string;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
