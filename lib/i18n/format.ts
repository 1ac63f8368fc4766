// Days, times and won as a person reads them, in the app's language. No Intl: Hermes has only part of it, and slowly.
import { localDayOf, shiftDay } from '@core/days';
import type { ScheduleTimes } from '@core/schedule';
import en from '@/locales/en/common';
import ko from '@/locales/ko/common';
import { i18n } from './instance';

type Instant = string | number | Date;

function tablesOf(common: typeof en): typeof en & { names: Record<NameList, string[]> } {
  const lists = NAME_LISTS.map((list) => [list, common.dates[list].split(' ')]);
  return { ...common, names: Object.fromEntries(lists) };
}

const NAME_LISTS = ['months', 'monthsShort', 'weekdays', 'weekdaysShort', 'weekdaysNarrow'] as const;
type NameList = (typeof NAME_LISTS)[number];
const TABLES = { en: tablesOf(en), ko: tablesOf(ko) };

function spoken(): typeof TABLES.en {
  return i18n.language === 'ko' ? TABLES.ko : TABLES.en;
}

function fill(pattern: string, values: Record<string, string | number | undefined>): string {
  return pattern.replace(/{{(\w+)}}/g, (_match, name: string) => String(values[name]));
}

/**
 * `long` Wednesday 6 January · `short` Wed 6 Jan · `date` 6 Jan · `inMonth` Wednesday 6.
 * The year is added when it is not this one, except to `inMonth`.
 */
export function dayText(day: string, style: 'long' | 'short' | 'date' | 'inMonth' = 'long'): string {
  const { dates, names } = spoken();
  const brief = style === 'short' || style === 'date';
  const text = fill(dates[style], {
    weekday: (brief ? names.weekdaysShort : names.weekdays)[new Date(day).getUTCDay()],
    month: (brief ? names.monthsShort : names.months)[Number(day.slice(5, 7)) - 1],
    day: Number(day.slice(8, 10)),
  });
  const year = Number(day.slice(0, 4));
  return style === 'inMonth' || year === new Date().getFullYear() ? text : fill(dates.withYear, { text, year });
}

/** Today, Tomorrow, Yesterday, or Wed 6 Jan. */
export function nearDayText(day: string, today: string = localDayOf(Date.now())): string {
  if (day === today) return spoken().today;
  if (day === shiftDay(today, 1)) return spoken().tomorrow;
  return day === shiftDay(today, -1) ? spoken().yesterday : dayText(day, 'short');
}

/** January, from a month or a day. */
export function monthNameText(month: string): string {
  return spoken().names.months[Number(month.slice(5, 7)) - 1]!;
}

/** January 2027, from a month or a day. */
export function monthText(month: string): string {
  return fill(spoken().dates.withYear, { text: monthNameText(month), year: month.slice(0, 4) });
}

/** S M T, or Sun Mon Tue. */
export function weekdayNames(length: 'weekdaysNarrow' | 'weekdaysShort'): readonly string[] {
  return spoken().names[length];
}

/** 3 Jan – 9 Jan. */
export function dayRangeText(first: string, last: string): string {
  return `${dayText(first, 'date')} – ${dayText(last, 'date')}`;
}

/** A range that is too long for one line, broken at its dash and not inside a date. */
export function onTwoLines(range: string): string {
  return range.replace(' – ', ' –\n');
}

/** The local time on a 24-hour clock: 08:30. */
export function clockText(instant: Instant): string {
  const date = new Date(instant);
  return `${String(date.getHours()).padStart(2, '0')}:${String(date.getMinutes()).padStart(2, '0')}`;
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
  if (start === end) return momentText(start);
  const sameDay = localDayOf(new Date(start)) === localDayOf(new Date(end));
  return `${momentText(start)} – ${sameDay ? clockText(end) : momentText(end)}`;
}

/** 1,234,567. */
export function groupedDigits(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** ₩2,500,000 and −₩84,000; with `signed`, +₩2,500,000. */
export function wonText(amount: number, { signed = false } = {}): string {
  const plus = signed && amount > 0 ? '+' : '';
  return `${amount < 0 ? '−' : plus}₩${groupedDigits(Math.abs(amount))}`;
}
