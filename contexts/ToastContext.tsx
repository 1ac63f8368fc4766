// The one toast on screen. `OverlayHost` draws it.
import { createContext, useCallback, useContext, useMemo, useRef, useState, type ReactNode } from 'react';

export interface ShowToastOptions {
  /** Adds a Retry button, and keeps the toast up for longer. */
  retry?: () => void;
}

export interface ShownToast extends ShowToastOptions {
  id: number;
  message: string;
}

/** Returns a function that takes this toast down, if it is still up. */
export type ShowToast = (message: string, options?: ShowToastOptions) => () => void;

interface ToastSlot {
  toast: ShownToast | null;
  dismiss: () => void;
}

const ShowContext = createContext<ShowToast | null>(null);
const SlotContext = createContext<ToastSlot>({ toast: null, dismiss: () => undefined });

export function ToastSlotProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ShownToast | null>(null);
  const count = useRef(0);
  const show = useCallback<ShowToast>((message, options) => {
    const id = ++count.current;
    setToast({ ...options, message, id });
    return () => setToast((shown) => (shown?.id === id ? null : shown));
  }, []);
  const dismiss = useCallback(() => setToast(null), []);
  const slot = useMemo(() => ({ toast, dismiss }), [toast, dismiss]);
  return (
    <ShowContext value={show}>
      <SlotContext value={slot}>{children}</SlotContext>
    </ShowContext>
  );
}

/** `toast(message, { retry })` shows a toast in place of the last one. */
export function useShowToast(): ShowToast {
  const show = useContext(ShowContext);
  if (!show) throw new Error('useShowToast needs a ToastSlotProvider');
  return show;
}

export function useToastSlot(): ToastSlot {
  return useContext(SlotContext);
}
