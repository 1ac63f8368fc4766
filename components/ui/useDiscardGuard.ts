// Asks before a screen that holds unsaved text is left, whichever way it is left.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConcealed } from '@/contexts/ConcealedContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { guardBrowserExits } from '@/lib/device/browser-exits';

/** The question alone, for a form that goes away without its route being left. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
}

/** `maybeSaved` while a save has had no answer. Returns a function that lifts the guard, for leaving after a save. */
export function useDiscardGuard(dirty: boolean, maybeSaved = false): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mayDiscard = useDiscardQuestion();
  const navigation = useNavigation();
  const lifted = useRef(false);
  // The question about an unanswered save is out of date once the answer comes.
  const asking = useRef<AbortController>(undefined);
  useEffect(() => () => asking.current?.abort(), [maybeSaved]);

  function mayLeave(): Promise<boolean> {
    if (!maybeSaved) return mayDiscard();
    asking.current = new AbortController();
    const question = {
      title: t('sync.unconfirmed.title'),
      message: t('sync.unconfirmed.message'),
      confirmLabel: t('sync.unconfirmed.confirm'),
      cancelLabel: t('sync.unconfirmed.cancel'),
    };
    return confirm(question, asking.current.signal);
  }

  usePreventRemove(dirty, async ({ data }) => {
    if (!lifted.current && !(await mayLeave())) return;
    lifted.current = true;
    navigation.dispatch(data.action);
  });

  const concealed = useConcealed();
  const askToGoBack = useEffectEvent(() => concealed || navigation.goBack());
  useEffect(() => {
    if (!dirty) return;
    return guardBrowserExits({ holds: () => !lifted.current && navigation.isFocused(), onHeld: () => askToGoBack() });
  }, [dirty, navigation]);

  return () => {
    lifted.current = true;
  };
}
