// Turns new Inbox items into notifications. The Inbox keeps everything; the toggles only silence these.
import type { AlertPrefs } from '@core/account';
import type { Page } from '@core/fields';
import type { InboxItem } from '@core/inbox';
import { readDocument, writeDocument } from '../cache/documents';
import { findSchedule } from '../cache/schedules';
import { clockText } from '../i18n/format';
import { describeInboxItem, inboxTarget } from './wording';
import { readPosition } from '../sync/pull';
import type { Account } from '../sync/types';
import { i18n } from '../i18n/instance';
import type { LocalNotification } from '../device/ports/notifier';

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

/** The items to announce, oldest first. Each is given once; what the Inbox held at sign-in, never. */
export async function takeNewItems({ cache, request, state }: Account): Promise<InboxItem[]> {
  const stamp = (await readPosition(cache))!.stamps.inbox;
  const mark = await readDocument<Mark>(cache, KEY);
  if (mark?.stamp === stamp) return [];
  const { items } = await request<Page<InboxItem>>('GET', mark ? `/inbox?after=${mark.seq}` : '/inbox');
  await writeDocument(cache, KEY, { stamp, seq: items[0]?.seq ?? mark?.seq ?? 0 } satisfies Mark);
  const { prefs } = state.getState().household;
  return mark
    ? items
        .filter((item) => isWorthAlert(item, prefs))
        .slice(0, MOST_AT_ONCE)
        .reverse()
    : [];
}

export async function alertFor(account: Account, item: InboxItem, revealing: boolean): Promise<LocalNotification> {
  const { spaces } = account.state.getState().household;
  const space = spaces.find(({ id }) => id === item.spaceId);
  // Tied only to what the device holds now, so that the news of a deletion or a removal stays in the tray.
  const schedule = item.targetType === 'schedule' ? await findSchedule(account.cache, item.targetId) : null;
  const { headline, detail } = describeInboxItem(item);
  const time = clockText(item.createdAt);
  const text = revealing
    ? { title: headline, body: detail }
    : { title: i18n.t('reminders.alert.hiddenTitle'), body: i18n.t('reminders.alert.hidden', { time }) };
  return {
    ...text,
    id: `inbox-${item.id}`,
    channel: 'updates',
    at: Date.now(),
    path: inboxTarget(item),
    userId: account.userId,
    revealing,
    scheduleId: schedule?.id,
    spaceId: space?.id,
  };
}
