// Asks before a screen that holds unsaved text is left, whichever way it is left.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfirm } from '@/contexts/ConfirmContext';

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
    if (lifted.current || (await mayDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => void (lifted.current || event.preventDefault());
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return () => {
    lifted.current = true;
  };
}
