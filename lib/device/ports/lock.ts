// What the device tells the app lock: the time, whether the app is in front, and how an owner check went.

/** One reading of both clocks, in milliseconds. */
export interface Stamp {
  /** Runs on in sleep, but anyone holding the phone can set it. */
  wall: number;
  /** Cannot be set, but stops in sleep. */
  monotonic: number;
}

/** `inactive` is still on screen: under the app switcher, a system panel or the owner prompt. */
export type Presence = 'active' | 'inactive' | 'background';

export type CheckMethod =
  | 'faceId'
  | 'touchId'
  | 'passcode'
  | 'face'
  | 'fingerprint'
  | 'biometrics'
  | 'screenLock'
  | 'browser'
  /** The device has no screen lock, so it cannot tell its owner from anyone else. */
  | 'none';

export type CheckFailure =
  | 'cancelled'
  /** Closed by the system or by the app, not by the person. */
  | 'interrupted'
  /** The same check was already under way. */
  | 'duplicate'
  | 'notRecognised'
  | 'lockedOut'
  | 'passcodeWanted'
  | 'timedOut'
  | 'sensorUnavailable'
  | 'noScreenLock'
  /** A browser does not say whether the person cancelled, failed or no longer has the credential. */
  | 'unconfirmed'
  | 'broken';

export type CheckOutcome = 'passed' | CheckFailure;
