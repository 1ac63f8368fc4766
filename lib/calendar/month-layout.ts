// Lays out one week of the month: which line of which days each title takes, and how many each day has no room for.
import type { PlacedSchedule } from './placed';

/** A title across one or more days. */
export interface TitleBar {
  placed: PlacedSchedule;
  line: number;
  column: number;
  length: number;
}

export interface WeekLayout {
  bars: TitleBar[];
  /** For each day, how many schedules touch it. */
  counts: number[];
  /** For each day, how many of them have no bar there. The day's last line is then free to say so. */
  hidden: number[];
}

interface Candidate {
  placed: PlacedSchedule;
  from: number;
  to: number;
}

/** A birthday repeats, but is no more a routine than a one-off is. */
function isRoutine({ placed }: Candidate): boolean {
  const { repeat } = placed.schedule;
  return Boolean(repeat && !repeat.rule.includes('FREQ=YEARLY'));
}

/** One-off schedules go ahead of routines, and longer ones ahead of shorter. Equals keep the order of the day. */
function byClaim(a: Candidate, b: Candidate): number {
  return Number(isRoutine(a)) - Number(isRoutine(b)) || b.to - b.from - (a.to - a.from);
}

/** `schedules` are in the order of the day. A day that is `headed` gives its first line to a holiday's name. */
export function layOutWeek(
  schedules: readonly PlacedSchedule[],
  days: readonly string[],
  lines: number,
  headed: (day: string) => boolean,
): WeekLayout {
  const counts = days.map(() => 0);
  const candidates: Candidate[] = [];
  for (const placed of schedules) {
    let [from, to] = [0, days.length - 1];
    if (placed.last < days[from]! || days[to]! < placed.first) continue;
    while (days[from]! < placed.first) from++;
    while (days[to]! > placed.last) to--;
    for (let column = from; column <= to; column++) counts[column]!++;
    candidates.push({ placed, from, to });
  }

  const freeLines = days.map((day, column) => {
    const top = Number(headed(day));
    const room = lines - top;
    return new Set(Array.from({ length: counts[column]! > room ? room - 1 : room }, (_, index) => top + index));
  });

  /** The highest line on which the bar runs furthest. */
  function longestBar({ placed, to }: Candidate, column: number): TitleBar {
    let best = { placed, line: 0, column, length: 0 };
    for (const line of freeLines[column]!) {
      let length = 1;
      while (column + length <= to && freeLines[column + length]!.has(line)) length++;
      if (length > best.length) best = { placed, line, column, length };
    }
    return best;
  }

  const bars: TitleBar[] = [];
  const hidden = [...counts];
  // A bar that meets a full day is drawn on either side of it, so no day hides a title that it has room for.
  for (const candidate of candidates.sort(byClaim)) {
    for (let column = candidate.from; column <= candidate.to;) {
      if (freeLines[column]!.size === 0) {
        column++;
        continue;
      }
      const bar = longestBar(candidate, column);
      bars.push(bar);
      for (; column < bar.column + bar.length; column++) {
        freeLines[column]!.delete(bar.line);
        hidden[column]!--;
      }
    }
  }
  return { bars, counts, hidden };
}
