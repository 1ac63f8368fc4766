// The holidays that the server knows: the gazette's at the time of release, and those in the host's own file.
import { readFileSync } from 'node:fs';
import * as gazette from '@hyunbinseo/holidays-kr/all';
import { z } from 'zod';
import { yearOfDay } from '@core/days';
import { dayField } from '@core/fields';
import type { HolidayList } from '@core/holidays';
import { holidayOf } from './names';

type NamesByDate = Record<string, readonly string[]>;

const fileSchema = z.record(dayField, z.array(z.string().trim().normalize().min(1)));

function readHostFile(path: string): NamesByDate {
  try {
    // Unlike Node's own decoding, this drops the byte order mark that Windows editors write.
    return fileSchema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path))));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`HOLIDAYS_FILE ${path} must be UTF-8 JSON such as {"2028-01-27": ["설날"]}: ${reason}`, { cause });
  }
}

/** A date in the host's file replaces the same date of the gazette, and one with no names removes it. */
export function loadHolidays(hostFile?: string): HolidayList {
  const byDate: NamesByDate = Object.assign({}, ...Object.values(gazette), hostFile ? readHostFile(hostFile) : {});
  const dates = Object.keys(byDate)
    .filter((date) => byDate[date]!.length > 0)
    .sort();
  return {
    years: [...new Set(dates.map((date) => yearOfDay(date)))],
    items: dates.map((date) => holidayOf(date, byDate[date]!)),
  };
}
