// Everything that goes with a space, an account or a membership. Access has ended before any of these steps runs.
import { sql } from 'kysely';
import { ROWS_PER_STEP, type Deletion, type Step } from '../database/steps';
import { authorErasure, feedErasure } from '../schedules/erase';
import { clearing, deleting } from './batches';

export const SPACE_DELETION: Deletion = {
  kind: 'space',
  steps: (id) => [
    deleting('inbox_items', 'spaceId', id),
    deleting('invites', 'spaceId', id),
    deleting('comments', 'postId', sql`select id from posts where "spaceId" = ${id}`),
    deleting('posts', 'spaceId', id),
    ...feedErasure(id),
  ],
};

export const ACCOUNT_DELETION: Deletion = {
  kind: 'account',
  steps: (id) => [
    ...feedErasure(id),
    deleting('ledger_entries', 'userId', id),
    deleting('recurring_months', 'recurringId', sql`select id from recurring_items where "userId" = ${id}`, [
      'recurringId',
      'month',
    ]),
    deleting('inbox_items', 'userId', id),
    deleting('invites', 'createdBy', id),
    deleting('seen_writes', 'userId', id, ['userId', 'digest']),
    ...authorErasure(id),
    clearing('posts', 'authorId', id),
    clearing('comments', 'authorId', id),
    clearing('inbox_items', 'actorId', id),
    // The foreign keys take the few rows that are left.
    deleting('users', 'id', id),
    // No foreign key ties a feed to its person, and a request that was under way may have added to it meanwhile.
    ...feedErasure(id),
  ],
};

/** Deletes the items of one space from one Inbox, up to a `seq`, so that joining again meanwhile loses nothing new. */
export function inboxErasure(spaceId: string, userId: string, upTo: number): Step {
  // A bare `seq` would have SQLite walk the whole Inbox, not the space's part of it.
  const items = sql`select id from inbox_items where "spaceId" = ${spaceId} and "userId" = ${userId} and seq + 0 <= ${upTo}`;
  return deleting('inbox_items', 'id', sql`${items} limit ${ROWS_PER_STEP}`);
}

/** Its id is the arguments of `inboxErasure`, as JSON. */
export const INBOX_DELETION: Deletion = {
  kind: 'inbox',
  steps: (id) => [inboxErasure(...(JSON.parse(id) as Parameters<typeof inboxErasure>))],
};

export const DELETIONS: readonly Deletion[] = [SPACE_DELETION, ACCOUNT_DELETION, INBOX_DELETION];
