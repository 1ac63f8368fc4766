// The key that dismisses what is on top: Android's back button, or Escape in a browser.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useConcealed } from '@/contexts/ConcealedContext';

export function useDismissKey(wanted: boolean, dismiss: () => void): void {
  const active = !useConcealed() && wanted;
  const onKey = useEffectEvent(dismiss);
  useEffect(() => {
    if (!active) return;
    if (Platform.OS === 'web') {
      // Escape also ends Hangul composition, and must then do nothing else.
      const listener = (event: KeyboardEvent): void => void (event.key === 'Escape' && !event.isComposing && onKey());
      // A text field stops its key events from bubbling.
      document.addEventListener('keydown', listener, true);
      return () => document.removeEventListener('keydown', listener, true);
    }
    const watcher = BackHandler.addEventListener('hardwareBackPress', () => {
      onKey();
      return true;
    });
    return () => watcher.remove();
  }, [active]);
}
