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

/** Returns a function that lifts the guard, for leaving after a save. */
export function useDiscardGuard(dirty: boolean): () => void {
  const mayDiscard = useDiscardQuestion();
  const navigation = useNavigation();
  const lifted = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (!lifted.current && !(await mayDiscard())) return;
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
