// Drops the second half of a double tap on a button, which would repeat it or reach whatever has moved under the finger.
import { createContext, useContext, useState, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 900;
const SAME_SPOT_POINTS = 14;

export interface TapGuard {
  /** Whether to act on a press. With `guarded`, a further one on the same spot is dropped for a moment. */
  accepts(press: GestureResponderEvent | undefined, guarded?: boolean): boolean;
  /** The person has typed or been shown a failure, so their next tap is meant. */
  reset(): void;
}

function createTapGuard(): TapGuard {
  let last: { x: number; y: number; at: number } | undefined;
  return {
    accepts(press, guarded) {
      // A key or a screen reader presses no spot.
      const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
      if (!press || !x || !y) return true;
      // When the finger touched, since the first tap's work may delay the handling of the second.
      const at = press.nativeEvent.timestamp ?? press.timeStamp;
      if (last && at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT_POINTS) return false;
      last = guarded ? { x, y, at } : undefined;
      return true;
    },
    reset: () => (last = undefined),
  };
}

// The lock's own screen lies outside the provider, and its state machine sees to repeated presses.
const TapGuardContext = createContext<TapGuard>({ accepts: () => true, reset() {} });

export function TapGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const [guard] = useState(createTapGuard);
  return <TapGuardContext value={guard}>{children}</TapGuardContext>;
}

export function useTapGuard(): TapGuard {
  return useContext(TapGuardContext);
}
