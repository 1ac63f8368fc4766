// Runs what a button asks for, once at a time. A refused field gets its message; any other failure a toast with Retry.
import { useEffect, useRef, useState } from 'react';
import { useNotice } from '@/contexts/ToastContext';
import { explainError, explainFields } from '@/lib/explain';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
  /** Messages by field name, from a zod error or a refusal that `work` threw. */
  errors: Record<string, string>;
}

/** `fields` names those that the form shows an error beside. Retry runs the latest `work`, so it sends the form as it now is. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  fields: readonly string[] = [],
): Action<Args> {
  const notify = useNotice();
  const [busy, setBusy] = useState(false);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const running = useRef(false);
  const latest = useRef(work);
  useEffect(() => {
    latest.current = work;
  });
  // A Retry must not outlive the form that it would send, nor a later try.
  const withdrawRetry = useRef<() => void>(undefined);
  useEffect(() => () => withdrawRetry.current?.(), []);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    withdrawRetry.current?.();
    setBusy(true);
    setErrors({});
    try {
      await latest.current(...args);
    } catch (error) {
      const refused = explainFields(error);
      setErrors(refused);
      if (fields.some((field) => field in refused)) return;
      withdrawRetry.current = notify(explainError(error), { retry: () => void run(...args) });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (...args) => void run(...args), busy, errors };
}
