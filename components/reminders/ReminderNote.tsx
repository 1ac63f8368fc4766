// Says when a schedule's reminder will ring, or why it will not.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ringsAt } from '@core/days';
import type { ReminderMinutes, ScheduleTimes } from '@core/schedule';
import { Txt } from '@/components/ui';
import { useMinute } from '@/hooks/useNow';
import { useRemindersOn, useSilence } from '@/hooks/useReminders';
import { ringText } from '@/lib/reminders/wording';
import { SilenceBanner } from './NotifyBanner';

interface ReminderNoteProps {
  times: ScheduleTimes;
  reminderMin: ReminderMinutes | null;
}

export function ReminderNote({ times, reminderMin }: ReminderNoteProps): ReactNode {
  const { t } = useTranslation();
  const [now, switchedOn, silence] = [useMinute(), useRemindersOn(), useSilence()];
  const at = ringsAt({ ...times, reminderMin });
  if (at === null) return null;
  if (at <= now) return <Note text={t('reminders.note.passed')} />;
  if (!switchedOn) return <SilenceBanner message={t('reminders.silent.off')} />;
  if (silence) return <SilenceBanner {...silence} />;
  const rings = ringText(at, now);
  return <Note text={Platform.OS === 'web' ? t('reminders.note.whilePageOpen', { rings }) : rings} />;
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Txt variant="quiet" aria-live="polite">
      {text}
    </Txt>
  );
}
