// The Korean lunar calendar. Its table ends with 2050.
import KoreanLunarCalendar from 'korean-lunar-calendar';
import { utcDay, yearOfDay } from './days';

export interface LunarDate {
  year: number;
  month: number;
  day: number;
  /** In the leap month, which follows the ordinary month of the same number. */
  leap: boolean;
}

export const LAST_LUNAR_YEAR = 2050;

/** Shared, because each converter first adds up a thousand years of its table. Every use sets its date before reading. */
let converter: KoreanLunarCalendar | undefined;

export function lunarOf(solarDay: string): LunarDate | null {
  converter ??= new KoreanLunarCalendar();
  if (!converter.setSolarDate(...(solarDay.split('-').map(Number) as [number, number, number]))) return null;
  const { year, month, day, intercalation = false } = converter.getLunarCalendar();
  return { year, month, day, leap: intercalation };
}

export function solarOf(lunar: LunarDate): string | null {
  converter ??= new KoreanLunarCalendar();
  if (!converter.setLunarDate(lunar.year, lunar.month, lunar.day, lunar.leap)) return null;
  const { year, month, day } = converter.getSolarCalendar();
  return utcDay(Date.UTC(year, month - 1, day));
}

/** Where an anniversary is kept in one lunar year: in the ordinary month, and on the 29th when that has no 30th. */
export function lunarAnniversary({ month, day }: Pick<LunarDate, 'month' | 'day'>, year: number): string | null {
  return solarOf({ year, month, day, leap: false }) ?? solarOf({ year, month, day: Math.min(day, 29), leap: false });
}

/** The first anniversary on or after `fromDay`. */
export function nextLunarDay(date: Pick<LunarDate, 'month' | 'day'>, fromDay: string): string | null {
  const days = [-1, 0, 1].map((offset) => lunarAnniversary(date, yearOfDay(fromDay) + offset));
  return days.find((day) => day !== null && day >= fromDay) ?? null;
}
