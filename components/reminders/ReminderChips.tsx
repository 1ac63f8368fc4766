// The choice of a reminder. An all-day schedule offers only that day and the day before.
import type { ReactNode } from 'react';
import { REMINDER_MINUTES, type ReminderMinutes } from '@core/schedule';
import { ChipGroup } from '@/components/ui';
import { useRuntime } from '@/contexts/RuntimeContext';
import { offeredReminder } from '@/lib/schedule/draft-reminder';
import { reminderLabel } from '@/lib/schedule/wording';

interface ReminderChipsProps<Other extends string> {
  label: string;
  allDay: boolean;
  /** A further choice, which comes first. */
  other?: { value: Other; label: string };
  value: ReminderMinutes | null | NoInfer<Other>;
  onChange: (value: ReminderMinutes | null | NoInfer<Other>) => void;
  disabled?: boolean;
}

export function ReminderChips<Other extends string = never>({
  allDay,
  other,
  value,
  onChange,
  ...group
}: ReminderChipsProps<Other>): ReactNode {
  const { notifications } = useRuntime();
  const options = [null, ...REMINDER_MINUTES]
    .filter((minutes) => offeredReminder(minutes, allDay) === minutes)
    .map((minutes) => ({ value: minutes, label: reminderLabel(minutes, allDay) }));
  return (
    <ChipGroup<ReminderMinutes | null | Other>
      {...group}
      options={other ? [other, ...options] : options}
      value={typeof value === 'number' ? offeredReminder(value, allDay) : value}
      onChange={(chosen) => {
        onChange(chosen);
        if (typeof chosen === 'number') void notifications.ask();
      }}
    />
  );
}
