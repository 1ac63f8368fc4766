// The account itself: its settings, its social accounts and its devices.
import { accountPatch, type AccountPatch, type DeviceSession, type Provider, type ProviderProof } from '@core/account';
import { submit } from './submit';
import type { Api } from './types';

export async function updateAccount(api: Api, patch: AccountPatch): Promise<void> {
  await submit(api, 'PATCH', '/me', accountPatch.parse(patch));
}

export async function linkIdentity(api: Api, proof: ProviderProof): Promise<void> {
  await submit(api, 'POST', '/auth/link', proof);
}

export function unlinkIdentity(api: Api, provider: Provider): Promise<void> {
  return submit(api, 'DELETE', `/auth/link/${provider}`);
}

/** Refused unless the proof is of one of this account's own social accounts. */
export function confirmIdentity(api: Api, proof: ProviderProof): Promise<void> {
  return submit(api, 'POST', '/auth/confirm', proof);
}

export async function listSessions(api: Api): Promise<DeviceSession[]> {
  return (await api.request<{ items: DeviceSession[] }>('GET', '/auth/sessions')).items;
}

export function endSession(api: Api, id: string): Promise<void> {
  return submit(api, 'DELETE', `/auth/sessions/${id}`);
}

export function endOtherSessions(api: Api): Promise<void> {
  return submit(api, 'DELETE', '/auth/sessions');
}

/** No fetch follows, since nothing is left to fetch. */
export function deleteAccount(api: Api): Promise<void> {
  return api.write({ key: 'DELETE /account', input: null, send: () => api.request('DELETE', '/account') });
}
