// Why the owner check is asked for.

/** Something that needs its own check, whether or not the lock is on. */
export type CheckPurpose = 'turnOn' | 'turnOff' | 'lengthenDelay' | 'showText' | 'guardianConsent' | 'deleteAccount';
export type PromptPurpose = CheckPurpose | 'unlock';
