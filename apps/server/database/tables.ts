// The type of every table. Instants are UTC ISO text and booleans are 0 or 1, so both databases hold the same values.
import type { Generated } from 'kysely';
import type { Provider, User } from '@core/account';
import type { InboxItem } from '@core/inbox';
import type { MoneyFlow } from '@core/ledger';
import type { ReminderMinutes } from '@core/schedule';
import type { Invite, Member, SpaceType } from '@core/space';
import type { Topic } from '@core/sync';

export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

interface UsersTable extends Omit<User, 'guardianIds' | 'lockEnabled'>, Record<`${Topic}Stamp`, Generated<number>> {
  lockEnabled: Generated<Flag>;
  /** The newest revision of this person's feed of personal schedules. */
  rev: Generated<number>;
  lastSlot: Generated<number>;
  lastInboxSeq: Generated<number>;
}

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
}

interface SchedulesTable {
  id: string;
  ownerId: string | null;
  spaceId: string | null;
  title: string;
  start: string;
  end: string;
  allDay: Flag;
  reminderMin: ReminderMinutes | null;
  memo: string;
  done: Generated<Flag>;
  doneBy: string | null;
  externalEventId: string | null;
  externalCalendarId: string | null;
  readOnly: Generated<Flag>;
  updatedAt: string;
  /** The author of this version, who is told if it loses a conflict. */
  updatedBy: string | null;
  deleted: Generated<Flag>;
  /** The space's id or, for a personal schedule, its owner's. */
  feedId: string;
  /** Its place in that feed; null once deleted. */
  rev: number | null;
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

interface RecurringItemsTable {
  id: string;
  userId: string;
  type: MoneyFlow;
  amount: number;
  categoryId: string;
  dayOfMonth: number;
  startMonth: string;
  endMonth: string | null;
  active: Generated<Flag>;
}

interface LedgerEntriesTable {
  id: string;
  userId: string;
  type: MoneyFlow;
  amount: number;
  categoryId: string;
  date: string;
  memo: string;
  status: 'actual' | 'planned';
  recurringId: string | null;
  updatedAt: string;
  deleted: Generated<Flag>;
}

interface InboxItemsTable extends Omit<InboxItem, 'actorName' | 'detail' | 'read'> {
  actorId: string | null;
  /** The post or comment whose start is the title. */
  quotedId: string | null;
  /** An InboxDetail as JSON. */
  detail: string;
  read: Generated<Flag>;
}

export interface Tables {
  /** One row. A restored backup has another era, which voids every cursor and stamp. */
  history: { era: number };
  users: UsersTable;
  identities: {
    provider: Provider;
    providerSubject: string;
    userId: string;
    linkedAt: string;
    refreshToken: string | null;
  };
  /** `id` is the hash of the session token. */
  sessions: { id: string; userId: string; createdAt: string };
  push_tokens: { token: string; sessionId: string; userId: string; platform: string; updatedAt: string };
  alert_prefs: { userId: string; reminders: Generated<Flag>; invites: Generated<Flag>; activity: Generated<Flag> };
  spaces: SpacesTable;
  memberships: MembershipsTable;
  invites: Invite;
  child_links: ChildLinksTable;
  wrong_guesses: { guesser: string; at: string };
  schedules: SchedulesTable;
  /** A schedule left a feed, by deletion or by a move. */
  schedule_exits: { scheduleId: string; feedId: string; rev: number; at: string };
  /** A hash of each write that must not take effect twice. */
  seen_writes: { userId: string; digest: string };
  posts: PostsTable;
  comments: { id: string; postId: string; seq: number; authorId: string | null; body: string; createdAt: string };
  categories: {
    id: string;
    userId: string;
    name: string;
    kind: MoneyFlow;
    archived: Generated<Flag>;
    position: Generated<number>;
  };
  recurring_items: RecurringItemsTable;
  /** The months for which a recurring item has made its one entry or, with no `entryId`, never will. */
  recurring_months: { recurringId: string; month: string; entryId: string | null };
  ledger_entries: LedgerEntriesTable;
  inbox_items: InboxItemsTable;
}
