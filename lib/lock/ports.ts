// Connects the lock of one session to this device's clocks, storage and prompt.
import { NetworkError } from '../api/client';
import { readClocks } from '../device/clocks';
import { askOwner, dismissOwnerPrompt, forgetOwnerCredential, ownerCheckMethod } from '../device/owner-check';
import { preferences } from '../device/preferences';
import { rememberLock, sessionStore } from '../session/session';
import { currentAccount } from '../sync/current';
import { i18n } from '../i18n/instance';
import type { LockPorts } from './app-lock';

/** Storage that stays silent counts as unreadable, so that the owner gets a prompt and not a blank screen. */
const STORAGE_TIMEOUT_MS = 10_000;

export function reportLockFault(error: unknown): void {
  console.warn('App lock:', error);
}

function withTimeout<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Storage did not answer')), STORAGE_TIMEOUT_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function lockPortsFor(token: string, userId: string): LockPorts {
  const key = `lock.${userId}`;

  async function accountFlag(): Promise<boolean> {
    // A cache that does not open has nothing to show, and the flag is looked at again when it does.
    const account = await currentAccount().catch(reportLockFault);
    return account?.userId === userId && account.state.getState().household.user.lockEnabled;
  }

  async function tellAccount(lockEnabled: boolean): Promise<boolean> {
    const account = await currentAccount();
    if (account?.userId !== userId) return false;
    try {
      await account.request('PATCH', '/me', { lockEnabled });
    } catch (error) {
      if (error instanceof NetworkError) return false;
      throw error;
    }
    await account.sync();
    return (await accountFlag()) === lockEnabled;
  }

  return {
    now: readClocks,
    ask: (purpose) =>
      askOwner(
        {
          reason: i18n.t(`lock.prompt.${purpose}`),
          cancel: i18n.t('lock.prompt.cancel'),
          usePasscode: i18n.t('lock.prompt.usePasscode'),
          credentialName: i18n.t('lock.prompt.credentialName'),
        },
        purpose !== 'unlock',
      ),
    dismiss: dismissOwnerPrompt,
    method: ownerCheckMethod,
    forgetCredential: forgetOwnerCredential,
    read: () => withTimeout(preferences.read(key)),
    write: (text) => preferences.write(key, text),
    sessionCopy() {
      const { record } = sessionStore.getState();
      // Once this session has ended, nothing may treat it as freshly signed in or unlocked.
      return record?.token === token ? record.lockEnabled : true;
    },
    writeSessionCopy: (enabled) => rememberLock(token, enabled),
    accountFlag,
    tellAccount,
    report: reportLockFault,
  };
}
