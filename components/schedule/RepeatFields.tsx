// The form's Repeat row. It unfolds into every choice, and a weekly rule keeps its days in sight.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { weekdayOf } from '@core/days';
import { lunarOf } from '@core/lunar';
import { REPEAT_LIMITS } from '@core/repeat-rule';
import { ChipGroup, Field, FieldError, Tappable } from '@/components/ui';
import { DateTimeLayout, ValuePill } from '@/components/ui/DateTimeLayout';
import { GAP } from '@/constants';
import type { ScheduleDraft } from '@/hooks/useScheduleDraft';
import { LUNAR_LIMITS, monthlyOptions, withUnit, type RepeatDraft } from '@/lib/schedule/draft-repeat';
import { frequencyText, monthlyDayText } from '@/lib/schedule/repeat-wording';
import { NumberRow } from './NumberRow';
import { RepeatEndFields } from './RepeatEndFields';
import { WeekdayPicker } from './WeekdayPicker';

const UNITS = ['day', 'week', 'month', 'year', 'lunarYear'] as const;

export function RepeatFields({ draft }: { draft: ScheduleDraft }): ReactNode {
  const { t } = useTranslation();
  const {
    choice,
    content,
    day,
    changeRepeat,
    fault,
    save: { errors },
  } = draft;
  const [opened, setOpened] = useState(false);
  const unfolded = opened || fault !== undefined;
  const label = t('schedule.repeat.label');
  const unit = choice?.unit ?? (content.repeat ? 'custom' : 'never');
  const text = choice ? frequencyText(choice) : t(content.repeat ? 'schedule.repeat.custom' : 'schedule.repeat.never');

  const below = (unfolded || unit === 'week') && (
    <View style={styles.choices}>
      {unfolded && (
        <ChipGroup<typeof unit>
          label={label}
          options={[
            { value: 'never', label: t('schedule.repeat.never') },
            ...UNITS.map((value) => ({ value, label: t(`schedule.repeat.unit.${value}`) })),
          ]}
          value={unit}
          onChange={(chosen) =>
            changeRepeat(chosen === 'never' || chosen === 'custom' ? null : withUnit(choice, chosen))
          }
        />
      )}
      {choice && <DayFields draft={draft} choice={choice} unfolded={unfolded} />}
      {unfolded && choice && choice.unit !== 'lunarYear' && (
        <NumberRow
          label={t(`schedule.repeat.interval.${choice.unit}`)}
          value={choice.every}
          max={REPEAT_LIMITS.interval}
          onChange={(every) => changeRepeat({ ...choice, every })}
          error={errors.every}
        />
      )}
      {unfolded && choice && (
        <RepeatEndFields choice={choice} firstDay={day} onChange={changeRepeat} error={errors.count} />
      )}
    </View>
  );

  return (
    <DateTimeLayout label={label} below={below} error={errors['repeat.rule']}>
      <Tappable
        aria-label={`${label}, ${text}`}
        aria-expanded={unfolded}
        onPress={() => {
          Keyboard.dismiss();
          setOpened(!unfolded);
        }}
        style={styles.pill}
      >
        <ValuePill text={`${text}\u00A0›`} active={unfolded} />
      </Tappable>
    </DateTimeLayout>
  );
}

interface DayFieldsProps {
  draft: ScheduleDraft;
  choice: RepeatDraft;
  unfolded: boolean;
}

/** Which days of the week, the month or the lunar year. */
function DayFields({
  draft: { day, changeRepeat, changeLunarDate, save },
  choice,
  unfolded,
}: DayFieldsProps): ReactNode {
  const { t } = useTranslation();
  if (choice.unit === 'week') {
    return (
      <WeekdayPicker
        weekdays={choice.weekdays}
        startWeekday={weekdayOf(day)}
        onChange={(weekdays) => changeRepeat({ ...choice, weekdays })}
      />
    );
  }
  if (unfolded && choice.unit === 'month') {
    const options = [...new Set([...monthlyOptions(day), choice.monthlyOn])].map((value) => ({
      value,
      label: t('schedule.repeat.onChip', { day: monthlyDayText({ ...choice, monthlyOn: value }, day) }),
    }));
    const label = t('schedule.repeat.monthlyOn');
    return (
      <Field label={label}>
        <ChipGroup
          label={label}
          options={options}
          value={choice.monthlyOn}
          onChange={(monthlyOn) => changeRepeat({ ...choice, monthlyOn })}
        />
      </Field>
    );
  }
  if (!unfolded || choice.unit !== 'lunarYear') return null;
  const lunar = choice.lunar ?? lunarOf(day);
  if (!lunar) return <FieldError message={t('schedule.repeat.noLunarDate')} />;
  return (['month', 'day'] as const).map((part) => (
    <NumberRow
      key={part}
      label={t(part === 'month' ? 'schedule.repeat.lunarMonth' : 'schedule.repeat.lunarDay')}
      value={lunar[part]}
      max={LUNAR_LIMITS[part]}
      onChange={(value) => changeLunarDate({ month: lunar.month, day: lunar.day, [part]: value })}
      error={save.errors[part]}
    />
  ));
}

const styles = StyleSheet.create({ choices: { gap: GAP.sm, paddingBottom: GAP.xs }, pill: { flexShrink: 1 } });
