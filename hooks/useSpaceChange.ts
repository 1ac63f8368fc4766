// A change to a space or its news, sent after a question if it is grave.
import { isRefusal } from '@core/refusal';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import type { Method } from '@/lib/api/client';
import { useAction } from './useAction';
import { useOffline } from './useHousehold';

/** Sends a request, and resolves once this device has synced. Deleting what is already gone succeeds. */
export function useSend(): (method: Method, path: string, body?: object) => Promise<void> {
  const account = useAccount();
  return async (method, path, body) => {
    await account.request(method, path, body).catch((error: unknown) => {
      if (method !== 'DELETE' || !isRefusal(error, 'not_found')) throw error;
    });
    await account.sync();
  };
}

/** The props of a button that asks `question` before doing `work`. */
export function useConfirmed(
  question: Question,
  work: () => Promise<unknown>,
): { disabled: boolean; onPress: () => void } {
  const confirm = useConfirm();
  const { run, busy } = useAction(work);
  return {
    disabled: useOffline() || busy,
    onPress: () => void confirm({ destructive: true, ...question }).then((agreed) => agreed && run()),
  };
}
