// The tables of spaces, their members, codes and news.
import type { Generated } from 'kysely';
import type { Invite, Member, SpaceType } from '@core/space';
import type { Flag } from '../flag';

interface SpacesTable {
  id: string;
  type: SpaceType;
  name: string;
  /** Null only in a deleted space. */
  ownerId: string | null;
  createdAt: string;
  deletedAt: string | null;
  /** The newest revision of this space's feed of schedules. */
  rev: Generated<number>;
}

interface MembershipsTable extends Omit<Member, 'displayName'> {
  colour: number;
  /** The space's short name in this person's cursors. It survives leaving and joining again. */
  slot: number;
}

interface ChildLinksTable {
  id: string;
  spaceId: string;
  guardianId: string;
  childName: string;
  birthYear: number;
  consentVersion: string;
  consentAt: string;
  code: string;
  expiresAt: string;
  childUserId: string | null;
  state: 'pending' | 'linked' | 'revoked' | 'expired';
  locationEnabled: Generated<0>;
  /** An editor made it, so its code works only for a child who is in the space already. */
  membersOnly: Generated<Flag>;
}

interface PostsTable {
  id: string;
  spaceId: string;
  /** Rises within a space; pages are cut by it. */
  seq: number;
  authorId: string | null;
  body: string;
  createdAt: string;
  editedAt: string | null;
  commentCount: Generated<number>;
  deleted: Generated<Flag>;
}

export interface SpaceTables {
  spaces: SpacesTable;
  memberships: MembershipsTable;
  invites: Invite;
  child_links: ChildLinksTable;
  wrong_guesses: { guesser: string; at: string };
  posts: PostsTable;
  comments: { id: string; postId: string; seq: number; authorId: string | null; body: string; createdAt: string };
}
