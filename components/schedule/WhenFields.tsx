// The form's All day switch, start and end.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleTimes } from '@core/schedule';
import { DateTimeRow, RowGroup, ToggleRow } from '@/components/ui';
import { clockText } from '@/lib/i18n/format';
import {
  asAllDay,
  asTimed,
  dayAt,
  suggestedTimes,
  withEndClock,
  withEndDay,
  withStart,
} from '@/lib/schedule/draft-times';

interface WhenFieldsProps {
  times: ScheduleTimes;
  onChange: (times: ScheduleTimes) => void;
  errors: Record<string, string>;
}

export function WhenFields({ times, onChange, errors }: WhenFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [lastTimed, setLastTimed] = useState<ScheduleTimes>();
  const startDay = dayAt(times, 'start');
  const clock = (edge: 'start' | 'end'): string | undefined => (times.allDay ? undefined : clockText(times[edge]));

  function setAllDay(allDay: boolean): void {
    if (allDay) setLastTimed(times);
    onChange(allDay ? asAllDay(times) : asTimed(times, lastTimed ?? suggestedTimes(startDay, Date.now())));
  }

  return (
    <RowGroup label={t('schedule.form.when')}>
      <ToggleRow label={t('common.allDay')} value={times.allDay} onChange={setAllDay} />
      <DateTimeRow
        label={t('schedule.form.starts')}
        day={startDay}
        time={clock('start')}
        onDayChange={(day) => onChange(withStart(times, day))}
        onTimeChange={(time) => onChange(withStart(times, startDay, time))}
        error={errors.start}
      />
      <DateTimeRow
        label={t('schedule.form.ends')}
        day={dayAt(times, 'end')}
        time={clock('end')}
        onDayChange={(day) => onChange(withEndDay(times, day))}
        onTimeChange={(time) => onChange(withEndClock(times, time))}
        error={errors.end}
      />
    </RowGroup>
  );
}
