// Round emblems: a large icon on a disc, and the small disc that leads a row.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialsOf } from '@core/names';
import { CORNER, SIZE, tintOf } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { Glyph, type IconShape } from './Glyph';
import { Txt } from './Txt';

export function Medallion({ icon }: { icon: IconShape }): ReactNode {
  const { card, line } = usePalette();
  return (
    <View style={[styles.disc, styles.large, { backgroundColor: card, borderColor: line }]}>
      <Glyph icon={icon} size={SIZE.iconHero} />
    </View>
  );
}

/** An icon, or a name's initials, on a tint of `colour`. */
export function Emblem({ of, colour }: { of: IconShape | string; colour?: string }): ReactNode {
  const { wood } = usePalette();
  const ink = colour ?? wood;
  return (
    <View aria-hidden style={[styles.disc, styles.small, { backgroundColor: tintOf(ink) }]}>
      {typeof of === 'string' ? (
        <Txt variant="label" colour={ink} maxFontSizeMultiplier={1}>
          {initialsOf(of)}
        </Txt>
      ) : (
        <Glyph icon={of} colour={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
  large: { width: SIZE.medallion, height: SIZE.medallion, borderWidth: SIZE.border },
  small: { width: SIZE.avatar, height: SIZE.avatar },
});
