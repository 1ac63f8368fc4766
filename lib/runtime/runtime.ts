// Everything that lives as long as the app's process, put together. The screens and the background task share one.
import { createNotifier } from '../device/notifications';
import { followDeviceLanguage, i18n } from '../i18n/instance';
import type { LockPorts } from '../lock/app-lock';
import { createHeldLinks, type HeldLinks } from '../lock/links';
import { mayShowNotificationText } from '../lock/notification-text';
import { lockPortsFor } from '../lock/ports';
import { createNotifications, type Notifications } from '../notifications/notifications';
import { createSession, type Session } from '../session/session';
import { createSignOuts } from '../session/sign-outs';
import type { Account } from '../sync/types';
import { createAccounts, type Accounts } from './accounts';

export interface Runtime {
  session: Session;
  accounts: Accounts;
  notifications: Notifications;
  links: HeldLinks;
  lockPorts(token: string, userId: string): LockPorts;
  /** Keeps reminders and unsent sign-outs going for as long as the screens are there. */
  watch(): () => void;
  /** The background task. It says whether it succeeded. */
  syncInBackground(): Promise<boolean>;
}

export function createRuntime(): Runtime {
  void followDeviceLanguage();
  const session = createSession();
  const links = createHeldLinks();
  const signOuts = createSignOuts(() => void notifications.reconcile());
  const currentAccount = (): Promise<Account | null> => accounts.current();
  const lockPorts: Runtime['lockPorts'] = (token, userId) => lockPortsFor({ session, currentAccount }, token, userId);
  const notifications = createNotifications({
    notifier: createNotifier((channel) => i18n.t(`reminders.channel.${channel}`)),
    session,
    currentAccount,
    mayShowText: () => mayShowNotificationText(session, lockPorts),
    open: links.open,
    signOutPending: signOuts.pending,
  });
  const accounts = createAccounts(session, signOuts, notifications);

  async function syncInBackground(): Promise<boolean> {
    await followDeviceLanguage();
    // Reminders are topped up first, since the system may end the task before the server answers.
    await notifications.reconcile();
    const account = await currentAccount();
    await Promise.all([account?.sync(), signOuts.send()]);
    await notifications.reconcile();
    return !account?.state.getState().failure && !notifications.state.getState().failure;
  }

  function watch(): () => void {
    const stops = [notifications.watchDevice(), signOuts.watch()];
    return () => stops.forEach((stop) => stop());
  }

  return { session, accounts, notifications, links, lockPorts, watch, syncInBackground };
}
