// A child enters a link code: their account is made or found, and takes its seat in the family space.
import { ApiError } from '@core/api-error';
import { createUser, readUser } from '../account/users';
import type { Identity } from '../auth/providers';
import type { Db } from '../database/store';
import type { Write } from '../database/write';
import { seenSpaces, spaceSeenBy } from '../spaces/access';
import { addMember } from '../spaces/joining';
import { childLinkOf, standingLinks, type LinkRow } from './links';
import { addLinkToInboxes } from './inbox-items';

async function shareASpace(db: Db, childId: string, adultId: string): Promise<boolean> {
  const shared = await seenSpaces(db, childId)
    .select('spaceId')
    .where('spaceId', 'in', seenSpaces(db, adultId).select('spaceId'))
    .executeTakeFirst();
  return shared !== undefined;
}

/** A stranger cannot make themselves the guardian of a child who has one. */
async function requireWelcome(db: Db, childId: string, guardianIds: string[], link: LinkRow): Promise<void> {
  if (guardianIds.length === 0) return;
  if (!(await shareASpace(db, childId, link.guardianId))) throw new ApiError('guardian_unknown');
  const twice = (await standingLinks(db, link.spaceId)).some(
    ({ childUserId, guardianId }) => childUserId === childId && guardianId === link.guardianId,
  );
  if (twice) throw new ApiError('already_member');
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

  if (known) await requireWelcome(db, known.id, known.guardianIds, link);
  const profile = { displayName: link.childName, birthYear: link.birthYear, kind: 'child' } as const;
  const childId = typeof who === 'string' ? who : await createUser(write, who, profile);
  if (!(await spaceSeenBy(db, childId, space.id))) await addMember(write, childId, space, 'child');
  await db
    .updateTable('child_links')
    .set({ state: 'linked', childUserId: childId })
    .where('id', '=', link.id)
    .execute();
  await addLinkToInboxes(write, 'child_linked', link, childId, childId);
  return childId;
}
