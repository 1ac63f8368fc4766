// The browser's owner check: WebAuthn on the computer's own authenticator, with user verification required.
import type { PromptText } from './owner-check';
import type { CheckMethod, CheckOutcome } from './ports/lock';

export const PROMPT_PAUSES_APP = false;

const CREDENTIAL_KEY = 'owner-credential';
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0x04;
const ES256 = -7;
const RS256 = -257;

let openPrompt: AbortController | undefined;

const randomBytes = (): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(32));

function verifiedUser(authenticatorData: ArrayBuffer): boolean {
  return (new DataView(authenticatorData).getUint8(FLAGS_BYTE) & USER_VERIFIED) !== 0;
}

/** The first check makes the credential, which takes the same verification as using it. */
async function enrol(name: string, signal: AbortSignal): Promise<boolean> {
  const { rawId, response } = (await navigator.credentials.create({
    signal,
    publicKey: {
      challenge: randomBytes(),
      rp: { name },
      user: { id: randomBytes(), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential;
  if (!verifiedUser((response as AuthenticatorAttestationResponse).getAuthenticatorData())) return false;
  localStorage.setItem(CREDENTIAL_KEY, btoa(String.fromCharCode(...new Uint8Array(rawId))));
  return true;
}

async function verify(credentialId: string, signal: AbortSignal): Promise<boolean> {
  const id = Uint8Array.from(atob(credentialId), (byte) => byte.charCodeAt(0));
  const { response } = (await navigator.credentials.get({
    signal,
    publicKey: {
      challenge: randomBytes(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return verifiedUser((response as AuthenticatorAssertionResponse).authenticatorData);
}

export async function ownerCheckMethod(): Promise<CheckMethod> {
  // WebAuthn refuses a page that was opened by IP address.
  const usable = 'PublicKeyCredential' in window && !/^[\d.]+$|^\[/.test(location.hostname);
  return usable && (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable()) ? 'browser' : 'none';
}

export async function askOwner({ credentialName }: PromptText): Promise<CheckOutcome> {
  openPrompt = new AbortController();
  const { signal } = openPrompt;
  if ((await ownerCheckMethod()) === 'none') return 'noScreenLock';
  const credentialId = localStorage.getItem(CREDENTIAL_KEY);
  try {
    const verified = await (credentialId ? verify(credentialId, signal) : enrol(credentialName, signal));
    return verified ? 'passed' : 'unconfirmed';
  } catch (error) {
    if (signal.aborted) return 'interrupted';
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'unconfirmed';
    throw error;
  }
}

export async function dismissOwnerPrompt(): Promise<void> {
  openPrompt?.abort();
}

/** Lets the next check make a new credential. Only a fresh sign-in earns that. */
export function forgetOwnerCredential(): void {
  localStorage.removeItem(CREDENTIAL_KEY);
}
