// A typed code and its sending. The server's answer about the code belongs beside it; Retry is for when there was none.
import { useState } from 'react';
import { isApiError } from '@core/api-error';
import { explainRejection } from '@/lib/i18n/explain';
import { i18n } from '@/lib/i18n/instance';
import { useAction } from './useAction';

export interface CodeEntry {
  code: string;
  setCode(code: string): void;
  error: string | undefined;
  /** After a dead code: where the other kind of code goes. It is the same whether or not such a code exists. */
  advice: string | undefined;
  busy: boolean;
  unconfirmed: boolean;
  submit(): void;
}

function adviceAfter(error: unknown): string | undefined {
  if (isApiError(error, 'invite_invalid')) return i18n.t('space.code.notAnInvite');
  return isApiError(error, 'link_code_invalid') ? i18n.t('space.code.notALinkCode') : undefined;
}

export function useCodeEntry(send: (code: string) => Promise<unknown>): CodeEntry {
  const [code, setCode] = useState('');
  const [rejection, setRejection] = useState<{ code: string; message: string; advice?: string }>();
  const { run, busy, unconfirmed, errors } = useAction(
    async () => {
      setRejection(undefined);
      await send(code).catch((error: unknown) =>
        setRejection({ code, message: explainRejection(error), advice: adviceAfter(error) }),
      );
    },
    { code },
  );
  const standing = rejection?.code === code ? rejection : undefined;
  const error = errors.code ?? standing?.message;
  return { code, setCode, error, advice: standing?.advice, busy, unconfirmed, submit: () => run() };
}
