// How a schedule's rule follows the form's controls. A rule that the person has not touched is left exactly as it is.
import { z } from 'zod';
import { monthOfDay, shiftDay, weekdayOf } from '@core/days';
import { wholeNumber } from '@core/fields';
import { lunarOf, nextLunarDay, type LunarDate } from '@core/lunar';
import { invalidField } from '@core/problems';
import { choiceOf, repeatOf, type RepeatChoice } from '@core/repeat-choice';
import { REPEAT_LIMITS } from '@core/repeat-rule';
import { contentOf, type ScheduleContent } from '@core/schedule';
import { fitToRule, timesOn } from '@core/series';
import { dayIn, deviceZone } from '@core/zone';

export const LUNAR_LIMITS = { month: 12, day: 30 } as const;

export type LunarEntry = Pick<LunarDate, 'month' | 'day'>;

export interface RepeatDraft extends RepeatChoice {
  /** As the person entered it. Without it, the start says which lunar date is meant. */
  lunar?: LunarEntry;
}

export interface FormValues extends ScheduleContent {
  /** Null with no `repeat`, and with one that the form cannot say. */
  choice: RepeatDraft | null;
}

export interface ResolvedRepeat {
  /** What is saved for a new schedule, or for more than one occurrence. */
  content: ScheduleContent;
  choice: RepeatDraft | null;
  /** The day, in the series' zone, that the rule is read from. */
  day: string;
  touched: boolean;
  /** Why it cannot be saved, for the form to throw. */
  fault?: Error;
}

const numbers = z.object({
  every: wholeNumber(1, REPEAT_LIMITS.interval),
  count: wholeNumber(1, REPEAT_LIMITS.count).optional(),
  month: wholeNumber(1, LUNAR_LIMITS.month).optional(),
  day: wholeNumber(1, LUNAR_LIMITS.day).optional(),
});

function faultInNumbers({ every, ends, lunar }: RepeatDraft): Error | undefined {
  return numbers.safeParse({ every, count: ends && 'after' in ends ? ends.after : undefined, ...lunar }).error;
}

export function formValuesOf(source: ScheduleContent & { date?: string | null }): FormValues {
  return { ...contentOf(source), choice: choiceOf(source) };
}

const zoneOf = ({ repeat }: ScheduleContent): string => repeat?.timeZone ?? deviceZone();

export function startDayOf(content: ScheduleContent): string {
  return content.allDay ? content.start : dayIn(Date.parse(content.start), zoneOf(content));
}

/** A fifth Friday is offered only as the last, since most months have none. */
export function monthlyOptions(day: string): RepeatChoice['monthlyOn'][] {
  const isFifth = Number(day.slice(8)) > 28;
  const isLast = monthOfDay(shiftDay(day, 7)) !== monthOfDay(day);
  return isFifth ? ['date', 'lastWeekday'] : isLast ? ['date', 'nthWeekday', 'lastWeekday'] : ['date', 'nthWeekday'];
}

export function withUnit(choice: RepeatDraft | null, unit: RepeatChoice['unit']): RepeatDraft {
  if (choice?.unit === unit) return choice;
  return {
    unit,
    every: 1,
    weekdays: choice?.weekdays ?? [],
    monthlyOn: choice?.monthlyOn ?? 'date',
    ends: choice?.ends ?? null,
  };
}

/** The choice without what held only for the day that the start has left. */
export function startingOn({ lunar, dayOfMonth, ...choice }: RepeatDraft, day: string): RepeatDraft {
  const options = monthlyOptions(day);
  return { ...choice, monthlyOn: options.includes(choice.monthlyOn) ? choice.monthlyOn : options.at(-1)! };
}

/** Wednesday's lesson, moved to Thursday, makes Mon, Wed and Fri into Mon, Thu and Fri. */
function following(choice: RepeatDraft, from: string, to: string): RepeatDraft {
  const weekdays = choice.weekdays.map((weekday) => (weekday === weekdayOf(from) ? weekdayOf(to) : weekday)).sort();
  return startingOn(choice.weekdays.includes(weekdayOf(to)) ? choice : { ...choice, weekdays }, to);
}

/** With the day on which that lunar date next falls; null while it is no date. */
export function withLunarDate(
  { dayOfMonth, ...choice }: RepeatDraft,
  lunar: LunarEntry,
  from: string,
): { choice: RepeatDraft; day: string | null } {
  const entered = { ...choice, lunar };
  const day = numbers.validate({ every: 1, ...lunar }) ? nextLunarDay(lunar, from) : null;
  const standsIn = day !== null && lunarOf(day)?.day !== lunar.day;
  return { choice: standsIn ? { ...entered, dayOfMonth: lunar.day } : entered, day };
}

/** `date` is the original date of the occurrence being edited, if the schedule is a series already. */
export function resolveRepeat(values: FormValues, base: FormValues, date?: string | null): ResolvedRepeat {
  const content = contentOf(values);
  const touched = JSON.stringify([values.choice, values.repeat]) !== JSON.stringify([base.choice, base.repeat]);
  const [from, to] = [startDayOf(base), startDayOf(values)];
  const day = (from === to && date) || to;
  if (!values.choice) return { content, choice: null, day, touched };

  const choice = touched || from === to ? values.choice : following(values.choice, date ?? from, to);
  // Until the person says that a move is for more than this occurrence, the rule is shown as it stands.
  const shown = { content, choice: date ? values.choice : choice, day, touched, fault: faultInNumbers(choice) };
  if (shown.fault || (date && !touched && from === to && values.allDay === base.allDay)) return shown;

  const timeZone = zoneOf(values);
  const onDay = timesOn({ ...content, repeat: { rule: '', timeZone } }, day);
  const repeating = { ...content, repeat: repeatOf(choice, onDay, timeZone) };
  const fault = invalidField('repeat.rule', 'no_dates');
  if (choice.unit === 'lunarYear' && !lunarOf(day)) return { ...shown, fault };
  if (date) return { ...shown, content: repeating };
  const times = fitToRule(repeating);
  if (!times) return { ...shown, fault };
  const fitted = { ...repeating, ...times };
  return { ...shown, content: fitted, day: startDayOf(fitted) };
}
