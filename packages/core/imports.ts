// What a phone tells the server about the events that it imports.
import { z } from 'zod';
import { instantField, uuidField, tombstoneSchema } from './fields';
import { scheduleInput, scheduleSchema } from './schedule';
import { lineOf } from './text';

export const IMPORTS_PER_BATCH = 200;

const EXTERNAL_ID_LENGTH = 300;

/** One item of `POST /imports`. One that names a version is carried out only on top of it. */
export const importItem = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('save'),
    id: uuidField,
    externalEventId: lineOf(EXTERNAL_ID_LENGTH),
    externalCalendarId: lineOf(EXTERNAL_ID_LENGTH),
    readOnly: z.boolean(),
    schedule: scheduleInput,
  }),
  /** Deletes a personal schedule because its event is gone or no longer imported, which no phone must pass on. */
  z.object({ action: z.literal('withdraw'), id: uuidField, baseUpdatedAt: instantField }),
  /** Deletes a read-only import at a person's word. Its event stays, and is not imported again. */
  z.object({ action: z.literal('dismiss'), id: uuidField }),
]);
export type ImportItem = z.infer<typeof importItem>;

/** The answer to the item in the same place: what now stands, or why the item was refused. */
export const importAnswer = z.object({
  schedule: z.discriminatedUnion('deleted', [scheduleSchema, tombstoneSchema]).optional(),
  refusal: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }).optional(),
});
export type ImportAnswer = z.infer<typeof importAnswer>;

/** The answer to `POST /imports/deleted`. A schedule in neither list was withdrawn, lost, or is out of sight. */
export const deletionsAnswer = z.object({
  /** Deleted, and the caller's own event goes with it. */
  items: z.array(z.string()),
  /** Deleted, but that does not speak for the caller's event. Left out when empty. */
  dismissed: z.array(z.string()).optional(),
});
export type DeletionsAnswer = z.infer<typeof deletionsAnswer>;
