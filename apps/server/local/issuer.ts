// Local mode's own token issuer, which stands in for all three providers. Its key lives only in memory.
import { generateKeyPair, SignJWT } from 'jose';
import { PROVIDERS, type Provider } from '@core/account';
import { HOUR_MS } from '@core/days';
import type { Issuer } from '../auth/providers';

/** OpenID Connect subjects are ASCII, so no real one starts like this. */
export const LOCAL_SUBJECT = 'local·';
const NAME = 'local';
const ALGORITHM = 'ES256';

export function inLocalMode(issuers: readonly Issuer[]): boolean {
  return issuers.some(({ subjectPrefix }) => subjectPrefix === LOCAL_SUBJECT);
}

export interface LocalIssuer {
  issuers: Issuer[];
  sign(claims: { provider: Provider; subject: string; nonce?: string }): Promise<string>;
}

export async function createLocalIssuer(now: () => number): Promise<LocalIssuer> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  return {
    issuers: PROVIDERS.map((provider) => ({
      provider,
      names: [NAME],
      audiences: [provider],
      algorithm: ALGORITHM,
      keys: () => publicKey,
      subjectPrefix: LOCAL_SUBJECT,
    })),
    sign: ({ provider, subject, nonce }) =>
      new SignJWT({ iss: NAME, aud: provider, sub: subject, nonce, exp: Math.floor((now() + HOUR_MS) / 1000) })
        .setProtectedHeader({ alg: ALGORITHM })
        .sign(privateKey),
  };
}
