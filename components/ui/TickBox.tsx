// A box that is ticked or not.
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface TickBoxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function TickBox({ label, checked, onChange, disabled }: TickBoxProps): ReactNode {
  const { wood, hand } = usePalette();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.box, checked ? { backgroundColor: wood, borderColor: wood } : { borderColor: hand }]}>
        {checked && <Glyph icon={Check} size={SIZE.iconSm} tone="onFill" />}
      </View>
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...centred, width: SIZE.touch, height: SIZE.touch, borderRadius: CORNER.md },
  box: { ...centred, width: SIZE.tick, height: SIZE.tick, borderRadius: CORNER.sm, borderWidth: SIZE.stroke },
});
