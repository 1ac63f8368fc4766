// Serves the browser build beside the API.
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { Api } from '../context';

const NEVER_A_SCREEN = ['/health', '/openapi.json'];
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export async function serveWebBuild(app: Api, webDir: string): Promise<void> {
  const root = resolve(webDir);
  if (!existsSync(join(root, 'index.html'))) throw new Error(`There is no browser build in ${root}`);

  await app.register(fastifyHelmet, {
    global: false,
    // expo-sqlite's worker starts from a blob and compiles WebAssembly, and react-native-web writes inline styles.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginEmbedderPolicy: true,
    // TLS ends at the proxy, so this header is the proxy's to send.
    strictTransportSecurity: false,
  });
  await app.register(fastifyStatic, { root, serve: false, cacheControl: false, dotfiles: 'ignore' });

  // Paths such as /spaces are both a screen and a route: a browser that asks for a page gets the app.
  app.addHook('onRequest', async (request, reply) => {
    if (!['GET', 'HEAD'].includes(request.method) || NEVER_A_SCREEN.includes(request.routeOptions.url ?? '')) return;
    reply.header('vary', 'Accept');
    if (!request.headers.accept?.includes('text/html')) return;
    await reply.helmet();
    return reply.header('cache-control', 'no-cache').sendFile('index.html');
  });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { schema: { hide: true }, config: { access: 'public' } },
    async (request, reply) => {
      const path = request.params['*'] || 'index.html';
      await reply.helmet();
      reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      return reply.sendFile(path);
    },
  );
}
