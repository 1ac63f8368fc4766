// Grouped rows, as in Settings: a card of rows with hairlines between them.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, SIZE, type Tone } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { Card } from './Card';
import { Field } from './Field';
import { Glyph, type IconShape } from './Glyph';
import { Tappable } from './Tappable';
import { useTextRoom } from './text-size';
import { Txt } from './Txt';

export function Hairline(): ReactNode {
  return <View style={[styles.hairline, { backgroundColor: usePalette().line }]} />;
}

export function RowGroup({ label, hint, children }: { label?: string; hint?: string; children: ReactNode }): ReactNode {
  return (
    <Field label={label} hint={hint}>
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Field>
  );
}

interface RowContent {
  label: string;
  /** A quiet second line. */
  detail?: string;
  icon?: IconShape;
  /** Stands where the icon would, such as an `Emblem`. */
  leading?: ReactNode;
  tone?: Tone;
}

/** `children` sit at the right. With large text they go under the label, and the icon gives up its place. */
function RowBody({ label, detail, icon, leading, tone, children }: RowContent & { children?: ReactNode }): ReactNode {
  const { cramped } = useTextRoom();
  return (
    <>
      {icon ? !cramped && <Glyph icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Txt tone={tone}>{label}</Txt>
        {detail && <Txt variant="quiet">{detail}</Txt>}
        {cramped && children}
      </View>
      {!cramped && children}
    </>
  );
}

interface RowProps extends RowContent {
  /** Quiet text at the right. */
  value?: string;
  /** Anything else at the right. A row that holds a control has no `onPress` of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** A pressable row has a chevron unless it acts in place. */
  chevron?: boolean;
  disabled?: boolean;
}

export function Row({
  value,
  trailing,
  onPress,
  chevron = Boolean(onPress),
  disabled,
  ...content
}: RowProps): ReactNode {
  const { cramped } = useTextRoom();
  const body = (
    <>
      <RowBody {...content}>
        {value && (
          <Txt variant="quiet" style={!cramped && styles.value}>
            {value}
          </Txt>
        )}
        {trailing}
      </RowBody>
      {chevron && <Glyph icon={ChevronRight} tone="quiet" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{body}</View>;
  const spoken = [content.label, content.detail, value].filter(Boolean).join(', ');
  return (
    <Tappable aria-label={spoken} disabled={disabled} onPress={onPress} style={styles.row}>
      {body}
    </Tappable>
  );
}

interface ToggleRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, and it moves only when `value` does. */
export function ToggleRow({ value, onChange, disabled, ...content }: ToggleRowProps): ReactNode {
  const { wood, outline, quiet, onFill, scheme } = usePalette();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={content.label}
      accessibilityHint={content.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowBody {...content} />
      <View style={[styles.track, value && styles.on, { backgroundColor: value ? wood : outline }]}>
        <View style={[styles.knob, { backgroundColor: value || scheme === 'light' ? onFill : quiet }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, gap: 0 },
  hairline: { height: SIZE.border },
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    paddingVertical: GAP.sm + GAP.hair,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  value: { maxWidth: '45%', textAlign: 'right' },
  track: { width: SIZE.button, padding: SIZE.bar, borderRadius: CORNER.round },
  on: { alignItems: 'flex-end' },
  knob: { width: SIZE.tick, height: SIZE.tick, borderRadius: CORNER.round },
});
