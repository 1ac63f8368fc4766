// Fills the screen, less the keyboard. Android draws edge to edge, so like iOS it needs the padding.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

export function KeyboardSafe({ style, ...rest }: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
