// Checks the ID tokens of Kakao, Apple and Google against their published keys.
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import type { Provider, ProviderProof } from '@core/account';
import { ApiError } from '@core/api-error';

export interface Issuer {
  provider: Provider;
  /** The accepted values of `iss`. */
  names: string[];
  audiences: string[];
  algorithm: 'RS256' | 'ES256';
  keys: JWTVerifyGetKey;
  /** Put before each subject, so that two issuers for one provider can never name the same person. */
  subjectPrefix: string;
}

export interface Identity {
  provider: Provider;
  providerSubject: string;
}

/** For each accepted provider, the app's ids there. `keysUrl` replaces the provider's own address. */
export type ProviderSettings = Partial<Record<Provider, { audiences: string[]; keysUrl?: string }>>;

const PUBLISHED: Record<Provider, { names: string[]; keysUrl: string }> = {
  kakao: { names: ['https://kauth.kakao.com'], keysUrl: 'https://kauth.kakao.com/.well-known/jwks.json' },
  apple: { names: ['https://appleid.apple.com'], keysUrl: 'https://appleid.apple.com/auth/keys' },
  google: {
    names: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

/** A key that is not in the set is the token's fault; a set that cannot be fetched is not. */
function publishedKeys(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('unavailable', { message: 'The sign-in provider cannot be reached; try again' });
    });
}

export function realIssuers(settings: ProviderSettings): Issuer[] {
  return (Object.keys(settings) as Provider[]).map((provider) => {
    const { names, audiences, keysUrl } = { ...PUBLISHED[provider], ...settings[provider]! };
    return { provider, names, audiences, algorithm: 'RS256', keys: publishedKeys(keysUrl), subjectPrefix: '' };
  });
}

async function checkedClaims(issuers: Issuer[], token: string, now: number): Promise<[Issuer, JWTPayload]> {
  const { iss } = decodeJwt(token);
  const issuer = issuers.find(({ names }) => names.includes(iss ?? ''));
  if (!issuer) throw new ApiError('bad_provider_token');
  const { payload } = await jwtVerify(token, issuer.keys, {
    audience: issuer.audiences,
    algorithms: [issuer.algorithm],
    requiredClaims: ['exp'],
    currentDate: new Date(now),
    clockTolerance: 60,
  });
  return [issuer, payload];
}

/** Whom the provider vouches for. This may use the network, so call it before a write, not inside one. */
export async function verifyProof(
  { issuers, now }: { issuers: readonly Issuer[]; now: () => number },
  proof: ProviderProof,
): Promise<Identity> {
  const { provider, token, nonce } = proof;
  const candidates = issuers.filter((issuer) => issuer.provider === provider);
  if (candidates.length === 0) throw new ApiError('provider_not_configured');
  const [issuer, claims] = await checkedClaims(candidates, token, now()).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? new ApiError('bad_provider_token') : error;
  });
  // Google's library takes no nonce from the app.
  const nonceHolds = provider === 'google' || claims.nonce === nonce;
  if (!nonceHolds || typeof claims.sub !== 'string' || !claims.sub) throw new ApiError('bad_provider_token');
  return { provider, providerSubject: issuer.subjectPrefix + claims.sub };
}
