// The requests that change or tick one occurrence of a series. Here a record's id is the occurrence's key.
import { isApiError } from '@core/api-error';
import { changesBetween, occurrenceOn } from '@core/occurrences';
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
import { storeChanges } from '../cache/schedules';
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

function storeAnswers(sql: Sql, answers: { id: string; exception?: ScheduleException }[]): Promise<void> {
  return storeChanges(sql, { exceptions: answers.flatMap(({ exception }) => exception ?? []) });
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

export const saveException = occurrences.save;

export async function tickException(account: Account, key: string, done: boolean): Promise<void> {
  await occurrences.writeNow(account, key, {
    key: `tick ${key}`,
    input: done,
    send: () => putDone(account, key, done),
  });
}

async function sendException(
  account: Account,
  series: Schedule,
  { ticked, ...queued }: QueuedException,
): Promise<void> {
  const { date, cancelled, updatedAt, done } = queued;
  const id = occurrenceKey(series.id, date);
  let exception: ScheduleException = { ...queued, spaceId: series.spaceId };
  if (cancelled) await account.request('DELETE', occurrencePath(id));
  else if (updatedAt)
    ({ exception } = await putOccurrence(account, { ...occurrenceOn(series, date, queued), id, updatedAt }));
  if (ticked && !exception.cancelled) ({ exception } = await putDone(account, id, done));
  await storeChanges(account.cache, { exceptions: [exception] });
}

/** Sends what was done to a series' occurrences while it was queued. Each request can be sent twice. */
export async function sendExceptions(
  account: Account,
  series: Schedule,
  exceptions: readonly QueuedException[],
): Promise<void> {
  // The series may have arrived unconfirmed, and lost some of these occurrences on another device since.
  const overtaken = withoutOccurrence(series, exceptions);
  for (const exception of exceptions.filter((each) => !overtaken.includes(each))) {
    await sendException(account, series, exception).catch((error: unknown) => {
      if (!isApiError(error, 'not_found')) throw error;
    });
  }
}
