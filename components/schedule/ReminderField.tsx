// The form's reminder, with when and for whom it rings. A ticked schedule rings for nobody, and can be reopened here.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startsAt } from '@core/days';
import { timesOn } from '@core/series';
import { ReminderChips } from '@/components/reminders/ReminderChips';
import { ReminderNote } from '@/components/reminders/ReminderNote';
import { Banner, Field } from '@/components/ui';
import type { ScheduleDraft } from '@/hooks/useScheduleDraft';
import type { LocalOccurrence } from '@/lib/cache/occurrences';

export function ReminderField({
  draft,
  original,
}: {
  draft: ScheduleDraft;
  original: LocalOccurrence | null;
}): ReactNode {
  const { t } = useTranslation();
  const { content, nextDays, reopen, setReopen, change } = draft;
  const { allDay, reminderMin, spaceId, assigneeIds } = content;
  const label = t('schedule.form.reminder');
  const tickMatters = original?.done && (reopen || reminderMin !== null || startsAt(content) > startsAt(original));
  return (
    <Field label={label}>
      <ReminderChips
        label={label}
        allDay={allDay}
        value={reminderMin}
        onChange={(chosen) => change({ reminderMin: chosen })}
      />
      {(!original?.done || reopen) && (
        <ReminderNote
          times={[content, ...nextDays.map((day) => timesOn(content, day))]}
          reminderMin={reminderMin}
          audience={{ spaceId, assigneeIds, ownReminderMin: original?.ownReminderMin }}
        />
      )}
      {tickMatters && (
        <Banner
          icon={CircleCheck}
          message={t(reopen ? 'schedule.form.reopening' : 'schedule.form.ticked')}
          action={{
            label: t(reopen ? 'schedule.form.keepDone' : 'schedule.form.reopen'),
            onPress: () => setReopen(!reopen),
          }}
        />
      )}
    </Field>
  );
}
