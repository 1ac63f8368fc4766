// Says when a reminder will ring and for whom, or why it will not.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ringsAt } from '@core/days';
import type { ReminderMinutes, ScheduleTimes } from '@core/schedule';
import { Txt } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useSpace } from '@/hooks/useHousehold';
import { useMinute } from '@/hooks/useNow';
import { useRemindersOn, useSilence } from '@/hooks/useReminders';
import type { LocalOccurrence } from '@/lib/cache/occurrences';
import { ringText } from '@/lib/reminders/wording';
import { listText, reminderPhrase } from '@/lib/schedule/wording';
import { SilenceBanner } from './NotifyBanner';

interface ReminderNoteProps {
  /** The times that it is set for, soonest first. The note is about the first that is still to ring. */
  times: readonly ScheduleTimes[];
  reminderMin: ReminderMinutes | null;
  /** Who shares the reminder. Without it, it is this person's alone. */
  audience?: Pick<LocalOccurrence, 'spaceId' | 'assigneeIds' | 'ownReminderMin'>;
}

export function ReminderNote({ times, reminderMin, audience }: ReminderNoteProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [now, switchedOn, deviceSilence, space] = [
    useMinute(),
    useRemindersOn(),
    useSilence(),
    useSpace(audience?.spaceId),
  ];
  if (reminderMin === null) return null;
  const at = times.map((each) => ringsAt({ ...each, reminderMin })!).find((instant) => instant > now);
  if (at === undefined) return <Note text={t('reminders.note.passed')} />;

  const rings = ringText(at, now);
  const members = space?.members ?? [];
  const named = members.filter((member) => audience?.assigneeIds.includes(member.userId));
  const forThese = (people: typeof members): string =>
    t('reminders.note.forNamed', { rings, names: listText(people.map(({ displayName }) => displayName)) });
  const own = audience?.ownReminderMin;
  const meant = named.length === 0 || named.some((member) => member.userId === userId);
  const silence = switchedOn ? deviceSilence : { message: t('reminders.silent.off') };

  let exception: ReactNode;
  if (own !== undefined)
    exception = <Note text={t('reminders.note.own', { reminder: reminderPhrase(own, times[0]!.allDay) })} />;
  else if (meant && space?.muted) exception = <Note text={t('reminders.note.muted')} />;
  else if (meant && silence) exception = <SilenceBanner {...silence} />;

  if (meant && !exception) {
    const promise =
      named.length > 0 ? forThese(named) : members.length > 1 ? t('reminders.note.forEveryone', { rings }) : rings;
    return <Note text={Platform.OS === 'web' ? t('reminders.note.whilePageOpen', { rings: promise }) : promise} />;
  }
  const others = (named.length > 0 ? named : members).filter((member) => member.userId !== userId);
  return (
    <>
      {others.length > 0 && (
        <Note text={named.length > 0 ? forThese(others) : t('reminders.note.forOthers', { rings })} />
      )}
      {exception}
    </>
  );
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Txt variant="quiet" aria-live="polite">
      {text}
    </Txt>
  );
}
