// The account itself: its social accounts and its settings.
import { accountPatch, type AccountPatch, type Provider, type ProviderProof } from '@core/account';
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
