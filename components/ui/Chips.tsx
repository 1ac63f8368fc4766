// Choosing among a few: a row of chips, a segmented switch, or a list of radio buttons.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, CORNER, GAP, SIZE, TYPE_SCALE } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { ColourDot } from './ColourTag';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';
import { useTextRoom } from './text-size';

interface Choice<Value> {
  value: Value;
  label: string;
  /** Draws a dot of this colour before the label. */
  colour?: string;
}

interface ChoiceProps<Value> {
  /** Names the group for a screen reader. Wrap it in a `Field` to show a label too. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  colour?: string;
  chosen: boolean;
}

function Chip({ label, colour, chosen, ...rest }: ChipProps): ReactNode {
  const { wood, chip, outline } = usePalette();
  const themed = { backgroundColor: chosen ? wood : chip, borderColor: chosen ? wood : outline };
  return (
    <Tappable role="radio" aria-checked={chosen} aria-label={label} style={styles.target} {...rest}>
      <View style={[styles.chip, themed]}>
        {colour && <ColourDot colour={chosen ? chip : colour} />}
        <Txt variant="control" tone={chosen ? 'onFill' : 'quiet'} numberOfLines={3} style={styles.label}>
          {label}
        </Txt>
      </View>
    </Tappable>
  );
}

/** Wraps onto more lines, or with `scroll` runs sideways to the page's edges. */
export function ChipGroup<Value>(props: ChoiceProps<Value> & { scroll?: boolean }): ReactNode {
  const { label, options, value, onChange, disabled, scroll } = props;
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.row, scroll ? styles.inset : styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          colour={option.colour}
          chosen={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {group}
    </ScrollView>
  );
}

interface MultiChipGroupProps<Value> extends Pick<ChoiceProps<Value>, 'label' | 'options'> {
  /** The first chip, which stands for choosing none of the others. */
  noneLabel: string;
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value>({
  label,
  noneLabel,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>): ReactNode {
  const toggle = (value: Value): void =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <View role="group" aria-label={label} style={[styles.row, styles.wrap]}>
      <Chip role="checkbox" label={noneLabel} chosen={values.length === 0} onPress={() => onChange([])} />
      {options.map(({ value, ...look }) => (
        <Chip
          key={String(value)}
          role="checkbox"
          {...look}
          chosen={values.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </View>
  );
}

export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { wood, quiet } = usePalette();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor: chosen ? wood : quiet }]}>
              {chosen && <View style={[styles.pip, { backgroundColor: wood }]} />}
            </View>
            <Txt style={styles.label}>{option.label}</Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

export function SegmentedSwitch<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>): ReactNode {
  const { chip, card, well, outline, scheme } = usePalette();
  const { narrow, cramped } = useTextRoom();
  const paddingHorizontal = cramped ? GAP.xs + GAP.hair : narrow ? GAP.sm : GAP.md;
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      <View style={[styles.track, { backgroundColor: chip, borderColor: outline }]} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, styles.segment]}
          >
            <View
              style={[
                styles.thumb,
                { paddingHorizontal },
                chosen && { backgroundColor: scheme === 'dark' ? well : card },
              ]}
            >
              <Txt
                variant="control"
                tone={chosen ? 'text' : 'quiet'}
                maxFontSizeMultiplier={cramped ? TYPE_SCALE.title.maxScale : BAR_TEXT_SCALE}
                centred
                style={chosen && styles.bold}
              >
                {option.label}
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: GAP.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: GAP.lg },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GAP.lg },
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
  chip: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs + GAP.hair,
    marginVertical: GAP.xs,
    paddingHorizontal: GAP.md + GAP.hair,
    paddingVertical: GAP.hair,
    borderRadius: CORNER.sheet,
    borderWidth: SIZE.border,
  },
  label: { flexShrink: 1 },
  option: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  ring: { width: SIZE.tick, height: SIZE.tick, padding: GAP.xs, borderRadius: CORNER.round, borderWidth: SIZE.stroke },
  pip: { flex: 1, borderRadius: CORNER.round },
  segments: { flexDirection: 'row', paddingHorizontal: GAP.xs },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: GAP.hair,
    bottom: GAP.hair,
    borderRadius: CORNER.round,
    borderWidth: StyleSheet.hairlineWidth,
  },
  segment: { flexGrow: 1, flexShrink: 1 },
  thumb: {
    marginVertical: GAP.xs + GAP.hair,
    paddingVertical: GAP.xs + GAP.hair,
    borderRadius: CORNER.round,
  },
  bold: { fontWeight: '600' },
});
