// Words an Inbox item in the reader's language, for the Inbox and for notifications, and says where it leads.
import type { InboxItem } from '@core/inbox';
import { dayText, spanText, wonText } from './format';
import { words } from './words';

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
  const actor = actorName === null ? words.t('inbox.someone') : words.t('inbox.actor', { name: actorName });
  const subject = [
    title || (targetType === 'post' && words.t('inbox.withdrawn')),
    times && spanText(times),
    entry && wonText(entry.type === 'income' ? entry.amount : -entry.amount, { signed: true }),
    entry && dayText(entry.date, 'short'),
    formerName && words.t('inbox.formerName', { name: formerName }),
    (event === 'role_changed' || event === 'you_joined') &&
      role &&
      words.t('inbox.role', { role: words.t(`space.role.${role}`) }),
  ].filter(Boolean);
  const worded = (between: string): string => {
    const text = subject.join(between);
    const lines = [
      written || entry ? words.t('inbox.youWrote', { text }) : text,
      written &&
        words.t(written.reminderMin === null ? 'inbox.reminder.none' : `inbox.reminder.before${written.reminderMin}`),
      written?.memo && words.t('inbox.memo', { memo: written.memo }),
    ];
    return lines.filter(Boolean).join('\n');
  };
  return { headline: words.t(`inbox.event.${event}`, { actor }), detail: worded(' · '), stacked: worded('\n') };
}

export function inboxTarget({ targetType, targetId }: Pick<InboxItem, 'targetType' | 'targetId'>): string {
  // Whatever is said of a space concerns who is in it, or what it is called.
  if (targetType === 'space') return `/space/${targetId}?tab=members`;
  return targetType === 'entry' ? '/ledger' : `/${targetType}/${targetId}`;
}
