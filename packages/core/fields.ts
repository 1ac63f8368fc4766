// Ids, instants, dates and months as they travel.
import { z } from 'zod';
import { LIMITS } from './limits';
import { failing } from './problems';

const isoDate = z.iso.date();
const isoInstant = z.iso.datetime({ offset: true });

function inYears(value: string): boolean {
  const year = Number(value.slice(0, 4));
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
}

export const uuidField = z.guid().toLowerCase();

/** `YYYY-MM-DD`. */
export const dayField = z.string().refine((day) => isoDate.validate(day) && inYears(day), failing('bad_date'));

/** `YYYY-MM`. */
export const monthField = z.string().refine((month) => dayField.validate(`${month}-01`), failing('bad_date'));

/** Any ISO 8601 instant, rewritten in UTC with milliseconds so that instants sort as text. */
export const instantField = z
  .string()
  .overwrite((instant) => (isoInstant.validate(instant) ? new Date(instant).toISOString() : ''))
  .refine(inYears, failing('bad_date'));

export function wholeNumber(min: number, max: number): z.ZodNumber {
  return z
    .number()
    .refine(Number.isInteger, failing('not_whole'))
    .refine((value) => value >= min, failing('too_small', min))
    .refine((value) => value <= max, failing('too_large', max));
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** A page of a list, newest first. `next` is the `before` of the following page, or null at the end. */
export interface Page<Item> {
  items: Item[];
  next: number | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodNumber> }> {
  return listOf(item).extend({ next: z.number().nullable() });
}

/** What is left of a record that was deleted or moved out of the reader's sight. */
export const tombstoneSchema = z.object({ id: z.string(), deleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;
