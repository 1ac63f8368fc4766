// The scrolling part of a page or sheet: ordinary content, or a virtualised list with the same margins.
import { createContext, useCallback, useContext, useRef, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { COLUMN, GAP } from '@/constants';
import { useReducedMotion } from '@/lib/device/motion';
import { useScrollTabIndex } from './text-size';

export interface BodyProps {
  /** False when the content is a `PageList`, which scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

const ClearanceContext = createContext(0);

/** Scrolls no further than it takes for the top of a view, down to `depth`, to be clear of the bars. */
type Reveal = (view: View, depth: number) => void;
const RevealContext = createContext<Reveal | null>(null);

export function useReveal(): Reveal {
  return useContext(RevealContext)!;
}

/** `clearance` is the room that bars take at the bottom. */
export function PageBody({
  scroll = true,
  clearance,
  gap = GAP.md,
  children,
}: BodyProps & { clearance: number; gap?: number }): ReactNode {
  const paddingBottom = clearance + GAP.xl;
  const tabIndex = useScrollTabIndex();
  const scroller = useRef<ScrollView>(null);
  const frame = useRef<View>(null);
  const scrolled = useRef(0);
  const animated = !useReducedMotion();
  const reveal = useCallback<Reveal>(
    (view, depth) =>
      frame.current?.measureInWindow((_left, frameTop, _width, frameHeight) =>
        view.measureInWindow((_x, top, _breadth, height) => {
          const below = top + Math.min(height, depth) - (frameTop + frameHeight - clearance - GAP.sm);
          const by = Math.min(Math.max(below, 0), top - frameTop);
          if (by !== 0) scroller.current?.scrollTo({ y: scrolled.current + by, animated });
        }),
      ),
    [clearance, animated],
  );
  if (!scroll) {
    return (
      <ClearanceContext value={paddingBottom}>
        <View style={styles.fill}>{children}</View>
      </ClearanceContext>
    );
  }
  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <ScrollView
        ref={scroller}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        tabIndex={tabIndex}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom, gap }]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </ScrollView>
    </View>
  );
}

export function PageList<Item>({ contentContainerStyle, ...list }: FlatListProps<Item>): ReactNode {
  const paddingBottom = useContext(ClearanceContext);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.spaced, { paddingBottom }, contentContainerStyle]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN, flexGrow: 1, paddingHorizontal: GAP.lg, paddingTop: GAP.xs },
  spaced: { gap: GAP.sm },
});
