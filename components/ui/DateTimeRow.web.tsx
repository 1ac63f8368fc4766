// A date, and optionally a time, in a browser: real inputs lie unseen over the pills and show while the keyboard
// is on them. A click opens the browser's picker.
import { useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayField } from '@core/fields';
import { LIMITS } from '@core/limits';
import { CORNER, GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { clockValueText, dayText } from '@/lib/i18n/format';
import { DateTimeLayout, PILL_HOLDER, ValuePill, type DateTimeRowProps } from './DateTimeLayout';
import { useSizedText } from './text-size';

interface InputPillProps {
  type: 'date' | 'time';
  label: string;
  value: string;
  onChange?: (value: string) => void;
}

function InputPill({ type, label, value, onChange }: InputPillProps): ReactNode {
  const { well, text, hand, danger, floatShadow, scheme } = usePalette();
  const { fontSize } = useSizedText('body').metrics;
  // A half-typed value stays here, so that the form only ever holds a whole one.
  const [typed, setTyped] = useState<string | null>(null);
  const [pointed, setPointed] = useState(false);
  const isWhole = (entry: string): boolean => (type === 'date' ? dayField.validate(entry) : entry !== '');
  const borderColor = isWhole(typed ?? value) ? hand : danger;
  return (
    <View style={PILL_HOLDER}>
      <ValuePill text={type === 'date' ? dayText(value, 'short') : clockValueText(value)} active={typed !== null} />
      <input
        type={type}
        aria-label={label}
        value={typed ?? value}
        {...(type === 'date' && { min: `${LIMITS.firstYear}-01-01`, max: `${LIMITS.lastYear}-12-31` })}
        onFocus={() => setTyped(value)}
        onBlur={() => {
          setTyped(null);
          setPointed(false);
        }}
        onPointerDown={() => typed === null && setPointed(true)}
        onKeyDown={() => setPointed(false)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          setTyped((before) => (before === null ? null : target.value));
          if (isWhole(target.value)) onChange?.(target.value);
        }}
        style={{
          ...input,
          ...((typed === null || pointed) && unseen),
          fontSize,
          background: well,
          color: text,
          borderColor,
          boxShadow: floatShadow,
          colorScheme: scheme,
        }}
      />
    </View>
  );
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
  return (
    <DateTimeLayout label={label} error={error}>
      <InputPill type="date" label={dateLabel ?? t('common.dateOf', { label })} value={day} onChange={onDayChange} />
      {time !== undefined && (
        <InputPill type="time" label={t('common.timeOf', { label })} value={time} onChange={onTimeChange} />
      )}
    </DateTimeLayout>
  );
}

const input: CSSProperties = {
  position: 'absolute',
  top: 0,
  right: 0,
  height: '100%',
  minWidth: '100%',
  boxSizing: 'border-box',
  padding: `0 ${GAP.sm}px`,
  borderStyle: 'solid',
  borderWidth: SIZE.border,
  borderRadius: CORNER.sm,
  outline: 'none',
  fontFamily: 'system-ui, sans-serif',
};

const unseen: CSSProperties = { width: '100%', opacity: 0, cursor: 'pointer' };
