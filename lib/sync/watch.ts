// Keeps an open app in sync with the server: on start, on a push, on return, and again after a failure.
import { onWake } from '../device/wake';
import { retryDelay } from '../push/backoff';
import type { PushGateway } from '../push/gateway';
import type { Account } from './types';

export function keepReconciled(account: Account, gateway: PushGateway): () => void {
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const sync = (): void => void account.sync();

  const stops = [
    account.state.subscribe(({ offline, failure }, before) => {
      if (offline === before.offline && failure === before.failure) return;
      clearTimeout(retry);
      if (offline || failure) retry = setTimeout(sync, retryDelay(failures++));
      else failures = 0;
    }),
    gateway.onReceive(sync),
    onWake(sync),
  ];
  gateway.register(account.userId);
  sync();

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retry);
    gateway.unregister();
  };
}
