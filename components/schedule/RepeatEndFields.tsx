// When a repeat ends: never, on a date, or after a number of times.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lastDayOf, monthOfDay, shiftMonth } from '@core/days';
import { REPEAT_LIMITS } from '@core/repeat-rule';
import { ChipGroup, DateTimeRow, Field } from '@/components/ui';
import type { RepeatDraft } from '@/lib/schedule/draft-repeat';
import { NumberRow } from './NumberRow';

const KINDS = ['endsNever', 'endsOn', 'endsAfter'] as const;
const SUGGESTED_TIMES = 10;
const SUGGESTED_MONTHS = { day: 1, week: 2, month: 12, year: 60, lunarYear: 60 } as const;

interface RepeatEndFieldsProps {
  choice: RepeatDraft;
  firstDay: string;
  onChange: (choice: RepeatDraft) => void;
  error?: string;
}

export function RepeatEndFields({ choice, firstDay, onChange, error }: RepeatEndFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { ends, unit } = choice;
  const label = t('schedule.repeat.ends');
  const kind: (typeof KINDS)[number] = ends ? ('on' in ends ? 'endsOn' : 'endsAfter') : 'endsNever';
  const setEnds = (next: RepeatDraft['ends']): void => onChange({ ...choice, ends: next });
  const suggested = {
    endsNever: null,
    endsOn: { on: lastDayOf(shiftMonth(monthOfDay(firstDay), SUGGESTED_MONTHS[unit])) },
    endsAfter: { after: SUGGESTED_TIMES },
  };
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={KINDS.map((value) => ({ value, label: t(`schedule.repeat.${value}`) }))}
        value={kind}
        onChange={(chosen) => setEnds(chosen === kind ? ends : suggested[chosen])}
      />
      {ends && 'on' in ends && (
        <DateTimeRow label={t('schedule.repeat.lastDay')} day={ends.on} onDayChange={(on) => setEnds({ on })} />
      )}
      {ends && 'after' in ends && (
        <NumberRow
          label={t('schedule.repeat.count')}
          value={ends.after}
          max={REPEAT_LIMITS.count}
          onChange={(after) => setEnds({ after })}
          error={error}
        />
      )}
    </Field>
  );
}
