// The size of text that the person chose. A phone applies it to all text by itself.
import { useWindowDimensions } from 'react-native';

/** How many times larger than usual the person wants text. */
export function useChosenTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** The part of that which the app has to apply itself. */
export const UNAPPLIED_TEXT_SCALE: number = 1;
