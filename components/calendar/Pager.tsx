// Pages side by side, turned by a swipe. Only the page in the middle can be reached or heard.
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode, startTransition } from 'react';
import { Animated, Easing, PanResponder, Platform, StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { useTextRoom } from '@/components/ui';
import { GAP } from '@/constants';
import { useReducedMotion } from '@/lib/device/motion';

/** A swipe turns the page once it has gone this share of the width, or would within the time of the turn. */
const TURNING_SHARE = 0.25;
const TURN_MS = 180;
/** Long enough for the page in the middle to be painted first. */
const PREPARE_AFTER_MS = 150;

interface PagerProps {
  /** The number of the page in the middle. */
  page: number;
  /** Draws the pages on either side ahead of time, so that turning to one only moves it. */
  prepare: boolean;
  onStep: (by: -1 | 1) => void;
  /** The page so many before or after the middle one; null if there is none. */
  children: (offset: number) => ReactNode;
}

export function Pager({ page, prepare, onStep, children }: PagerProps): ReactNode {
  const { width } = useTextRoom();
  const duration = useReducedMotion() ? 0 : TURN_MS;
  const focused = useIsFocused();
  const [position] = useState(() => new Animated.Value(page));
  const [swiping, setSwiping] = useState(false);
  const [preparedAround, setPreparedAround] = useState(NaN);

  useLayoutEffect(() => position.setValue(page), [position, page]);
  useEffect(() => {
    if (!prepare || !focused) return;
    const timer = setTimeout(() => startTransition(() => setPreparedAround(page)), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [prepare, focused, page]);

  function follow(distance: number): void {
    position.setValue(page - distance / width);
  }

  function release(distance: number): void {
    const by = distance < 0 ? 1 : -1;
    const turns = Math.abs(distance) > TURNING_SHARE * width && children(by) !== null;
    Animated.timing(position, {
      toValue: turns ? page + by : page,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => {
      setSwiping(false);
      if (turns) onStep(by);
    });
  }

  // The responder holds the gesture's state, so it is made once and calls the latest handlers.
  const latest = useRef({ follow, release });
  useLayoutEffect(() => void (latest.current = { follow, release }));
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(GAP.md, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => latest.current.follow(dx),
      onPanResponderRelease: (_, { dx, vx }) => latest.current.release(dx + vx * TURN_MS),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => latest.current.release(0),
    }),
  );

  // The page that a turn leaves behind goes later, so that the turn itself neither draws nor removes one.
  const drawn = [page - 2, page - 1, page, page + 1, page + 2].filter(
    (number) => Math.abs(number - page) <= Number(swiping) || Math.abs(number - preparedAround) <= 1,
  );

  return (
    <View testID="pager" style={styles.window} {...responder.panHandlers}>
      {drawn.map((number) => {
        const aside = number !== page;
        const translateX = position.interpolate({ inputRange: [number, number + 1], outputRange: [0, -width] });
        return (
          <Animated.View
            key={number}
            aria-hidden={aside}
            {...(Platform.OS === 'web' && { inert: aside })}
            style={[styles.page, aside && styles.aside, { transform: [{ translateX }] }]}
          >
            {children(number - page)}
          </Animated.View>
        );
      })}
      {/* A mouse that drags a day along would otherwise click it on letting go. */}
      {swiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    overflow: 'hidden',
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as object }),
  },
  page: Platform.select({ web: { willChange: 'transform' } as object, default: {} }),
  aside: { position: 'absolute', top: 0, width: '100%' },
});
