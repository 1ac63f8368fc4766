// The warm gradient behind a header or a whole page. It fills its parent.
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';

/** `hold` is the share of the height that keeps the full colour before it fades to the ground. */
export const Wash = memo(function Wash({ hold = 0 }: { hold?: number }): ReactNode {
  const { wash, ground } = usePalette();
  return <LinearGradient colors={[wash, ground]} locations={[hold, 1]} style={StyleSheet.absoluteFill} />;
});
