// A schedule, and what a write to one may hold.
import { z } from 'zod';
import { dayField, instantField, tombstoneSchema, uuidField } from './fields';
import { LIMITS } from './limits';
import { failing } from './problems';
import { repeatInput, repeatSchema, type Repeat } from './repeat-rule';
import { lineOf, paragraphsOf } from './text';

export const REMINDER_MINUTES = [0, 5, 10, 30, 60, 1440] as const;
export type ReminderMinutes = (typeof REMINDER_MINUTES)[number];

export const reminderField = z.literal(REMINDER_MINUTES).nullable();

/** What follows from a series' times and rule. */
const boundsSchema = z.object({
  /** The first occurrence on the wall clock of the series' zone, in ISO 8601 with no offset. */
  localStart: z.string(),
  localEnd: z.string(),
  /** No occurrence has a later date; null when the series never ends. */
  lastDate: z.string().nullable(),
});
export type SeriesBounds = z.infer<typeof boundsSchema>;

/** `start` and `end` are UTC instants or, when `allDay`, plain dates with the last day included. */
export const scheduleSchema = z.object({
  id: z.string(),
  /** Who created it; null once that account is deleted. */
  ownerId: z.string().nullable(),
  spaceId: z.string().nullable(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  allDay: z.boolean(),
  reminderMin: reminderField,
  memo: z.string(),
  /** Set for a series, whose `start` and `end` are its first occurrence's. */
  repeat: repeatSchema.nullable(),
  bounds: boundsSchema.optional(),
  /** Who it is for, in order of id; empty when it is for nobody in particular. */
  assigneeIds: z.array(z.string()),
  done: z.boolean(),
  doneBy: z.string().nullable(),
  externalEventId: z.string().nullable(),
  externalCalendarId: z.string().nullable(),
  /** An occurrence of a repeating phone event: it can be ticked, but only the phone's calendar changes it. */
  readOnly: z.boolean(),
  updatedAt: z.string(),
  deleted: z.literal(false),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export type ScheduleTimes = Pick<Schedule, 'start' | 'end' | 'allDay'>;

export type Series = Schedule & { repeat: Repeat };

export function isSeries<Source extends Pick<Schedule, 'repeat'>>(
  schedule: Source,
): schedule is Source & { repeat: Repeat } {
  return Boolean(schedule.repeat);
}

/** What one occurrence can have of its own. The fields of a group change together. */
export const OCCURRENCE_FIELDS = [
  ['title'],
  ['start', 'end', 'allDay'],
  ['reminderMin'],
  ['memo'],
  ['assigneeIds'],
] as const;

/** How one occurrence differs from its series. */
export const exceptionSchema = z.object({
  scheduleId: z.string(),
  spaceId: z.string().nullable(),
  /** The occurrence's original date, in the series' zone. */
  date: z.string(),
  changes: scheduleSchema
    .pick({ title: true, start: true, end: true, allDay: true, reminderMin: true, memo: true, assigneeIds: true })
    .partial(),
  cancelled: z.boolean(),
  done: z.boolean(),
  doneBy: z.string().nullable(),
  /** Null until it is changed or cancelled: a tick makes no version. */
  updatedAt: z.string().nullable(),
});
export type ScheduleException = z.infer<typeof exceptionSchema>;
export type OccurrenceChanges = ScheduleException['changes'];

/** A one-off, or a series as it stands on one date. `id` is the schedule's, and `key` is unique. */
export const occurrenceSchema = scheduleSchema.extend({ key: z.string(), date: z.string().nullable() });
export type Occurrence = z.infer<typeof occurrenceSchema>;
export type OccurrenceRef = Pick<Occurrence, 'id' | 'date'>;

/** How much of a series a change concerns, seen from one occurrence. */
export type Scope = 'one' | 'following' | 'all';

/** The answer to a write of one occurrence: what now stands, and the exception that makes it so. */
export const occurrenceAnswer = z.discriminatedUnion('deleted', [
  occurrenceSchema.extend({ exception: exceptionSchema }),
  tombstoneSchema.extend({ exception: exceptionSchema }),
]);
export type OccurrenceAnswer = z.infer<typeof occurrenceAnswer>;

export function occurrenceKey(id: string, date?: string | null): string {
  return date ? `${id}_${date}` : id;
}

export function parseOccurrenceKey(key: string): OccurrenceRef {
  const [id, date = null] = key.split('_');
  return { id: id!, date };
}

/** One person's reminder for a schedule, in place of the schedule's own. Once withdrawn, it is no longer `chosen`. */
export const ownReminderSchema = z.object({ scheduleId: z.string(), chosen: z.boolean(), reminderMin: reminderField });
export type OwnReminder = z.infer<typeof ownReminderSchema>;

const assigneesField = z
  .array(uuidField)
  .overwrite((ids) => [...new Set(ids)].sort())
  .refine((ids) => ids.length <= LIMITS.membersPerSpace, failing('too_large', LIMITS.membersPerSpace));

const writtenFields = {
  spaceId: uuidField.nullable().default(null),
  title: lineOf(LIMITS.title),
  reminderMin: reminderField.default(null),
  memo: paragraphsOf(LIMITS.memo).default(''),
  // When absent, these two keep their stored values.
  repeat: repeatInput.nullish(),
  assigneeIds: assigneesField.optional(),
  updatedAt: instantField,
  baseUpdatedAt: instantField.nullish(),
};

/** `PUT /schedules/{id}`. */
export const scheduleInput = z
  .discriminatedUnion('allDay', [
    z.object({ ...writtenFields, allDay: z.literal(true), start: dayField, end: dayField }),
    z.object({ ...writtenFields, allDay: z.literal(false), start: instantField, end: instantField }),
  ])
  .refine(({ start, end }) => start <= end, { ...failing('before_start'), path: ['end'] });
export type ScheduleInput = z.infer<typeof scheduleInput>;

/** `POST /schedules/{id}/split`: from the occurrence of `date` on, it is the new schedule `id`. */
export const splitInput = z.object({ date: dayField, id: uuidField, schedule: scheduleInput });
export type SplitInput = z.infer<typeof splitInput>;

/** The part of a schedule that a person writes. */
export type ScheduleContent = Pick<
  Schedule,
  'spaceId' | 'title' | 'start' | 'end' | 'allDay' | 'reminderMin' | 'memo' | 'repeat' | 'assigneeIds'
>;

type Written = Omit<ScheduleContent, 'repeat' | 'assigneeIds'> & Partial<ScheduleContent>;

export function contentOf(source: Written): ScheduleContent {
  const { spaceId, title, start, end, allDay, reminderMin, memo, assigneeIds = [] } = source;
  const repeat = source.repeat ? { rule: source.repeat.rule, timeZone: source.repeat.timeZone } : null;
  return { spaceId, title, start, end, allDay, reminderMin, memo, repeat, assigneeIds: [...assigneeIds].sort() };
}

export function sameContent(a: Written, b: Written): boolean {
  return JSON.stringify(contentOf(a)) === JSON.stringify(contentOf(b));
}
