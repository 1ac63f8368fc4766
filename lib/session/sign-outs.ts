// Sign-outs that the server has not heard of yet. Their tokens wait in secure storage, and serve for nothing else.
import { isApiError } from '@core/api-error';
import { signOut } from '../api/sign-in';
import { secrets } from '../device/vault';
import { onWake } from '../device/wake';
import { coalesced, createMutex } from '../util/mutex';

const KEY = 'sign-outs';
/** A phone does not tell the app when its network is back. */
const RETRY_MS = 15_000;

export interface SignOuts {
  /** Resolves once the token is stored. It sends nothing. */
  add(token: string): Promise<void>;
  pending(): Promise<boolean>;
  /** It never rejects: what could not be sent stays. */
  send(): Promise<void>;
  /** Keeps trying for as long as the app runs. */
  watch(): () => void;
}

export function createSignOuts(onSent: () => void): SignOuts {
  const mutex = createMutex();
  let failed = false;

  const read = async (): Promise<string[]> => JSON.parse((await secrets.read(KEY)) ?? '[]') as string[];
  const update = (change: (tokens: string[]) => string[]): Promise<void> =>
    mutex(async () => {
      const tokens = change(await read());
      await (tokens.length > 0 ? secrets.write(KEY, JSON.stringify(tokens)) : secrets.erase(KEY));
    });

  const send = coalesced(async () => {
    failed = false;
    try {
      for (const token of await read()) {
        await signOut(token).catch((error: unknown) => isApiError(error, 'signed_out') || Promise.reject(error));
        await update((tokens) => tokens.filter((other) => other !== token));
        onSent();
      }
    } catch {
      failed = true;
    }
  });

  return {
    add: (token) => update((tokens) => [...tokens, token]),
    pending: async () => (await read()).length > 0,
    send,
    watch() {
      const retries = setInterval(() => void (failed && send()), RETRY_MS);
      const stopWaking = onWake(() => void (failed && send()));
      void send();
      return () => {
        clearInterval(retries);
        stopWaking();
      };
    },
  };
}
