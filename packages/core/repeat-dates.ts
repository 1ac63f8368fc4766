// The days on which a rule falls. It knows nothing of clocks, zones or where a series ends.
import { RRuleTemporal } from 'rrule-temporal';
import { DAY_MS, utcDay, weekdayOf, yearOfDay } from './days';
import { LAST_LUNAR_YEAR, lunarAnniversary, lunarOf, solarOf } from './lunar';
import { formatRule, type Rule } from './repeat-rule';

const WEEKDAY_OF_EPOCH = 4;

/** More than the days in all allowed years, so that only the window bounds an expansion. */
const MOST_PERIODS = 120_000;

/** The rule with what it takes from its first day written out, so that it means the same from any other. */
export function spelledOut(rule: Rule, firstDay: string): Rule {
  const { frequency, months, monthDays, weekdays, lunar } = rule;
  if (frequency === 'DAILY' || weekdays.length > 0 || (monthDays.length > 0 && !lunar)) return rule;
  if (frequency === 'WEEKLY') return { ...rule, weekdays: [{ weekday: weekdayOf(firstDay) }] };
  const first = lunar ? lunarOf(firstDay) : { month: Number(firstDay.slice(5, 7)), day: Number(firstDay.slice(8)) };
  if (!first) return rule;
  return {
    ...rule,
    months: frequency === 'YEARLY' && months.length === 0 ? [first.month] : months,
    monthDays: monthDays.length > 0 ? monthDays : [first.day],
  };
}

/** The day that opens the rule's last period at or before `day`. Expanding from there spares walking the past. */
function periodOpening({ frequency, interval, weekStart }: Rule, firstDay: string, day: string): string {
  const inStep = (first: number, wanted: number): number => first + Math.floor((wanted - first) / interval) * interval;
  if (frequency === 'DAILY' || frequency === 'WEEKLY') {
    const [length, lead] = frequency === 'DAILY' ? [1, 0] : [7, WEEKDAY_OF_EPOCH - weekStart];
    const periodOf = (date: string): number => Math.floor((Date.parse(date) / DAY_MS + lead) / length);
    return utcDay((inStep(periodOf(firstDay), periodOf(day)) * length - lead) * DAY_MS);
  }
  const length = frequency === 'MONTHLY' ? 1 : 12;
  const periodOf = (date: string): number =>
    Math.floor(((yearOfDay(date) - 1970) * 12 + Number(date.slice(5, 7)) - 1) / length);
  return utcDay(Date.UTC(1970, inStep(periodOf(firstDay), periodOf(day)) * length));
}

/** A series that begins in a leap month is kept there in its first year, and in the ordinary month after. */
function lunarDates(
  { months: [month], monthDays: [day], fallsBack }: Rule,
  firstDay: string,
  from: string,
  to: string,
): string[] {
  if (!month || !day) return [];
  const first = lunarOf(firstDay);
  const leapYear = first?.leap && first.month === month && first.day === day && first.year;
  const dates: string[] = [];
  for (let year = yearOfDay(from) - 1; year <= Math.min(yearOfDay(to), LAST_LUNAR_YEAR); year++) {
    const usual = fallsBack ? lunarAnniversary({ month, day }, year) : solarOf({ year, month, day, leap: false });
    const date = year === leapYear ? firstDay : usual;
    if (date && from <= date && date <= to) dates.push(date);
  }
  return dates;
}

function solarDates(pattern: Rule, firstDay: string, from: string, to: string): string[] {
  const endless = formatRule({ ...pattern, fallsBack: false, count: undefined, until: undefined });
  const opening = periodOpening(pattern, firstDay, from).replaceAll('-', '');
  // In UTC the library makes no Intl call.
  return new RRuleTemporal({ rruleString: `DTSTART:${opening}T000000Z\nRRULE:${endless}`, maxIterations: MOST_PERIODS })
    .between(new Date(from), new Date(to), true)
    .map(({ epochMilliseconds }) => utcDay(epochMilliseconds));
}

/** The days from `from` to `to` that are in step with `firstDay`, whether before or after it. */
export function ruleDates(rule: Rule, firstDay: string, from: string, to: string): string[] {
  if (from > to) return [];
  const pattern = spelledOut(rule, firstDay);
  if (pattern.lunar) return lunarDates(pattern, firstDay, from, to);
  const dates = solarDates(pattern, firstDay, from, to);
  const latest = Math.max(...pattern.monthDays);
  if (!pattern.fallsBack || latest <= 28 || pattern.frequency === 'DAILY') return dates;
  // The last days of the months that are too short. The library's own SKIP is over twenty times slower.
  const standIns = solarDates({ ...pattern, monthDays: [-1] }, firstDay, from, to).filter(
    (date) => Number(date.slice(8)) < latest,
  );
  return [...new Set([...dates, ...standIns])].sort();
}
