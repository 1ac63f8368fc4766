// A typed code and its sending. The server's answer about the code belongs beside it; Retry is for when there was none.
import { useState } from 'react';
import { explainRejection } from '@/lib/i18n/explain';
import { useAction } from './useAction';

export interface CodeEntry {
  code: string;
  setCode(code: string): void;
  error: string | undefined;
  busy: boolean;
  unconfirmed: boolean;
  submit(): void;
}

export function useCodeEntry(send: (code: string) => Promise<unknown>): CodeEntry {
  const [code, setCode] = useState('');
  const [rejection, setRejection] = useState<{ code: string; message: string }>();
  const { run, busy, unconfirmed, errors } = useAction(
    async () => {
      setRejection(undefined);
      await send(code).catch((error: unknown) => setRejection({ code, message: explainRejection(error) }));
    },
    { code },
  );
  const error = errors.code ?? (rejection?.code === code ? rejection.message : undefined);
  return { code, setCode, error, busy, unconfirmed, submit: () => run() };
}
