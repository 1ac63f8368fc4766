// A write that resolves once this device has synced, so that the screens already show its effect.
import { isRefusal } from '@core/refusal';
import { useAccount } from '@/contexts/AccountContext';
import type { Method } from '@/lib/api/client';

/** Deleting what is already gone succeeds. */
export function useSend(): <Answer = void>(method: Method, path: string, body?: object) => Promise<Answer> {
  const account = useAccount();
  return async <Answer>(method: Method, path: string, body?: object) => {
    const answer = await account.request(method, path, body).catch((error: unknown) => {
      if (method !== 'DELETE' || !isRefusal(error, 'not_found')) throw error;
    });
    await account.sync();
    return answer as Answer;
  };
}
