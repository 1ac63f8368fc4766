// A decorative icon in a palette colour. Import each icon alone: `lucide-react-native/icons/house`.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, type Tone } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';

export type IconShape = LucideIcon;

interface GlyphProps {
  icon: IconShape;
  size?: number;
  tone?: Tone;
  colour?: string;
}

export function Glyph({ icon: Shape, size = SIZE.icon, tone = 'wood', colour }: GlyphProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape size={size} color={colour ?? palette[tone]} />
    </View>
  );
}
