// How this server and this device let people in. Asked again when the app or the network comes back after a failure.
import { useEffect, useState } from 'react';
import type { SignInOptions } from '@core/account';
import { fetchSignInOptions } from '@/lib/auth/proof';
import { onWake } from '@/lib/device/wake';
import type { Remote } from './useRemote';

export function useSignInOptions(): Remote<SignInOptions> {
  const [{ data, error }, setResult] = useState<{ data?: SignInOptions; error?: unknown }>({});

  useEffect(() => {
    if (error) return onWake(() => setResult({}));
    if (data) return;
    fetchSignInOptions().then(
      (options) => setResult({ data: options }),
      (failure: unknown) => setResult({ error: failure }),
    );
  }, [data, error]);

  return { data, error, retry: () => setResult({}) };
}
