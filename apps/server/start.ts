// Puts the server together and starts it listening.
import type { AddressInfo } from 'node:net';
import fastifyCompress, { type FastifyCompressOptions } from '@fastify/compress';
import fastify, { type FastifyError } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { isApiError, ApiError } from '@core/api-error';
import { LIMITS } from '@core/limits';
import { createGrants, type GrantSettings } from './auth/grants';
import { guardRoutes, lostItsSession } from './auth/guard';
import { realIssuers, type ProviderSettings } from './auth/providers';
import type { Api, Context } from './context';
import { openDatabase, type DatabaseSettings, type OpenDatabase } from './database/open';
import { settleRestore } from './database/restores';
import type { Db } from './database/store';
import { startHousekeeping } from './housekeeping';
import { loggedError, sendError } from './http/errors';
import { readJsonInput } from './http/input';
import { publishOpenApi } from './http/openapi';
import { requireProtocol } from './http/protocol';
import { shutDown } from './http/shutdown';
import { serveWebBuild } from './http/web';
import { RateLimiter, type Rate } from './limits/rate';
import { limitRequests } from './limits/requests';
import { acceptSockets } from './live/routes';
import { answerOwnNamesOnly } from './local/hosts';
import { createLocalIssuer } from './local/issuer';
import { addRoutes } from './routes';

export interface ServerOptions extends DatabaseSettings {
  local?: boolean;
  /** Opens local mode to the LAN. */
  lan?: boolean;
  /** 0, the default, takes any free port. */
  port?: number;
  /** The address to listen on outside local mode. */
  host?: string;
  /** The proxies whose X-Forwarded-For is believed outside local mode. */
  trustProxy?: string;
  providers?: ProviderSettings;
  grants?: GrantSettings;
  webDir?: string;
  /** The host's own Korean holidays. */
  holidaysFile?: string;
  /** In place of the stated limits, so that a test can reach them. */
  limits?: { rate?: Rate; storedMegabytes?: number };
  now?: () => number;
  /** Where log lines go; standard error by default. */
  logTo?: { write(line: string): void };
}

export interface RunningServer {
  port: number;
  db: Db;
  isNew: boolean;
  /** The time to which the database went back, if this start found it restored. */
  restoredTo?: string;
  /** Does now what the server does by itself each minute. */
  keepHouse(): Promise<void>;
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';

const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  globalDecompression: false,
  // A smaller answer goes out in TCP's first flight of packets as it is.
  threshold: 10_000,
  // Half the time of the default level, for 6% more bytes.
  zlibOptions: { level: 3 },
  // Compressing a whole sync page at once takes less time than streaming it through another thread.
  syncThreshold: 2 * LIMITS.syncPageBytes,
};

async function assemble(
  app: Api,
  { store, databaseId }: OpenDatabase,
  now: () => number,
  options: ServerOptions,
): Promise<void> {
  const { local, lan = false, providers = {}, webDir, limits } = options;
  const localIssuer = local ? await createLocalIssuer(now) : undefined;
  const grants = createGrants({ store, now }, options.grants ?? {}, app.log);
  // Close hooks run last first, so this one runs while the database is still open.
  app.addHook('onClose', grants.settled);
  const context: Context = {
    store,
    now,
    grants,
    holidaysFile: options.holidaysFile,
    limiter: new RateLimiter(now, limits?.rate),
    issuers: [...realIssuers(providers), ...(localIssuer?.issuers ?? [])],
  };

  readJsonInput(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(async (error: FastifyError, request, reply) => {
    const fault = !isApiError(error) && !error.statusCode && !store.isOutage(error);
    // If the session cannot be read either, the first error is the one to report.
    const overtaken = fault && (await lostItsSession(store.db, request).catch(() => false));
    const refusal = overtaken ? new ApiError('signed_out') : error;
    if (isApiError(refusal, 'signed_out')) refusal.body.databaseId = databaseId;
    sendError(refusal, request, reply, store);
    return reply;
  });
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply));
  await acceptSockets(app);
  await app.register(fastifyCompress, COMPRESSION);
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  if (local) answerOwnNamesOnly(app, lan);
  if (webDir) await serveWebBuild(app, webDir);
  requireProtocol(app);
  guardRoutes(app, context);
  limitRequests(app, context, limits?.storedMegabytes);
  await publishOpenApi(app);
  addRoutes(app, context, localIssuer);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { local, lan, port = 0, host = LOOPBACK, trustProxy = 'loopback', providers = {} } = options;
  if (!local && Object.keys(providers).length === 0) {
    throw new Error(
      'No sign-in provider is set. Set KAKAO_NATIVE_APP_KEY, APPLE_BUNDLE_ID or GOOGLE_CLIENT_IDS, or use --local.',
    );
  }
  const app = fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 60_000,
    return503OnClosing: false,
    trustProxy: local ? false : trustProxy,
    frameworkErrors: sendError,
    logger: {
      level: 'warn',
      stream: options.logTo ?? process.stderr,
      serializers: { err: loggedError, req: ({ method }) => ({ method }) },
    },
  }).withTypeProvider<ZodTypeProvider>();

  const database = await openDatabase(options, app.log);
  const { store, isNew } = database;
  const { now = () => Date.now() } = options;
  const housekeeping = startHousekeeping({ store, now }, app.log);
  app.addHook('onClose', () => housekeeping.stop().then(store.close));
  try {
    const restoredTo = await settleRestore({ store, now });
    await assemble(app, database, now, options);
    await app.listen({ port, host: local ? (lan ? '0.0.0.0' : LOOPBACK) : host });
    return {
      port: (app.server.address() as AddressInfo).port,
      db: store.db,
      isNew,
      restoredTo,
      keepHouse: housekeeping.run,
      close: () => shutDown(app),
    };
  } catch (error) {
    await app.close();
    throw error;
  }
}
