// A guardian corrects a child's name and birth year.
import { ApiError } from '@core/api-error';
import type { ChildDetails } from '@core/child';
import { renameUser } from '../account/rename';
import { guardiansOf } from '../account/users';
import type { Write } from '../database/write';
import { requote } from '../inbox/quotes';
import { memberIdsOf, requireRole } from '../spaces/access';
import { findLink, isUsed, requireChildYear, type LinkRow } from './links';

/** The account and all of its links hold the same details. */
export async function setChildDetails(
  write: Write,
  childId: string,
  { childName, birthYear }: ChildDetails,
): Promise<void> {
  await write.db.updateTable('users').set({ birthYear }).where('id', '=', childId).execute();
  await write.db.updateTable('child_links').set({ childName, birthYear }).where('childUserId', '=', childId).execute();
  await renameUser(write, childId, childName);
  await requote(write, childId, childName);
  write.stamp('household', await guardiansOf(write.db, childId));
}

export async function correctChild(write: Write, userId: string, id: string, details: ChildDetails): Promise<LinkRow> {
  const link = await findLink(write.db, id);
  if (!link || link.state === 'revoked') throw new ApiError('not_found');
  if (link.guardianId !== userId) {
    await requireRole(write.db, userId, link.spaceId, 'read');
    throw new ApiError('not_allowed', { message: "Only a guardian changes a child's details" });
  }
  // A child who has grown past 14 keeps their year.
  if (details.birthYear !== link.birthYear) requireChildYear(details.birthYear, write.at);
  if (isUsed(link)) await setChildDetails(write, link.childUserId, details);
  else await write.db.updateTable('child_links').set(details).where('id', '=', id).execute();
  write.stamp('household', [userId, ...(await memberIdsOf(write.db, link.spaceId))]);
  return { ...link, ...details };
}
