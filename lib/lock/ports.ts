// Connects the lock of one session to this device's clocks, storage and prompt.
import { updateAccount } from '../api/account';
import { NetworkError } from '../api/client';
import { readClocks } from '../device/clocks';
import {
  askOwner,
  dismissOwnerPrompt,
  forgetOwnerCredential,
  ownerCheckMethod,
  PROMPT_PAUSES_APP,
} from '../device/owner-check';
import { preferences } from '../device/preferences';
import { i18n } from '../i18n/instance';
import type { Session } from '../session/session';
import type { Account } from '../sync/types';
import { withTimeout } from '../util/timeout';
import type { LockPorts } from './app-lock';

/** Storage that stays silent counts as unreadable, so that the owner gets a prompt and not a blank screen. */
const STORAGE_TIMEOUT_MS = 10_000;

export function reportLockFault(error: unknown): void {
  console.warn('App lock:', error);
}

interface LockSurroundings {
  session: Session;
  currentAccount(): Promise<Account | null>;
}

export function lockPortsFor({ session, currentAccount }: LockSurroundings, token: string, userId: string): LockPorts {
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
      await updateAccount(account, { lockEnabled });
    } catch (error) {
      if (error instanceof NetworkError) return false;
      throw error;
    }
    return true;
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
    pausesApp: PROMPT_PAUSES_APP,
    dismiss: dismissOwnerPrompt,
    method: ownerCheckMethod,
    forgetCredential: forgetOwnerCredential,
    read: () => withTimeout(preferences.read(key), STORAGE_TIMEOUT_MS),
    write: (text) => preferences.write(key, text),
    sessionCopy() {
      const { record } = session.state.getState();
      // Once this session has ended, nothing may treat it as freshly signed in or unlocked.
      return record?.token === token ? record.lockEnabled : true;
    },
    writeSessionCopy: (enabled) => session.rememberLock(token, enabled),
    accountFlag,
    tellAccount,
    report: reportLockFault,
  };
}
