// Whom a schedule is for: a small tag for each name, and a count where there are many.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Txt } from '@/components/ui';
import { CORNER, GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';

/** Draws at most `most` tags. */
export function NameTags({ names, most }: { names: readonly string[]; most: number }): ReactNode {
  const { line } = usePalette();
  const beyond = names.length - most;
  return names.slice(0, most).map((name, index) => (
    <Txt key={index} variant="caption" tone="text" style={[styles.tag, { backgroundColor: line }]}>
      {index === most - 1 && beyond > 0 ? `${name} +${beyond}` : name}
    </Txt>
  ));
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: GAP.sm, borderRadius: CORNER.sm, overflow: 'hidden' },
});
