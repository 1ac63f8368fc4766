// A strip that says how things stand, such as Offline, and may offer one way forward.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, SIZE, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { useSpokenOnIos } from './Field';
import { Glyph, type IconShape } from './Glyph';
import { useSizedText, useTextRoom } from './text-size';
import { Txt } from './Txt';

export interface OfferedAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon?: IconShape;
  title?: string;
  message: string;
  tone?: 'wood' | 'danger';
  action?: OfferedAction;
}

// Holds the longest word. With less room than this, the button takes a line of its own.
const LEAST_WORDS_WIDTH = 7 * TYPE_SCALE.quiet.fontSize;

export function Banner({ icon, title, message, tone = 'wood', action }: BannerProps): ReactNode {
  const { well, outline } = usePalette();
  const { scale, cramped } = useTextRoom();
  const minWidth = LEAST_WORDS_WIDTH * Math.min(scale, useSizedText('quiet').maxFontSizeMultiplier);
  useSpokenOnIos(title ?? message);
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: well, borderColor: outline }]}>
      {icon && !cramped && <Glyph icon={icon} tone={tone} />}
      <View style={[styles.words, { minWidth }]}>
        {title && (
          <Txt variant="label" tone={tone}>
            {title}
          </Txt>
        )}
        <Txt variant="quiet" tone="text">
          {message}
        </Txt>
      </View>
      {action && <Button small kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.md,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.md,
    borderWidth: SIZE.border,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  action: { marginLeft: 'auto' },
});
