// The form's All day switch, start and end.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleTimes } from '@core/schedule';
import { DateTimeRow, RowGroup, ToggleRow } from '@/components/ui';
import { clockText, clockValueText } from '@/lib/i18n/format';
import {
  asAllDay,
  asTimed,
  clockAt,
  dayAt,
  suggestedTimes,
  untouchedDraft,
  withEndClock,
  withEndDay,
  withStart,
  type TimesDraft,
} from '@/lib/schedule/draft-times';

interface WhenFieldsProps {
  times: ScheduleTimes;
  onChange: (times: ScheduleTimes) => void;
  errors: Record<string, string>;
  hint?: string;
  /** A further row of the same card. */
  children?: ReactNode;
}

interface AskedClock {
  edge: 'start' | 'end';
  clock: string;
}

export function WhenFields({ times, onChange, errors, hint, children }: WhenFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [lastTimed, setLastTimed] = useState<ScheduleTimes>();
  const [lastDraft, setLastDraft] = useState<TimesDraft>();
  const [skipped, setSkipped] = useState<string>();
  const draft = lastDraft ? { ...lastDraft, times } : untouchedDraft(times);
  const startDay = dayAt(times, 'start');

  function apply(next: TimesDraft, asked?: AskedClock): void {
    const missed = asked && clockAt(next.times, asked.edge) !== asked.clock;
    setSkipped(
      missed
        ? t('schedule.form.skippedTime', {
            asked: clockValueText(asked.clock),
            stored: clockText(next.times[asked.edge]),
          })
        : undefined,
    );
    setLastDraft(next);
    onChange(next.times);
  }

  function setAllDay(allDay: boolean): void {
    if (allDay) setLastTimed(times);
    const switched = allDay ? asAllDay(times) : asTimed(times, lastTimed ?? suggestedTimes(startDay, Date.now()));
    apply({ ...untouchedDraft(switched), endPicked: draft.endPicked });
  }

  return (
    <RowGroup label={t('schedule.form.when')} hint={[skipped, hint].filter(Boolean).join(' ') || undefined}>
      <ToggleRow label={t('common.allDay')} value={times.allDay} onChange={setAllDay} />
      <DateTimeRow
        label={t('schedule.form.starts')}
        day={startDay}
        time={times.allDay ? undefined : clockAt(times, 'start')}
        onDayChange={(day) => apply(withStart(draft, day), { edge: 'start', clock: clockAt(times, 'start') })}
        onTimeChange={(clock) => apply(withStart(draft, startDay, clock), { edge: 'start', clock })}
        error={errors.start}
      />
      <DateTimeRow
        label={t('schedule.form.ends')}
        day={dayAt(times, 'end')}
        time={times.allDay ? undefined : clockAt(times, 'end')}
        onDayChange={(day) => apply(withEndDay(draft, day))}
        onTimeChange={(clock) => apply(withEndClock(draft, clock), { edge: 'end', clock })}
        error={errors.end}
      />
      {children}
    </RowGroup>
  );
}
