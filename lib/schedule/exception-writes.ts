// The requests that change, cancel or tick one occurrence of a series. Here a record's id is the occurrence's key.
import { blankException, changesBetween, occurrenceOn } from '@core/occurrences';
import {
  contentOf,
  OCCURRENCE_FIELDS,
  occurrenceKey,
  parseOccurrenceKey,
  type Occurrence,
  type OccurrenceAnswer,
  type Schedule,
  type ScheduleContent,
  type ScheduleException,
} from '@core/schedule';
import { withoutOccurrence } from '@core/series';
import { findOccurrences } from '../cache/occurrences';
import { findSchedule, storeChanges } from '../cache/schedules';
import type { Sql } from '../cache/types';
import { recordWrites, type Outgoing } from '../sync/record-writes';
import type { Account } from '../sync/types';

export interface QueuedException extends ScheduleException {
  /** The person has touched the tick. Otherwise a retry must leave another device's tick alone. */
  ticked?: true;
}

export function bodyOf(edit: Outgoing<ScheduleContent>): object {
  return { ...contentOf(edit), updatedAt: edit.updatedAt, baseUpdatedAt: edit.base };
}

export function occurrencePath(key: string): string {
  const { id, date } = parseOccurrenceKey(key);
  return `/schedules/${id}/occurrences/${date}`;
}

/** The answer to a deletion has no body, so the exception that it made is worked out here. */
async function cancellation(sql: Sql, key: string): Promise<ScheduleException[]> {
  const { id, date } = parseOccurrenceKey(key);
  const series = await findSchedule(sql, id);
  return series && date ? [{ ...blankException(series, date), cancelled: true }] : [];
}

async function storeAnswers(sql: Sql, answers: { id: string; exception?: ScheduleException }[]): Promise<void> {
  for (const { id, exception } of answers)
    await storeChanges(sql, { exceptions: exception ? [exception] : await cancellation(sql, id) });
}

function putOccurrence(account: Account, edit: Outgoing<ScheduleContent>): Promise<OccurrenceAnswer> {
  return account.request('PUT', occurrencePath(edit.id), bodyOf(edit));
}

function putDone(account: Account, key: string, done: boolean): Promise<OccurrenceAnswer> {
  return account.request('PUT', `${occurrencePath(key)}/done`, { done });
}

const occurrences = recordWrites<Occurrence, ScheduleContent>({
  outbox: 'schedule',
  subject: 'schedules',
  path: occurrencePath,
  fields: OCCURRENCE_FIELDS,
  find: async (sql, key) => (await findOccurrences(sql, [key]))[0] ?? null,
  store: storeAnswers,
  same: (a, b) => Object.keys(changesBetween(contentOf(a), contentOf(b))).length === 0,
  toQueued: () => null,
  put: putOccurrence,
});

export const { save: saveException, erase: cancelOccurrence } = occurrences;

export async function tickException(account: Account, key: string, done: boolean): Promise<void> {
  await occurrences.writeNow(account, key, {
    key: `tick ${key}`,
    input: done,
    send: () => putDone(account, key, done),
  });
}

/** Sends what was done to a series' occurrences while it was queued. Each request can be sent twice. */
export async function sendExceptions(
  account: Account,
  series: Schedule,
  exceptions: readonly QueuedException[],
): Promise<void> {
  const overtaken = withoutOccurrence(series, exceptions);
  for (const exception of exceptions.filter((each) => !overtaken.includes(each))) {
    const { date, cancelled, updatedAt, ticked, done } = exception;
    const id = occurrenceKey(series.id, date);
    let answer: OccurrenceAnswer | undefined;
    if (cancelled) answer = await account.request('DELETE', occurrencePath(id)).then(() => ({ id, deleted: true }));
    else if (updatedAt)
      answer = await putOccurrence(account, { ...occurrenceOn(series, date, exception), id, updatedAt });
    if (ticked && !answer?.deleted) answer = await putDone(account, id, done);
    if (answer) await storeAnswers(account.cache, [answer]);
  }
}
