// Ledger records in words, and the day that a new entry starts on.
import { lastDayOf, monthOfDay } from '@core/days';
import type { EntryContent } from '@core/ledger';
import { wonText } from '../i18n/format';

/** +₩3,000,000 for income and −₩84,000 for spending. */
export function flowText({ type, amount }: Pick<EntryContent, 'type' | 'amount'>): string {
  return wonText(type === 'income' ? amount : -amount, { signed: true });
}

/** The memo's first line, or else the category's name. */
export function titleOf({ memo }: Pick<EntryContent, 'memo'>, category: string): string {
  return memo.split('\n')[0] || category;
}

/** The day of the month that is closest to today. */
export function dayNearest(today: string, month: string): string {
  if (month === monthOfDay(today)) return today;
  return month < today ? lastDayOf(month) : `${month}-01`;
}
