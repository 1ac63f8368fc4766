// The ledger's rules: a month's totals, names that clash, the months of a recurring item, and reading a typed number.
import { shiftMonth } from './days';
import type { Category, EntryContent, MoneyFlow, MonthTotals, RecurringInput } from './ledger';

/** Planned entries are summed apart, and count towards nothing else. */
export function totalsOf(entries: readonly EntryContent[]): MonthTotals {
  const sums: Record<EntryContent['status'], Record<MoneyFlow, number>> = {
    actual: { income: 0, expense: 0 },
    planned: { income: 0, expense: 0 },
  };
  const spent = new Map<string, number>();
  for (const { type, status, amount, categoryId } of entries) {
    sums[status][type] += amount;
    if (type === 'expense' && status === 'actual') spent.set(categoryId, (spent.get(categoryId) ?? 0) + amount);
  }
  return {
    income: sums.actual.income,
    spend: sums.actual.expense,
    net: sums.actual.income - sums.actual.expense,
    upcoming: sums.planned.expense,
    plannedIncome: sums.planned.income,
    byCategory: [...spent]
      .map(([categoryId, amount]) => ({ categoryId, amount }))
      .sort((a, b) => b.amount - a.amount || (a.categoryId < b.categoryId ? -1 : 1)),
  };
}

type Named = Pick<Category, 'kind' | 'name'>;

/** The categories of the same kind, archived or not, that a person could not tell from this one. */
export function namesakes<Item extends Named>(categories: readonly Item[], { kind, name }: Named): Item[] {
  return categories.filter((other) => other.kind === kind && other.name.toLowerCase() === name.toLowerCase());
}

export function recursIn(item: Pick<RecurringInput, 'startMonth' | 'endMonth' | 'active'>, month: string): boolean {
  return item.active && item.startMonth <= month && (item.endMonth === null || month <= item.endMonth);
}

/** From `first` up to, but not including, `limit`. */
export function monthsBefore(limit: string, first: string): string[] {
  const months = [];
  for (let month = first; month < limit; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

// Commas stand only between thousands, so that a decimal comma such as `12,50` is not read as 1250.
const TYPED_NUMBER = /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;
// Korean keyboards type a backslash for the won sign.
const WON_MARK = /^(₩|\\|krw)|(원|won|krw)$/gi;

/**
 * The number that a person typed, for a schema to judge: undefined when there is nothing, NaN when it is no number.
 * `12.000` is a fraction or another country's twelve thousand, so it is never taken for 12.
 */
export function typedNumber(typed: string): number | undefined {
  const text = typed
    .replace(/[\uff01-\uffe6]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s/g, '')
    .replace('−', '-');
  if (text === '') return undefined;
  const digits = text.replace(WON_MARK, '');
  if (!TYPED_NUMBER.test(digits) || /\.0{3,}$/.test(digits)) return NaN;
  return Math.min(Number(digits.replaceAll(',', '')), Number.MAX_SAFE_INTEGER);
}
