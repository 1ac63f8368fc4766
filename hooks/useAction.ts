// Runs what a button asks for, once at a time. A refused field gets its message; any other failure a toast with Retry.
import { useEffect, useRef, useState } from 'react';
import { useShowToast } from '@/contexts/ToastContext';
import { explainError, explainFields } from '@/lib/i18n/explain';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
  /** Messages by field name, from a zod error or a refusal that `work` threw. */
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
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<{ messages: Record<string, string>; of: typeof fields }>();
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
    setBusy(true);
    setRefusal(undefined);
    const sent = latest.current;
    try {
      await sent.work(...args);
    } catch (error) {
      const refused = explainFields(error);
      setRefusal({ messages: refused, of: sent.fields });
      if (Object.keys(sent.fields).some((field) => field in refused)) return;
      withdrawRetry.current = toast(explainError(error), { retry: () => void run(...args) });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  const standing = Object.entries(refusal?.messages ?? {}).filter(([field]) => refusal?.of[field] === fields[field]);
  return { run: (...args) => void run(...args), busy, errors: Object.fromEntries(standing) };
}
