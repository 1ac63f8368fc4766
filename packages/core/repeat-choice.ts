// The repeats that a person can choose in the form, to and from their rules.
import { weekdayOf } from './days';
import { formatRule, parseRule, RULE_DEFAULTS, type Repeat, type Rule } from './repeat-rule';
import type { ScheduleTimes } from './schedule';
import { firstDayOf, lastDayUntil, untilEndOf, type Timing } from './series';
import { dayIn } from './zone';

const FREQUENCY_OF = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY', lunarYear: 'YEARLY' } as const;
const UNIT_OF = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' } as const;
const SUNDAY = 0;

export interface RepeatChoice {
  unit: keyof typeof FREQUENCY_OF;
  every: number;
  /** For weeks; 0 is Sunday. None means the start's. */
  weekdays: number[];
  /** For months: the start's date, or its weekday as the second, say, or the last of the month. */
  monthlyOn: 'date' | 'nthWeekday' | 'lastWeekday';
  ends: null | { on: string } | { after: number };
  /** The date that is meant, when the start only stands in for it in a short month. */
  dayOfMonth?: number;
}

function patternOf({ unit, every, weekdays, monthlyOn, dayOfMonth }: RepeatChoice, firstDay: string): Rule {
  const rule = { ...RULE_DEFAULTS, frequency: FREQUENCY_OF[unit], interval: every };
  const [month, day, weekday] = [Number(firstDay.slice(5, 7)), Number(firstDay.slice(8)), weekdayOf(firstDay)];
  const monthDays = dayOfMonth ? [dayOfMonth] : [];
  const isLate = (dayOfMonth ?? day) > 28;
  switch (unit) {
    case 'day':
      return rule;
    case 'week': {
      const chosen = weekdays.length > 0 ? [...weekdays].sort() : [weekday];
      // Only here does it matter that the form's row of weekdays begins with Sunday.
      const weekStart = every > 1 && chosen.length > 1 && chosen[0] === SUNDAY ? SUNDAY : rule.weekStart;
      return { ...rule, weekStart, weekdays: chosen.map((each) => ({ weekday: each })) };
    }
    case 'month':
      if (monthlyOn === 'date') return { ...rule, monthDays, fallsBack: isLate };
      return { ...rule, weekdays: [{ weekday, nth: monthlyOn === 'lastWeekday' ? -1 : Math.ceil(day / 7) }] };
    case 'year':
      return { ...rule, months: dayOfMonth ? [month] : [], monthDays, fallsBack: month === 2 && isLate };
    case 'lunarYear':
      return { ...rule, interval: 1, monthDays, lunar: true, fallsBack: true };
  }
}

export function repeatOf(choice: RepeatChoice, { start, allDay }: ScheduleTimes, timeZone: string): Repeat {
  const { ends } = choice;
  const pattern = patternOf(choice, allDay ? start : dayIn(Date.parse(start), timeZone));
  const end = ends && ('on' in ends ? { until: untilEndOf(ends.on, allDay, timeZone) } : { count: ends.after });
  return { rule: formatRule({ ...pattern, ...end }), timeZone };
}

/** A text that two rules share when they pick the same days from `day` on, however each is written. */
function meaningOf(rule: Rule, day: string): string {
  const { frequency, interval, months, monthDays, weekdays, weekStart, lunar } = rule;
  const inWeek = (weekday: number): number => (weekday + 7 - (interval > 1 ? weekStart : SUNDAY)) % 7;
  const named = frequency === 'WEEKLY' && weekdays.length === 0 ? [{ weekday: weekdayOf(day) }] : weekdays;
  const canLack = frequency === 'MONTHLY' || (frequency === 'YEARLY' && day.slice(5, 7) === '02');
  const isLate = weekdays.length === 0 && (monthDays[0] ?? Number(day.slice(8))) > 28;
  return formatRule({
    ...RULE_DEFAULTS,
    frequency,
    interval,
    monthDays,
    lunar,
    months: lunar ? [] : months,
    weekdays: [...named].sort((a, b) => inWeek(a.weekday) - inWeek(b.weekday)),
    fallsBack: rule.fallsBack && (lunar || (canLack && isLate)),
  });
}

function readChoice(timing: Timing & { repeat: Repeat }, day: string): RepeatChoice | null {
  const rule = parseRule(timing.repeat.rule);
  const nth = rule.weekdays[0]?.nth;
  const weekdays = rule.weekdays.length > 0 ? rule.weekdays.map(({ weekday }) => weekday).sort() : [weekdayOf(day)];
  const choice: RepeatChoice = {
    unit: rule.lunar ? 'lunarYear' : UNIT_OF[rule.frequency],
    every: rule.interval,
    weekdays: rule.frequency === 'WEEKLY' ? weekdays : [],
    monthlyOn: nth ? (nth < 0 ? 'lastWeekday' : 'nthWeekday') : 'date',
    ends: rule.until ? { on: lastDayUntil(timing, rule.until) } : rule.count ? { after: rule.count } : null,
    ...(rule.monthDays[0]! > 0 && { dayOfMonth: rule.monthDays[0] }),
  };
  return meaningOf(patternOf(choice, day), day) === meaningOf(rule, day) ? choice : null;
}

/** Null for a one-off, and for a rule that the form cannot say or this device cannot read. */
export function choiceOf(timing: Timing & { date?: string | null }): RepeatChoice | null {
  const { repeat, date } = timing;
  try {
    return repeat && readChoice({ ...timing, repeat }, date ?? firstDayOf(timing));
  } catch {
    return null;
  }
}
