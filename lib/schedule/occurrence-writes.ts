// Saving, ticking and deleting what a list shows: a one-off, one occurrence, that and the following, or a whole series.
import type { Tombstone } from '@core/fields';
import { blankException, changesBetween, occurrenceOn } from '@core/occurrences';
import {
  contentOf,
  isSeries,
  occurrenceKey,
  sameContent,
  type OccurrenceRef,
  type Schedule,
  type ScheduleContent,
  type Scope,
  type Series,
} from '@core/schedule';
import { firstDayOf, nextDates, occursOn, repeatBefore } from '@core/series';
import { submit } from '../api/submit';
import { exceptionsOf, findOccurrence } from '../cache/occurrences';
import { findSchedule, type LocalSchedule } from '../cache/schedules';
import { freshId } from '../device/ids';
import type { Account } from '../sync/types';
import { bodyOf, occurrencePath, saveException, tickException, type QueuedException } from './exception-writes';
import type { OccurrenceEdit } from './scopes';
import { editOfAll, editOfFollowing, seriesAsSeen, type SeriesEdit } from './series-edit';
import {
  amendQueuedSchedule,
  deleteSchedule,
  flushSchedule,
  queuedSchedule,
  queueSchedule,
  saveSchedule,
  tickSchedule,
} from './writes';

/** Where the edited occurrence now is. It has not `won` when a later change by someone else did; the Inbox then has it. */
export interface Saved extends OccurrenceRef {
  won: boolean;
}

type LocalEdit = SeriesEdit & OccurrenceEdit & { series: LocalSchedule };

/** Gives false if the series is not queued. */
function amendQueuedException(
  account: Account,
  id: string,
  date: string,
  change: (series: Schedule) => Partial<QueuedException>,
): Promise<boolean> {
  return amendQueuedSchedule(account, id, (series) => {
    const { exceptions = [] } = series;
    const amended = {
      ...(exceptions.find((each) => each.date === date) ?? blankException(series, date)),
      ...change(series),
    };
    return { ...series, exceptions: [...exceptions.filter((each) => each.date !== date), amended] };
  });
}

async function saveOne(account: Account, edit: OccurrenceEdit, date: string): Promise<boolean> {
  const queued = await amendQueuedException(account, edit.id, date, (series) => ({
    changes: changesBetween(occurrenceOn(series, date), edit.content),
    cancelled: false,
    updatedAt: edit.savedAt,
  }));
  return queued || saveException(account, { ...edit, id: occurrenceKey(edit.id, date) });
}

/** The date under which the edited occurrence is found in what was saved. */
function dateIn(saved: ScheduleContent, { date, original, content }: SeriesEdit): string | null {
  const day = firstDayOf(contentOf(content));
  return day === firstDayOf(contentOf(original)) && occursOn(saved, date)
    ? date
    : (nextDates(saved, 1, day)[0] ?? null);
}

async function saveAll(account: Account, edit: LocalEdit, firstDay: string): Promise<Saved> {
  const { id, series, date, savedAt } = edit;
  const [own] = await exceptionsOf(account.cache, id, date, date);
  const content = editOfAll(edit, firstDay);
  const original = { ...series, ...seriesAsSeen(edit, own?.changes ?? {}), updatedAt: edit.original.updatedAt };
  return { won: await saveSchedule(account, { id, content, original, savedAt }), id, date: dateIn(content, edit) };
}

function endQueuedSeries(
  account: Account,
  series: LocalSchedule & Series,
  date: string,
  savedAt: string,
): Promise<boolean> {
  const content = { ...contentOf(series), repeat: repeatBefore(series, date) };
  return saveSchedule(account, { id: series.id, content, original: series, savedAt });
}

async function saveFollowing(account: Account, edit: LocalEdit, id: string): Promise<Saved> {
  const { series, date, savedAt } = edit;
  const content = editOfFollowing(edit);
  const place = { id, date: dateIn(content, edit) };
  if (series.unsent && content.spaceId === null) {
    const { unsent, exceptions = [], ...former } = series;
    const later = exceptions.filter((exception) => exception.date >= date);
    await queueSchedule(
      account,
      queuedSchedule(
        account.userId,
        { ...content, id, updatedAt: savedAt, base: undefined },
        { ...former, exceptions: later },
      ),
    );
    return { won: await endQueuedSeries(account, series, date, savedAt), ...place };
  }
  await flushSchedule(account, series.id);
  const standing = await account.write({
    key: `split ${id}`,
    input: content,
    token: savedAt,
    send: (updatedAt) =>
      submit<Schedule | Tombstone>(account, 'POST', `/schedules/${series.id}/split`, {
        date,
        id,
        schedule: bodyOf({ ...content, id, updatedAt }),
      }),
  });
  return { won: !standing.deleted, ...place };
}

/** A value of the occurrence's own would hide the change that the person has just made through it. */
async function clearOwnValues(
  account: Account,
  { original, content, savedAt }: LocalEdit,
  { id, date }: Saved,
): Promise<void> {
  if (!date) return;
  const [own] = await exceptionsOf(account.cache, id, date, date);
  const touched = changesBetween(original, content);
  const current =
    own &&
    Object.keys(touched).some((field) => field in own.changes) &&
    (await findOccurrence(account.cache, id, date));
  if (current)
    await saveOne(account, { id, original: current, content: contentOf({ ...current, ...touched }), savedAt }, date);
}

/** The occurrence's date has left the series since the form opened, so what the person saves is a new schedule. */
function saveApart(account: Account, edit: LocalEdit, scope: Scope): Promise<Saved> {
  const content = scope === 'one' ? { ...edit.content, repeat: null } : editOfFollowing(edit);
  return account.write({
    key: `save apart ${occurrenceKey(edit.id, edit.date)}`,
    input: null,
    token: freshId(),
    async send(id) {
      const won = await saveSchedule(account, { id, content, original: null, savedAt: edit.savedAt });
      return { won, id, date: dateIn(content, edit) };
    },
  });
}

/** Gives null if there is nothing to split, because someone else has taken the date out of the series. */
function saveInSeries(account: Account, edit: LocalEdit, scope: Scope): Promise<Saved | null> {
  // The input leaves the content out, so that a correction after a lost answer gets the first try's token too: it makes no
  // second series, and does not move the first day twice.
  return account.write({
    key: `save series ${occurrenceKey(edit.id, edit.date)}`,
    input: scope,
    token: `${freshId()} ${firstDayOf(edit.series)}`,
    async send(token, unconfirmed) {
      if (unconfirmed.length === 0 && scope === 'following' && !occursOn(edit.series, edit.date)) return null;
      if (unconfirmed.length === 0 && sameContent(edit.original, edit.content))
        return { won: true, id: edit.id, date: edit.date };
      const [newId, firstDay] = token.split(' ') as [string, string];
      const isWhole = scope === 'all' || edit.date === firstDay;
      const saved = await (isWhole ? saveAll(account, edit, firstDay) : saveFollowing(account, edit, newId));
      if (saved.won) await clearOwnValues(account, edit, saved);
      return saved;
    },
  });
}

/** `edit.content` is the occurrence as the person left it. For a one-off or a new schedule the scope does not matter. */
export async function saveOccurrence(account: Account, edit: OccurrenceEdit, scope: Scope = 'one'): Promise<Saved> {
  const { id, original } = edit;
  const series = original?.date ? await findSchedule(account.cache, id) : null;
  if (!original?.date || !series || !isSeries(series)) {
    // If the series went while the form was open, this brings back as much of it as the scope says.
    const content = original?.date && scope === 'one' ? { ...edit.content, repeat: null } : edit.content;
    return {
      won: await saveSchedule(account, { ...edit, content }),
      id,
      date: nextDates(contentOf(content), 1)[0] ?? null,
    };
  }
  const { date } = original;
  const local = { ...edit, original, series, date };
  if (scope !== 'one') return (await saveInSeries(account, local, scope)) ?? saveApart(account, local, scope);
  return occursOn(series, date)
    ? { won: await saveOne(account, edit, date), id, date }
    : saveApart(account, local, scope);
}

export async function deleteOccurrence(
  account: Account,
  { id, date }: OccurrenceRef,
  scope: Scope = 'one',
): Promise<void> {
  if (!date || scope === 'all') return deleteSchedule(account, id);
  const [key, now] = [occurrenceKey(id, date), new Date().toISOString()];
  if (scope === 'one') {
    const queued = await amendQueuedException(account, id, date, (series) => ({
      ...blankException(series, date),
      cancelled: true,
      updatedAt: now,
    }));
    return queued ? undefined : submit(account, 'DELETE', occurrencePath(key));
  }
  const series = await findSchedule(account.cache, id);
  if (!series?.unsent || !isSeries(series)) await submit(account, 'DELETE', `${occurrencePath(key)}/following`);
  else if (date <= firstDayOf(series)) await deleteSchedule(account, id);
  else await endQueuedSeries(account, series, date, now);
}

export async function tickOccurrence(account: Account, { id, date }: OccurrenceRef, done: boolean): Promise<void> {
  if (!date) return tickSchedule(account, id, done);
  const tick = { done, doneBy: done ? account.userId : null, ticked: true } as const;
  if (!(await amendQueuedException(account, id, date, () => tick)))
    await tickException(account, occurrenceKey(id, date), done);
}
