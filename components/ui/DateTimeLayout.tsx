// What the phone's and the browser's date rows share: their props, the row, and the face of a pill.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, SIZE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { FieldError } from './Field';
import { Txt } from './Txt';

export interface DateTimeRowProps {
  label: string;
  /** What a screen reader calls the date, if not "<label> date". */
  dateLabel?: string;
  /** `YYYY-MM-DD`. */
  day: string;
  onDayChange: (day: string) => void;
  /** `HH:mm`. Without it the row holds only a date. */
  time?: string;
  onTimeChange?: (time: string) => void;
  error?: string;
}

interface LayoutProps extends Pick<DateTimeRowProps, 'label' | 'error'> {
  children: ReactNode;
  below?: ReactNode;
}

export function DateTimeLayout({ label, error, children, below }: LayoutProps): ReactNode {
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Txt style={styles.label}>{label}</Txt>
        <View style={styles.pills}>{children}</View>
      </View>
      {below}
      <FieldError message={error} />
    </View>
  );
}

/** For what holds a pill: in large text a date with its year is wider than the row, and must wrap. */
export const PILL_HOLDER = { maxWidth: '100%' } as const;

export function ValuePill({ text, active }: { text: string; active?: boolean }): ReactNode {
  const { well } = usePalette();
  return (
    <View aria-hidden style={styles.target}>
      <View style={[styles.pill, { backgroundColor: well }]}>
        <Txt tone={active ? 'accent' : 'text'}>{text}</Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: GAP.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
  label: { flexGrow: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: GAP.xs + GAP.hair },
  target: { minHeight: SIZE.touch, justifyContent: 'center' },
  pill: {
    minHeight: SIZE.chip,
    justifyContent: 'center',
    marginVertical: GAP.xs,
    paddingHorizontal: GAP.sm + GAP.hair,
    borderRadius: CORNER.sm,
  },
});
