// What a session may change, and each way in which it ends.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@core/days';
import { LIMITS } from '@core/limits';
import { LIVE_SIGNED_OUT } from '@core/sync';
import { Client, refused } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { proofOf } from '../../children/__tests__/linking';

const server = serverForTests();
const { visitor } = server;
const SIGNED_OUT = refused(401, 'signed_out');
const UNCONFIRMED = refused(403, 'confirmation_required');

/** Mum's phone signed in with Kakao, and her tablet with Google. */
async function twoDevices() {
  const subject = randomUUID();
  const phone = await visitor.signIn('Mum', subject);
  const google = await proofOf(visitor, subject, 'google');
  await phone.ok('POST', '/auth/link', google);
  const tablet = new Client(visitor.port, (await visitor.ok('POST', '/auth/login', google)).sessionToken);
  return { phone, tablet, subject };
}

async function openSocket(device: Client) {
  const line = await device.listen();
  await line.next();
  return line;
}

const sessionsOf = async (device: Client) => (await device.ok('GET', '/auth/sessions')).items;

test('C27: linking and unlinking need this session to have proved a linked account in the last 10 minutes', async () => {
  const { phone, tablet, subject } = await twoDevices();
  const apple = await proofOf(visitor, randomUUID(), 'apple');
  server.pass(10 * MINUTE_MS + 1);
  expect(await phone.send('POST', '/auth/confirm', apple)).toEqual(refused(400, 'bad_provider_token'));
  await tablet.ok('POST', '/auth/confirm', await proofOf(visitor, subject, 'google'));
  expect(await phone.send('POST', '/auth/link', apple)).toEqual(UNCONFIRMED);
  expect(await phone.send('DELETE', '/auth/link/google')).toEqual(UNCONFIRMED);
  expect((await phone.ok('GET', '/me')).identities).toHaveLength(2);

  await phone.ok('POST', '/auth/confirm', await proofOf(visitor, subject, 'kakao'));
  // The second round is a retry after a lost answer, when the confirmation has run out.
  for (let round = 0; round < 2; round += 1) {
    server.pass(10 * MINUTE_MS);
    await phone.ok('POST', '/auth/link', apple);
    await phone.ok('DELETE', '/auth/link/google');
  }
  expect((await phone.ok('GET', '/me')).identities).toMatchObject([{ provider: 'kakao' }, { provider: 'apple' }]);
  expect(await phone.send('DELETE', '/auth/link/kakao')).toEqual(UNCONFIRMED);
});

test.each(['phone', 'tablet'] as const)(
  'C28: unlinking Google on the %s ends the session that Google opened',
  async (on) => {
    const devices = await twoDevices();
    const line = await openSocket(devices.tablet);
    await devices[on].ok('DELETE', '/auth/link/google');
    expect(await line.closed).toBe(LIVE_SIGNED_OUT);
    expect(await devices.tablet.send('GET', '/ledger/categories')).toEqual(SIGNED_OUT);
    expect(await sessionsOf(devices.phone)).toMatchObject([{ provider: 'kakao', current: true }]);
  },
);

test('a person lists their own devices, and ends one or all the others', async () => {
  const { phone, tablet, subject } = await twoDevices();
  const [line, dad] = [await openSocket(tablet), await visitor.signIn('Dad')];
  const times = { id: expect.any(String), createdAt: server.instant(), lastUsedAt: server.instant() };
  const listed = await sessionsOf(phone);
  expect(listed).toEqual([
    { ...times, current: true, provider: 'kakao', platform: null },
    { ...times, current: false, provider: 'google', platform: 'ios' },
  ]);

  const path = `/auth/sessions/${listed[1].id}`;
  expect(await dad.send('DELETE', path)).toEqual(refused(404, 'not_found'));
  await phone.ok('DELETE', path);
  expect(await line.closed).toBe(LIVE_SIGNED_OUT);
  expect(await tablet.send('GET', '/me')).toEqual(SIGNED_OUT);

  const laptop = await visitor.signIn('Mum', subject);
  await phone.ok('DELETE', '/auth/sessions');
  expect(await laptop.send('GET', '/me')).toEqual(SIGNED_OUT);
  expect([await sessionsOf(phone), await sessionsOf(dad)]).toMatchObject([[{ current: true }], [{ current: true }]]);
});

test('use is recorded once an hour, and a session ends after 180 days without any', async () => {
  const { phone, tablet } = await twoDevices();
  const line = await openSocket(tablet);
  const opened = server.instant();
  server.pass(HOUR_MS - 1);
  expect((await sessionsOf(phone))[0].lastUsedAt).toBe(opened);
  server.pass(180 * DAY_MS - HOUR_MS);
  expect(await sessionsOf(phone)).toMatchObject([{ lastUsedAt: server.instant() }, { lastUsedAt: opened }]);

  server.pass(1);
  expect(await tablet.send('GET', '/me')).toEqual(SIGNED_OUT);
  expect(await sessionsOf(phone)).toHaveLength(1);
  server.pass(179 * DAY_MS);
  await phone.ok('GET', '/me');
  expect(await line.closed).toBe(LIVE_SIGNED_OUT);
});

test('past the limit of sessions, the one that was used longest ago ends', async () => {
  const { phone, tablet, subject } = await twoDevices();
  server.pass(HOUR_MS);
  await phone.ok('GET', '/me');
  for (let count = 2; count <= LIMITS.sessionsPerPerson; count += 1) await visitor.signIn('Mum', subject);
  expect(await tablet.send('GET', '/me')).toEqual(SIGNED_OUT);
  expect(await sessionsOf(phone)).toHaveLength(LIMITS.sessionsPerPerson);
});

test('C33: only the sessions that ended with the account are told that it was deleted', async () => {
  const { phone, tablet, subject } = await twoDevices();
  const earlier = await visitor.signIn('Mum', subject);
  await earlier.ok('POST', '/auth/logout');
  await phone.ok('DELETE', '/account');
  const answers = await Promise.all([phone, tablet, earlier].map((device) => device.send('DELETE', '/account')));
  expect(answers).toEqual(Array(3).fill(SIGNED_OUT));
  expect(answers.map(({ body }) => body.reason)).toEqual(['account_deleted', 'account_deleted', undefined]);

  server.pass(180 * DAY_MS);
  await visitor.signIn();
  expect(await server.db.selectFrom('deleted_sessions').selectAll().execute()).toEqual([]);
});

test('L35: the account has the lock on while any device does, and keeps it when the only such device is lost', async () => {
  const { phone, tablet, subject } = await twoDevices();
  const turn = async (device: Client, lockEnabled: boolean) =>
    (await device.ok('PATCH', '/me', { lockEnabled })).lockEnabled;
  const flagFor = async (device: Client) => (await device.ok('GET', '/me')).user.lockEnabled;
  expect([await turn(phone, true), await turn(tablet, false), await turn(phone, false)]).toEqual([true, true, false]);

  await turn(phone, true);
  await phone.ok('POST', '/auth/logout');
  expect(await flagFor(tablet)).toBe(false);

  await turn(tablet, true);
  const replacement = await visitor.signIn('Mum', subject);
  await replacement.ok('DELETE', '/auth/sessions');
  expect(await flagFor(replacement)).toBe(true);
});
