// Buttons with a label, and round ones with only an icon.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CORNER, GAP, SIZE, type Colours, type Tone } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { Glyph, type IconShape } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

const KINDS = {
  primary: { tone: 'onFill', fill: 'accent' },
  secondary: { tone: 'wood', fill: 'card', border: 'outline' },
  quiet: { tone: 'wood' },
  danger: { tone: 'danger', fill: 'card', border: 'outline' },
  destructive: { tone: 'onFill', fill: 'danger' },
} as const;

interface ButtonLook {
  tone: Tone;
  fill?: keyof Colours & ('accent' | 'card' | 'danger');
  border?: 'outline';
}

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconShape;
  /** Chip-sized, for a header or the end of a row. */
  small?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { tone, fill, border }: ButtonLook = KINDS[kind];
  const themed = { backgroundColor: fill && palette[fill], borderColor: border ? palette[border] : 'transparent' };
  return (
    <Tappable
      guarded
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.face, small ? styles.small : styles.large, themed]}>
        <View style={[styles.content, busy && styles.unseen]}>
          {icon && <Glyph icon={icon} tone={tone} />}
          <Txt variant={small ? 'control' : 'strong'} tone={tone} centred style={styles.label}>
            {label}
          </Txt>
        </View>
        {busy && <ActivityIndicator aria-hidden color={palette[tone]} style={StyleSheet.absoluteFill} />}
      </View>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconShape;
  label: string;
  /** On a parchment disc, as in a tab's header. */
  raised?: boolean;
  tone?: Tone;
}

export function IconButton({ icon, label, raised, tone, style, ...rest }: IconButtonProps): ReactNode {
  const { card, cardShadow } = usePalette();
  const disc = raised && { backgroundColor: card, boxShadow: cardShadow };
  return (
    <Tappable aria-label={label} style={[styles.round, disc, style]} {...rest}>
      <Glyph icon={icon} tone={tone ?? (raised ? 'wood' : 'text')} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center', borderRadius: CORNER.round },
  face: { justifyContent: 'center', borderRadius: CORNER.button, borderWidth: SIZE.border },
  large: { minHeight: SIZE.button, paddingHorizontal: GAP.lg + GAP.hair, paddingVertical: GAP.sm },
  small: {
    minHeight: SIZE.chip,
    marginVertical: GAP.xs,
    paddingHorizontal: GAP.md + GAP.hair,
    paddingVertical: GAP.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.sm },
  label: { flexShrink: 1, fontWeight: '600' },
  unseen: { opacity: 0 },
  round: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
