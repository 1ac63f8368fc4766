// Changes to the account itself: its social accounts, its notification toggles, and its end.
import type { AlertPrefs, Provider, ProviderProof } from '@core/account';
import { useAccount } from '@/contexts/AccountContext';
import type { Method } from '@/lib/api/client';
import { deleteAccount } from '@/lib/auth/deletion';

export interface AccountWrites {
  link(proof: ProviderProof): Promise<void>;
  unlink(provider: Provider): Promise<void>;
  setAlerts(prefs: Partial<AlertPrefs>): Promise<void>;
  /** Refused unless the proof is of one of this account's own social accounts. */
  confirmIdentity(proof: ProviderProof): Promise<void>;
  erase(): Promise<void>;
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
    confirmIdentity: (proof) => account.request('POST', '/auth/confirm', proof),
    erase: () => deleteAccount(account),
  };
}
