// The one toast on screen. `OverlayHost` draws it.
import { createContext, useCallback, useContext, useMemo, useRef, useState, type ReactNode } from 'react';

export interface NoticeOptions {
  /** Adds a Retry button, and keeps the toast up for longer. */
  retry?: () => void;
}

export interface ShownNotice extends NoticeOptions {
  id: number;
  message: string;
}

/** Returns a function that takes this toast down, if it is still up. */
export type Notify = (message: string, options?: NoticeOptions) => () => void;

interface NoticeSlot {
  notice: ShownNotice | null;
  dismiss: () => void;
}

const NotifyContext = createContext<Notify | null>(null);
const SlotContext = createContext<NoticeSlot>({ notice: null, dismiss: () => undefined });

export function NoticeProvider({ children }: { children: ReactNode }): ReactNode {
  const [notice, setNotice] = useState<ShownNotice | null>(null);
  const count = useRef(0);
  const notify = useCallback<Notify>((message, options) => {
    const id = ++count.current;
    setNotice({ ...options, message, id });
    return () => setNotice((shown) => (shown?.id === id ? null : shown));
  }, []);
  const dismiss = useCallback(() => setNotice(null), []);
  const slot = useMemo(() => ({ notice, dismiss }), [notice, dismiss]);
  return (
    <NotifyContext value={notify}>
      <SlotContext value={slot}>{children}</SlotContext>
    </NotifyContext>
  );
}

/** `notify(message, { retry })` shows a toast in place of the last one. */
export function useNotice(): Notify {
  const notify = useContext(NotifyContext);
  if (!notify) throw new Error('useNotice needs a NoticeProvider');
  return notify;
}

export function useNoticeSlot(): NoticeSlot {
  return useContext(SlotContext);
}
