// Changes to the account itself: its social accounts, its notification toggles, and its end.
import type { AlertPrefs, Provider, ProviderProof } from '@core/account';
import { useAccount } from '@/contexts/AccountContext';
import type { Method } from '@/lib/api/client';
import { deleteAccount } from '@/lib/auth/deletion';

export interface AccountWrites {
  link(proof: ProviderProof): Promise<void>;
  unlink(provider: Provider): Promise<void>;
  setAlerts(prefs: Partial<AlertPrefs>): Promise<void>;
  erase(proof?: ProviderProof): Promise<void>;
}

export function useAccountWrites(): AccountWrites {
  const account = useAccount();

  async function change(method: Method, path: string, body?: object): Promise<void> {
    await account.request(method, path, body);
    await account.sync();
  }

  return {
    link: (proof) => change('POST', '/auth/link', proof),
    unlink: (provider) => change('DELETE', `/auth/link/${provider}`),
    setAlerts: (prefs) => change('PATCH', '/me', { prefs }),
    erase: (proof) => deleteAccount(account, proof),
  };
}
