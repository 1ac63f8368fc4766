// A person's own say in what rings: their reminder for a schedule, and muting a space.
import type { ReminderMinutes } from '@core/schedule';
import { submit } from '../api/submit';
import type { Account } from '../sync/types';
import { flushSchedule } from './writes';

/** For every occurrence of the schedule. Null is no reminder, and `inherit` goes back to the schedule's. */
export async function setOwnReminder(
  account: Account,
  id: string,
  choice: ReminderMinutes | null | 'inherit',
): Promise<void> {
  await flushSchedule(account, id);
  const path = `/schedules/${id}/reminder`;
  await (choice === 'inherit'
    ? submit(account, 'DELETE', path)
    : submit(account, 'PUT', path, { reminderMin: choice }));
}

export function setSpaceMuted(account: Account, spaceId: string, muted: boolean): Promise<void> {
  return submit(account, 'PUT', `/spaces/${spaceId}/muted`, { muted });
}
