// Days, times and won as a person reads them, in the app's language and the device's conventions.
// No Intl: Hermes has only part of it, and slowly.
import { HOUR_MS, localDayOf, monthOfDay, shiftDay, weekdayOf, yearOfDay } from '@core/days';
import type { ScheduleTimes } from '@core/schedule';
import en from '@/locales/en/common';
import ko from '@/locales/ko/common';
import { conventions, i18n } from './instance';

type Instant = string | number | Date;

function tablesOf(common: typeof en): typeof en & { names: Record<NameList, string[]> } {
  const lists = NAME_LISTS.map((list) => [list, common.dates[list].split(' ')]);
  return { ...common, names: Object.fromEntries(lists) };
}

const NAME_LISTS = ['months', 'monthsShort', 'weekdays', 'weekdaysShort', 'weekdaysNarrow', 'halves'] as const;
type NameList = (typeof NAME_LISTS)[number];
const TABLES = { en: tablesOf(en), ko: tablesOf(ko) };

function spoken(): typeof TABLES.en {
  return i18n.language === 'ko' ? TABLES.ko : TABLES.en;
}

function fill(pattern: string, values: Record<string, string | number | undefined>): string {
  return pattern.replace(/{{(\w+)}}/g, (_match, name: string) => String(values[name]));
}

function dayPatterns(): typeof en.dates.dayFirst {
  return spoken().dates[conventions.getState().monthFirst ? 'monthFirst' : 'dayFirst'];
}

function withOtherYear(text: string, day: string): string {
  const year = yearOfDay(day);
  return year === new Date().getFullYear() ? text : fill(dayPatterns().withYear, { text, year });
}

/**
 * `long` Wednesday 6 January · `short` Wed 6 Jan · `date` 6 Jan · `inMonth` Wednesday 6.
 * The year is added when it is not this one, except to `inMonth`.
 */
export function dayText(day: string, style: 'long' | 'short' | 'date' | 'inMonth' = 'long'): string {
  const { dates, names } = spoken();
  const brief = style === 'short' || style === 'date';
  const text = fill(style === 'inMonth' ? dates.inMonth : dayPatterns()[style], {
    weekday: (brief ? names.weekdaysShort : names.weekdays)[weekdayOf(day)],
    month: (brief ? names.monthsShort : names.months)[Number(day.slice(5, 7)) - 1],
    day: Number(day.slice(8, 10)),
  });
  return style === 'inMonth' ? text : withOtherYear(text, day);
}

/** Today, Tomorrow, Yesterday, or Wed 6 Jan. */
export function nearDayText(day: string, today: string = localDayOf(Date.now())): string {
  if (day === today) return spoken().today;
  if (day === shiftDay(today, 1)) return spoken().tomorrow;
  return day === shiftDay(today, -1) ? spoken().yesterday : dayText(day, 'short');
}

/** January or Jan, from a month or a day. */
export function monthNameText(month: string, length: 'long' | 'short' = 'long'): string {
  return spoken().names[length === 'long' ? 'months' : 'monthsShort'][Number(month.slice(5, 7)) - 1]!;
}

/** January 2027, from a month or a day. */
export function monthText(month: string): string {
  return fill(spoken().dates.month, { month: monthNameText(month), year: month.slice(0, 4) });
}

/** S M T, or Sun Mon Tue. Always from Sunday, so that a weekday's number finds its name. */
export function weekdayNames(length: 'weekdaysNarrow' | 'weekdaysShort'): readonly string[] {
  return spoken().names[length];
}

/** 3 – 9 Jan, or 31 Jan – 6 Feb. */
export function dayRangeText(first: string, last: string): string {
  if (first === last) return dayText(first, 'date');
  if (monthOfDay(first) !== monthOfDay(last)) return `${dayText(first, 'date')} – ${dayText(last, 'date')}`;
  const text = fill(dayPatterns().range, {
    month: spoken().names.monthsShort[Number(first.slice(5, 7)) - 1],
    first: Number(first.slice(8, 10)),
    last: Number(last.slice(8, 10)),
  });
  return withOtherYear(text, first);
}

/** A range that is too long for one line, broken at its dash and not inside a date. */
export function onTwoLines(range: string): string {
  return range.replace(' – ', ' –\n');
}

/** `brief` leaves out the minutes of a whole hour, where the language and the clock allow it: 7 AM. */
type ClockStyle = 'full' | 'brief';

function twoDigits(whole: number): string {
  return whole < 10 ? `0${whole}` : String(whole);
}

/** The local time as `HH:mm`, for inputs and sums. People are shown `clockText`. */
export function clockValue(instant: Instant): string {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

function halfOf(clock: string): string {
  return spoken().names.halves[clock < '12' ? 0 : 1]!;
}

function onTwelveHours(clock: string, style: ClockStyle): string {
  const hour = Number(clock.slice(0, 2)) % 12 || 12;
  return style === 'brief' && clock.endsWith('00') ? fill(spoken().dates.wholeHour, { hour }) : hour + clock.slice(2);
}

/** An `HH:mm` on the device's clock: 15:00, 3:00 PM or 오후 3:00. */
export function clockValueText(clock: string, style: ClockStyle = 'full'): string {
  if (!conventions.getState().hour12) return clock;
  return fill(spoken().dates.withHalf, { time: onTwelveHours(clock, style), half: halfOf(clock) });
}

/** The local time on the device's clock. */
export function clockText(instant: Instant, style: ClockStyle = 'full'): string {
  return clockValueText(clockValue(instant), style);
}

/** Two times with no days: 16:30 – 18:00, 4:30 – 6 PM, 10 PM – 7 AM or 오후 4:30 – 6:00. One time if they are the same. */
export function timeRangeText(start: string, end: string, style: ClockStyle = 'brief'): string {
  if (start === end) return clockText(start, style);
  const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
  const [from, to] = [clockValue(startMs), clockValue(endMs)];
  const oneHalf = conventions.getState().hour12 && halfOf(from) === halfOf(to) && endMs - startMs < 12 * HOUR_MS;
  if (!oneHalf) return `${clockValueText(from, style)} – ${clockValueText(to, style)}`;
  const time = `${onTwelveHours(from, style)} – ${onTwelveHours(to, style)}`;
  return fill(spoken().dates.withHalf, { time, half: halfOf(from) });
}

/** Wed 6 Jan, 15:00; or, given `today`, Today, 15:00. */
export function momentText(instant: Instant, today?: string): string {
  const day = localDayOf(new Date(instant));
  const shown = today ? nearDayText(day, today) : dayText(day, 'short');
  return fill(spoken().dates.withTime, { day: shown, time: clockText(instant) });
}

/** A schedule's whole span: Wed 6 Jan, 15:00 – 16:00. */
export function spanText({ start, end, allDay }: ScheduleTimes): string {
  if (allDay) {
    const days = start === end ? dayText(start, 'short') : `${dayText(start, 'short')} – ${dayText(end, 'short')}`;
    return fill(spoken().dates.withTime, { day: days, time: spoken().allDay });
  }
  const day = localDayOf(new Date(start));
  if (day !== localDayOf(new Date(end))) return `${momentText(start)} – ${momentText(end)}`;
  return fill(spoken().dates.withTime, { day: dayText(day, 'short'), time: timeRangeText(start, end, 'full') });
}

/** 1,234,567. */
export function groupedDigits(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** ₩2,500,000 and −₩84,000; with `signed`, +₩2,500,000. In Korean, 2,500,000원. */
export function wonText(amount: number, { signed = false } = {}): string {
  const plus = signed && amount > 0 ? '+' : '';
  return (amount < 0 ? '−' : plus) + fill(spoken().won, { digits: groupedDigits(Math.abs(amount)) });
}
