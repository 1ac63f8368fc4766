// Keeps the app mounted, with its drafts and scroll positions, but out of sight, touch, keys and screen readers.
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';

export interface SealedProps {
  hidden: boolean;
  locked: boolean;
  children: ReactNode;
}

// A hardware keyboard can move the focus to a view that cannot be seen, and press it.
const DEAF = {
  onFocus: () => Keyboard.dismiss(),
  onClickCapture: (event: { stopPropagation(): void }) => event.stopPropagation(),
} as ViewProps;

export function Sealed({ hidden, locked, children }: SealedProps): ReactNode {
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={hidden}
      importantForAccessibility={hidden ? 'no-hide-descendants' : 'auto'}
      style={[styles.fill, hidden && styles.hidden]}
      {...(locked && DEAF)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: none` would destroy the native views, and their scroll positions with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
