// The phone's own face, fingerprint or passcode check.
import {
  authenticateAsync,
  AuthenticationType,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { CheckFailure, CheckMethod, CheckOutcome } from './ports/lock';

export interface PromptText {
  reason: string;
  cancel: string;
  usePasscode: string;
  /** What a browser calls the credential that it keeps for the check. */
  credentialName: string;
}

/** Android can ask for the passcode in an activity of its own, which sends the app to the background. */
export const PROMPT_PAUSES_APP = Platform.OS === 'android';

const FAILURES: Record<string, CheckFailure> = {
  user_cancel: 'cancelled',
  system_cancel: 'interrupted',
  app_cancel: 'interrupted',
  authentication_failed: 'notRecognised',
  unable_to_process: 'notRecognised',
  lockout: 'lockedOut',
  user_fallback: 'passcodeWanted',
  timeout: 'timedOut',
  not_available: 'sensorUnavailable',
  no_space: 'sensorUnavailable',
  missing_usage_description: 'sensorUnavailable',
  passcode_not_set: 'noScreenLock',
  // iOS means that no face or finger is enrolled; Android, that there is no screen lock at all.
  not_enrolled: Platform.OS === 'ios' ? 'sensorUnavailable' : 'noScreenLock',
};

export async function ownerCheckMethod(): Promise<CheckMethod> {
  const ios = Platform.OS === 'ios';
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  // Also the level of an iPhone whose owner denied this app Face ID.
  if (level === SecurityLevel.SECRET) return ios ? 'passcode' : 'screenLock';

  const sensors = await supportedAuthenticationTypesAsync();
  // Android lists the hardware, not what is enrolled, so with several sensors none can be named.
  const sensor = sensors.length === 1 ? sensors[0] : undefined;
  if (sensor === AuthenticationType.FACIAL_RECOGNITION) return ios ? 'faceId' : 'face';
  if (sensor === AuthenticationType.FINGERPRINT) return ios ? 'touchId' : 'fingerprint';
  return 'biometrics';
}

/** One call covers biometrics and then the passcode; the system decides when to move from one to the other. */
export async function askOwner(
  { reason, cancel, usePasscode }: PromptText,
  deliberate: boolean,
): Promise<CheckOutcome> {
  const result = await authenticateAsync({
    promptMessage: reason,
    cancelLabel: cancel,
    fallbackLabel: usePasscode,
    disableDeviceFallback: false,
    // 'strong' together with the passcode crashes Android 9 and 10.
    biometricsSecurityLevel: 'weak',
    requireConfirmation: deliberate,
  });
  return result.success === true ? 'passed' : (FAILURES[result.error] ?? 'broken');
}

export async function dismissOwnerPrompt(): Promise<void> {
  // iOS has no such call.
  if (Platform.OS === 'android') await cancelAuthenticate();
}

/** A phone's check belongs to the system, so the app has nothing to forget. */
export function forgetOwnerCredential(): void {}
