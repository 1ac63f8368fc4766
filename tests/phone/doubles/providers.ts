// The native modules of Kakao's, Apple's and Google's sign-in. Their JavaScript libraries are the real ones.
import { NativeModules } from 'react-native';
import { native } from '../harness/process';

const GOOGLE_CANCELLED = host.platform === 'ios' ? '-5' : '12501';
const CANCELLED = { kakao: 'Cancelled', apple: 'ERR_REQUEST_CANCELED', google: GOOGLE_CANCELLED };

export const providers = {
  /** Makes the ID token. Null is a sign-in that gave none. */
  issue: async (_provider: string, _nonce?: string): Promise<string | null> => null,
  /** The next sign-in is cancelled, or fails with this native code. */
  failure: null as string | null,
  setUp: {} as Record<string, unknown>,
  /** Google remembers the last account, and hands it back without asking. */
  googleToken: null as string | null,
};

beforeEach(() => void Object.assign(providers, { failure: null, setUp: {}, googleToken: null }));

function signIn(provider: keyof typeof CANCELLED, nonce?: string) {
  const { failure } = providers;
  if (!failure) return providers.issue(provider, nonce);
  throw Object.assign(new Error(failure), { code: failure === 'cancel' ? CANCELLED[provider] : failure });
}

Object.assign(NativeModules, {
  RNCKakaoCore: { initializeKakaoSDK: (key: string) => (providers.setUp.kakao = key) },
  RNCKakaoUser: {
    login: native(async (_terms, _prompts, _byAccount, _scopes, nonce?: string) => {
      if (!providers.setUp.kakao) throw new Error('The Kakao SDK is not initialised');
      return { accessToken: 'access', idToken: await signIn('kakao', nonce) };
    }),
  },
  RNGoogleSignin: {
    getConstants: () => ({ SIGN_IN_CANCELLED: GOOGLE_CANCELLED }),
    configure: async (options: object) => void (providers.setUp.google = options),
    playServicesAvailable: native(() => true),
    signOut: native(() => (providers.googleToken = null)),
    signIn: native(async () => ({ idToken: (providers.googleToken ??= await signIn('google')), user: {} })),
  },
});

jest.doMock('expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  __esModule: true,
  default: {
    requestAsync: native(async ({ nonce }: { nonce?: string }) => ({
      user: '001.apple',
      identityToken: await signIn('apple', nonce),
      authorizationCode: 'apple-code',
    })),
  },
}));
