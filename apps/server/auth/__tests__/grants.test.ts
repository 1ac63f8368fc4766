// Apple's token exchange and revocation, and Kakao's unlink, against a mock on loopback.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { exportJWK, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { Client } from '../../__tests__/client';
import { startServer, type RunningServer } from '../../start';

const signing = generateKeyPairSync('rsa', { modulusLength: 2048 });
const ourKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const ISSUERS = { kakao: 'https://kauth.kakao.com', apple: 'https://appleid.apple.com' };

let calls: { path?: string; type?: string; authorization?: string; form: Record<string, string> }[];
let answerWith: Promise<number>;
let logs: string[];
let running: RunningServer;
let visitor: Client;
const arrivals = new EventEmitter();

/** An authorization code here is the subject that it was issued to. */
const mock = createServer(async (request, response) => {
  if (request.method === 'GET') return response.end(JSON.stringify({ keys: [await exportJWK(signing.publicKey)] }));
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  const { authorization, 'content-type': type } = request.headers;
  calls.push({ path: request.url, type, authorization, form });
  arrivals.emit('call');
  const tokens = { refresh_token: `refresh-${form.code}`, id_token: new UnsecuredJWT({ sub: form.code }).encode() };
  response.writeHead(await answerWith).end(request.url === '/auth/token' ? JSON.stringify(tokens) : '');
});
beforeAll(() => once(mock.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void mock.close());

// Closing the server waits for its calls, so each test closes its own before it counts them.
beforeEach(async () => {
  [calls, logs, answerWith] = [[], [], Promise.resolve(200)];
  const origin = `http://127.0.0.1:${(mock.address() as AddressInfo).port}`;
  const privateKey = String(ourKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const trusted = { audiences: ['other.app', 'our.app'], keysUrl: origin };
  running = await startServer({
    local: true,
    databaseUrl: ':memory:',
    providers: { apple: trusted, kakao: trusted },
    grants: { apple: { teamId: 'TEAM', keyId: 'KEY', privateKey, origin }, kakao: { adminKey: 'admin', origin } },
    logTo: { write: (line) => void logs.push(line) },
  });
  visitor = new Client(running.port);
});
afterEach(() => running.close());

async function proofFrom(provider: keyof typeof ISSUERS, sub: string, authorizationCode = sub) {
  const token = await new SignJWT({ iss: ISSUERS[provider], aud: 'our.app', sub })
    .setExpirationTime('10m')
    .setProtectedHeader({ alg: 'RS256' })
    .sign(signing.privateKey);
  return { provider, token, authorizationCode };
}

async function signInWith(proof: object) {
  const profile = { displayName: 'Mum', birthYear: 1988 };
  return new Client(running.port, (await visitor.ok('POST', '/auth/login', { ...proof, profile })).sessionToken);
}

async function tokenStored() {
  while (
    !(await running.db.selectFrom('identities').select('refreshToken').execute()).some((row) => row.refreshToken)
  ) {
    await new Promise(setImmediate);
  }
}

test('deletion revokes the token that sign-in got from Apple, and unlinks Kakao', async () => {
  const mum = await signInWith(await proofFrom('apple', 'a1'));
  await mum.ok('POST', '/auth/link', await proofFrom('kakao', '1001'));
  await tokenStored();
  await mum.ok('DELETE', '/account');
  await running.close();

  const client = { client_id: 'our.app', client_secret: expect.any(String) };
  const type = expect.stringMatching(/^application\/x-www-form-urlencoded/);
  const [revocation, exchange, unlinking] = calls.sort((a, b) => a.path!.localeCompare(b.path!));
  expect(calls).toHaveLength(3);
  expect(exchange).toEqual({
    path: '/auth/token',
    type,
    form: { ...client, code: 'a1', grant_type: 'authorization_code' },
  });
  expect(revocation).toEqual({
    path: '/auth/revoke',
    type,
    form: { ...client, token: 'refresh-a1', token_type_hint: 'refresh_token' },
  });
  expect(unlinking).toEqual({
    path: '/v1/user/unlink',
    type,
    authorization: 'KakaoAK admin',
    form: { target_id_type: 'user_id', target_id: '1001' },
  });
  const claims = { issuer: 'TEAM', subject: 'our.app', audience: ISSUERS.apple, requiredClaims: ['iat', 'exp'] };
  const { protectedHeader } = await jwtVerify(revocation!.form.client_secret!, ourKey.publicKey, claims);
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
  expect(logs).toEqual([]);
});

test('an account that is unlinked before Apple has answered is still revoked', async () => {
  const mum = await visitor.signIn();
  answerWith = once(arrivals, 'answer').then(() => 200);
  await mum.ok('POST', '/auth/link', await proofFrom('apple', 'a1'));
  await mum.ok('DELETE', '/auth/link/apple');
  arrivals.emit('answer');
  await running.close();
  expect(calls).toMatchObject([{ path: '/auth/token' }, { path: '/auth/revoke', form: { token: 'refresh-a1' } }]);
});

test('a provider that hangs and then fails holds nothing up, and is logged without the subject', async () => {
  const mum = await signInWith(await proofFrom('kakao', '424242424242'));
  answerWith = once(arrivals, 'answer').then(() => 500);
  await Promise.all([once(arrivals, 'call'), mum.ok('DELETE', '/account')]);
  expect((await mum.send('GET', '/me')).status).toBe(401);
  arrivals.emit('answer');
  await running.close();
  expect(logs).toEqual([expect.stringMatching(/HTTP 500.*kakao/)]);
  expect(logs[0]).not.toContain('424242424242');
});

test('a code that was issued to someone else is neither kept nor revoked', async () => {
  await (await signInWith(await proofFrom('apple', 'a1', 'a2'))).ok('DELETE', '/account');
  await running.close();
  expect(calls).toMatchObject([{ path: '/auth/token' }]);
  expect(logs).toEqual([expect.stringContaining('OTHER_SUBJECT')]);
});

test('no provider hears of a local identity', async () => {
  const mum = await visitor.signIn();
  const { token } = await mum.ok('POST', '/local/token', { provider: 'apple', subject: randomUUID() });
  await mum.ok('POST', '/auth/link', { provider: 'apple', token, authorizationCode: 'code' });
  await mum.ok('DELETE', '/auth/link/kakao');
  await (await signInWith({ provider: 'apple', token })).ok('DELETE', '/account');
  await running.close();
  expect(calls).toEqual([]);
});
