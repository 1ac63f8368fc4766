// When a series happens: its dates, the times on each, and what is left of its rule on either side of a date.
import { DAY_MS, shiftDay, utcDay } from './days';
import { LIMITS } from './limits';
import { invalidField } from './problems';
import { ruleDates, spelledOut } from './repeat-dates';
import { formatRule, parseRule, REPEAT_LIMITS, type Repeat, type Rule } from './repeat-rule';
import type { ScheduleTimes, SeriesBounds } from './schedule';
import { dayIn, instantOf, wallTimeOf } from './zone';

/** The first occurrence's times and the rule. Without `bounds`, as in a form, they are worked out on each call. */
export interface Timing extends ScheduleTimes {
  repeat: Repeat | null;
  bounds?: SeriesBounds;
}

export type WallTimes = Omit<SeriesBounds, 'lastDate'>;

const LAST_DAY = `${LIMITS.lastYear}-12-31`;
const PERIOD_DAYS = { DAILY: 1, WEEKLY: 7, MONTHLY: 31, YEARLY: 366 } as const;

const earlier = (a: string, b: string): string => (a < b ? a : b);
const later = (a: string, b: string): string => (a > b ? a : b);
const wallText = (wallTime: number): string => new Date(wallTime).toISOString().slice(0, -1);
const wallTime = (text: string): number => Date.parse(`${text}Z`);

function wallTimesOf({ start, end, allDay, repeat, bounds }: Timing): WallTimes {
  if (bounds) return bounds;
  const [opens, closes] = [Date.parse(start), Date.parse(end)];
  const onWall = (instant: number): number => (allDay || !repeat ? instant : wallTimeOf(instant, repeat.timeZone));
  // Within the hour that comes twice, the clock can show an end before the start.
  const length = onWall(closes) > onWall(opens) ? onWall(closes) - onWall(opens) : closes - opens;
  return { localStart: wallText(onWall(opens)), localEnd: wallText(onWall(opens) + length) };
}

/** The start's day in the series' zone. */
export function firstDayOf(timing: Timing): string {
  return wallTimesOf(timing).localStart.slice(0, 10);
}

/** How long after its day's midnight each occurrence starts and ends, on the wall clock. */
function sinceMidnight(timing: Timing): [number, number] {
  const { localStart, localEnd } = wallTimesOf(timing);
  const midnight = Date.parse(localStart.slice(0, 10));
  return [wallTime(localStart) - midnight, wallTime(localEnd) - midnight];
}

export function wallTimesOn(timing: Timing, date: string): WallTimes {
  const [opens, closes] = sinceMidnight(timing);
  return { localStart: wallText(Date.parse(date) + opens), localEnd: wallText(Date.parse(date) + closes) };
}

/** Gives the times on any date. Both keep their clock times, and a start that the clocks skip takes its end along. */
export function timesByDate(timing: Timing): (date: string) => ScheduleTimes {
  const { allDay, repeat } = timing;
  const [opens, closes] = sinceMidnight(timing);
  const firstDay = firstDayOf(timing);
  return (date) => {
    if (!repeat || date === firstDay) return { start: timing.start, end: timing.end, allDay };
    const midnight = Date.parse(date);
    if (allDay) return { start: date, end: utcDay(midnight + closes), allDay };
    const start = instantOf(midnight + opens, repeat.timeZone);
    const end = instantOf(wallTimeOf(start, repeat.timeZone) + closes - opens, repeat.timeZone);
    return { start: new Date(start).toISOString(), end: new Date(end).toISOString(), allDay };
  };
}

export function timesOn(timing: Timing, date: string): ScheduleTimes {
  return timesByDate(timing)(date);
}

/** The first `count` days of a rule from `from` on. It looks further only as long as it finds too few. */
export function firstRuleDates(rule: Rule, firstDay: string, count: number, from: string, last = LAST_DAY): string[] {
  let found: string[] = [];
  let days = PERIOD_DAYS[rule.frequency] * rule.interval * count;
  for (let next = from; found.length < count && next <= last; days *= 4) {
    const to = utcDay(Math.min(Date.parse(next) + days * DAY_MS, Date.parse(last)));
    found = found.concat(ruleDates(rule, firstDay, next, to));
    next = shiftDay(to, 1);
  }
  return found.slice(0, count);
}

/** The last day that an UNTIL lets in. */
export function lastDayUntil(timing: Timing & { repeat: Repeat }, until: string): string {
  if (!until.includes('T')) return until;
  const day = dayIn(Date.parse(until), timing.repeat.timeZone);
  return timing.allDay || timesOn(timing, day).start <= until ? day : shiftDay(day, -1);
}

/** Worked out once, when a series is saved, so that no reader has to count occurrences from the start. */
export function boundsOf(timing: Timing): SeriesBounds {
  if (timing.bounds) return timing.bounds;
  const { repeat } = timing;
  const [wall, firstDay] = [wallTimesOf(timing), firstDayOf(timing)];
  if (!repeat) return { ...wall, lastDate: firstDay };
  const rule = parseRule(repeat.rule);
  if (rule.until) return { ...wall, lastDate: lastDayUntil({ ...timing, repeat }, rule.until) };
  return {
    ...wall,
    lastDate: rule.count ? (firstRuleDates(rule, firstDay, rule.count, firstDay).at(-1) ?? null) : null,
  };
}

/** The dates of a series from `from` to `to`, cancelled ones included. A one-off has none. */
export function datesBetween(timing: Timing, from: string, to: string): string[] {
  if (!timing.repeat) return [];
  const [firstDay, lastDay] = [firstDayOf(timing), boundsOf(timing).lastDate ?? LAST_DAY];
  return ruleDates(parseRule(timing.repeat.rule), firstDay, later(from, firstDay), earlier(to, lastDay));
}

export function occursOn(timing: Timing, date: string): boolean {
  return datesBetween(timing, date, date).length > 0;
}

/** Those of `items` whose date is not one of the series'. */
export function withoutOccurrence<Item extends { date: string }>(timing: Timing, items: readonly Item[]): Item[] {
  const dates = items.map(({ date }) => date).sort();
  const kept = new Set(dates.length > 0 ? datesBetween(timing, dates[0]!, dates.at(-1)!) : []);
  return items.filter(({ date }) => !kept.has(date));
}

export function nextDates(timing: Timing, count: number, fromDay = ''): string[] {
  if (!timing.repeat) return [];
  const [firstDay, lastDay] = [firstDayOf(timing), boundsOf(timing).lastDate ?? LAST_DAY];
  return firstRuleDates(parseRule(timing.repeat.rule), firstDay, count, later(fromDay, firstDay), lastDay);
}

/** The last `count` dates up to `toDay`, the latest first. */
export function previousDates(timing: Timing, count: number, toDay: string): string[] {
  const to = earlier(toDay, boundsOf(timing).lastDate ?? LAST_DAY);
  for (let days = 8 * count; ; days *= 4) {
    const from = utcDay(Math.max(Date.parse(to) - days * DAY_MS, Date.parse(firstDayOf(timing))));
    const found = datesBetween(timing, from, to);
    if (found.length >= count || from === firstDayOf(timing)) return found.slice(-count).reverse();
  }
}

/** The times moved on to the rule's first date; null when it has none. */
export function fitToRule(timing: Timing): ScheduleTimes | null {
  const [first] = timing.repeat ? nextDates(timing, 1) : [firstDayOf(timing)];
  return first ? timesOn(timing, first) : null;
}

/**
 * A schedule's times and bounds as they are stored. Times that `former` gave keep its clock times, even on a day when the
 * clocks skip them.
 */
export function settledTiming(
  { start, end, allDay, repeat }: Timing,
  former?: Timing | null,
): ScheduleTimes & Pick<Timing, 'bounds'> {
  if (!repeat) return { start, end, allDay, bounds: undefined };
  const { windowYears } = REPEAT_LIMITS;
  if (Date.parse(end) - Date.parse(start) > windowYears * PERIOD_DAYS.YEARLY * DAY_MS)
    throw invalidField('end', 'window_too_long', windowYears);
  const times = fitToRule({ start, end, allDay, repeat });
  if (!times) throw invalidField('repeat.rule', 'no_dates');
  const bounds = boundsOf({ ...times, repeat });
  const firstDay = bounds.localStart.slice(0, 10);
  const given = former?.repeat?.timeZone === repeat.timeZone && timesOn(former, firstDay);
  const source =
    given && given.start === times.start && given.end === times.end ? former : { start, end, allDay, repeat };
  return { ...times, bounds: { ...bounds, ...wallTimesOn(source, firstDay) } };
}

/** The rule for the occurrences before `date`. */
export function repeatBefore(timing: Timing & { repeat: Repeat }, date: string): Repeat {
  const { rule, timeZone } = timing.repeat;
  return {
    timeZone,
    rule: formatRule({
      ...parseRule(rule),
      count: undefined,
      until: untilEndOf(shiftDay(date, -1), timing.allDay, timeZone),
    }),
  };
}

/** An UNTIL that lets in the whole of that day, of the type that RFC 5545 wants beside such a start. */
export function untilEndOf(day: string, allDay: boolean, timeZone: string): string {
  return allDay ? day : new Date(instantOf(Date.parse(day) + DAY_MS, timeZone) - 1000).toISOString();
}

/** How many of the series' dates lie before `date`. */
export function countBefore(timing: Timing, date: string): number {
  return datesBetween(timing, '', shiftDay(date, -1)).length;
}

/** The rule for the occurrences from `date` on, in a series that starts on `firstDay`. */
export function repeatFrom(timing: Timing & { repeat: Repeat }, date: string, firstDay: string): Repeat {
  const rule = parseRule(timing.repeat.rule);
  const meant = spelledOut(rule, firstDayOf(timing));
  // Begun again on 28 February, a series on the 31st would otherwise stay on the 28th.
  const standsIn = firstDay === date && formatRule(meant) !== formatRule(spelledOut(rule, date));
  const count = rule.count && rule.count - countBefore(timing, date);
  return { ...timing.repeat, rule: formatRule({ ...(standsIn ? meant : rule), count }) };
}
