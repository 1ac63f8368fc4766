// Signing in with local tokens, sessions, and the account that results.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@core/days';
import { Client, refused } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests();
const { visitor } = server;

async function proof(fields = {}) {
  const { token } = await visitor.ok('POST', '/local/token', { provider: 'apple', subject: randomUUID(), ...fields });
  return { provider: 'apple', token };
}
const login = (body: object) => visitor.send('POST', '/auth/login', body);
const bornIn = (birthYear: number, birthdayPassed?: boolean) => ({
  profile: { displayName: '  민지 ', birthYear, birthdayPassed },
});
const everyone = () => server.db.selectFrom('users').select('id').execute();

test('a new person gives a profile once, and starts with nothing', async () => {
  const body = await proof();
  expect(await login(body)).toEqual(refused(409, 'profile_required'));
  const first = (await login({ ...body, ...bornIn(1990) })).body;
  expect(first.user).toMatchObject({ displayName: '민지', kind: 'adult', guardianIds: [], lockEnabled: false });

  const second = (await login(body)).body;
  expect(second.sessionToken).not.toBe(first.sessionToken);
  expect(await new Client(visitor.port, second.sessionToken).ok('GET', '/me')).toEqual({
    user: first.user,
    identities: [{ provider: 'apple', linkedAt: server.instant() }],
    prefs: { reminders: true, invites: true, activity: true },
    spaces: [],
  });
});

test('C31: under 14 is sent to a guardian with nothing stored, and 14 gets in from the birthday on', async () => {
  const [body, before] = [await proof(), await everyone()];
  expect(await login({ ...body, ...bornIn(2014) })).toEqual(refused(403, 'link_code_required'));
  expect(await login({ ...body, ...bornIn(2028) })).toEqual(
    refused(400, 'invalid_input', { field: 'profile.birthYear', limit: 2027 }),
  );
  expect(await login({ ...body, ...bornIn(2013) })).toEqual(
    refused(400, 'invalid_input', { field: 'profile.birthdayPassed' }),
  );
  for (const profile of [bornIn(2013, false), bornIn(2014, true)]) {
    expect(await login({ ...body, ...profile })).toEqual(refused(403, 'link_code_required'));
  }
  expect(await everyone()).toEqual(before);
  expect((await login({ ...body, ...bornIn(2013, true) })).status).toBe(200);
  expect((await login({ ...(await proof()), ...bornIn(2012, false) })).status).toBe(200);
});

test('simultaneous first sign-ins make one account', async () => {
  const body = { ...(await proof()), ...bornIn(1990) };
  const answers = await Promise.all(Array.from({ length: 8 }, () => login(body)));
  expect(new Set(answers.map((answer) => answer.body.user.id)).size).toBe(1);
});

test('a local token is held to its provider, nonce and lifetime', async () => {
  const body = { ...(await proof({ nonce: 'n' })), nonce: 'n' };
  for (const change of [{ provider: 'kakao' }, { nonce: 'other' }, { nonce: undefined }, { token: 'a.b.c' }]) {
    expect(await login({ ...body, ...change })).toEqual(refused(400, 'bad_provider_token'));
  }
  expect(await login(body)).toEqual(refused(409, 'profile_required'));
  server.pass(2 * HOUR_MS);
  expect(await login(body)).toEqual(refused(400, 'bad_provider_token'));
});

test('what is stored of a session cannot be used as one, and signing out ends only that session', async () => {
  const [phone, tablet] = [await visitor.signIn('Mum', 'mum'), await visitor.signIn('Mum', 'mum')];
  const stored = await server.db.selectFrom('sessions').select('id').where('userId', '=', phone.id).execute();
  expect(stored).toHaveLength(2);
  for (const { id } of stored)
    expect(await new Client(visitor.port, id).send('GET', '/me')).toEqual(refused(401, 'signed_out'));

  expect((await phone.send('POST', '/auth/logout')).status).toBe(204);
  expect(await phone.send('GET', '/me')).toEqual(refused(401, 'signed_out'));
  expect((await tablet.send('GET', '/me')).status).toBe(200);
});

test('a child cannot change their own name', async () => {
  const { mum, spaceId } = await server.family();
  const child = await server.childOf(mum, spaceId);
  expect(await child.send('PATCH', '/me', { displayName: 'Mum' })).toEqual(refused(403, 'not_allowed'));
});

test('a new name reaches fellow members; the lock and toggles concern only their owner', async () => {
  const { mum, dad } = await server.family();
  const dadsStamp = async () => (await dad.sync()).stamps.household;
  const before = await dadsStamp();
  await mum.ok('PATCH', '/me', { lockEnabled: true, prefs: { activity: false } });
  await mum.ok('PATCH', '/me', {});
  expect(await mum.ok('GET', '/me')).toMatchObject({
    user: { lockEnabled: true },
    prefs: { activity: false, invites: true },
  });
  expect(await dadsStamp()).toBe(before);

  await mum.ok('PATCH', '/me', { displayName: '엄마' });
  expect(await dadsStamp()).not.toBe(before);
  expect((await dad.ok('GET', '/me')).spaces[0].members).toContainEqual(
    expect.objectContaining({ displayName: '엄마' }),
  );
});
