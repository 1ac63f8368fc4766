// The supported part of an RFC 5545 RRULE, with RFC 7529's RSCALE and SKIP: reading it, writing it and its limits.
import { z } from 'zod';
import { dayField, instantField } from './fields';
import { failing, type Problem } from './problems';
import { canonicalZone } from './zone';

export const REPEAT_LIMITS = {
  interval: 99,
  count: 1000,
  runningSeries: 500,
  ruleLength: 500,
  windowYears: 5,
} as const;

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;
const PARTS = [
  'RSCALE',
  'FREQ',
  'INTERVAL',
  'BYMONTH',
  'BYMONTHDAY',
  'BYDAY',
  'WKST',
  'SKIP',
  'COUNT',
  'UNTIL',
] as const;
type Part = (typeof PARTS)[number];

export interface Rule {
  frequency: (typeof FREQUENCIES)[number];
  interval: number;
  months: number[];
  /** A negative one counts from the month's end. */
  monthDays: number[];
  /** 0 is Sunday. `nth` picks one of the month or year, from the end if negative. */
  weekdays: { weekday: number; nth?: number }[];
  weekStart: number;
  count?: number;
  /** A day or an instant, in ISO 8601. */
  until?: string;
  lunar: boolean;
  /** A date that a month lacks falls on its last day instead of being left out. */
  fallsBack: boolean;
}

/** What a rule means where it says nothing. */
export const RULE_DEFAULTS: Omit<Rule, 'frequency'> = {
  interval: 1,
  months: [],
  monthDays: [],
  weekdays: [],
  weekStart: 1,
  lunar: false,
  fallsBack: false,
};

export class RuleError extends Error {
  constructor(
    readonly problem: Problem = 'bad_rule',
    readonly limit?: number,
  ) {
    super(`The rule ${failing(problem, limit).message}`);
  }
}

function oneOf<Value extends string>(allowed: readonly Value[], text: string | undefined): Value {
  if (!allowed.includes(text as Value)) throw new RuleError();
  return text as Value;
}

function positive(text: string, most: number, tooMany?: Problem): number {
  if (!/^\d+$/.test(text) || Number(text) === 0) throw new RuleError();
  if (Number(text) > most) throw new RuleError(tooMany, tooMany && most);
  return Number(text);
}

function signed(text: string, most: number): number {
  return (text.startsWith('-') ? -1 : 1) * positive(text.replace(/^[+-]/, ''), most);
}

function weekdayNamed(text: string): number {
  return WEEKDAYS.indexOf(oneOf(WEEKDAYS, text));
}

function untilOf(text: string): string {
  const iso = text.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3').replace(/T(\d\d)(\d\d)(\d\d)Z$/, 'T$1:$2:$3Z');
  const parsed = dayField.or(instantField).safeParse(iso);
  if (!parsed.success || !/^\d{8}(T\d{6}Z)?$/.test(text)) throw new RuleError();
  return parsed.data;
}

function partsOf(text: string): Partial<Record<Part, string>> {
  const parts: Partial<Record<Part, string>> = {};
  for (const pair of text.split(';')) {
    const [name, value, ...rest] = pair.split('=');
    const part = oneOf(PARTS, name);
    if (!value || rest.length > 0 || parts[part]) throw new RuleError();
    parts[part] = value;
  }
  return parts;
}

/** What the RFCs forbid, a date that would fall back into the month before, and a lunar rule of more than one date a year. */
function isUnsupported({
  frequency,
  interval,
  months,
  monthDays,
  weekdays,
  count,
  until,
  lunar,
  fallsBack,
}: Rule): boolean {
  const isOneDate = months.length < 2 && monthDays.length < 2 && monthDays.every((day) => day > 0 && day <= 30);
  return (
    (count !== undefined && until !== undefined) ||
    (fallsBack && monthDays.some((day) => day < -28)) ||
    (frequency === 'WEEKLY' && monthDays.length > 0) ||
    ((frequency === 'DAILY' || frequency === 'WEEKLY') && weekdays.some(({ nth }) => nth)) ||
    (lunar && (frequency !== 'YEARLY' || interval > 1 || weekdays.length > 0 || !isOneDate))
  );
}

/** Throws a RuleError for whatever is not supported. */
export function parseRule(text: string): Rule {
  const parts = partsOf(text);
  const list = (part: Part): string[] => parts[part]?.split(',') ?? [];
  if (parts.SKIP && !parts.RSCALE) throw new RuleError();
  const rule: Rule = {
    frequency: oneOf(FREQUENCIES, parts.FREQ),
    interval: positive(parts.INTERVAL ?? '1', REPEAT_LIMITS.interval, 'interval_too_large'),
    months: list('BYMONTH').map((month) => positive(month, 12)),
    monthDays: list('BYMONTHDAY').map((day) => signed(day, 31)),
    weekdays: list('BYDAY').map((day) => ({
      weekday: weekdayNamed(day.slice(-2)),
      nth: day.length > 2 ? signed(day.slice(0, -2), 53) : undefined,
    })),
    weekStart: weekdayNamed(parts.WKST ?? 'MO'),
    count: parts.COUNT ? positive(parts.COUNT, REPEAT_LIMITS.count, 'too_many_times') : undefined,
    until: parts.UNTIL && untilOf(parts.UNTIL),
    lunar: oneOf(['GREGORIAN', 'DANGI'], parts.RSCALE ?? 'GREGORIAN') === 'DANGI',
    fallsBack: oneOf(['OMIT', 'BACKWARD'], parts.SKIP ?? 'OMIT') === 'BACKWARD',
  };
  if (isUnsupported(rule)) throw new RuleError();
  return rule;
}

export function formatRule(rule: Rule): string {
  const values: Record<Part, string | number | false | undefined> = {
    RSCALE: rule.lunar ? 'DANGI' : rule.fallsBack && 'GREGORIAN',
    FREQ: rule.frequency,
    INTERVAL: rule.interval > 1 && rule.interval,
    BYMONTH: rule.months.join(),
    BYMONTHDAY: rule.monthDays.join(),
    BYDAY: rule.weekdays.map(({ weekday, nth }) => `${nth ?? ''}${WEEKDAYS[weekday]}`).join(),
    WKST: rule.weekStart !== RULE_DEFAULTS.weekStart && WEEKDAYS[rule.weekStart],
    SKIP: rule.fallsBack && 'BACKWARD',
    COUNT: rule.count?.toString(),
    UNTIL: rule.until?.replace(/[-:]|\.\d+/g, ''),
  };
  return PARTS.flatMap((part) => (values[part] ? `${part}=${values[part]}` : [])).join(';');
}

export const repeatSchema = z.object({ rule: z.string(), timeZone: z.string() });
export type Repeat = z.infer<typeof repeatSchema>;

const ruleField = z
  .string()
  .refine((text) => text.length <= REPEAT_LIMITS.ruleLength, failing('too_long', REPEAT_LIMITS.ruleLength))
  .overwrite((text) =>
    text
      .replace(/\s/g, '')
      .toUpperCase()
      .replace(/^RRULE:|;$/g, ''),
  )
  .refine(Boolean, failing('required'))
  .superRefine((text, context) => {
    try {
      parseRule(text);
    } catch (error) {
      const { problem, limit } = error as RuleError;
      context.addIssue({ code: 'custom', ...failing(problem, limit) });
    }
  });

const zoneField = z
  .string()
  .overwrite((name) => canonicalZone(name.trim()) ?? '')
  .refine(Boolean, failing('bad_zone'));

export const repeatInput = z.object({ rule: ruleField, timeZone: zoneField });
