// All text. The variants with a display face (hero to tab in the scale) are never for what a person typed.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { TYPE_SCALE, type TextVariant, type Tone, type TypeStep } from '@/constants';
import { usePalette, useTypeface } from '@/contexts/ThemeContext';
import { useSizedText } from './text-size';

export interface TxtProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A colour from the palette that is no tone, such as a space's. */
  colour?: string;
  centred?: boolean;
}

export function Txt(props: TxtProps): ReactNode {
  const { variant = 'body', tone, colour, centred, style, maxFontSizeMultiplier: most, ...rest } = props;
  const palette = usePalette();
  const { face, tone: usualTone = 'text' }: TypeStep = TYPE_SCALE[variant];
  const { metrics, maxFontSizeMultiplier } = useSizedText(variant, most);
  const themed = { color: colour ?? palette[tone ?? usualTone], ...useTypeface(face) };
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.wrapping, !face && styles.contained, metrics, themed, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Korean breaks between words, and a word longer than the line breaks anywhere.
  wrapping: Platform.select({ web: { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle, default: {} }),
  // Combining marks can be stacked to any height. Unlike `hidden`, a browser's `clip` leaves the layout as it is.
  contained: { overflow: Platform.select({ web: 'clip' as 'hidden', default: 'hidden' as const }) },
  centred: { textAlign: 'center' },
});
