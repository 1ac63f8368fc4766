// The ways out for a read-only import, which otherwise only its phone's calendar can change or delete.
import { ApiError } from '@core/api-error';
import type { ImportAnswer } from '@core/imports';
import { contentOf, type Schedule } from '@core/schedule';
import { selectSchedules, storeSchedules } from '../cache/schedules';
import type { Account } from '../sync/types';
import { LINKED_ID } from './links';
import { saveOf, upload, type Upload } from './upload';

/** Makes it an ordinary schedule. */
export function releaseOf(schedule: Schedule): Upload {
  const { id, externalEventId, externalCalendarId } = schedule;
  return { item: saveOf(id, contentOf(schedule), { externalEventId, externalCalendarId, readOnly: false }, schedule) };
}

/** For a phone that stops syncing with its imports left in place. */
export async function releaseLinkedImports(account: Account): Promise<void> {
  const linked = await selectSchedules(
    account.cache,
    `SELECT json FROM schedules WHERE id IN (SELECT ${LINKED_ID} FROM phone_links)`,
  );
  await upload(account, linked.filter(({ readOnly }) => readOnly).map(releaseOf));
}

/** Deletes it from the app alone. It works from any device, since the phone that imported it may be gone. */
export function dismissImport(account: Account, id: string): Promise<void> {
  async function send(): Promise<void> {
    const body = { items: [{ action: 'dismiss', id }] };
    const { items } = await account.request<{ items: ImportAnswer[] }>('POST', '/imports', body);
    const standing = items[0]!.schedule;
    if (!standing) throw new ApiError('not_allowed');
    await storeSchedules(account.cache, [standing]);
    account.invalidate('schedules');
  }
  return account.write({ key: `dismiss ${id}`, input: null, send: () => account.exclusive(id, send) });
}
