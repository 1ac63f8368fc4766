// A POST whose answer comes back once this device has synced, so that the screens already show its effect.
import { useAccount } from '@/contexts/AccountContext';

export function usePostAndSync(): <Answer>(path: string, body?: object) => Promise<Answer> {
  const account = useAccount();
  return async <Answer>(path: string, body?: object) => {
    const answer = await account.request<Answer>('POST', path, body);
    await account.sync();
    return answer;
  };
}
