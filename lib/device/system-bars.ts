// Matches the status bar and the window behind the app to the palette.
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Colours } from '@/constants';

export function paintSystemBars({ scheme, ground }: Colours): Promise<void> {
  setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
  return setBackgroundColorAsync(ground);
}
