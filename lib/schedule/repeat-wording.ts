// A rule of repetition in words. Its days are those of the zone that the series was made in.
import { weekdayOf } from '@core/days';
import { lunarOf } from '@core/lunar';
import { choiceOf, type RepeatChoice } from '@core/repeat-choice';
import type { ScheduleContent, ScheduleTimes } from '@core/schedule';
import { firstDayOf } from '@core/series';
import { deviceZone } from '@core/zone';
import { dayText, groupedDigits, monthNameText, weekdayNames } from '../i18n/format';
import { conventions, i18n } from '../i18n/instance';
import { dayAt } from './draft-times';
import { listText } from './wording';

/** A series, one of its occurrences, or a form's content. */
type Repeating = Pick<ScheduleContent, 'start' | 'end' | 'allDay' | 'repeat'> & { date?: string | null };

const MOST_DROPPED_NAMED = 5;

export function weekdayName(weekday: number): string {
  return i18n.t('common.dates.weekdays').split(' ')[weekday]!;
}

/** Every week, or Every 2 weeks. */
export function frequencyText({ unit, every }: RepeatChoice): string {
  return every > 1 && unit !== 'lunarYear'
    ? i18n.t(`schedule.repeat.every.${unit}`, { every })
    : i18n.t(`schedule.repeat.unit.${unit}`);
}

/** day 12, the second Friday or the last Friday, for a series that falls on `day`. */
export function monthlyDayText({ monthlyOn, dayOfMonth }: RepeatChoice, day: string): string {
  const date = new Date(day);
  if (monthlyOn === 'date') return i18n.t('schedule.repeat.dayOfMonth', { day: dayOfMonth ?? date.getUTCDate() });
  const ordinal = i18n.t('schedule.repeat.ordinals').split(' ')[Math.ceil(date.getUTCDate() / 7) - 1];
  const nth = monthlyOn === 'lastWeekday' ? i18n.t('schedule.repeat.last') : ordinal;
  return i18n.t('schedule.repeat.nthWeekday', { nth, weekday: weekdayName(date.getUTCDay()) });
}

function weekdaysText(weekdays: readonly number[], day: string): string {
  if (weekdays.length <= 1) return weekdayName(weekdays[0] ?? weekdayOf(day));
  const place = (weekday: number): number => (weekday + 7 - conventions.getState().firstWeekday) % 7;
  const ordered = [...weekdays].sort((a, b) => place(a) - place(b));
  return listText(ordered.map((weekday) => weekdayNames('weekdaysShort')[weekday]!));
}

function yearlyDayText({ dayOfMonth }: RepeatChoice, day: string): string {
  const order = conventions.getState().monthFirst ? 'monthFirst' : 'dayFirst';
  return i18n.t(`common.dates.${order}.date`, {
    month: monthNameText(day, 'short'),
    day: dayOfMonth ?? Number(day.slice(8)),
  });
}

function choiceText(choice: RepeatChoice, day: string): string {
  const every = frequencyText(choice);
  const on = (text: string): string => i18n.t('schedule.repeat.on', { every, day: text });
  switch (choice.unit) {
    case 'day':
      return every;
    case 'week': {
      const days = weekdaysText(choice.weekdays, day);
      return choice.every > 1 ? on(days) : i18n.t('schedule.repeat.weekly', { days });
    }
    case 'month':
      return on(monthlyDayText(choice, day));
    case 'year':
      return on(yearlyDayText(choice, day));
    case 'lunarYear': {
      const lunar = lunarOf(day);
      return lunar
        ? i18n.t('schedule.repeat.lunarRule', { month: lunar.month, day: choice.dayOfMonth ?? lunar.day })
        : every;
    }
  }
}

/** Every Mon, Wed and Fri; null for a schedule that does not repeat. */
export function ruleText(schedule: Repeating): string | null {
  const { repeat } = schedule;
  if (!repeat) return null;
  const choice = choiceOf(schedule);
  return choice
    ? choiceText(choice, schedule.date ?? firstDayOf({ ...schedule, repeat }))
    : i18n.t('schedule.repeat.custom');
}

/** The same with its end, and with its zone when that is not the device's. */
export function wholeRuleText(schedule: Repeating): string | null {
  if (!schedule.repeat) return null;
  let rule = ruleText(schedule);
  const ends = choiceOf(schedule)?.ends;
  if (ends && 'on' in ends) rule = i18n.t('schedule.repeat.until', { rule, day: dayText(ends.on, 'date') });
  else if (ends)
    rule = i18n.t(ends.after > 1 ? 'schedule.repeat.times' : 'schedule.repeat.once', {
      rule,
      times: groupedDigits(ends.after),
    });
  const { timeZone } = schedule.repeat;
  if (schedule.allDay || timeZone === deviceZone()) return rule;
  return i18n.t('schedule.repeat.inZone', { rule, place: timeZone.split('/').at(-1)!.replaceAll('_', ' ') });
}

/** Names the latest of the occurrences that a new rule has no place for; undefined if there are none. */
export function droppedText(dropped: readonly ScheduleTimes[]): string | undefined {
  if (dropped.length === 0) return undefined;
  const named = dropped.slice(-MOST_DROPPED_NAMED).map((times) => dayText(dayAt(times, 'start'), 'short'));
  const more = dropped.length - named.length;
  return i18n.t('schedule.scope.drops', {
    days: listText(more > 0 ? [...named, i18n.t('schedule.scope.more', { more })] : named),
  });
}

/** Every Mon and Wed. Next: 24 Feb, 1 Mar and 3 Mar. With `startFitted`, it adds why the start has moved. */
export function ruleSummary(
  schedule: Repeating,
  nextDays: readonly string[],
  startFitted: boolean,
): string | undefined {
  const rule = wholeRuleText(schedule);
  if (!rule) return undefined;
  const days = listText(nextDays.map((day) => dayText(day, 'date').replaceAll(' ', '\u00A0')));
  const summary = days ? i18n.t('schedule.repeat.next', { rule, days }) : `${rule}.`;
  return startFitted
    ? `${summary} ${i18n.t('schedule.repeat.moved', { day: dayText(dayAt(schedule, 'start'), 'short') })}`
    : summary;
}
