// Making a space and adding a member to one.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@core/api-error';
import { LIMITS } from '@core/limits';
import { memberLimitOf, SPACE_COLOUR_COUNT, type Role, type Space, type SpaceInput } from '@core/space';
import type { Write } from '../database/write';
import { idInUse } from '../http/input';
import { memberIdsOf, requireRole, spaceSeenBy, spacesOf } from './access';

function leastUsedColour(spaces: readonly Space[]): number {
  const uses = Array.from(
    { length: SPACE_COLOUR_COUNT },
    (_, colour) => spaces.filter((space) => space.colour === colour).length,
  );
  return uses.indexOf(Math.min(...uses));
}

export async function addMember(
  write: Write,
  userId: string,
  space: Pick<Space, 'id' | 'type'>,
  role: Role,
): Promise<Space> {
  const { db } = write;
  const memberIds = await memberIdsOf(db, space.id);
  if (memberIds.includes(userId)) throw new ApiError('already_member');
  if (memberIds.length >= memberLimitOf(space.type))
    throw new ApiError(space.type === 'couple' ? 'couple_full' : 'space_full');
  const joined = await spacesOf(db, userId);
  if (joined.length >= LIMITS.spacesPerPerson) throw new ApiError('too_many_spaces', { limit: LIMITS.spacesPerPerson });

  const { lastSlot } = await db
    .updateTable('users')
    .set((eb) => ({ lastSlot: eb('lastSlot', '+', 1) }))
    .where('id', '=', userId)
    // An account that is being deleted has an empty name. A request that was under way must not give it a seat.
    .where('displayName', '<>', '')
    .returning('lastSlot')
    .executeTakeFirstOrThrow(() => new ApiError('signed_out'));
  const membership = { role, status: 'active', joinedAt: write.at, colour: leastUsedColour(joined) } as const;
  await db
    .insertInto('memberships')
    .values({ ...membership, spaceId: space.id, userId, slot: lastSlot })
    .onConflict((conflict) => conflict.columns(['spaceId', 'userId']).doUpdateSet(membership))
    .execute();
  write.stamp('household', [...memberIds, userId]);
  write.stamp('news', [userId]);
  return requireRole(db, userId, space.id, 'read');
}

export async function createSpace(
  write: Write,
  ownerId: string,
  { id = randomUUID(), type, name }: SpaceInput,
): Promise<Space> {
  const { db } = write;
  const made = await spaceSeenBy(db, ownerId, id);
  if (made?.ownerId === ownerId) {
    // The form may have been corrected since the try whose answer was lost. Once others have joined, it is too late.
    if ((await memberIdsOf(db, id)).length > 1) return made;
    await db.updateTable('spaces').set({ type, name }).where('id', '=', id).execute();
    write.stamp('household', [ownerId]);
    return { ...made, type, name };
  }
  // Spaces and people both name feeds, so a space may not borrow a person's id either.
  const taken = await db
    .selectFrom('spaces')
    .select('id')
    .where('id', '=', id)
    .unionAll(db.selectFrom('users').select('id').where('id', '=', id))
    .executeTakeFirst();
  if (taken) throw idInUse();

  await db.insertInto('spaces').values({ id, type, name, ownerId, createdAt: write.at }).execute();
  return addMember(write, ownerId, { id, type }, 'owner');
}
