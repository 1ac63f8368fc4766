// A date, and optionally a time, on a phone. iOS unfolds its picker under the row: its compact popover would float
// above the app lock. Android opens its dialog.
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { localDayOf } from '@core/days';
import { LIMITS } from '@core/limits';
import { GAP } from '@/constants';
import { useConcealed } from '@/contexts/ConcealedContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useConventions } from '@/hooks/useConventions';
import { InlinePicker, openPickerDialog, type PickerMode } from '@/lib/device/date-picker';
import { clockValue, clockValueText, dayText } from '@/lib/i18n/format';
import { DateTimeLayout, PILL_HOLDER, ValuePill, type DateTimeRowProps } from './DateTimeLayout';
import { Tappable } from './Tappable';

// Dates are picked at noon and times on a fixed day, so that no change of the clocks can shift either.
const TIME_ONLY_DAY = '2001-01-15';

function pickerValues(
  mode: PickerMode,
  day: string,
  time = '12:00',
): { value: Date; minimumDate?: Date; maximumDate?: Date } {
  if (mode === 'time') return { value: new Date(`${TIME_ONLY_DAY}T${time}:00`) };
  return {
    value: new Date(`${day}T12:00:00`),
    minimumDate: new Date(LIMITS.firstYear, 0, 1, 12),
    maximumDate: new Date(LIMITS.lastYear, 11, 31, 12),
  };
}

export function DateTimeRow({
  label,
  dateLabel,
  day,
  time,
  onDayChange,
  onTimeChange,
  error,
}: DateTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { hour12, firstWeekday } = useConventions();
  const { accent, scheme } = usePalette();
  const [mode, setMode] = useState<PickerMode | null>(null);
  const concealed = useConcealed();
  if (mode && (concealed || (mode === 'time' && time === undefined))) setMode(null);

  const pick = (picked: Date): void =>
    mode === 'time' ? onTimeChange?.(clockValue(picked)) : onDayChange(localDayOf(picked));
  const onPick = useEffectEvent(pick);
  const shownValues = useEffectEvent((open: PickerMode) => ({
    ...pickerValues(open, day, time),
    hour12,
    firstWeekday,
  }));
  useEffect(() => {
    if (!mode || Platform.OS !== 'android') return;
    return openPickerDialog({
      mode,
      ...shownValues(mode),
      onPick: (picked) => onPick(picked),
      onClose: () => setMode(null),
    });
  }, [mode]);

  const pill = (own: PickerMode, text: string): ReactNode => (
    <Tappable
      aria-label={own === 'date' ? (dateLabel ?? t('common.dateOf', { label })) : t('common.timeOf', { label })}
      aria-valuetext={text}
      aria-expanded={mode === own}
      style={PILL_HOLDER}
      onPress={() => {
        Keyboard.dismiss();
        setMode(mode === own ? null : own);
      }}
    >
      <ValuePill text={text} active={mode === own} />
    </Tappable>
  );

  // It is given no locale, since only the system's own carries the person's choice of clock and first weekday.
  const unfolded = mode && Platform.OS === 'ios' && (
    <InlinePicker
      key={mode}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      {...pickerValues(mode, day, time)}
      accentColor={accent}
      themeVariant={scheme}
      onValueChange={(_event, picked) => pick(picked)}
      style={styles.picker}
    />
  );

  return (
    <DateTimeLayout label={label} error={error} below={unfolded}>
      {pill('date', dayText(day, 'short'))}
      {time !== undefined && pill('time', clockValueText(time))}
    </DateTimeLayout>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center', marginHorizontal: -GAP.lg } });
