// Carries out a plan. It can be cut off anywhere: the next pass reads both sides again and goes on from there.
import { isApiError } from '@core/api-error';
import { contentOf } from '@core/schedule';
import type { LocalOccurrence } from '../cache/occurrences';
import { deleteOccurrence, saveOccurrence } from '../schedule/occurrence-writes';
import { setOwnReminder } from '../schedule/reminder-writes';
import { FIELD_NAMES, fieldsOf, notesWith, seeEvent, timesIn } from './fields';
import { dropLinks, writeLinks } from './links';
import { isEmpty, isWritable, linkOf, type Merge } from './merge';
import type { Plan } from './plan';
import { releaseOf } from './read-only';
import type { Snapshot } from './snapshot';
import type { SyncParts } from './take-snapshot';
import type { Link } from './types';
import { contentWith, newImports, originOf, saveOf, upload, type Upload } from './upload';

export interface Tally {
  done: number;
  /** Changes that the phone or the server would not take. The next sync tries them again. */
  skipped: number;
}

// Older than any schedule, so that the server judges the write to have lost and puts it in the Inbox.
const LONG_AGO = '2000-01-01T00:00:00.000Z';

/** The server will not take this change. Any other failure, being told to slow down too, stops the sync for a retry. */
function isRefusal(error: unknown): boolean {
  return isApiError(error) && error.status < 500 && error.status !== 429;
}

/** `refusedIds` carries the ids that the server refused from one pass to the next. */
export async function applyPlan(
  parts: SyncParts,
  snapshot: Snapshot,
  plan: Plan,
  refusedIds: Set<string>,
): Promise<Tally> {
  const { account, device } = parts;
  const { cache } = account;
  const tally = { done: plan.unlink.length, skipped: 0 };
  const count = <Result>(result: Result): Result => ((tally.done += 1), result);
  const skip = (): undefined => void (tally.skipped += 1);
  const onPhone = <Result>(work: Promise<Result>): Promise<Result | undefined> => work.then(count, skip);
  const onServer = (work: Promise<unknown>): Promise<unknown> =>
    work.then(count, (error: unknown) => (isRefusal(error) ? skip() : Promise.reject(error)));
  const uploads: Upload[] = [];

  async function copyToPhone({ link, schedule, event, toPhone, lost }: Merge): Promise<void> {
    const { title, when, memo } = toPhone;
    const marker = link.maker ? { scheduleId: schedule.key, person: snapshot.person, maker: link.maker } : null;
    const rewritesNotes = memo !== undefined || (marker && !event.marker && isWritable(snapshot, event));
    if (isEmpty(toPhone) && !rewritesNotes) return;
    if (!isEmpty(lost)) {
      const body = { ...contentWith(contentOf(schedule), lost), updatedAt: LONG_AGO };
      const path = `/schedules/${schedule.id}${schedule.date ? `/occurrences/${schedule.date}` : ''}`;
      await onServer(account.request('PUT', path, body));
    }
    const written = await onPhone(
      device.update(event, {
        ...(title !== undefined && { title }),
        ...(when !== undefined && timesIn(when)),
        ...(rewritesNotes && { notes: notesWith(memo ?? event.notes, marker) }),
      }),
    );
    if (!written) return;
    // What the calendar made of a value is no edit.
    const [app, phone, kept] = [{ ...link.app, ...toPhone }, { ...link.phone }, seeEvent(written).fields];
    for (const name of FIELD_NAMES) if (name in toPhone) phone[name] = kept[name];
    await writeLinks(cache, [{ ...link, app, phone, intent: { toApp: link.intent?.toApp ?? {}, toPhone: {} } }]);
  }

  async function copyToApp({ link, schedule, event, toApp, readOnly }: Merge): Promise<void> {
    const { id } = schedule;
    const content = contentWith(contentOf(schedule), toApp);
    if (link.maker || link.match?.of === 'schedule' || schedule.spaceId) {
      const edit = { id, content, savedAt: new Date().toISOString(), original: schedule };
      if (!isEmpty(toApp)) await onServer(saveOccurrence(account, edit, 'one'));
    } else if (!isEmpty(toApp) || readOnly !== schedule.readOnly) {
      const { externalEventId, externalCalendarId } = link.match ? schedule : originOf(event, readOnly);
      uploads.push({ item: saveOf(id, content, { externalEventId, externalCalendarId, readOnly }, schedule) });
    }
  }

  async function exportOne(schedule: LocalOccurrence, calendarId: string): Promise<void> {
    const { key: scheduleId, title } = schedule;
    const { person, maker } = snapshot;
    const app = fieldsOf(schedule);
    const where = { eventId: '', calendarId, via: calendarId };
    const intent: Link = { scheduleId, ...where, maker, repeats: false, app, phone: app, pending: true };
    await writeLinks(cache, [intent]);
    const notes = notesWith(app.memo, { scheduleId, person, maker });
    const event = await onPhone(device.create(calendarId, { title, notes, ...timesIn(app.when) }));
    if (event) await writeLinks(cache, [{ ...linkOf(scheduleId, seeEvent(event), calendarId, app), maker }]);
  }

  function withdraw({ id, updatedAt }: LocalOccurrence): void {
    uploads.push({ item: { action: 'withdraw', id, baseUpdatedAt: updatedAt } });
  }

  await writeLinks(cache, plan.links);
  await dropLinks(cache, plan.unlink);
  for (const event of plan.removeEvents) await onPhone(device.remove(event));
  for (const event of plan.releaseEvents) await onPhone(device.update(event, { notes: notesWith(event.notes, null) }));
  for (const merge of plan.merges) {
    await copyToPhone(merge);
    await copyToApp(merge);
  }
  for (const schedule of plan.removeSchedules) {
    if (schedule.spaceId || schedule.date) await onServer(deleteOccurrence(account, schedule, 'one'));
    else withdraw(schedule);
  }
  for (const { spare, kept } of plan.folds) {
    const minutes = spare.ownReminderMin === undefined ? spare.reminderMin : spare.ownReminderMin;
    if (minutes !== null && kept.ownReminderMin === undefined) await setOwnReminder(account, kept.id, minutes);
    withdraw(spare);
  }
  uploads.push(...plan.releaseSchedules.map(releaseOf));
  const arrivals = plan.imports.map((event): [typeof event, boolean] => [event, !isWritable(snapshot, event)]);
  const all = [...uploads, ...(await newImports(account, arrivals, refusedIds))];
  const { invalid, refused } = await upload(account, all);
  for (const id of refused) refusedIds.add(id);
  // A refusal counts as progress too, since the next pass offers the event under another id.
  tally.done += all.length - invalid.length;
  tally.skipped += invalid.length + refused.length;
  for (const schedule of plan.exports) await exportOne(schedule, snapshot.exportId!);
  return tally;
}
