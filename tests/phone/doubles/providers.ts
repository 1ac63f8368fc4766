// The native modules of Kakao's, Apple's and Google's sign-in. Their JavaScript libraries are the real ones.
import { NativeModules } from 'react-native';
import { native } from '../harness/process';

const GOOGLE_CANCELLED = host.platform === 'ios' ? '-5' : '12501';
const CANCELLED = { kakao: 'Cancelled', apple: 'ERR_REQUEST_CANCELED', google: GOOGLE_CANCELLED };

const fresh = () => ({
  /** The next sign-in is cancelled, or fails with this native code. */
  failure: null as string | null,
  setUp: {} as Record<string, unknown>,
  /** Google remembers the last account, and hands it back without asking. */
  googleToken: null as string | null,
  /** `waiting` is KakaoTalk on iOS showing its consent page: the login stays pending until `answerKakaoTalk`. */
  kakaoTalk: 'absent' as 'absent' | 'signedIn' | 'signedOut' | 'waiting',
  answerKakaoTalk: () => {},
  /** Where each Kakao login was shown. */
  kakaoLogins: [] as ('talk' | 'browser')[],
});

export const providers = {
  ...fresh(),
  /** Makes the ID token. Null is a sign-in that gave none. */
  issue: async (_provider: string, _nonce?: string): Promise<string | null> => null,
};

beforeEach(() => void Object.assign(providers, fresh()));

const nativeError = (code: string, message = code) => Object.assign(new Error(message), { code });

function signIn(provider: keyof typeof CANCELLED, nonce?: string) {
  const { failure } = providers;
  if (!failure) return providers.issue(provider, nonce);
  throw nativeError(failure === 'cancel' ? CANCELLED[provider] : failure);
}

Object.assign(NativeModules, {
  RNCKakaoCore: { initializeKakaoSDK: (key: string) => (providers.setUp.kakao = key) },
  RNCKakaoUser: {
    isKakaoTalkLoginAvailable: native(() => providers.kakaoTalk !== 'absent'),
    login: native(async (_terms, _prompts, byAccount, _scopes, nonce?: string) => {
      if (!providers.setUp.kakao) throw nativeError('Package-SDKNotInitialized');
      const talk = byAccount ? 'absent' : providers.kakaoTalk;
      providers.kakaoLogins.push(talk === 'absent' ? 'browser' : 'talk');
      if (talk === 'signedOut') throw nativeError('Unknown', 'Nobody is signed in to KakaoTalk');
      if (talk === 'waiting') await new Promise<void>((answer) => (providers.answerKakaoTalk = answer));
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
