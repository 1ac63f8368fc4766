// A child enters a link code: their account is made or found, and takes its seat in the family space.
import type { User } from '@core/account';
import { ApiError } from '@core/api-error';
import { may } from '@core/roles';
import type { Role } from '@core/space';
import { createUser, readUser } from '../account/users';
import type { Identity } from '../auth/providers';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import { membersOf, seenSpaces, spaceSeenBy } from '../spaces/access';
import { addMember } from '../spaces/joining';
import { setChildDetails } from './details';
import { tellGuardians, tellSpace } from './inbox-items';
import { childLinkOf, standingLinks, type LinkRow, type UsedLink } from './links';
import { markRevoked } from './revoke';

async function shareASpace(db: Db, childId: string, adultId: string): Promise<boolean> {
  const shared = await seenSpaces(db, childId)
    .select('spaceId')
    .where('spaceId', 'in', seenSpaces(db, adultId).select('spaceId'))
    .executeTakeFirst();
  return shared !== undefined;
}

/** A stranger cannot make themselves the guardian of a child who has one. */
async function requireWelcome(db: Db, { id, guardianIds }: User, { guardianId }: LinkRow): Promise<void> {
  if (guardianIds.length === 0 || guardianIds.includes(guardianId)) return;
  if (!(await shareASpace(db, id, guardianId))) throw new ApiError('guardian_unknown');
}

/** An editor's code is for a child who is in the space, and no code is for the sibling of the child whom it names. */
async function isMeantFor(db: Db, child: User | undefined, link: LinkRow, guardianRole: Role): Promise<boolean> {
  const children = (await membersOf(db, [link.spaceId])).filter(({ role }) => role === 'child');
  const own = children.find(({ userId }) => userId === child?.id);
  if (!own) return !link.membersOnly;
  if (link.membersOnly && !may(guardianRole, 'becomeGuardian')) return false;
  return own.displayName === link.childName || children.every(({ displayName }) => displayName !== link.childName);
}

/** A guardian who registers their child again corrects the earlier link, so one that changes nothing is refused. */
async function supersedeEarlierLink(write: Write, link: UsedLink, isMember: boolean): Promise<void> {
  const earlier = (await standingLinks(write.db, link.spaceId)).find(
    ({ childUserId, guardianId }) => childUserId === link.childUserId && guardianId === link.guardianId,
  );
  if (!earlier) return;
  if (isMember && earlier.childName === link.childName && earlier.birthYear === link.birthYear)
    throw new ApiError('already_member');
  await markRevoked(write, earlier);
}

/**
 * `who` is an account's id, or the identity of someone who has none. Gives the child's id, or nothing for a code that is
 * unknown, revoked, expired or used by someone else. A refusal leaves the code unused.
 */
export async function redeemLinkCode(write: Write, who: string | Identity, code: string): Promise<string | undefined> {
  const { db, at } = write;
  const known = typeof who === 'string' ? await readUser(db, who) : undefined;
  if (known?.kind === 'adult') throw new ApiError('adult_account');

  const link = await db.selectFrom('child_links').selectAll().where('code', '=', code).executeTakeFirst();
  if (!link) return undefined;
  // The same child again, after an answer that was lost.
  if (link.state === 'linked' && link.childUserId === known?.id) return known.id;
  const space = await spaceSeenBy(db, link.guardianId, link.spaceId);
  if (!space || childLinkOf(link, at).state !== 'pending') return undefined;

  if (known) await requireWelcome(db, known, link);
  if (!(await isMeantFor(db, known, link, space.role))) return undefined;
  const profile = { displayName: link.childName, birthYear: link.birthYear, kind: 'child' } as const;
  const childId = typeof who === 'string' ? who : await createUser(write, who, profile);
  const used = { ...link, childUserId: childId };
  const isMember = Boolean(await spaceSeenBy(db, childId, space.id));
  await supersedeEarlierLink(write, used, isMember);
  if (!isMember) await addMember(write, childId, space, 'child');
  await db
    .updateTable('child_links')
    .set({ state: 'linked', childUserId: childId })
    .where('id', '=', link.id)
    .execute();
  if (known) await setChildDetails(write, childId, link);

  const otherGuardianIds = known && !known.guardianIds.includes(link.guardianId) ? known.guardianIds : [];
  await tellGuardians(write, 'guardian_added', used, link.guardianId, otherGuardianIds);
  await tellSpace(write, 'child_linked', used, childId, otherGuardianIds);
  return childId;
}
