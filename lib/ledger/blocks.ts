// The order of a month's list, cut into blocks of a few rows so that only those on screen need be drawn.
import type { LocalEntry } from './stored-entries';

const ROWS_PER_BLOCK = 5;

export interface EntryBlock {
  key: string;
  /** Null for overdue entries, which are listed together. */
  day: string | null;
  entries: LocalEntry[];
  /** Whether it is the first, and the last, of its card. */
  opens: boolean;
  closes: boolean;
  /** The list turns here from the days gone by to those still to come. */
  turns: boolean;
}

/** Overdue entries, then today and the days before it, then later days from the nearest. `entries` come latest first. */
export function blocksOf(entries: readonly LocalEntry[], today: string): EntryBlock[] {
  const overdue: LocalEntry[] = [];
  const days: [day: string, entries: LocalEntry[]][] = [];
  for (const entry of entries) {
    const last = days[days.length - 1];
    if (entry.status === 'planned' && entry.date < today) overdue.push(entry);
    else if (last?.[0] === entry.date) last[1].push(entry);
    else days.push([entry.date, [entry]]);
  }
  const later = days.filter(([day]) => day > today).reverse();
  const cards = [[null, overdue.reverse()] as const, ...days.slice(later.length), ...later];

  const blocks: EntryBlock[] = [];
  for (const [day, rows] of cards) {
    for (let from = 0; from < rows.length; from += ROWS_PER_BLOCK) {
      const [to, opens] = [from + ROWS_PER_BLOCK, from === 0];
      const turns = opens && day === later[0]?.[0] && blocks.length > 0;
      blocks.push({
        key: `${day} ${from}`,
        day,
        entries: rows.slice(from, to),
        opens,
        closes: to >= rows.length,
        turns,
      });
    }
  }
  return blocks;
}
