// The vocabulary of the owner check: why it is asked for, how the device does it and how it can end.

/** Something that needs its own check, whether or not the lock is on. */
export type CheckPurpose = 'turnOn' | 'turnOff' | 'lengthenDelay' | 'showText' | 'guardianConsent' | 'deleteAccount';
export type PromptPurpose = CheckPurpose | 'unlock';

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
