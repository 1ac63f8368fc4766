// Moves the keyboard's or the screen reader's focus to a control when it appears.
import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

export function useFirstFocus(): RefObject<View | null> {
  const control = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') control.current?.focus();
    else if (control.current) AccessibilityInfo.sendAccessibilityEvent(control.current, 'focus');
  }, []);
  return control;
}
