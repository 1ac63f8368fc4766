// Whether notifications may carry titles and names. It needs no screen, so the background task can ask too.
import { restoreSession, sessionStore } from '../session/session';
import { lockPortsFor } from './ports';
import { decidePreference, type LockPreference } from './preference';

const listeners = new Set<() => void>();

export function allowsText({ enabled, showText }: LockPreference): boolean {
  return !enabled || showText;
}

/** True with the lock off, or when the person opted in. False whenever that cannot be established. */
export async function mayShowNotificationText(): Promise<boolean> {
  await restoreSession();
  const { status, record } = sessionStore.getState();
  if (!record) return status === 'signedOut';
  return allowsText((await decidePreference(lockPortsFor(record.token, record.user.id))).preference);
}

/** Calls `listener` when the answer may have changed, so that pending and shown notifications can be rewritten. */
export function onNotificationTextChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitNotificationTextChange(): void {
  listeners.forEach((listener) => listener());
}
