// Making, listing and revoking invites, and joining with one.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@core/api-error';
import { LIMITS } from '@core/limits';
import type { Invite, InviteInput, Space, RedeemInput } from '@core/space';
import { issueCode, requireRoomForCode } from '../codes/issue';
import type { Db } from '../database/store';
import { type Write, isReplay, wasSeen } from '../database/write';
import { idInUse } from '../http/input';
import { aboutSpace, addToInboxes } from '../inbox/add';
import { requireRole, spaceSeenBy } from '../spaces/access';
import { addMember } from '../spaces/joining';

function findInvite(db: Db, id: string): Promise<Invite | undefined> {
  return db.selectFrom('invites').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function createInvite(
  write: Write,
  userId: string,
  { id = randomUUID(), spaceId, role }: InviteInput,
): Promise<Invite> {
  await requireRole(write.db, userId, spaceId, 'manage');
  const made = await findInvite(write.db, id);
  if (made?.createdBy === userId && made.spaceId === spaceId && made.role === role) return made;
  if (made) throw idInUse();
  requireRoomForCode((await openInvites(write.db, userId, spaceId, write.at)).length);
  const issued = await issueCode(write, 'invites', LIMITS.inviteHours);
  const invite: Invite = { ...issued, id, spaceId, role, createdBy: userId, state: 'open' };
  await write.db.insertInto('invites').values(invite).execute();
  write.stamp('household', [userId]);
  return invite;
}

/** The invites that would still work at the instant `at`, newest first. */
export async function openInvites(db: Db, userId: string, spaceId: string, at: string): Promise<Invite[]> {
  await requireRole(db, userId, spaceId, 'manage');
  return db
    .selectFrom('invites')
    .selectAll()
    .where('spaceId', '=', spaceId)
    .where('expiresAt', '>', at)
    .where('state', '=', 'open')
    .orderBy('expiresAt', 'desc')
    .execute();
}

/** Revoking again changes nothing. A used invite is refused, since the owner must not think that nobody got in. */
export async function revokeInvite(write: Write, userId: string, id: string): Promise<void> {
  const invite = await findInvite(write.db, id);
  if (!invite) throw new ApiError('not_found');
  await requireRole(write.db, userId, invite.spaceId, 'manage');
  if (invite.state === 'used') throw new ApiError('invite_used');
  await write.db.updateTable('invites').set({ state: 'revoked' }).where('id', '=', id).execute();
  write.stamp('household', [userId]);
}

/** Finds nothing for a code that is unknown, used, revoked or expired. A refusal leaves the code unused. */
export async function redeemInvite(
  write: Write,
  userId: string,
  { id, code }: RedeemInput,
): Promise<Space | undefined> {
  const invite = await write.db
    .selectFrom('invites')
    .innerJoin('spaces', 'spaces.id', 'invites.spaceId')
    .select(['invites.id', 'spaceId', 'role', 'createdBy', 'type', 'state', 'expiresAt'])
    .where('code', '=', code)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!invite) return undefined;
  const request = ['join', invite.id, id];
  if (id && (await wasSeen(write, userId, request))) return spaceSeenBy(write.db, userId, invite.spaceId);
  if (invite.state !== 'open' || invite.expiresAt <= write.at) return undefined;
  if (id) await isReplay(write, userId, request);

  const { spaceId, type, role, createdBy } = invite;
  const space = await addMember(write, userId, { id: spaceId, type }, role);
  await write.db.updateTable('invites').set({ state: 'used' }).where('id', '=', invite.id).execute();

  await addToInboxes(write, [userId], aboutSpace('you_joined', space, createdBy, { role }));
  // An invite outlives a transfer of ownership, but not its maker's membership.
  await addToInboxes(write, [createdBy, space.ownerId], aboutSpace('member_joined', space, userId, { role }));
  return space;
}
