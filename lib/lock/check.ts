// Why the owner check is asked for.

/** A step outside the lock's own settings that must be the owner's. */
export type GraveStep = 'guardianConsent' | 'deleteAccount' | 'linkAccount' | 'unlinkAccount' | 'signOutDevices';
/** Something that needs its own check, whether or not the lock is on. */
export type CheckPurpose = 'turnOn' | 'turnOff' | 'lengthenDelay' | 'showText' | GraveStep;
export type PromptPurpose = CheckPurpose | 'unlock';
