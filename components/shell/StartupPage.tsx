// The whole screen while the session or the cache is opening, or has failed to.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';

export function StartupPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView style={{ backgroundColor: usePalette().ground }} contentContainerStyle={styles.screen}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ screen: { flexGrow: 1, justifyContent: 'center' } });
