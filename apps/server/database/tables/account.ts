// The tables of people, their social accounts and their sessions.
import type { Generated } from 'kysely';
import type { Provider, User } from '@core/account';
import type { Topic } from '@core/sync';
import type { Flag } from '../flag';

interface UsersTable extends Omit<User, 'guardianIds' | 'lockEnabled'>, Record<`${Topic}Stamp`, Generated<number>> {
  lockEnabled: Generated<Flag>;
  /** The newest revision of this person's feed of personal schedules. */
  rev: Generated<number>;
  lastSlot: Generated<number>;
  lastInboxSeq: Generated<number>;
}

export interface AccountTables {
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
}
