// Chromium's virtual platform authenticator, which stands for Touch ID or Windows Hello.
import type { CDPSession } from '@playwright/test';

/** Adds one that recognises its owner, and gives its id. */
export async function addAuthenticator(devtools: CDPSession): Promise<string> {
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  return authenticatorId;
}
