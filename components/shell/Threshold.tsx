// The whole screen while the session or the cache is opening, or has failed to.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';

export function Threshold({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.screen, { backgroundColor: usePalette().ground }]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
