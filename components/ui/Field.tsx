// The parts of a form: a label above any control with its error below, and a text field.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
  createContext,
  useContext,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CORNER, GAP, SIZE } from '@/constants';
import { useConcealed } from '@/contexts/ConcealedContext';
import { useTapGuard } from '@/contexts/TapGuardContext';
import { usePalette } from '@/contexts/ThemeContext';
import { Txt } from './Txt';
import { useSizedText, useTextRoom } from './text-size';

/** iOS has no live regions, so text that appears is read out by hand there: once, and never through the app lock. */
export function useSpokenOnIos(message: string | undefined): void {
  const concealed = useConcealed();
  const spoken = useRef<string>(undefined);
  useEffect(() => {
    if (concealed || message === spoken.current) return;
    spoken.current = message;
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message, concealed]);
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useSpokenOnIos(message);
  if (!message) return null;
  return (
    <Txt variant="quiet" tone="danger" role="alert" aria-live="assertive">
      {message}
    </Txt>
  );
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {label && <Txt variant="label">{label}</Txt>}
      {children}
      <FieldError message={error} />
      {hint && !error && <Txt variant="quiet">{hint}</Txt>}
    </View>
  );
}

/** There is no `maxLength`: it breaks Hangul composition, so lengths are checked on save. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'>, Omit<FieldProps, 'children'> {
  label: string;
  /** Leaves the label to screen readers, for a sheet's first field whose placeholder says the same. */
  labelHidden?: boolean;
  /** Large, spaced and centred, for an invite or link code. */
  code?: boolean;
  /** Large, for an amount. */
  prominent?: boolean;
  ref?: Ref<TextInput>;
}

let focusTaken = false;

/** Save may be far from the field that it refuses, so the first such field takes the focus, which scrolls it into view. */
function useFocusOnError(field: RefObject<TextInput | null>, error: string | undefined): void {
  const concealed = useConcealed();
  const take = useEffectEvent(() => {
    if (focusTaken || concealed) return;
    focusTaken = true;
    void Promise.resolve().then(() => (focusTaken = false));
    field.current?.focus();
  });
  useEffect(() => {
    if (error) take();
  }, [error]);
}

// Codes are Latin letters, and a Korean keyboard would otherwise open on Hangul.
const CODE_KEYBOARD = {
  keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const),
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

/** True while the form around a field is being saved. */
export const ReadOnlyFields = createContext(false);

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  code,
  prominent,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ref,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const guard = useTapGuard();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current!, []);
  useFocusOnError(field, error);
  const [focused, setFocused] = useState(false);
  const { metrics, maxFontSizeMultiplier } = useSizedText(code ? 'code' : prominent ? 'name' : 'body');
  const { fontSize, fontWeight, letterSpacing } = metrics;
  const { scale } = useTextRoom();
  const resting = focused ? palette.hand : palette.line;
  const themed = { color: palette.text, backgroundColor: palette.card, borderColor: error ? palette.danger : resting };
  return (
    <Field label={labelHidden ? undefined : label} hint={hint} error={error}>
      <TextInput
        ref={field}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.accent}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        keyboardAppearance={palette.scheme}
        // On iOS a field that scrolls by itself leaves its page where it is, under the keyboard. This one grows instead.
        scrollEnabled={input.multiline ? false : undefined}
        readOnly={useContext(ReadOnlyFields)}
        onChangeText={(text) => {
          guard.reset();
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontSize, fontWeight, letterSpacing },
          input.multiline && [styles.multiline, { minHeight: SIZE.memo * scale }],
          code && styles.code,
          themed,
          style,
        ]}
        {...(code && CODE_KEYBOARD)}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: GAP.xs + GAP.hair },
  input: {
    minHeight: SIZE.row,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderRadius: CORNER.md,
    borderWidth: SIZE.border,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
  code: { textAlign: 'center' },
});
