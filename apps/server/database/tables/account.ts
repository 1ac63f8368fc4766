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

interface SessionsTable {
  /** The hash of the session token. */
  id: string;
  userId: string;
  createdAt: string;
  /** Whose sign-in opened it. Null for one from before this was recorded. */
  provider: Provider | null;
  /** It was opened in local mode, and holds in no other. */
  localMode: Flag;
  /** When it last proved one of the account's social accounts. */
  confirmedAt: string;
  /** True to the hour. */
  lastUsedAt: string;
  expiresAt: string;
  /** Whether its device has the app lock on. Null until the device has said. */
  lockEnabled: Flag | null;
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
  sessions: SessionsTable;
  /** The sessions of deleted accounts, tied to nobody, so that their devices can be told why they have ended. */
  deleted_sessions: Pick<SessionsTable, 'id' | 'expiresAt'>;
  push_tokens: { token: string; sessionId: string; userId: string; platform: string; updatedAt: string };
  alert_prefs: { userId: string; reminders: Generated<Flag>; invites: Generated<Flag>; activity: Generated<Flag> };
}
