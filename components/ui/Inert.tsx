// Fills its parent, and takes what it holds out of reach of screen readers and the Tab key while something covers it.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

export function Inert({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={when} {...(Platform.OS === 'web' && { inert: when })} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
