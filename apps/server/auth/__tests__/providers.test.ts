// Real verification, against a key server on loopback that stands where the providers' would.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { Client, refused } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { WRONG_GUESSES } from '../../codes/guesses';
import { settingsFrom } from '../../settings';
import { startServer } from '../../start';

const ISSUERS = { kakao: 'https://kauth.kakao.com', apple: 'https://appleid.apple.com', google: 'accounts.google.com' };
let keys: CryptoKeyPair;
let keysAreDown = false;
const keyServer = createServer(async (_request, response) => {
  const key = { ...(await exportJWK(keys.publicKey)), kid: 'one', alg: 'RS256' };
  response.writeHead(keysAreDown ? 502 : 200).end(JSON.stringify({ keys: [key] }));
});
beforeAll(async () => {
  keys = await generateKeyPair('RS256');
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => void keyServer.close());

function trusting(...audiences: string[]) {
  return { audiences, keysUrl: `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}` };
}
const server = serverForTests(() => ({
  local: false,
  providers: { kakao: trusting('kakao-app'), apple: trusting('apple-app'), google: trusting('web', 'google-app') },
}));

function claimsOf(provider: keyof typeof ISSUERS, changes = {}) {
  return {
    iss: ISSUERS[provider],
    aud: `${provider}-app`,
    sub: '1001',
    nonce: 'n',
    exp: server.now() / 1000 + 600,
    ...changes,
  };
}
function signed(claims: any, key: CryptoKey | Uint8Array = keys.privateKey, header = {}) {
  return new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'one', ...header }).sign(key);
}
function login(provider: string, token: string, client = server.visitor) {
  return client.send('POST', '/auth/login', {
    provider,
    token,
    nonce: 'n',
    profile: { displayName: 'Mum', birthYear: 1988 },
  });
}

test('keys that cannot be fetched are a 503, and sign-in works when they return', async () => {
  keysAreDown = true;
  expect(await login('kakao', await signed(claimsOf('kakao')))).toEqual(refused(503, 'unavailable'));
  keysAreDown = false;
  expect((await login('kakao', await signed(claimsOf('kakao')))).status).toBe(200);
});

test('one subject at three providers is three people, and Google has two names and no nonce', async () => {
  const idOf = async (provider: any, changes = {}) =>
    (await login(provider, await signed(claimsOf(provider, changes)))).body.user.id;
  const ids = [await idOf('kakao'), await idOf('apple'), await idOf('google')];
  expect(new Set(ids).size).toBe(3);
  expect(await idOf('google', { iss: 'https://accounts.google.com', aud: 'web', nonce: undefined })).toBe(ids[2]);
});

test.each([
  ['is for another app', { aud: 'other' }],
  ['is from another provider', { iss: ISSUERS.kakao }],
  ['is from the local issuer', { iss: 'local', aud: 'apple' }],
  ['has expired', { exp: 1 }],
  ['never expires', { exp: undefined }],
  ['has another nonce', { nonce: 'other' }],
  ['has no nonce', { nonce: undefined }],
  ['names nobody', { sub: undefined }],
])('a token that %s is refused', async (_what, changes) => {
  expect(await login('apple', await signed(claimsOf('apple', changes)))).toEqual(refused(400, 'bad_provider_token'));
});

test("a token that the provider's key did not sign is refused", async () => {
  const claims = claimsOf('apple');
  const { privateKey } = await generateKeyPair('RS256');
  const tokens = [
    await signed(claims, privateKey),
    await signed(claims, privateKey, { kid: 'unknown' }),
    await signed(claims, new Uint8Array(32), { alg: 'HS256' }),
    new UnsecuredJWT(claims).encode(),
  ];
  for (const token of tokens) expect(await login('apple', token)).toEqual(refused(400, 'bad_provider_token'));
});

test('real use has no local routes, and will not start without a provider', async () => {
  expect(await server.visitor.ok('GET', '/auth/options')).toEqual({
    local: false,
    providers: ['kakao', 'apple', 'google'],
  });
  for (const path of ['/local/token', '/local/sample'])
    expect((await server.visitor.send('POST', path, {})).status).toBe(404);
  await expect(startServer(settingsFrom({ DATABASE_URL: ':memory:', GOOGLE_CLIENT_IDS: ' , ' }))).rejects.toThrow(
    'No sign-in provider',
  );
});

test('a provider that is not set up is refused, and a local subject never matches a real one', async () => {
  const options = { databaseUrl: ':memory:', now: server.now, providers: { kakao: trusting('kakao-app') } };
  const [real, local] = [await startServer(options), await startServer({ ...options, local: true })];
  try {
    expect(await login('apple', await signed(claimsOf('apple')), new Client(real.port))).toEqual(
      refused(400, 'provider_not_configured'),
    );
    const { body } = await login('kakao', await signed(claimsOf('kakao')), new Client(local.port));
    expect((await new Client(local.port).signIn('Other', '1001')).id).not.toBe(body.user.id);
  } finally {
    await Promise.all([real.close(), local.close()]);
  }
});

test("behind a proxy, guesses are counted by the client's network", async () => {
  const guesser = async (sub: string) => {
    const { body } = await login('kakao', await signed(claimsOf('kakao', { sub })));
    return new Client(server.visitor.port, body.sessionToken);
  };
  const from = (address: string) => ({ 'x-forwarded-for': address });
  for (let guess = 0; guess < WRONG_GUESSES.address; guess++) {
    expect((await (await guesser(`g${guess % 4}`)).redeem('222222', from(`2001:db8::${guess + 1}`))).status).toBe(410);
  }
  const fresh = await guesser('fresh');
  expect((await fresh.redeem('222222', from('2001:db8:0:0:1:2:3:4'))).status).toBe(429);
  expect((await fresh.redeem('222222', from('2001:db8:0:1::1'))).status).toBe(410);
});

test('settings come from the environment, and a bad one is named', async () => {
  const appleKey = { APPLE_TEAM_ID: 'T', APPLE_KEY_ID: 'K', APPLE_PRIVATE_KEY: 'a\\nb' };
  const { grants } = settingsFrom({ ...appleKey, KAKAO_ADMIN_KEY: 'admin' });
  expect(grants).toEqual({ kakao: { adminKey: 'admin' }, apple: { teamId: 'T', keyId: 'K', privateKey: 'a\nb' } });
  expect(() => settingsFrom({ APPLE_KEY_ID: 'K' })).toThrow(/Set all of APPLE_TEAM_ID/);
  await expect(startServer({ local: true, databaseUrl: ':memory:', grants })).rejects.toThrow(/APPLE_PRIVATE_KEY/);
  expect(settingsFrom({ GOOGLE_CLIENT_IDS: 'a, b', APPLE_BUNDLE_ID: ' ' })).toEqual({
    port: 8787,
    grants: {},
    providers: { google: { audiences: ['a', 'b'] } },
  });
  expect(() => settingsFrom({ PORT: '80a' })).toThrow('PORT');
  await expect(startServer({ local: true, databaseUrl: 'mysql://x' })).rejects.toThrow('DATABASE_URL');
});
