// A parchment card, with an optional serif heading.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { Txt } from './Txt';

interface CardProps extends ViewProps {
  title?: string;
  /** Small print that follows the heading's words. */
  aside?: ReactNode;
  /** Sits at the right of the heading, or under it when both do not fit. */
  action?: ReactNode;
}

export function Card({ title, aside, action, children, style, ...rest }: CardProps): ReactNode {
  const { card, cardShadow } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card, boxShadow: cardShadow }, style]} {...rest}>
      {title !== undefined && (
        <View style={styles.head}>
          <Txt variant="heading" role="heading" aria-level={2} style={aside ? styles.shrinking : styles.title}>
            {title}
          </Txt>
          {aside}
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.lg, padding: GAP.lg, gap: GAP.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm, rowGap: GAP.xs },
  shrinking: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 1 },
});
