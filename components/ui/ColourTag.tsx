// A space's or Personal's colour: as a dot, or as a small tag with its name.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, SIZE, tintOf } from '@/constants';
import { useTextRoom } from './text-size';
import { Txt } from './Txt';

export function ColourDot({ colour, size = SIZE.dot }: { colour: string; size?: number }): ReactNode {
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: colour }]} />;
}

export function ColourTag({ colour, label }: { colour: string; label: string }): ReactNode {
  const { cramped } = useTextRoom();
  return (
    <View style={[styles.tag, { backgroundColor: tintOf(colour) }]}>
      <ColourDot colour={colour} />
      <Txt variant="tag" colour={colour} numberOfLines={cramped ? 2 : 1} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: CORNER.round },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    gap: GAP.xs,
    paddingHorizontal: GAP.sm,
    borderRadius: CORNER.lg,
  },
  label: { flexShrink: 1 },
});
