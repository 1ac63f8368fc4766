// What Apple and Kakao ask of an app when someone leaves it. Nobody waits for these calls; a failure is logged.
import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { ProviderProof } from '@core/account';
import { transact, type WriteContext } from '../database/write';
import { LOCAL_SUBJECT } from '../local/issuer';
import type { Identity } from './providers';

/** The server's own credentials at each provider. `origin` replaces the provider's address. */
export interface GrantSettings {
  apple?: { teamId: string; keyId: string; privateKey: string; origin?: string };
  kakao?: { adminKey: string; origin?: string };
}

export interface EndedIdentity extends Identity {
  refreshToken: string | null;
}

export interface Grants {
  /** After a verified proof has signed in or been linked: keeps what a later `release` needs. */
  keep(identity: Identity, proof: ProviderProof): void;
  /** After identities have been removed: tells their providers. */
  release(identities: readonly EndedIdentity[]): void;
  /** Resolves once no call is under way. */
  settled(): Promise<void>;
}

const APPLE = 'https://appleid.apple.com';
const KAKAO = 'https://kapi.kakao.com';
const TIMEOUT_MS = 10_000;
const SECRET_SECONDS = 300;

const appleTokens = z.object({ refresh_token: z.string(), id_token: z.string() });
/** How `identities.refreshToken` is stored: Apple revokes a token only for the bundle id that it was issued to. */
const appleGrant = z.object({ clientId: z.string(), token: z.string() });

async function postForm(url: string, form: Record<string, string>, headers = {}): Promise<string> {
  const body = new URLSearchParams(form);
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'error' });
  const text = await response.text();
  if (!response.ok) throw Object.assign(new Error('The provider refused'), { code: `HTTP ${response.status}` });
  return text;
}

function appleKeyFrom(pem: string): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch (cause) {
    throw new Error('APPLE_PRIVATE_KEY must be the text of the .p8 file', { cause });
  }
}

export function createGrants(context: WriteContext, { apple, kakao }: GrantSettings, log: FastifyBaseLogger): Grants {
  const appleKey = apple && appleKeyFrom(apple.privateKey);
  const underWay = new Set<Promise<void>>();

  function inBackground({ provider, providerSubject }: Identity, work: () => Promise<void>): void {
    if (providerSubject.startsWith(LOCAL_SUBJECT)) return;
    const call = work()
      .catch((err: unknown) => log.error({ err, provider }, 'A call to a sign-in provider failed'))
      .finally(() => underWay.delete(call));
    underWay.add(call);
  }

  async function callApple(path: string, clientId: string, form: Record<string, string>): Promise<string> {
    const { teamId, keyId, origin = APPLE } = apple!;
    const iat = Math.floor(context.now() / 1000);
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE, iat, exp: iat + SECRET_SECONDS })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(appleKey!);
    return postForm(origin + path, { ...form, client_id: clientId, client_secret: secret });
  }

  async function revoke({ provider, providerSubject, refreshToken }: EndedIdentity): Promise<void> {
    if (provider === 'apple' && apple && refreshToken) {
      const { clientId, token } = appleGrant.parse(JSON.parse(refreshToken));
      await callApple('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    }
    if (provider === 'kakao' && kakao) {
      const form = { target_id_type: 'user_id', target_id: providerSubject };
      await postForm(`${kakao.origin ?? KAKAO}/v1/user/unlink`, form, { authorization: `KakaoAK ${kakao.adminKey}` });
    }
  }

  async function exchange(identity: Identity, idToken: string, code: string): Promise<void> {
    const clientId = String(decodeJwt(idToken).aud);
    const answer = await callApple('/auth/token', clientId, { code, grant_type: 'authorization_code' });
    const tokens = appleTokens.parse(JSON.parse(answer));
    if (decodeJwt(tokens.id_token).sub !== identity.providerSubject) {
      throw Object.assign(new Error('The code belongs to someone else'), { code: 'OTHER_SUBJECT' });
    }
    const refreshToken = JSON.stringify({ clientId, token: tokens.refresh_token });
    const { numUpdatedRows } = await transact(context, ({ db }) =>
      db
        .updateTable('identities')
        .set({ refreshToken })
        .where('provider', '=', 'apple')
        .where('providerSubject', '=', identity.providerSubject)
        .executeTakeFirstOrThrow(),
    );
    // It was unlinked or deleted while Apple answered.
    if (!numUpdatedRows) await revoke({ ...identity, refreshToken });
  }

  return {
    keep(identity, { token, authorizationCode }) {
      if (identity.provider !== 'apple' || !apple || !authorizationCode) return;
      inBackground(identity, () => exchange(identity, token, authorizationCode));
    },
    release: (identities) => identities.forEach((identity) => inBackground(identity, () => revoke(identity))),
    settled: async () => void (await Promise.all(underWay)),
  };
}
