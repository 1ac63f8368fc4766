// Who is in which space, and whether their role allows an action.
import type { SelectQueryBuilder } from 'kysely';
import { ApiError } from '@core/api-error';
import { may, type SpaceAction } from '@core/roles';
import type { Member, Space } from '@core/space';
import { prepared } from '../database/prepared';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';

/** The one definition of "can see": an active membership of a space that is not deleted. */
export function seenSpaces(db: Db, userId: string): SelectQueryBuilder<Tables, 'memberships' | 'spaces', object> {
  return db
    .selectFrom('memberships')
    .innerJoin('spaces', 'spaces.id', 'memberships.spaceId')
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'active')
    .where('spaces.deletedAt', 'is', null);
}

function spaceViews(db: Db, userId: string): SelectQueryBuilder<Tables, 'memberships' | 'spaces', Space> {
  return seenSpaces(db, userId)
    .select(['id', 'type', 'name', 'ownerId', 'createdAt', 'role', 'colour'])
    .$narrowType<{ ownerId: string }>();
}

export function spacesOf(db: Db, userId: string): Promise<Space[]> {
  return spaceViews(db, userId).orderBy('slot').execute();
}

const seenSpace = prepared((db, { userId, spaceId }: { userId: string; spaceId: string }) =>
  spaceViews(db, userId).where('memberships.spaceId', '=', spaceId),
);

export async function spaceSeenBy(db: Db, userId: string, spaceId: string): Promise<Space | undefined> {
  return (await seenSpace(db, { userId, spaceId }))[0];
}

/** An outsider gets 404, as if the space did not exist; a member whose role falls short gets 403. */
export async function requireRole(db: Db, userId: string, spaceId: string, action: SpaceAction): Promise<Space> {
  const space = await spaceSeenBy(db, userId, spaceId);
  if (!space) throw new ApiError('not_found');
  if (!may(space.role, action)) throw new ApiError('not_allowed');
  return space;
}

/** The owner first, then in order of joining. */
export async function membersOf(db: Db, spaceIds: readonly string[]): Promise<Member[]> {
  if (spaceIds.length === 0) return [];
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['spaceId', 'userId', 'displayName', 'role', 'joinedAt', 'status'])
    .where('spaceId', 'in', spaceIds)
    .where('status', '=', 'active')
    .orderBy((eb) => eb('role', '<>', 'owner'))
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();
}

const activeMembers = prepared((db, { spaceId }: { spaceId: string }) =>
  db.selectFrom('memberships').select('userId').where('spaceId', '=', spaceId).where('status', '=', 'active'),
);

export async function memberIdsOf(db: Db, spaceId: string): Promise<string[]> {
  return (await activeMembers(db, { spaceId })).map((row) => row.userId);
}
