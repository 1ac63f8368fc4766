// A small whole number, stepped with − and + or typed.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { typedNumber } from '@core/ledger-rules';
import { FieldError, IconButton, TextField, Txt, useTextRoom } from '@/components/ui';
import { GAP, SIZE } from '@/constants';

interface NumberRowProps {
  label: string;
  /** From 1 to `max`. What is typed is passed on as it is, and 0 stands for anything that is no number. */
  value: number;
  max: number;
  onChange: (value: number) => void;
  error?: string;
}

export function NumberRow({ label, value, max, onChange, error }: NumberRowProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<{ text: string; value: number }>();
  const width = (GAP.hero + GAP.md) * useTextRoom().scale;
  const step = (by: number): void => onChange(Math.min(Math.max(value + by, 1), max));

  function enter(text: string): void {
    const read = typedNumber(text) || 0;
    setTyped({ text, value: read });
    onChange(read);
  }

  return (
    <View>
      <View style={styles.row}>
        <Txt style={styles.label}>{label}</Txt>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            tone="wood"
            label={t('schedule.stepper.less', { label })}
            disabled={value <= 1}
            onPress={() => step(-1)}
          />
          <TextField
            labelHidden
            label={label}
            aria-invalid={Boolean(error)}
            inputMode="numeric"
            selectTextOnFocus
            value={typed?.value === value ? typed.text : String(value)}
            onChangeText={enter}
            style={[styles.number, { width }]}
          />
          <IconButton
            icon={Plus}
            tone="wood"
            label={t('schedule.stepper.more', { label })}
            disabled={value >= max}
            onPress={() => step(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
  label: { flexGrow: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -GAP.sm },
  number: { minHeight: SIZE.touch, paddingHorizontal: GAP.xs, paddingVertical: GAP.xs, textAlign: 'center' },
});
