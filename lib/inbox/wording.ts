// Words an Inbox item in the reader's language, for the Inbox and for notifications, and says where it leads.
import { localDayOf } from '@core/days';
import type { InboxDetail, InboxItem } from '@core/inbox';
import { dayText, momentText, spanText, timeRangeText, wonText } from '../i18n/format';
import { i18n } from '../i18n/instance';
import { occurrenceRoute } from '../schedule/route';
import { reminderPhrase } from '../schedule/wording';

export interface InboxWording {
  /** A schedule's title; for anything else, who did what. */
  headline: string;
  /** The rest. For a losing edit, all that was written, on several lines. */
  detail: string;
  /** The same with each part on a line of its own, for a narrow row. */
  stacked: string;
}

/** Who did what. An event that only a newer server knows gets general words. */
function eventText({ event, actorName, run, detail }: InboxItem): string {
  const actor = actorName === null ? i18n.t('inbox.someone') : i18n.t('inbox.actor', { name: actorName });
  if (run) return i18n.t('inbox.run.added', { actor, total: run.count });
  const keys = [`inbox.event.${event}`, 'inbox.event.unknown'] as const;
  return i18n.t([...keys], { actor, context: detail.series ? 'series' : undefined });
}

/** A move reads old → new, and names the day once if that stays. */
function timesText({ times, formerTimes }: InboxDetail): string | undefined {
  if (!times) return undefined;
  const [before, after] = [spanText(formerTimes ?? times), spanText(times)];
  if (!formerTimes || before === after) return after;
  const days = [formerTimes, times].flatMap(({ start, end }) => [start, end]).map((at) => localDayOf(new Date(at)));
  const sameDay = !times.allDay && !formerTimes.allDay && new Set(days).size === 1;
  return `${before} →\u00a0${sameDay ? timeRangeText(times.start, times.end, 'full') : after}`;
}

export function describeInboxItem(item: InboxItem): InboxWording {
  const { event, title, targetType, run, detail } = item;
  const { written, entry, role, formerName, restoredTo } = detail;
  // The title of a losing edit is not the schedule's.
  const titleLeads = targetType === 'schedule' && title !== '' && !written;
  const lead = run ? i18n.t('inbox.run.titles', { title, others: run.count - 1 }) : title;
  const roleText = role && i18n.t(`space.role.${role}`, { defaultValue: role });
  const subject = [
    titleLeads ? eventText(item) : title || (targetType === 'post' && i18n.t('inbox.withdrawn')),
    !run && timesText(detail),
    entry && wonText(entry.type === 'income' ? entry.amount : -entry.amount, { signed: true }),
    entry && dayText(entry.date, 'short'),
    formerName && i18n.t('inbox.formerName', { name: formerName }),
    restoredTo && i18n.t('inbox.restoredTo', { moment: momentText(restoredTo) }),
    (event === 'role_changed' || event === 'you_joined') && roleText && i18n.t('inbox.role', { role: roleText }),
    event === 'child_removed' && i18n.t('inbox.stillGuardian'),
  ].filter(Boolean);
  const worded = (between: string): string => {
    const text = subject.join(between);
    const lines = [
      written || entry ? i18n.t('inbox.youWrote', { text }) : text,
      written && i18n.t('inbox.reminder', { reminder: reminderPhrase(written.reminderMin, detail.times?.allDay) }),
      written?.memo && i18n.t('inbox.memo', { memo: written.memo }),
    ];
    return lines.filter(Boolean).join('\n');
  };
  return { headline: titleLeads ? lead : eventText(item), detail: worded(' · '), stacked: worded('\n') };
}

/** Null when there is nothing to open. A type of target that only a newer server knows leads to its space. */
export function inboxTarget({ targetType, targetId, spaceId, run, detail }: InboxItem): string | null {
  if (run) return `/space/${spaceId}/added/${run.id}`;
  switch (targetType) {
    case 'schedule':
      return occurrenceRoute({ id: targetId, date: detail.occurrence ?? null });
    case 'post':
      return `/post/${targetId}`;
    case 'entry':
      return detail.entry ? `/ledger?month=${detail.entry.date.slice(0, 7)}` : '/ledger';
    // Whatever is said of a space concerns who is in it, or what it is called.
    case 'space':
      return `/space/${targetId}?tab=members`;
    default:
      return spaceId && `/space/${spaceId}`;
  }
}
