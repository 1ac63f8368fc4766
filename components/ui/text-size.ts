// How text follows the size that the person chose, and how much room that leaves.
import { createContext, useContext } from 'react';
import { Platform, useWindowDimensions, type TextStyle } from 'react-native';
import { MAX_TEXT_SCALE, SIZE, TYPE_SCALE, type TextVariant, type TypeStep } from '@/constants';
import { UNAPPLIED_TEXT_SCALE, useChosenTextScale } from '@/lib/device/text-size';

/** `<TextCeiling value={1.3}>` stops all text inside it from growing further. */
export const TextCeiling = createContext(MAX_TEXT_SCALE);

interface SizedText {
  maxFontSizeMultiplier: number;
  metrics: Pick<TextStyle, 'fontSize' | 'lineHeight' | 'fontWeight' | 'letterSpacing'>;
}

/** `most` stops the growth sooner than the variant would. */
export function useSizedText(variant: TextVariant, most?: number | null): SizedText {
  const { fontSize, lineHeight, fontWeight, letterSpacing, maxScale }: TypeStep = TYPE_SCALE[variant];
  const maxFontSizeMultiplier = Math.min(most ?? maxScale ?? Infinity, useContext(TextCeiling));
  const scale = Math.min(UNAPPLIED_TEXT_SCALE, maxFontSizeMultiplier);
  return {
    maxFontSizeMultiplier,
    metrics: { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight, letterSpacing },
  };
}

interface TextRoom {
  /** How many times larger than usual body text is drawn. */
  scale: number;
  /** The width of a page's content. */
  width: number;
  /** A small phone, or a usual one with slightly larger text. */
  narrow: boolean;
  /** A line holds so few words that what usually sits side by side goes one under the other. */
  cramped: boolean;
}

export function useTextRoom(): TextRoom {
  const scale = Math.min(useChosenTextScale(), MAX_TEXT_SCALE);
  const width = Math.min(useWindowDimensions().width, SIZE.content);
  return { scale, width, narrow: width / scale < SIZE.narrow, cramped: width / scale < SIZE.cramped };
}

/** Large text can make words alone overflow, and a keyboard scrolls only what it can focus. */
export function useScrollTabIndex(): 0 | undefined {
  return useTextRoom().cramped && Platform.OS === 'web' ? 0 : undefined;
}
