// The server's holidays in the cache, all years in one document. They are fetched again once a day.
import { localDayOf } from '@core/days';
import type { HolidayList } from '@core/holidays';
import { readDocument, writeDocument } from '../cache/documents';
import type { Sql } from '../cache/types';
import type { Account } from '../sync/types';
import { mutexOf } from '../util/mutex';
import { readKoreanDaysChoice, showsKoreanDays } from './choice';

const PATH = '/holidays';

export interface KeptHolidays extends HolidayList {
  fetchedOn: string;
}

export function readHolidays(sql: Sql): Promise<KeptHolidays | null> {
  return readDocument(sql, PATH);
}

async function fetchUnlessKept(account: Account): Promise<KeptHolidays> {
  const [kept, today] = [await readHolidays(account.cache), localDayOf(Date.now())];
  if (kept?.fetchedOn === today) return kept;
  const fetched = { ...(await account.request<HolidayList>('GET', PATH)), fetchedOn: today };
  await writeDocument(account.cache, PATH, fetched);
  return fetched;
}

/** At a launch a screen and the sync both ask. They take turns, so one request serves both. */
export function freshHolidays(account: Account): Promise<KeptHolidays> {
  return mutexOf(account, PATH)(() => fetchUnlessKept(account));
}

/** A step of each sync, so that Calendar has them even if it is first opened offline. */
export async function keepHolidays(account: Account): Promise<void> {
  try {
    if (showsKoreanDays(await readKoreanDaysChoice(account.userId))) await freshHolidays(account);
  } catch (error) {
    // The person's own data is in sync all the same. Calendar asks again, and says so if that fails too.
    console.warn(error);
  }
}
