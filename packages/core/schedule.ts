// A schedule, and what a write to one may hold.
import { z } from 'zod';
import { dayField, instantField, uuidField } from './fields';
import { LIMITS } from './limits';
import { failing } from './problems';
import { lineOf, paragraphsOf } from './text';

export const REMINDER_MINUTES = [0, 5, 10, 30, 60, 1440] as const;
export type ReminderMinutes = (typeof REMINDER_MINUTES)[number];

const reminderField = z.literal(REMINDER_MINUTES).nullable();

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

const writtenFields = {
  spaceId: uuidField.nullable().default(null),
  title: lineOf(LIMITS.title),
  reminderMin: reminderField.default(null),
  memo: paragraphsOf(LIMITS.memo).default(''),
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

/** The part of a schedule that a person writes. */
export type ScheduleContent = Pick<Schedule, 'spaceId' | 'title' | 'start' | 'end' | 'allDay' | 'reminderMin' | 'memo'>;

export function contentOf(source: ScheduleContent): ScheduleContent {
  const { spaceId, title, start, end, allDay, reminderMin, memo } = source;
  return { spaceId, title, start, end, allDay, reminderMin, memo };
}

export function sameContent(a: ScheduleContent, b: ScheduleContent): boolean {
  return JSON.stringify(contentOf(a)) === JSON.stringify(contentOf(b));
}
