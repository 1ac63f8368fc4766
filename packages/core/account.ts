// People, their social identities and signing in.
import { z } from 'zod';
import { wholeNumber } from './fields';
import { LIMITS } from './limits';
import { lineOf } from './text';

export const PROVIDERS = ['kakao', 'apple', 'google'] as const;
export const providerField = z.enum(PROVIDERS);
export type Provider = z.infer<typeof providerField>;

export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  displayName: z.string(),
  birthYear: z.number(),
  kind: z.enum(['adult', 'child']),
  guardianIds: z.array(z.string()),
  lockEnabled: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const identitySchema = z.object({ provider: providerField, linkedAt: z.string() });
export type LinkedIdentity = z.infer<typeof identitySchema>;

export const alertPrefsSchema = z.object({ reminders: z.boolean(), invites: z.boolean(), activity: z.boolean() });
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;

export const birthYearField = wholeNumber(LIMITS.firstYear, LIMITS.lastYear);

export const profileInput = z.object({
  displayName: lineOf(LIMITS.displayName),
  birthYear: birthYearField,
  birthdayPassed: z.boolean().optional().describe('Needed in the year of the 14th birthday: whether that day has come'),
});
export type ProfileInput = z.infer<typeof profileInput>;

/** What a provider's sign-in hands back. Apple's `authorizationCode` lets the server revoke it later. */
export const proofInput = z.object({
  provider: providerField,
  token: z.string().min(1).max(8192),
  nonce: z.string().max(256).optional(),
  authorizationCode: z.string().max(1024).optional(),
});
export type ProviderProof = z.infer<typeof proofInput>;

export const loginInput = proofInput.extend({ profile: profileInput.optional() });

export const signedInSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** `PATCH /me`. */
export const accountPatch = z.object({
  displayName: profileInput.shape.displayName.optional(),
  lockEnabled: z.boolean().optional(),
  prefs: alertPrefsSchema.partial().optional(),
});
export type AccountPatch = z.infer<typeof accountPatch>;

/** `GET /auth/options`: how this server lets people in. */
export const signInOptionsSchema = z.object({ local: z.boolean(), providers: z.array(providerField) });
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/** A session ends after this long unused. */
export const SESSION_IDLE_DAYS = 180;

/** `GET /auth/sessions`: a device that is signed in. */
export const deviceSessionSchema = z.object({
  id: z.string(),
  current: z.boolean(),
  platform: z.string().nullable().describe('ios, android or web; null if it has never opened /live'),
  provider: providerField.nullable().describe('Whose sign-in opened it; null if that was not recorded'),
  createdAt: z.string(),
  lastUsedAt: z.string().describe('True to the hour'),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

/** Whether unlinking `provider` ends the session. One whose provider is not known ends with any. */
export function endsWithProvider(session: Pick<DeviceSession, 'provider'>, provider: Provider): boolean {
  return session.provider === provider || session.provider === null;
}

/** In the year of the 14th birthday, the birth year alone does not say whether a guardian is needed. */
export function birthdayDecides(birthYear: number, thisYear: number): boolean {
  return thisYear - birthYear === LIMITS.adultAge;
}

export function needsGuardian(birthYear: number, thisYear: number, birthdayPassed = false): boolean {
  return birthdayDecides(birthYear, thisYear) ? !birthdayPassed : thisYear - birthYear < LIMITS.adultAge;
}
