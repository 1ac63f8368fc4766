// The frame of an editor. Its route is a transparent card, so this draws the backdrop and the rising panel.
import { router, useIsFocused, useNavigation, type Href } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, COLUMN, CORNER, GAP, SIZE, OPACITY } from '@/constants';
import { usePalette } from '@/contexts/ThemeContext';
import { Backdrop } from './Backdrop';
import { Button, IconButton } from './Button';
import { ReadOnlyFields } from './Field';
import { Inert } from './Inert';
import { KeyboardSafe } from './KeyboardSafe';
import { PageBody, type BodyProps } from './PageBody';
import { goBackOrHome } from './Pages';
import { Txt } from './Txt';
import { TextCeiling, useTextRoom } from './text-size';
import { useDiscardGuard } from './useDiscardGuard';

export interface SheetHandle {
  /** Closes the sheet without a question, as after a save: back, or on to `next`. */
  leave: (next?: Href) => void;
}

interface SheetPageProps extends BodyProps {
  title: string;
  /** Whether leaving would lose something that was typed. */
  dirty?: boolean;
  /** How the form's saving stands. With `run`, the bar has a Save button. */
  save?: { run?: () => void; busy: boolean; unconfirmed: boolean };
  saveLabel?: string;
  saveDisabled?: boolean;
  ref?: Ref<SheetHandle>;
}

export function SheetPage({
  title,
  dirty = false,
  save,
  saveLabel,
  saveDisabled,
  ref,
  ...body
}: SheetPageProps): ReactNode {
  const { t } = useTranslation();
  const { ground, outline, line } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const side = [styles.side, !useTextRoom().cramped && styles.balanced];
  const busy = save?.busy ?? false;
  const liftGuard = useDiscardGuard(dirty, busy || Boolean(save?.unconfirmed));

  // A sheet stays on screen while it slides away, and a second tap then must not close the screen beneath.
  const close = (next?: Href): void => {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    if (next) router.replace(next);
    else goBackOrHome();
  };
  useImperativeHandle(ref, () => ({
    leave: (next) => {
      liftGuard();
      close(next);
    },
  }));

  return (
    <Inert when={!useIsFocused()}>
      <Backdrop onPress={() => close()} />
      <KeyboardSafe style={[styles.passThrough, { paddingTop: top + GAP.lg }]}>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={() => close()}
          style={[styles.panel, { backgroundColor: ground, boxShadow: `0 0 0 ${SIZE.border}px ${line}` }]}
        >
          <View style={[styles.grabber, { backgroundColor: outline }]} />
          <TextCeiling value={BAR_TEXT_SCALE}>
            <View style={styles.bar}>
              <View style={side}>
                <IconButton icon={X} label={t('common.close')} onPress={() => close()} style={styles.close} />
              </View>
              <Txt variant="heading" role="heading" aria-level={1} centred numberOfLines={2} style={styles.title}>
                {title}
              </Txt>
              <View style={[side, styles.end]}>
                {save?.run && (
                  <Button
                    small
                    label={saveLabel ?? t('common.save')}
                    busy={busy}
                    disabled={saveDisabled}
                    onPress={save.run}
                  />
                )}
              </View>
            </View>
          </TextCeiling>
          {/* What was entered during a save would go with the sheet, so the form takes nothing until the answer. */}
          <ReadOnlyFields value={busy}>
            <View collapsable={false} style={[styles.body, busy && styles.waiting]}>
              <PageBody clearance={bottom} gap={GAP.lg} {...body} />
            </View>
          </ReadOnlyFields>
        </View>
      </KeyboardSafe>
    </Inert>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  panel: { ...COLUMN, flex: 1, borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet },
  body: { flex: 1 },
  waiting: { opacity: OPACITY.pressed, pointerEvents: 'none' },
  grabber: { alignSelf: 'center', width: SIZE.chip, height: GAP.xs, marginTop: GAP.sm, borderRadius: CORNER.round },
  bar: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs, paddingHorizontal: GAP.lg, paddingVertical: GAP.xs },
  side: { flexGrow: 1, alignItems: 'flex-start' },
  // As wide as Save, so that the title is centred.
  balanced: { minWidth: SIZE.touch + GAP.xl },
  end: { alignItems: 'flex-end' },
  close: { marginLeft: -GAP.md },
  title: { flexShrink: 1 },
});
