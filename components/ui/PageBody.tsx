// The scrolling part of a page or sheet: ordinary content, or a virtualised list with the same margins.
import { createContext, useContext, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';
import { COLUMN, GAP } from '@/constants';
import { useScrollTabIndex } from './text-size';

export interface BodyProps {
  /** False when the content is a `PageList`, which scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

const ClearanceContext = createContext(0);

/** `clearance` is the room that bars take at the bottom. */
export function PageBody({
  scroll = true,
  clearance,
  gap = GAP.md,
  children,
}: BodyProps & { clearance: number; gap?: number }): ReactNode {
  const paddingBottom = clearance + GAP.xl;
  const tabIndex = useScrollTabIndex();
  if (!scroll) {
    return (
      <ClearanceContext value={paddingBottom}>
        <View style={styles.fill}>{children}</View>
      </ClearanceContext>
    );
  }
  return (
    <ScrollView
      tabIndex={tabIndex}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingBottom, gap }]}
    >
      {children}
    </ScrollView>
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
