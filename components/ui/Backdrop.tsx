// The shade behind a sheet or a question. A tap on it closes what lies above.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTapGuard } from '@/contexts/TapGuardContext';
import { usePalette } from '@/contexts/ThemeContext';

export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const guard = useTapGuard();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={(press) => guard.accepts(press) && onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().backdrop }]}
    />
  );
}
