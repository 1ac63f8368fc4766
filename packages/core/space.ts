// Spaces, their members and invites.
import { z } from 'zod';
import { typedCode } from './codes';
import { uuidField } from './fields';
import { LIMITS } from './limits';
import { lineOf } from './text';

export const SPACE_TYPES = ['family', 'couple', 'friends'] as const;
export type SpaceType = (typeof SPACE_TYPES)[number];

export const roleField = z.enum(['owner', 'editor', 'viewer', 'child']);
export type Role = z.infer<typeof roleField>;

export const SPACE_COLOUR_COUNT = 10;

/** A space as one member sees it: `role` and `colour` (an index into the palette) are that member's own. */
export const spaceSchema = z.object({
  id: z.string(),
  type: z.enum(SPACE_TYPES),
  name: z.string(),
  ownerId: z.string(),
  createdAt: z.string(),
  role: roleField,
  colour: z.number(),
});
export type Space = z.infer<typeof spaceSchema>;

export const memberSchema = z.object({
  spaceId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  role: roleField,
  joinedAt: z.string(),
  status: z.enum(['active', 'removed']),
});
export type Member = z.infer<typeof memberSchema>;

/** With an `id` made by the client, a second request corrects the space and makes no other. */
export const spaceInput = z.object({
  id: uuidField.optional(),
  type: z.enum(SPACE_TYPES),
  name: lineOf(LIMITS.spaceName),
});
export type SpaceInput = z.infer<typeof spaceInput>;

export const renameInput = spaceInput.pick({ name: true });

/** The role `owner` transfers ownership. Only a link code makes someone a child. */
export const roleInput = z.object({ role: roleField.exclude(['child']) });
export type RoleInput = z.infer<typeof roleInput>;

/** With an `id` made by the client, sending the same request twice makes one invite. */
export const inviteInput = z.object({
  id: uuidField.optional(),
  spaceId: uuidField,
  role: roleField.extract(['editor', 'viewer']),
});
export type InviteInput = z.infer<typeof inviteInput>;

export const inviteSchema = z.object({
  id: z.string(),
  spaceId: z.string(),
  code: z.string(),
  role: inviteInput.shape.role,
  createdBy: z.string(),
  expiresAt: z.string(),
  state: z.enum(['open', 'used', 'revoked', 'expired']),
});
export type Invite = z.infer<typeof inviteSchema>;

export const codeInput = z.object({ code: typedCode });

/** With an `id` made by the client, sending the same request twice gives the space both times. */
export const redeemInput = codeInput.extend({ id: uuidField.optional() });
export type RedeemInput = z.infer<typeof redeemInput>;

export function memberLimitOf(type: SpaceType): number {
  return type === 'couple' ? LIMITS.membersPerCouple : LIMITS.membersPerSpace;
}
