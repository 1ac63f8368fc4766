// Inbox items are stored as facts, so that each reader's app can word them in its own language.
import { z } from 'zod';
import { dayField, instantField, uuidField } from './fields';
import { scheduleSchema } from './schedule';
import { roleField } from './space';

export const INBOX_KINDS = {
  reminder_rang: 'reminder',
  you_joined: 'invite',
  member_joined: 'invite',
  schedule_added: 'activity',
  schedule_edited: 'activity',
  schedule_done: 'activity',
  post_added: 'activity',
  comment_added: 'activity',
  member_left: 'activity',
  space_renamed: 'activity',
  schedule_moved: 'change',
  schedule_deleted: 'change',
  edit_lost: 'change',
  entry_edit_lost: 'change',
  role_changed: 'change',
  owner_changed: 'change',
  post_deleted: 'change',
  you_were_removed: 'change',
  space_deleted: 'change',
  child_linked: 'change',
  child_unlinked: 'change',
  child_removed: 'change',
  guardian_added: 'change',
  server_restored: 'change',
} as const;
export type InboxEvent = keyof typeof INBOX_KINDS;

const timesSchema = scheduleSchema.pick({ start: true, end: true, allDay: true });

export const inboxDetailSchema = z.object({
  /** The schedule's times, for every schedule event. */
  times: timesSchema.optional(),
  /** Its times before a move. */
  formerTimes: timesSchema.optional(),
  /** The original date of the one occurrence that the item is about. */
  occurrence: z.string().optional(),
  /** The item is about a whole series, or all of it from `times` on. */
  series: z.boolean().optional(),
  /** The rest of what a losing edit wrote. */
  written: scheduleSchema.pick({ memo: true, reminderMin: true }).optional(),
  /** What a losing edit of a ledger entry wrote; only ever in its owner's Inbox. */
  entry: z.object({ type: z.enum(['income', 'expense']), amount: z.number(), date: z.string() }).optional(),
  role: roleField.optional(),
  /** What a renamed space was called. */
  formerName: z.string().optional(),
  /** The instant to which a restored backup took the server back. */
  restoredTo: z.string().optional(),
});
export type InboxDetail = z.infer<typeof inboxDetailSchema>;

export const inboxItemSchema = z.object({
  id: z.string(),
  /** Rises with each item of one person; pages are cut by it. */
  seq: z.number(),
  userId: z.string(),
  kind: z.enum(['reminder', 'invite', 'activity', 'change']),
  event: z.enum(Object.keys(INBOX_KINDS) as InboxEvent[]),
  /**
   * The subject in its author's words: a schedule's title, a space's or child's name, or the start of a post or comment,
   * which is empty once that is deleted.
   */
  title: z.string(),
  /** Who did it; null when nobody did, or that account is deleted. */
  actorName: z.string().nullable(),
  /** The item goes when its reader loses this space. The notice of that loss belongs to none. */
  spaceId: z.string().nullable(),
  detail: inboxDetailSchema,
  /** With `none` there is nothing to open, and `targetId` is empty. */
  targetType: z.enum(['schedule', 'space', 'post', 'entry', 'none']),
  targetId: z.string(),
  createdAt: z.string(),
  read: z.boolean(),
  /** In a folded list: the item is the newest of a run of additions and stands for them all. */
  run: z.object({ id: z.number(), count: z.number() }).optional(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

/** `POST /inbox/read`: one item, or every item up to a `seq`, of one run if that is given. */
export const markReadInput = z.union([
  z.object({ id: uuidField }),
  z.object({ upTo: z.int32().min(0), run: z.int32().min(0).optional() }),
]);
export type MarkReadInput = z.infer<typeof markReadInput>;

/** `POST /inbox/reminders`: reminders that rang on a device. Each is kept once, however many devices report it. */
export const rungInput = z.object({
  items: z.array(z.object({ scheduleId: uuidField, date: dayField.nullish(), rangAt: instantField })).max(200),
});
export type RungInput = z.infer<typeof rungInput>;
