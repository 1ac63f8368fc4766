// Turns new Inbox items into notifications. The Inbox keeps everything; the toggles only silence these.
import type { AlertPrefs } from '@core/account';
import type { InboxItem } from '@core/inbox';
import { readDocument, writeDocument } from '../cache/documents';
import { findSchedule } from '../cache/schedules';
import type { LocalNotification, Notifier } from '../device/ports/notifier';
import { clockText } from '../i18n/format';
import { i18n } from '../i18n/instance';
import { readPosition } from '../sync/pull';
import type { Account } from '../sync/types';
import { keepNewestItems, readNewestItems } from './newest';
import { describeInboxItem, inboxTarget } from './wording';

const KEY = 'alerted';

/** After a long absence only the newest few ring. */
const MOST_AT_ONCE = 5;

/** How far this device has got: the Inbox's stamp when it last looked, and the newest item then. */
interface Mark {
  stamp: number;
  seq: number;
}

function isWorthAlert({ kind, read }: InboxItem, prefs: AlertPrefs): boolean {
  return !read && kind !== 'reminder' && (kind === 'invite' ? prefs.invites : prefs.activity);
}

/**
 * Brings the kept page up to date, and gives the items to announce, oldest first. Each is given once; what the Inbox held
 * at sign-in, never.
 */
export async function takeNewItems(account: Account): Promise<InboxItem[]> {
  const { cache, state } = account;
  const stamp = (await readPosition(cache))!.stamps.inbox;
  const mark = await readDocument<Mark>(cache, KEY);
  if (mark?.stamp === stamp) return [];
  const items = await keepNewestItems(account);
  await writeDocument(cache, KEY, { stamp, seq: Math.max(items[0]?.seq ?? 0, mark?.seq ?? 0) } satisfies Mark);
  const { prefs } = state.getState().household;
  return mark
    ? items
        .filter((item) => item.seq > mark.seq && isWorthAlert(item, prefs))
        .slice(0, MOST_AT_ONCE)
        .reverse()
    : [];
}

/** A run has one notification, which each addition replaces. */
function alertIdOf({ id, run }: InboxItem): string {
  return run ? `inbox-run-${run.id}` : `inbox-${id}`;
}

export async function alertFor(account: Account, item: InboxItem, revealing: boolean): Promise<LocalNotification> {
  // Tied only to a schedule that the device holds now, so that the news of a deletion stays in the tray.
  const schedule =
    item.targetType === 'schedule' && !item.run ? await findSchedule(account.cache, item.targetId) : null;
  const { headline, detail } = describeInboxItem(item);
  const time = clockText(item.createdAt);
  const text = revealing
    ? { title: headline, body: detail }
    : { title: i18n.t('reminders.alert.hiddenTitle'), body: i18n.t('reminders.alert.hidden', { time }) };
  return {
    ...text,
    id: alertIdOf(item),
    channel: 'updates',
    at: Date.now(),
    path: inboxTarget(item) ?? '/inbox',
    userId: account.userId,
    revealing,
    scheduleId: schedule?.id,
    spaceId: item.spaceId ?? undefined,
  };
}

/** A notification goes on quoting a post or comment only while the kept page still does. */
export async function dismissWithdrawnAlerts({ cache }: Account, notifier: Notifier): Promise<void> {
  const quoting = (await notifier.shown()).filter(({ revealing, path }) => revealing && path.startsWith('/post/'));
  if (quoting.length === 0) return;
  const items = await readNewestItems(cache);
  for (const { id, body } of quoting) {
    const stands = items.some((item) => alertIdOf(item) === id && describeInboxItem(item).detail === body);
    if (!stands) await notifier.dismiss(id);
  }
}
