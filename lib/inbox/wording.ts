// Words an Inbox item in the reader's language, for the Inbox and for notifications, and says where it leads.
import type { InboxItem } from '@core/inbox';
import { dayText, spanText, wonText } from '../i18n/format';
import { i18n } from '../i18n/instance';

export interface InboxWording {
  /** Who did what. */
  headline: string;
  /** What it was done to. For a losing edit, all that was written, on several lines. */
  detail: string;
  /** The same with each part on a line of its own, for a narrow row. */
  stacked: string;
}

export function describeInboxItem({ event, title, actorName, detail, targetType }: InboxItem): InboxWording {
  const { times, written, entry, role, formerName } = detail;
  const actor = actorName === null ? i18n.t('inbox.someone') : i18n.t('inbox.actor', { name: actorName });
  const subject = [
    title || (targetType === 'post' && i18n.t('inbox.withdrawn')),
    times && spanText(times),
    entry && wonText(entry.type === 'income' ? entry.amount : -entry.amount, { signed: true }),
    entry && dayText(entry.date, 'short'),
    formerName && i18n.t('inbox.formerName', { name: formerName }),
    (event === 'role_changed' || event === 'you_joined') &&
      role &&
      i18n.t('inbox.role', { role: i18n.t(`space.role.${role}`) }),
  ].filter(Boolean);
  const worded = (between: string): string => {
    const text = subject.join(between);
    const lines = [
      written || entry ? i18n.t('inbox.youWrote', { text }) : text,
      written &&
        i18n.t(written.reminderMin === null ? 'inbox.reminder.none' : `inbox.reminder.before${written.reminderMin}`),
      written?.memo && i18n.t('inbox.memo', { memo: written.memo }),
    ];
    return lines.filter(Boolean).join('\n');
  };
  return { headline: i18n.t(`inbox.event.${event}`, { actor }), detail: worded(' · '), stacked: worded('\n') };
}

export function inboxTarget({ targetType, targetId }: Pick<InboxItem, 'targetType' | 'targetId'>): string {
  // Whatever is said of a space concerns who is in it, or what it is called.
  if (targetType === 'space') return `/space/${targetId}?tab=members`;
  return targetType === 'entry' ? '/ledger' : `/${targetType}/${targetId}`;
}
