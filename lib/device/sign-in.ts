// Kakao's, Apple's and Google's own sign-in. Each library is loaded on first use: two of them need a development build.
import Constants from 'expo-constants';
import { AppState, Linking, Platform } from 'react-native';
import { PROVIDERS, type Provider, type ProviderProof } from '@core/account';
import { freshId } from './ids';
import { isKakaoAnswer } from './kakao-answer';
import { ProviderError } from './provider-error';

interface ProviderKeys {
  kakaoNativeAppKey?: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  /** The build lacks the entitlement for Apple's sign-in. */
  freeAppleAccount?: boolean;
}

type Answer = { token: string | null | undefined; nonce?: string; authorizationCode?: string } | null;

// Kakao gives Cancelled when its page is closed and AccessDenied when consent is declined; the last is Apple's.
const CANCELLED: unknown[] = ['Cancelled', 'AccessDenied', 'ERR_REQUEST_CANCELED'];

// iOS may hand over KakaoTalk's answer just after the app has become active.
const ANSWER_GRACE_MS = 2000;

function codeOf(error: unknown): string | undefined {
  return (error as { code?: string } | null)?.code;
}

function keys(): ProviderKeys {
  return Constants.expoConfig?.extra ?? {};
}

/**
 * Null if the person comes back from KakaoTalk without answering, when iOS leaves the login pending for ever. Once the
 * answer's link has arrived, the login may take as long as the network does.
 */
function unlessAbandoned<Result>(login: Promise<Result>): Promise<Result | null> {
  let left = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let abandon: (nothing: null) => void;
  const abandoned = new Promise<null>((resolve) => (abandon = resolve));
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      left ||= state === 'background';
      if (left && state === 'active') timer = setTimeout(() => abandon(null), ANSWER_GRACE_MS);
    }),
    Linking.addEventListener('url', ({ url }) => isKakaoAnswer(url) && stopWatching()),
  ];
  function stopWatching(): void {
    clearTimeout(timer);
    for (const subscription of subscriptions.splice(0)) subscription.remove();
  }
  return Promise.race([login, abandoned]).finally(stopWatching);
}

async function askKakao(): Promise<Answer> {
  const [core, user] = await Promise.all([import('@react-native-kakao/core'), import('@react-native-kakao/user')]);
  await core.initializeKakaoSDK(keys().kakaoNativeAppKey!);
  const nonce = freshId();
  const inBrowser = (): ReturnType<typeof user.login> => user.login({ nonce, useKakaoAccountLogin: true });
  if (!(await user.isKakaoTalkLoginAvailable())) return { token: (await inBrowser()).idToken, nonce };

  const inKakaoTalk = Platform.OS === 'ios' ? unlessAbandoned(user.login({ nonce })) : user.login({ nonce });
  // KakaoTalk counts as available even when nobody is signed in to it, and then fails with no code of its own.
  const tokens = await inKakaoTalk.catch((error: unknown) => (CANCELLED.includes(codeOf(error)) ? null : inBrowser()));
  return tokens && { token: tokens.idToken, nonce };
}

async function askApple(): Promise<Answer> {
  const { signInAsync } = await import('expo-apple-authentication');
  const nonce = freshId();
  const { identityToken, authorizationCode } = await signInAsync({ nonce });
  return { token: identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
}

async function askGoogle(): Promise<Answer> {
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId: keys().googleWebClientId, iosClientId: keys().googleIosClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Otherwise Android hands back the last account without asking, and nobody else could sign in on this phone.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  return data && { token: data.idToken };
}

/** The providers that this device, and the keys that the app was built with, can use. */
export function deviceProviders(): Provider[] {
  const { kakaoNativeAppKey, googleWebClientId, googleIosClientId, freeAppleAccount } = keys();
  const ios = Platform.OS === 'ios';
  const usable = {
    kakao: kakaoNativeAppKey,
    apple: ios && !freeAppleAccount,
    google: ios ? googleIosClientId : googleWebClientId,
  };
  return PROVIDERS.filter((provider) => usable[provider]);
}

/** Null when the person backs out. Any other failure is a ProviderError. */
export async function askProvider(provider: Provider): Promise<ProviderProof | null> {
  const answer = await { kakao: askKakao, apple: askApple, google: askGoogle }[provider]().catch((error: unknown) => {
    if (CANCELLED.includes(codeOf(error))) return null;
    throw new ProviderError(provider, codeOf(error) ?? 'Unknown', error);
  });
  if (!answer) return null;
  if (!answer.token) throw new ProviderError(provider, 'NoIdToken');
  return { ...answer, provider, token: answer.token };
}
