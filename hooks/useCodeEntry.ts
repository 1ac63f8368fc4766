// A typed code and its sending. The server's answer about the code belongs beside it; Retry is for when there was none.
import { useState } from 'react';
import { isRefusal } from '@core/refusal';
import { explainError, explainFields } from '@/lib/explain';
import { useAction } from './useAction';

export interface CodeEntry {
  code: string;
  setCode(code: string): void;
  error: string | undefined;
  busy: boolean;
  submit(): void;
}

export function useCodeEntry(send: (code: string) => Promise<unknown>): CodeEntry {
  const [code, setCode] = useState('');
  const [verdict, setVerdict] = useState<string>();
  const { run, busy, errors } = useAction(async () => {
    setVerdict(undefined);
    await send(code).catch((error: unknown) => {
      if (!isRefusal(error) || error.status >= 500) throw error;
      setVerdict(explainFields(error).code ?? explainError(error));
    });
  }, ['code']);
  return { code, setCode, error: errors.code ?? verdict, busy, submit: () => run() };
}
