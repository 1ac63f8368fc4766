// Registering a child, and reading the links of a space.
import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { firstChildYear, type ChildLink, type ChildLinkInput } from '@core/child';
import { LIMITS } from '@core/limits';
import { ApiError } from '@core/api-error';
import { may } from '@core/roles';
import { requireYearIn } from '../account/users';
import { issueCode } from '../codes/issue';
import type { Db } from '../database/store';
import type { Tables } from '../database/tables';
import type { Write } from '../database/write';
import { idInUse } from '../http/input';
import { requireRole } from '../spaces/access';

export type LinkRow = Selectable<Tables['child_links']>;

export const STANDING = ['pending', 'linked'] as const;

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

/** The owner sees every link of the space, and any other member their own. */
export async function linksSeenBy(db: Db, userId: string, spaceId: string): Promise<LinkRow[]> {
  const { role } = await requireRole(db, userId, spaceId, 'read');
  return (await standingLinks(db, spaceId)).filter((link) => may(role, 'manage') || link.guardianId === userId);
}

export async function registerChild(write: Write, guardianId: string, input: ChildLinkInput): Promise<LinkRow> {
  const { db, at } = write;
  const { id = randomUUID(), spaceId, ...consent } = input;
  const space = await requireRole(db, guardianId, spaceId, 'manage');
  if (space.type !== 'family') throw new ApiError('not_allowed', { message: 'Only a family space can hold a child' });
  const thisYear = Number(at.slice(0, 4));
  requireYearIn('birthYear', consent.birthYear, firstChildYear(thisYear), thisYear);

  const earlier = await findLink(db, id);
  if (earlier) {
    if (earlier.guardianId !== guardianId || earlier.spaceId !== spaceId) throw idInUse();
    // The form may have been corrected since the try whose answer was lost.
    await db.updateTable('child_links').set(consent).where('id', '=', id).where('state', '=', 'pending').execute();
  } else {
    if ((await standingLinks(db, spaceId)).length >= LIMITS.membersPerSpace) throw new ApiError('space_full');
    const issued = await issueCode(write, 'child_links', LIMITS.linkCodeHours);
    await db
      .insertInto('child_links')
      .values({ ...consent, ...issued, id, spaceId, guardianId, consentAt: at, state: 'pending' })
      .execute();
  }
  write.stamp('household', [guardianId]);
  return (await findLink(db, id))!;
}
