// Converts between instants and the wall clock of a named zone. A wall time is the clock's reading, counted as if in UTC.
import { DAY_MS, HOUR_MS, MINUTE_MS, utcDay } from './days';

// About six days, a span in which no zone changes its clocks twice.
const STEADY_SECONDS = 2 ** 19;

const FIELDS = { day: 'numeric', hour: 'numeric', minute: 'numeric', second: 'numeric' } as const;

type OffsetReader = (second: number) => number;

/** Holds only facts about zones, so it may outlive an account. Each Intl call on Hermes crosses into native code. */
const readers = new Map<string, OffsetReader>();

/** Needs only `format`, and takes either hour cycle: on iOS the phone's 24-hour setting can overrule the locale's. */
function offsetReader(timeZone: string): OffsetReader {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', ...FIELDS });
  const known = new Map<number, number>();
  function measure(instant: number): number {
    const text = formatter.format(instant);
    const [month, day, year, hour, minute, second] = text.match(/\d+/g)!.map(Number);
    const hours = /[AP]M/i.test(text) ? (hour! % 12) + (/PM/i.test(text) ? 12 : 0) : hour! % 24;
    return Date.UTC(year!, month! - 1, day) + hours * HOUR_MS + minute! * MINUTE_MS + second! * 1000 - instant;
  }
  return (second) => known.get(second) ?? known.set(second, measure(second * 1000)).get(second)!;
}

function offsetAt(instant: number, timeZone: string): number {
  const read = readers.get(timeZone) ?? readers.set(timeZone, offsetReader(timeZone)).get(timeZone)!;
  for (let span = STEADY_SECONDS; ; span /= 2) {
    const opens = Math.floor(instant / 1000 / span) * span;
    if (span === 1 || read(opens) === read(opens + span)) return read(opens);
  }
}

export function wallTimeOf(instant: number, timeZone: string): number {
  return instant + offsetAt(instant, timeZone);
}

/** As in RFC 5545: a time that comes twice is the first, and one that is skipped keeps the offset from before the gap. */
export function instantOf(wallTime: number, timeZone: string): number {
  const [before, after] = [offsetAt(wallTime - DAY_MS, timeZone), offsetAt(wallTime + DAY_MS, timeZone)];
  const fits = (offset: number): boolean => offsetAt(wallTime - offset, timeZone) === offset;
  return wallTime - (before !== after && !fits(before) && fits(after) ? after : before);
}

export function dayIn(instant: number, timeZone: string): string {
  return utcDay(wallTimeOf(instant, timeZone));
}

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** US/Pacific is America/Los_Angeles. Undefined for an unknown name, and for a bare offset, which Hermes refuses. */
export function canonicalZone(name: string): string | undefined {
  if (!/^[a-z][\w+/-]{0,63}$/i.test(name)) return undefined;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}
