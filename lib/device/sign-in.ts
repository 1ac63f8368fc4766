// Kakao's, Apple's and Google's own sign-in. Each library is loaded on first use: two of them need a development build.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PROVIDERS, type Provider, type ProviderProof } from '@core/account';
import { freshId } from './ids';

type ProviderKeys = Partial<Record<'kakaoNativeAppKey' | 'googleWebClientId' | 'googleIosClientId', string>>;
type Answer = { token: string | null | undefined; nonce?: string; authorizationCode?: string } | null;

// Kakao gives Cancelled when its page is closed and AccessDenied when consent is declined; the last is Apple's.
const CANCELLED: unknown[] = ['Cancelled', 'AccessDenied', 'ERR_REQUEST_CANCELED'];

function keys(): ProviderKeys {
  return Constants.expoConfig?.extra ?? {};
}

async function askKakao(): Promise<Answer> {
  const [core, user] = await Promise.all([import('@react-native-kakao/core'), import('@react-native-kakao/user')]);
  await core.initializeKakaoSDK(keys().kakaoNativeAppKey!);
  const nonce = freshId();
  return { token: (await user.login({ nonce })).idToken, nonce };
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
  const { kakaoNativeAppKey, googleWebClientId, googleIosClientId } = keys();
  const ios = Platform.OS === 'ios';
  const usable = { kakao: kakaoNativeAppKey, apple: ios, google: ios ? googleIosClientId : googleWebClientId };
  return PROVIDERS.filter((provider) => usable[provider]);
}

/** Null when the person backs out. */
export async function askProvider(provider: Provider): Promise<ProviderProof | null> {
  const answer = await { kakao: askKakao, apple: askApple, google: askGoogle }[provider]().catch((error: unknown) => {
    if (CANCELLED.includes((error as { code?: unknown } | null)?.code)) return null;
    throw error;
  });
  if (!answer) return null;
  if (!answer.token) throw new Error(`${provider} gave no ID token; OpenID Connect must be on in its console`);
  return { ...answer, provider, token: answer.token };
}
