// Getting proof of a social identity, for signing in and for linking an account.
import { z } from 'zod';
import { PROVIDERS, type Provider, type ProviderProof, type SignInOptions } from '@core/account';
import { LIMITS } from '@core/limits';
import { lineOf } from '@core/text';
import { getLocalProof, getSignInOptions } from '../api/sign-in';
import { askProvider, deviceProviders } from '../device/sign-in';

/** In local mode a name stands for the social account. */
export const localIdentityInput = z.object({ name: lineOf(LIMITS.displayName) });

/** How this server lets people in, narrowed to what this device can do. */
export async function fetchSignInOptions(): Promise<SignInOptions> {
  const { local, providers } = await getSignInOptions();
  return { local, providers: local ? [...PROVIDERS] : deviceProviders().filter((own) => providers.includes(own)) };
}

/** From the provider or, given a name, from the local server's issuer. Null when the person backs out. */
export async function obtainProof(provider: Provider, localName?: string): Promise<ProviderProof | null> {
  if (localName === undefined) return askProvider(provider);
  const subject = localIdentityInput.parse({ name: localName }).name.normalize('NFKC').toLowerCase();
  return getLocalProof(provider, subject);
}
