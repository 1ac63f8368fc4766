// Registering a child, and reading the links of a space.
import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { ApiError } from '@core/api-error';
import { firstChildYear, type ChildLink, type ChildLinkInput } from '@core/child';
import { yearOfDay } from '@core/days';
import { LIMITS } from '@core/limits';
import { may } from '@core/roles';
import { requireYearIn } from '../account/users';
import { issueCode, requireRoomForCode } from '../codes/issue';
import { flag } from '../database/flag';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import type { Write } from '../database/write';
import { idInUse } from '../http/input';
import { memberIdsOf, membersOf, requireRole } from '../spaces/access';

export type LinkRow = Selectable<Tables['child_links']>;

/** A link whose code a child has entered. */
export type UsedLink = LinkRow & { childUserId: string };

const STANDING = ['pending', 'linked'] as const;

export function isUsed(link: LinkRow): link is UsedLink {
  return link.childUserId !== null;
}

export function childLinkOf(row: LinkRow, at: string): ChildLink {
  const lapsed = row.state === 'pending' && row.expiresAt <= at;
  return { ...row, state: lapsed ? 'expired' : row.state, locationEnabled: false };
}

export function findLink(db: Db, id: string): Promise<LinkRow | undefined> {
  return db.selectFrom('child_links').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Every link of the space that has not been revoked, oldest first. */
export function standingLinks(db: Db, spaceId: string): Promise<LinkRow[]> {
  return db
    .selectFrom('child_links')
    .selectAll()
    .where('spaceId', '=', spaceId)
    .where('state', 'in', STANDING)
    .orderBy('consentAt')
    .orderBy('id')
    .execute();
}

/** A member sees their own links. The owner also sees other people's codes, and the links of the children who are here. */
export async function linksSeenBy(db: Db, userId: string, spaceId: string): Promise<LinkRow[]> {
  const { role } = await requireRole(db, userId, spaceId, 'read');
  const memberIds = await memberIdsOf(db, spaceId);
  const concernsSpace = (link: LinkRow): boolean => !isUsed(link) || memberIds.includes(link.childUserId);
  return (await standingLinks(db, spaceId)).filter(
    (link) => link.guardianId === userId || (may(role, 'manage') && concernsSpace(link)),
  );
}

/** The children of whom this person is a guardian, whether or not either is still in the link's space. */
export function linksOfGuardian(db: Db, guardianId: string): Promise<LinkRow[]> {
  return db
    .selectFrom('child_links')
    .selectAll()
    .where('guardianId', '=', guardianId)
    .where('state', '=', 'linked')
    .orderBy('consentAt')
    .orderBy('id')
    .execute();
}

export function requireChildYear(birthYear: number, at: string): void {
  const thisYear = yearOfDay(at);
  requireYearIn('birthYear', birthYear, firstChildYear(thisYear), thisYear);
}

export async function registerChild(write: Write, guardianId: string, input: ChildLinkInput): Promise<LinkRow> {
  const { db, at } = write;
  const { id = randomUUID(), spaceId, ...consent } = input;
  const space = await requireRole(db, guardianId, spaceId, 'becomeGuardian');
  const membersOnly = !may(space.role, 'manage');
  if (membersOnly && !(await membersOf(db, [spaceId])).some(({ role }) => role === 'child')) {
    throw new ApiError('not_allowed', { message: "Only the space's owner registers a new child" });
  }
  if (space.type !== 'family') throw new ApiError('not_allowed', { message: 'Only a family space can hold a child' });
  requireChildYear(consent.birthYear, at);

  const earlier = await findLink(db, id);
  if (earlier) {
    if (earlier.guardianId !== guardianId || earlier.spaceId !== spaceId) throw idInUse();
    // The form may have been corrected since the try whose answer was lost.
    await db.updateTable('child_links').set(consent).where('id', '=', id).where('state', '=', 'pending').execute();
  } else {
    requireRoomForCode((await standingLinks(db, spaceId)).filter((link) => !isUsed(link)).length);
    const issued = await issueCode(write, 'child_links', LIMITS.linkCodeHours);
    await db
      .insertInto('child_links')
      .values({
        ...consent,
        ...issued,
        id,
        spaceId,
        guardianId,
        consentAt: at,
        state: 'pending',
        membersOnly: flag(membersOnly),
      })
      .execute();
  }
  write.stamp('household', [guardianId, space.ownerId]);
  return (await findLink(db, id))!;
}
