// Draws the toast and the confirmation above its children, in the app's own tree, so that the app lock covers them.
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, CORNER, GAP, SIZE } from '@/constants';
import { useConcealed } from '@/contexts/ConcealedContext';
import { useOpenQuestion, type OpenQuestion } from '@/contexts/ConfirmContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useToastSlot, type ShownToast } from '@/contexts/ToastContext';
import { Backdrop } from './Backdrop';
import { Button, IconButton } from './Button';
import { Card } from './Card';
import { RadioList } from './Chips';
import { FieldError, useSpokenOnIos } from './Field';
import { Inert } from './Inert';
import { KeyboardSafe } from './KeyboardSafe';
import { usePillClearance } from './Pages';
import { Tappable } from './Tappable';
import { Txt } from './Txt';
import { TextCeiling, useScrollTabIndex, useTextRoom } from './text-size';
import { useDismissKey } from './useDismissKey';

const SHOWN_MS = { plain: 5000, withRetry: 12_000 };

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const question = useOpenQuestion();
  const { toast, dismiss } = useToastSlot();
  return (
    <View style={styles.fill}>
      <Inert when={question !== null}>
        {children}
        <KeyboardSafe style={[StyleSheet.absoluteFill, styles.passThrough]}>
          <View aria-live="polite" style={[styles.toastArea, styles.passThrough]}>
            <TextCeiling value={BAR_TEXT_SCALE}>
              {toast && <ToastStrip key={toast.id} toast={toast} dismiss={dismiss} />}
            </TextCeiling>
          </View>
        </KeyboardSafe>
      </Inert>
      {question && <QuestionCard {...question} />}
    </View>
  );
}

function ToastStrip({ toast: { message, retry }, dismiss }: { toast: ShownToast; dismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { text, floatShadow } = usePalette();
  const marginBottom = usePillClearance() + GAP.md;
  const stacked = useTextRoom().narrow && retry !== undefined;
  useSpokenOnIos(message);
  const concealed = useConcealed();
  useEffect(() => {
    if (concealed) return;
    const timer = setTimeout(dismiss, retry ? SHOWN_MS.withRetry : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [dismiss, retry, concealed]);
  const again = (): void => {
    dismiss();
    retry?.();
  };
  return (
    <View
      role="alert"
      style={[styles.toast, stacked && styles.stacked, { marginBottom, backgroundColor: text, boxShadow: floatShadow }]}
    >
      <Txt variant="control" tone="onFill" style={stacked ? styles.ownLine : styles.message}>
        {message}
      </Txt>
      {retry && (
        <Tappable aria-label={t('common.retry')} onPress={again} style={styles.retry}>
          <Txt variant="strong" tone="onFill">
            {t('common.retry')}
          </Txt>
        </Tappable>
      )}
      <IconButton icon={X} tone="onFill" label={t('common.dismiss')} onPress={dismiss} />
    </View>
  );
}

function QuestionCard({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  choices,
  answer,
}: OpenQuestion): ReactNode {
  const { t } = useTranslation();
  const { floatShadow } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const cancel = useRef<View>(null);
  const margin = useTextRoom().cramped ? GAP.md : GAP.xl;
  const [asker] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null));
  const [selected, setSelected] = useState<string>();
  const choice = choices?.find(({ label }) => label === selected) ?? choices?.[0];
  const refuse = (): void => answer(false);
  const agree = (): void => {
    choice?.onChosen();
    answer(true);
  };
  useDismissKey(true, refuse);
  useSpokenOnIos(title);
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'web') return;
    cancel.current?.focus();
    return () => asker?.focus();
  }, [asker]);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.centre,
        { paddingTop: top, paddingBottom: bottom, paddingHorizontal: margin },
      ]}
    >
      <Backdrop onPress={refuse} />
      <Card
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={refuse}
        style={[styles.dialog, { padding: margin, boxShadow: floatShadow }]}
      >
        {/* Large text can make the words scroll, above answers that stay in sight. */}
        <ScrollView tabIndex={useScrollTabIndex()} contentContainerStyle={styles.question}>
          <Txt variant="figure" role="heading" aria-level={2} aria-live="assertive" centred>
            {title}
          </Txt>
          {message && (
            <Txt tone="quiet" centred>
              {message}
            </Txt>
          )}
          {choices && (
            <RadioList
              label={title}
              options={choices.map(({ label }) => ({ value: label, label }))}
              value={choice?.label}
              onChange={setSelected}
            />
          )}
          {choice?.note && (
            <Txt variant="quiet" aria-live="polite">
              {choice.note}
            </Txt>
          )}
          <FieldError message={choice?.warning} />
        </ScrollView>
        <Button
          kind={destructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={agree}
          style={styles.first}
        />
        <Button
          ref={cancel}
          guarded={false}
          kind="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={refuse}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  toastArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: GAP.lg },
  toast: {
    width: '100%',
    maxWidth: SIZE.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GAP.lg,
    borderRadius: CORNER.lg,
  },
  message: { flex: 1, paddingVertical: GAP.md },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  ownLine: { width: '100%', paddingTop: GAP.md, paddingRight: GAP.lg },
  retry: { minHeight: SIZE.touch, justifyContent: 'center', paddingLeft: GAP.md, paddingRight: GAP.xs },
  centre: { alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '100%', maxWidth: SIZE.dialog, maxHeight: '90%', borderRadius: CORNER.sheet },
  question: { gap: GAP.sm },
  first: { marginTop: GAP.md },
});
