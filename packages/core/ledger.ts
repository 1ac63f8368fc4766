// The ledger's records, and what a write to each may hold. Amounts are whole won.
import { z } from 'zod';
import { dayField, instantField, monthField, uuidField, wholeNumber } from './fields';
import { LIMITS } from './limits';
import { failing } from './problems';
import { lineOf, paragraphsOf } from './text';

export const MONEY_FLOWS = ['expense', 'income'] as const;
const flowField = z.enum(MONEY_FLOWS);
export type MoneyFlow = z.infer<typeof flowField>;

export const ENTRY_STATUSES = ['actual', 'planned'] as const;
const statusField = z.enum(ENTRY_STATUSES);

const amountField = wholeNumber(1, LIMITS.amount);
const owned = { id: z.string(), userId: z.string() };

export const categorySchema = z.object({ ...owned, name: z.string(), kind: flowField, archived: z.boolean() });
export type Category = z.infer<typeof categorySchema>;

/** `PUT /ledger/categories/{id}`. */
export const categoryInput = z.object({
  name: lineOf(LIMITS.categoryName),
  kind: flowField,
  archived: z.boolean().default(false),
});
export type CategoryInput = z.infer<typeof categoryInput>;

export const entrySchema = z.object({
  ...owned,
  type: flowField,
  amount: z.number(),
  categoryId: z.string(),
  date: z.string(),
  memo: z.string(),
  status: statusField,
  recurringId: z.string().nullable(),
  updatedAt: z.string(),
  deleted: z.literal(false),
});
export type LedgerEntry = z.infer<typeof entrySchema>;

/** The part of an entry that a person writes. */
export const entryContent = z.object({
  type: flowField,
  amount: amountField,
  categoryId: uuidField,
  date: dayField,
  memo: paragraphsOf(LIMITS.memo).default(''),
  status: statusField.default('actual'),
});
export type EntryContent = z.infer<typeof entryContent>;

/** `PUT /ledger/entries/{id}`. */
export const entryInput = entryContent.extend({
  recurringId: uuidField.nullish().describe('Only the server sets it'),
  updatedAt: instantField.optional(),
  baseUpdatedAt: instantField.nullish(),
});
export type EntryInput = z.infer<typeof entryInput>;

export function writtenIn({ type, amount, categoryId, date, memo, status }: EntryContent): EntryContent {
  return { type, amount, categoryId, date, memo, status };
}

export function sameEntry(a: EntryContent, b: EntryContent): boolean {
  return JSON.stringify(writtenIn(a)) === JSON.stringify(writtenIn(b));
}

export const recurringSchema = z.object({
  ...owned,
  type: flowField,
  amount: z.number(),
  categoryId: z.string(),
  memo: z.string(),
  dayOfMonth: z.number(),
  startMonth: z.string(),
  endMonth: z.string().nullable(),
  active: z.boolean(),
  /** The first day, from today on, that it has still to be paid; null once it has ended. */
  nextDue: z.string().nullable(),
  /** The latest day before today whose entry is still only planned, or null. */
  overdueOn: z.string().nullable(),
});
export type RecurringItem = z.infer<typeof recurringSchema>;

/** `PUT /ledger/recurring/{id}`. */
export const recurringInput = z
  .object({
    type: flowField.default('expense'),
    amount: amountField,
    categoryId: uuidField,
    memo: paragraphsOf(LIMITS.title).optional().describe('Names its entries. When absent, the stored one stays'),
    dayOfMonth: wholeNumber(1, 31),
    startMonth: monthField,
    endMonth: monthField.nullable().default(null),
    active: z.boolean().default(true),
  })
  .refine(({ startMonth, endMonth }) => !endMonth || startMonth <= endMonth, {
    ...failing('before_start'),
    path: ['endMonth'],
  });
export type RecurringInput = z.infer<typeof recurringInput>;

/** `GET /ledger/summary`. */
export const totalsSchema = z.object({
  income: z.number(),
  spend: z.number(),
  net: z.number(),
  /** Planned spending. */
  upcoming: z.number(),
  plannedIncome: z.number(),
  /** Actual spending, largest first. */
  byCategory: z.array(z.object({ categoryId: z.string(), amount: z.number() })),
});
export type MonthTotals = z.infer<typeof totalsSchema>;
