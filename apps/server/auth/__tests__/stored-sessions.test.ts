// Sessions across a restart: in another mode, and from a release that recorded neither provider nor mode.
import { DAY_MS } from '@core/days';
import { LIVE_SIGNED_OUT } from '@core/sync';
import { serverRecord, storedText } from '@/tests/fixtures/releases';
import { Client, refused } from '../../__tests__/client';
import { postgresDatabase, sqliteDatabase, type TestDatabase } from '../../__tests__/databases';
import { startServer, type RunningServer, type ServerOptions } from '../../start';

const { TEST_DATABASE_URL } = process.env;
const dialect = TEST_DATABASE_URL ? 'postgres' : 'sqlite';
const { at, sessions, subject } = serverRecord('0.2.0', dialect);
const REAL = { local: false, providers: { kakao: { audiences: ['app'] } } };
const SIGNED_OUT = refused(401, 'signed_out');
let database: TestDatabase;
let server: RunningServer | undefined;

async function restart(options: ServerOptions = {}) {
  await server?.close();
  server = await startServer({ local: true, ...database.settings, now: () => at, ...options });
}
const holderOf = (token?: string) => new Client(server!.port, token);

beforeEach(async () => {
  database = TEST_DATABASE_URL ? await postgresDatabase(TEST_DATABASE_URL) : sqliteDatabase();
  await database.run(storedText('0.2.0', `${dialect}.sql`));
});
afterEach(async () => {
  await server?.close();
  server = undefined;
  await database.drop();
});

test('C30: a session from local mode, new or stored by 0.2.0, holds on no other server', async () => {
  await restart();
  const { token } = await holderOf().signIn();
  await restart(REAL);
  for (const local of [token, sessions.mina]) {
    expect(await holderOf(local).send('GET', '/me')).toEqual(SIGNED_OUT);
    const line = await holderOf(local).listen();
    expect(await Promise.race([line.closed, line.next()])).toBe(LIVE_SIGNED_OUT);
  }
  await restart();
  expect((await holderOf(token).send('GET', '/me')).status).toBe(200);
});

test('a real session that 0.2.0 stored holds until 180 days after the upgrade', async () => {
  await database.run(`update identities set "providerSubject" = replace("providerSubject", 'local·', '')`);
  await restart({ ...REAL, now: () => Date.now() + 179 * DAY_MS });
  expect((await holderOf(sessions.jun).ok('GET', '/auth/sessions')).items).toMatchObject([{ provider: 'kakao' }]);
  await restart({ ...REAL, now: () => Date.now() + 180 * DAY_MS });
  expect(await holderOf(sessions.mina).send('GET', '/me')).toEqual(SIGNED_OUT);
});

test('C28: a stored session that either of two providers may have opened ends when one is unlinked', async () => {
  await database.run(`update identities set "linkedAt" = '2027-01-01T00:00:00.000Z'`);
  await restart();
  const laptop = await holderOf().signIn('Mina', subject);
  expect((await laptop.ok('GET', '/auth/sessions')).items[1]).toMatchObject({ provider: null, platform: 'ios' });
  await laptop.ok('DELETE', '/auth/link/google');
  expect(await holderOf(sessions.mina).send('GET', '/me')).toEqual(SIGNED_OUT);
});

test('C28: the upgrade ends a session whose provider had already been unlinked', async () => {
  await database.run(`delete from identities where "providerSubject" = 'local·${subject}'`);
  await restart();
  expect(await holderOf(sessions.mina).send('GET', '/me')).toEqual(SIGNED_OUT);
  expect((await holderOf(sessions.jun).send('GET', '/me')).status).toBe(200);
});
