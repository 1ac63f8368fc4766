// Runs what a button asks for, once at a time. A refused field gets its message; any other failure a toast with Retry.
import { startTransition, useEffect, useRef, useState } from 'react';
import { useTapGuard } from '@/contexts/TapGuardContext';
import { useShowToast } from '@/contexts/ToastContext';
import { isUnconfirmed } from '@/lib/api/client';
import { explainError, explainFields } from '@/lib/i18n/explain';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
  /** A try got no answer, so it may have been carried out. */
  unconfirmed: boolean;
  /** Messages by field name, from a zod error or an API error that `work` threw. */
  errors: Record<string, string>;
}

/**
 * `fields` holds the present value of each field that the form shows an error beside; its error goes once that changes.
 * Retry runs the latest `work`, so it sends the form as it now is.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  fields: Record<string, unknown> = {},
): Action<Args> {
  const toast = useShowToast();
  const guard = useTapGuard();
  const [busy, setBusy] = useState(false);
  const [rejection, setRejection] = useState<{ messages: Record<string, string>; of: typeof fields }>();
  const [unconfirmed, setUnconfirmed] = useState(false);
  const running = useRef(false);
  const latest = useRef({ work, fields });
  useEffect(() => {
    latest.current = { work, fields };
  });
  // A Retry must not outlive the form that it would send, nor a later try.
  const withdrawRetry = useRef<() => void>(undefined);
  useEffect(() => () => withdrawRetry.current?.(), []);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    withdrawRetry.current?.();
    // Drawing a whole form as busy must not hold up the work itself.
    startTransition(() => {
      setBusy(true);
      setRejection(undefined);
    });
    const sent = latest.current;
    try {
      await sent.work(...args);
      setUnconfirmed(false);
    } catch (error) {
      guard.reset();
      if (isUnconfirmed(error)) setUnconfirmed(true);
      const refused = explainFields(error);
      setRejection({ messages: refused, of: sent.fields });
      if (Object.keys(sent.fields).some((field) => field in refused)) return;
      withdrawRetry.current = toast(explainError(error), { retry: () => void run(...args) });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  const standing = Object.entries(rejection?.messages ?? {}).filter(
    ([field]) => rejection?.of[field] === fields[field],
  );
  return { run: (...args) => void run(...args), busy, unconfirmed, errors: Object.fromEntries(standing) };
}
