// What a device and the server exchange to stay in sync.
import { z } from 'zod';
import { alertPrefsSchema, identitySchema, userSchema } from './account';
import { uuidField, tombstoneSchema } from './fields';
import { exceptionSchema, ownReminderSchema, scheduleSchema } from './schedule';
import { memberSchema, spaceSchema } from './space';

/** `GET /me`: the person and everything that frames their schedules. Only active members are listed. */
export const householdSchema = z.object({
  user: userSchema,
  identities: z.array(identitySchema),
  prefs: alertPrefsSchema,
  /** The spaces in which this person is a child's guardian; left out when there are none. */
  childSpaceIds: z.array(z.string()).optional(),
  spaces: z.array(
    spaceSchema.extend({
      members: z.array(memberSchema),
      /** Only the person's own reminders ring for this space; left out when false. */
      muted: z.boolean().optional(),
    }),
  ),
});
export type Household = z.infer<typeof householdSchema>;
export type HouseholdSpace = Household['spaces'][number];

/** `retraction` changes along with `news` when a post or comment is edited or deleted. */
export const TOPICS = ['household', 'inbox', 'news', 'retraction', 'ledger'] as const;
export type Topic = (typeof TOPICS)[number];

/** `GET /schedules?since=`. */
export const changesSchema = z.object({
  items: z.array(z.discriminatedUnion('deleted', [scheduleSchema, tombstoneSchema])),
  /** These two are left out when empty. */
  exceptions: z.array(exceptionSchema).optional(),
  ownReminders: z.array(ownReminderSchema).optional(),
  cursor: z.string(),
  more: z.boolean(),
  spaceIds: z.array(z.string()),
  /** A topic's stamp differs from the last one seen whenever the caller's view of that topic has changed. */
  stamps: z.record(z.enum(TOPICS), z.number()),
  /** Whether the Inbox holds anything unread. */
  unread: z.boolean(),
  /** The cursor is ahead of the server, as after a restored backup: drop every schedule and take these instead. */
  reset: z.boolean().optional(),
  /** Names the database, so that a device can tell when it meets another. */
  databaseId: z.string().optional(),
});
export type Changes = z.infer<typeof changesSchema>;
export type ScheduleChanges = Partial<Pick<Changes, 'items' | 'exceptions' | 'ownReminders'>>;

export function holdsChanges({ items, exceptions, ownReminders }: ScheduleChanges): boolean {
  return [items, exceptions, ownReminders].some((list) => list?.length);
}

/** The first frame that a device sends on the `/live` WebSocket. It also stores the device's PushToken. */
export const liveHello = z.object({
  sessionToken: z.string().max(256),
  pushToken: uuidField,
  platform: z.enum(['ios', 'android', 'web']),
});
export type LiveHello = z.infer<typeof liveHello>;

/** Frames from the server carry no content: `ready` and `changed` mean "sync now", `beat` that the line is alive. */
export interface LiveMessage {
  type: 'ready' | 'changed' | 'beat';
}

export const LIVE_BEAT_MS = 25_000;

/** The close code for a session that is not, or no longer, valid. */
export const LIVE_SIGNED_OUT = 4401;
