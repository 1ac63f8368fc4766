// Anything that can be pressed. It dims under a finger, a choice is felt, and in a browser it answers the space bar.
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { OPACITY } from '@/constants';
import { useTapGuard } from '@/contexts/TapGuardContext';
import { feel } from '@/lib/device/haptics';

const CHOICES = ['radio', 'checkbox', 'switch', 'tab'];

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  /** A double tap on it counts once, whatever is under the finger by then. */
  guarded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export function Tappable({ role = 'button', onPress, guarded, disabled, style, ...rest }: TappableProps): ReactNode {
  const guard = useTapGuard();
  // react-native-web presses only buttons on the space bar.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(press) => {
        if (!guard.accepts(press, guarded)) return;
        if (CHOICES.includes(role)) feel('choice');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
