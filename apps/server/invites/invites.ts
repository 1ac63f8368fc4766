// Making an invite and joining with one.
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@core/limits';
import type { Invite, InviteInput, Space } from '@core/space';
import { issueCode } from '../codes/issue';
import type { Write } from '../database/write';
import { announce } from '../inbox/announce';
import { requireRole, spaceSeenBy } from '../spaces/access';
import { takeSeat } from '../spaces/joining';

export async function createInvite(write: Write, userId: string, { spaceId, role }: InviteInput): Promise<Invite> {
  await requireRole(write.db, userId, spaceId, 'manage');
  const issued = await issueCode(write, 'invites', LIMITS.inviteHours);
  const invite: Invite = { ...issued, id: randomUUID(), spaceId, role, createdBy: userId, state: 'open' };
  await write.db.insertInto('invites').values(invite).execute();
  return invite;
}

/** Finds nothing for a code that is unknown, used, revoked or expired. A refusal leaves the code unused. */
export async function redeemInvite(write: Write, userId: string, code: string): Promise<Space | undefined> {
  const invite = await write.db
    .selectFrom('invites')
    .innerJoin('spaces', 'spaces.id', 'invites.spaceId')
    .select(['invites.id', 'spaceId', 'role', 'createdBy', 'type'])
    .where('code', '=', code)
    .where('state', '=', 'open')
    .where('expiresAt', '>', write.at)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!invite) return undefined;

  const { spaceId, type, role, createdBy } = invite;
  const space = await takeSeat(write, userId, { id: spaceId, type }, role);
  await write.db.updateTable('invites').set({ state: 'used' }).where('id', '=', invite.id).execute();

  const news = { title: space.name, spaceId, targetType: 'space', targetId: spaceId, detail: { role } } as const;
  await announce(write, [userId], { ...news, event: 'you_joined', actorId: createdBy });
  const inviterIsHere = await spaceSeenBy(write.db, createdBy, spaceId);
  const host = inviterIsHere && createdBy !== userId ? createdBy : space.ownerId;
  await announce(write, [host], { ...news, event: 'member_joined', actorId: userId });
  return space;
}
