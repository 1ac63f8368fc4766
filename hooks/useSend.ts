// A write that resolves once this device has synced, so that the screens already show its effect.
import { useAccount } from '@/contexts/AccountContext';
import type { Method } from '@/lib/api/client';
import { deleteOnServer } from '@/lib/sync/record-writes';

export function useSend(): <Answer = void>(method: Method, path: string, body?: object) => Promise<Answer> {
  const account = useAccount();
  return async <Answer>(method: Method, path: string, body?: object) => {
    const answer = await (method === 'DELETE' ? deleteOnServer(account, path) : account.request(method, path, body));
    await account.sync();
    return answer as Answer;
  };
}
