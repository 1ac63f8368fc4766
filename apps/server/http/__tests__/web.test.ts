// Serving the browser build beside the API, and what reaches the log.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { refused } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { startServer } from '../../start';

const HASHED = `entry-${'0a'.repeat(16)}.js`;
const dir = mkdtempSync(join(tmpdir(), 'calendar-web-'));
const webDir = join(dir, 'web');
mkdirSync(webDir);
for (const name of ['index.html', HASHED, 'favicon.ico', '.env', '../outside.txt'])
  writeFileSync(join(webDir, name), name.repeat(2000));
afterAll(() => rmSync(dir, { recursive: true }));

const server = serverForTests(() => ({ webDir }));
const open = (path: string, headers = {}) => fetch(`http://127.0.0.1:${server.visitor.port}${path}`, { headers });
const AS_PAGE = { accept: 'text/html,*/*' };

test.each(['/', '/spaces', '/inbox', '/schedule/abc?x=1'])('a browser that opens %s gets the app', async (path) => {
  const response = await open(path, AS_PAGE);
  expect(await response.text()).toBe('index.html'.repeat(2000));
  expect(Object.fromEntries(response.headers)).toMatchObject({
    vary: expect.stringMatching(/accept(,|$)/i),
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';worker-src 'self' blob:;"),
  });
});

test('the same paths stay routes for the app, and are never cached', async () => {
  const response = await open('/spaces');
  expect([response.status, response.headers.get('vary'), response.headers.get('cache-control')]).toEqual([
    401,
    'Accept',
    'no-store',
  ]);
  expect(await (await open('/health', AS_PAGE)).json()).toEqual({ ok: true });
  expect(await (await open('/openapi.json', AS_PAGE)).json()).toMatchObject({ openapi: '3.1.0' });
});

test('only hashed files that exist are cached for ever', async () => {
  expect(Object.fromEntries((await open(`/${HASHED}`)).headers)).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': expect.any(String),
    'cross-origin-embedder-policy': 'require-corp',
  });
  expect((await open('/favicon.ico')).headers.get('cache-control')).toBe('no-cache');
  const missing = await open(`/other-${HASHED}`);
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test.each(['/nothing', '/.env', '/..%2Foutside.txt', '/%00', '/%zz', `/${'a'.repeat(5000)}`])(
  'odd path %# is refused',
  async (path) => {
    expect((await server.visitor.send('GET', path)).body.code).toMatch(/^(not_found|invalid_input)$/);
  },
);

test('a missing build is named at the start', async () => {
  await expect(startServer({ local: true, databaseUrl: ':memory:', webDir: dir })).rejects.toThrow('no browser build');
});

test('a fault is logged by route, without the token, the query or what was written', async () => {
  const mum = await server.visitor.signIn();
  await sql`alter table spaces rename to "Ours"`.execute(server.db);
  expect(await mum.send('POST', '/spaces?from=private', { type: 'family', name: 'private' })).toEqual(
    refused(500, 'server_error'),
  );
  await sql`alter table "Ours" rename to spaces`.execute(server.db);
  const log = server.logs.join('');
  expect(log).toContain('POST /spaces');
  expect(log).not.toMatch(/private|no such table|does not exist/);
  expect(log).not.toContain(mum.token);
});
