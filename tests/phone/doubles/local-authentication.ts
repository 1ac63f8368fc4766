// expo-local-authentication. A prompt stays open until the test ends it, moves the app's state as the system's does,
// and gives one result: single misses of a face or finger never reach JavaScript.
import { native, onProcessEnd } from '../harness/process';
import { settle } from '../harness/settle';
import { appState } from './app-state';

const ios = host.platform === 'ios';
const [FINGERPRINT, FACE] = [1, 2];

type Result = { success: boolean; error?: string };
export type PromptStep = 'away' | 'result' | 'back';

interface OpenPrompt {
  resolve(result: Result): void;
  reject(error: Error): void;
}

const fresh = () => ({
  /** 'secret' is a passcode alone, which is also what iOS reports when Face ID is denied to the app. */
  enrolled: 'biometric' as 'none' | 'secret' | 'biometric',
  sensors: [ios ? FACE : FINGERPRINT],
  /** Before Android 11 the passcode is asked for by another activity, which sends the app to the background. */
  oldAndroid: false,
  /** False leaves all of the prompt's app-state events to the test. */
  movesApp: true,
  /** The options of every call. */
  asked: [] as { promptMessage: string; disableDeviceFallback?: boolean }[],
  open: null as OpenPrompt | null,
});

function moveApp(away: boolean) {
  if (ios) {
    if (appState.current !== 'background') appState.set(away ? 'inactive' : 'active');
  } else if (ownerPrompt.oldAndroid) appState.set(away ? 'background' : 'active');
  else if (appState.current === 'active') appState.focus(!away);
}

async function end(finish: (prompt: OpenPrompt) => void, order: PromptStep[] = ['result', 'back']) {
  await settle();
  const prompt = ownerPrompt.open;
  if (!prompt) throw new Error('No owner prompt is open');
  for (const step of order) {
    if (step === 'result') {
      ownerPrompt.open = null;
      finish(prompt);
    } else moveApp(step === 'away');
    await settle();
  }
}

export const ownerPrompt = {
  ...fresh(),
  pass: (order?: PromptStep[]) => end(({ resolve }) => resolve({ success: true }), order),
  fail: (error: string, order?: PromptStep[]) => end(({ resolve }) => resolve({ success: false, error }), order),
  cancel: () => ownerPrompt.fail('user_cancel'),
  reject: () => end(({ reject }) => reject(new Error('Canceled authentication due to an internal error'))),
  /** The prompt goes from the screen with no result. Returns the means to deliver one late. */
  async vanish() {
    await settle();
    const prompt = ownerPrompt.open!;
    // Android's module goes on counting it as open, and refuses another until it is cancelled.
    if (ios) ownerPrompt.open = null;
    moveApp(false);
    await settle();
    return prompt.resolve;
  },
};

beforeEach(() => void Object.assign(ownerPrompt, fresh()));
onProcessEnd(() => (ownerPrompt.open = null));

function authenticate(options: { promptMessage: string; biometricsSecurityLevel?: string }): Result | Promise<Result> {
  if (!options.promptMessage) throw new Error('`options.promptMessage` must be a non-empty string');
  if (ownerPrompt.oldAndroid && options.biometricsSecurityLevel === 'strong')
    throw new Error('Unsupported combination');
  ownerPrompt.asked.push(options);
  if (ownerPrompt.enrolled === 'none') return { success: false, error: ios ? 'passcode_not_set' : 'not_enrolled' };
  if (ownerPrompt.open && !ios) return { success: false, error: 'app_cancel' };
  ownerPrompt.open?.resolve({ success: false, error: 'system_cancel' });
  return new Promise((resolve, reject) => {
    ownerPrompt.open = { resolve, reject };
    if (ownerPrompt.movesApp) moveApp(true);
  });
}

jest.doMock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT, FACIAL_RECOGNITION: FACE, IRIS: 3 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: native(() => ({ none: 0, secret: 1, biometric: 3 })[ownerPrompt.enrolled]),
  supportedAuthenticationTypesAsync: native(() => ownerPrompt.sensors),
  authenticateAsync: native(authenticate),
  cancelAuthenticate: native(() => {
    if (ios) throw new Error('The method expo-local-authentication.cancelAuthenticate is not available on ios');
    ownerPrompt.open?.resolve({ success: false, error: 'user_cancel' });
    ownerPrompt.open = null;
  }),
}));
