// Converts between instants and the wall clock of a named zone. A wall time is the clock's reading, counted as if in UTC.
import { DAY_MS, HOUR_MS, MINUTE_MS, utcDay } from './days';

// About six days, a span in which no zone changes its clocks twice.
const STEADY_SECONDS = 2 ** 19;

const FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
} as const;

type OffsetReader = (second: number) => number;

/** Holds only facts about zones, so it may outlive an account. Each Intl call on Hermes crosses into native code. */
const readers = new Map<string, OffsetReader>();

/** Needs only `format`, and takes either hour cycle: on iOS Hermes leaves the final pattern to the system. */
function offsetReader(timeZone: string): OffsetReader {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone, ...FIELDS });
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

// ICU, and so Node, resolves these zones to names that IANA has retired, while Hermes on iOS takes only those that Apple
// lists. Asia/Calcutta and Europe/Kiev stay as they are, since it is their new names that Apple's list has lacked.
const CURRENT_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

/** US/Pacific is America/Los_Angeles. Undefined for an unknown name, and for a bare offset, which Hermes refuses. */
export function canonicalZone(name: string): string | undefined {
  if (!/^[a-z][\w+/-]{0,63}$/i.test(name)) return undefined;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions();
    return CURRENT_NAMES[timeZone] ?? timeZone;
  } catch {
    return undefined;
  }
}
