// A failure of Kakao's, Apple's or Google's own sign-in. Its code is what tells whoever built the app what to set up.
import type { Provider } from '@core/account';

export class ProviderError extends Error {
  readonly provider: Provider;
  readonly code: string;

  constructor(provider: Provider, code: string, cause?: unknown) {
    super(`Sign-in with ${provider} failed: ${code}`, { cause });
    this.provider = provider;
    this.code = code;
  }
}
