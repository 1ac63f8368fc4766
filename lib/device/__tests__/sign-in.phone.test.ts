// Getting a proof from each provider's library.
import Constants from 'expo-constants';
import { providers } from '@/tests/phone/doubles/providers';
import { askProvider, deviceProviders } from '../sign-in';

const KEYS = { kakaoNativeAppKey: 'kakao-key', googleWebClientId: 'web-id', googleIosClientId: 'ios-id' };
const ios = host.platform === 'ios';
const here = ios ? (['kakao', 'apple', 'google'] as const) : (['kakao', 'google'] as const);

beforeEach(() => {
  Constants.expoConfig!.extra = KEYS;
  providers.issue = async (provider, nonce) => `${provider}:${nonce}`;
});

test('Apple is offered only on iOS with its entitlement, and the others only with their keys', () => {
  expect(deviceProviders()).toEqual(here);
  Constants.expoConfig!.extra = { googleWebClientId: 'web-id' };
  expect(deviceProviders()).toEqual(ios ? ['apple'] : ['google']);
  Constants.expoConfig!.extra = { freeAppleAccount: true };
  expect(deviceProviders()).toEqual([]);
});

test('Kakao is given the app key and a fresh nonce, which goes with its ID token', async () => {
  const [first, second] = [await askProvider('kakao'), await askProvider('kakao')];
  expect(first).toEqual({ provider: 'kakao', token: `kakao:${first!.nonce}`, nonce: expect.any(String) });
  expect(second!.nonce).not.toBe(first!.nonce);
  expect(providers.setUp.kakao).toBe('kakao-key');
});

if (ios) {
  test('Apple’s proof carries its nonce and the code that lets the server revoke it', async () => {
    const proof = await askProvider('apple');
    const signed = { token: `apple:${proof!.nonce}`, nonce: expect.any(String) };
    expect(proof).toEqual({ provider: 'apple', ...signed, authorizationCode: 'apple-code' });
  });
}

test('Google is given the client ids, and asks which account each time', async () => {
  providers.googleToken = 'the last person’s';
  expect(await askProvider('google')).toEqual({ provider: 'google', token: 'google:undefined' });
  expect(providers.setUp.google).toEqual({ webClientId: 'web-id', iosClientId: 'ios-id' });
});

test.each(here)('backing out of %s is no error, and any other failure is one', async (provider) => {
  providers.failure = 'cancel';
  expect(await askProvider(provider)).toBeNull();
  providers.failure = 'Misconfigured';
  await expect(askProvider(provider)).rejects.toMatchObject({ provider, code: 'Misconfigured' });
});

test('declining Kakao’s consent is backing out, and opens no second login', async () => {
  Object.assign(providers, { failure: 'AccessDenied', kakaoTalk: 'signedIn' });
  expect(await askProvider('kakao')).toBeNull();
  expect(providers.kakaoLogins).toEqual(['talk']);
});

test('with KakaoTalk installed but signed out, the Kakao account login takes over', async () => {
  providers.kakaoTalk = 'signedOut';
  const proof = await askProvider('kakao');
  expect([proof!.token, providers.kakaoLogins]).toEqual([`kakao:${proof!.nonce}`, ['talk', 'browser']]);
});

test('a Kakao app without OpenID Connect fails with the cause', async () => {
  providers.issue = async () => null;
  await expect(askProvider('kakao')).rejects.toMatchObject({ code: 'NoIdToken' });
});
