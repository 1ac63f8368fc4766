// The calls that open and close a session. Sending one twice opens a second session of the same account.
import type { ProfileInput, Provider, ProviderProof, SignedIn, SignInOptions } from '@core/account';
import { linkCodeInput } from '@core/child';
import { localDayOf } from '@core/days';
import { deviceZone } from '@core/zone';
import { callApi } from './client';

export function getSignInOptions(): Promise<SignInOptions> {
  return callApi('GET', '/auth/options');
}

/** In local mode, the server's own issuer stands in for the provider. */
export async function getLocalProof(provider: Provider, subject: string): Promise<ProviderProof> {
  const { token } = await callApi<{ token: string }>('POST', '/local/token', { provider, subject });
  return { provider, token };
}

export function signIn(proof: ProviderProof, profile?: ProfileInput): Promise<SignedIn> {
  return callApi('POST', '/auth/login', { ...proof, profile });
}

export async function signInWithLinkCode(proof: ProviderProof, code: string): Promise<SignedIn> {
  return callApi('POST', '/child-links/redeem', linkCodeInput.parse({ ...proof, code }));
}

export function signInToSample(language: string): Promise<SignedIn> {
  const now = new Date();
  return callApi('POST', '/local/sample', {
    language,
    timeZone: deviceZone(),
    today: localDayOf(now),
    utcOffsetMinutes: -now.getTimezoneOffset(),
  });
}

export function signOut(sessionToken: string): Promise<void> {
  return callApi('POST', '/auth/logout', undefined, sessionToken);
}
