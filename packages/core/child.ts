// Child links: a guardian's consent, and the code that ties a child's account to a family space.
import { z } from 'zod';
import { birthYearField, proofInput } from './account';
import { uuidField } from './fields';
import { LIMITS } from './limits';
import { codeInput } from './space';
import { lineOf } from './text';

/** Names the wording of the statements. Raise it whenever their meaning changes, in either language. */
export const CONSENT_VERSION = '1';
export const CONSENT_STATEMENTS = ['guardian', 'stored', 'shared', 'withdrawal'] as const;
export type ConsentStatement = (typeof CONSENT_STATEMENTS)[number];

/** With an `id` made by the client, sending the same request twice makes one link. */
export const childLinkInput = z.object({
  id: uuidField.optional(),
  spaceId: uuidField,
  childName: lineOf(LIMITS.displayName),
  birthYear: birthYearField,
  consentVersion: z.literal(CONSENT_VERSION),
});
export type ChildLinkInput = z.infer<typeof childLinkInput>;

/** `PATCH /child-links/{id}`. */
export const childDetailsInput = childLinkInput.pick({ childName: true, birthYear: true });
export type ChildDetails = z.infer<typeof childDetailsInput>;

export const childLinkSchema = z.object({
  id: z.string(),
  spaceId: z.string(),
  guardianId: z.string(),
  childName: z.string(),
  birthYear: z.number(),
  consentVersion: z.string(),
  consentAt: z.string(),
  code: z.string(),
  expiresAt: z.string(),
  childUserId: z.string().nullable(),
  state: z.enum(['pending', 'linked', 'revoked', 'expired']),
  locationEnabled: z.literal(false),
});
export type ChildLink = z.infer<typeof childLinkSchema>;

/** Its code still works. */
export function isWaiting({ state, expiresAt }: ChildLink, now: number): boolean {
  return state === 'pending' && Date.parse(expiresAt) > now;
}

/** `POST /child-links/redeem`, for a child who may have no account yet. */
export const linkCodeInput = proofInput.extend(codeInput.shape);

/** The first birth year that can still need a guardian: that of someone who turns 14 this year. */
export function firstChildYear(thisYear: number): number {
  return thisYear - LIMITS.adultAge;
}
