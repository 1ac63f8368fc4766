// How pages and sheets are presented. Both are drawn by the JS stack, so they stay under the lock's cover.
import type { StackCardStyleInterpolator, StackNavigationOptions } from 'expo-router/js-stack';
import { GAP } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { useReducedMotion } from '@/lib/device/motion';

// The card holds the backdrop too, so it fades in as it rises a little.
const rise: StackCardStyleInterpolator = ({ current: { progress } }) => ({
  cardStyle: {
    opacity: progress,
    transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [GAP.hero, 0] }) }],
  },
});

export function useCardOptions(): Record<'page' | 'sheet', StackNavigationOptions> {
  const { ground } = usePalette();
  const common = { headerShown: false, ...(useReducedMotion() && { animation: 'none' as const }) };
  return {
    page: { ...common, cardStyle: { flex: 1, backgroundColor: ground } },
    sheet: { ...common, presentation: 'transparentModal', cardStyleInterpolator: rise, cardStyle: { flex: 1 } },
  };
}
