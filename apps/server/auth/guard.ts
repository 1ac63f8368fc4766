// Lets a request through only with a valid session, unless its route says otherwise.
import type { FastifyRequest } from 'fastify';
import { ApiError } from '@core/api-error';
import { guardiansOf } from '../account/users';
import type { Api, Context } from '../context';
import type { Db } from '../database/store';
import { endedByDeletion } from './ending';
import { findCaller, recordUse, sessionExists, type Caller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /**
     * `public` needs no session, `account` any session, and `adult` an adult's. With none of these, a route needs a
     * session, and a child who has no guardian can only read.
     */
    access?: 'public' | 'account' | 'adult';
  }
}

export function guardRoutes(app: Api, context: Context): void {
  const { store } = context;
  app.decorateRequest('caller');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('signed_out');
    const caller = await findCaller(context, token);
    if (!caller) {
      throw new ApiError('signed_out', (await endedByDeletion(store.db, token)) ? { reason: 'account_deleted' } : {});
    }
    request.caller = caller;
    // A database that cannot be written to can still be read.
    await recordUse(context, caller).catch((err: unknown) => request.log.warn({ err }, 'A use was not recorded'));

    if (caller.kind === 'adult' || access === 'account') return;
    if (access === 'adult') throw new ApiError('not_allowed');
    if (request.method !== 'GET' && (await guardiansOf(store.db, caller.id)).length === 0) {
      throw new ApiError('link_code_required');
    }
  });
}

/** An account can be deleted after its request was let in, and the request then trips over a row that is gone. */
export async function lostItsSession(db: Db, { caller }: FastifyRequest): Promise<boolean> {
  return Boolean(caller) && !(await sessionExists(db, caller));
}
