// Holds every route to the limits on rate and stored size, so that one household cannot hurt another.
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { Api, Context } from '../context';
import { networkOf } from '../http/network';
import { RateLimited } from './rate';
import { createStorageQuota } from './storage';
import { createTurns } from './turns';

/** A request takes one token, and one more for each of these many bytes. */
const [BYTES_SENT_PER_TOKEN, BYTES_ANSWERED_PER_TOKEN] = [1000, 10_000];

/** Slows a program that asks again the moment it is refused. */
const REFUSAL_PAUSE_MS = 20;

/** The routes that add to what is stored. A full account can still read, tick, delete and leave. */
const STORING = /^(PUT|POST|PATCH) \/(schedules|imports|posts|comments|ledger)(?!.*\/(done|deleted)$)/;

function bucketOf(request: FastifyRequest): string {
  return request.caller?.id ?? networkOf(request.ip ?? '');
}

/** Comes after the guard, which finds the caller, and before the routes. */
export function limitRequests(app: Api, context: Context, storedMegabytes?: number): void {
  const { limiter, store } = context;
  const [inTurn, countStorage] = [createTurns(store.isOutage), createStorageQuota(context, storedMegabytes)];

  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.url !== '/health') limiter.take(bucketOf(request));
  });
  app.addHook('preValidation', async (request) => {
    const tokens = Math.floor(request.bodyBytes / BYTES_SENT_PER_TOKEN);
    if (tokens > 0) limiter.take(bucketOf(request), tokens);
  });
  app.addHook('onSend', async (request, _reply, payload) => {
    const bytes = typeof payload === 'string' || Buffer.isBuffer(payload) ? Buffer.byteLength(payload) : 0;
    const tokens = Math.floor(bytes / BYTES_ANSWERED_PER_TOKEN);
    if (tokens > 0) limiter.charge(bucketOf(request), tokens);
  });
  app.addHook('onError', async (_request, _reply, error) => {
    if (error instanceof RateLimited) await sleep(REFUSAL_PAUSE_MS);
  });

  app.addHook('onRoute', (route) => {
    if (route.config?.access === 'public') return;
    const { handler } = route;
    const stores = STORING.test(`${route.method} ${route.url}`);
    route.handler = function (request, reply) {
      return inTurn(request.caller.id, async () => {
        if (stores) await countStorage(request.caller.id, request.bodyBytes);
        return handler.call(this, request, reply);
      });
    };
  });
}
