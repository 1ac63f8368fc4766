// Decides when the device's notifications are brought up to date, with the app open and in the background task.
import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@core/days';
import { wantBackgroundWork } from '../device/background';
import { notifier } from '../device/notifications';
import { onWake } from '../device/wake';
import { openWhenUnlocked } from '../lock/links';
import { mayShowNotificationText, onNotificationTextChange } from '../lock/notification-text';
import { syncPhoneCalendars } from '../phone-calendar/watch';
import { reconcileReminders } from '../reminders/pending';
import { reportRung } from '../reminders/rung';
import { sessionStore } from '../session/session';
import { currentAccount } from '../sync/current';
import type { Account } from '../sync/types';
import { coalesced } from '../util/mutex';
import { followDeviceLanguage, i18n } from '../i18n/instance';
import { alertFor, takeNewItems } from '../inbox/alerts';
import type { NotifyPermission } from '../device/ports/notifier';
import { reconcileTray } from './tray';

export interface NotifyState {
  /** Null until it has been read. */
  permission: NotifyPermission | null;
  /** Why the reminders could not be set, or null. */
  failure: unknown;
}

export const notifyStore = createStore<NotifyState>(() => ({ permission: null, failure: null }));

/** It never rejects: a failure is kept in `notifyStore`, and Home shows it. */
export const reconcileNotifications = coalesced(async (): Promise<void> => {
  try {
    notifyStore.setState({ permission: await notifier.permission() });
    const account = await currentAccount();
    // A keychain that cannot be read just now is no sign-out.
    if (!account && sessionStore.getState().status !== 'signedOut') return;
    const revealing = await mayShowNotificationText();
    await reconcileTray(account, notifier, revealing);
    await reconcileReminders(account, notifier, revealing);
    await wantBackgroundWork(account !== null);
    notifyStore.setState({ failure: null });
  } catch (failure) {
    notifyStore.setState({ failure });
  }
});

/** Shows the system's question, if it still can be shown. */
export async function askToNotify(): Promise<void> {
  // A browser shows its question only in direct answer to a tap, so nothing is awaited before it.
  if (notifyStore.getState().permission === 'unasked') await notifier.ask();
  await reconcileNotifications();
}

/** What follows each fetch of changes. */
async function exchangeWithInbox(account: Account): Promise<void> {
  const items = await takeNewItems(account);
  if (items.length > 0 && (await notifier.permission()) === 'granted') {
    const revealing = await mayShowNotificationText();
    for (const item of items) await notifier.post(await alertFor(account, item, revealing));
    // The lock may have gone on, or the person signed out, while these were on their way.
    void reconcileNotifications();
  }
  await reportRung(account);
}

/** For as long as the app runs, whoever is signed in. */
export function watchDevice(): () => void {
  const refresh = (): void => void reconcileNotifications();
  // The zone can change with the app in front, as when a plane lands.
  let offset = new Date().getTimezoneOffset();
  const zoneWatch = setInterval(() => {
    const before = offset;
    offset = new Date().getTimezoneOffset();
    if (offset !== before) refresh();
  }, MINUTE_MS);
  i18n.on('languageChanged', refresh);
  const stops = [
    () => clearInterval(zoneWatch),
    () => i18n.off('languageChanged', refresh),
    sessionStore.subscribe(refresh),
    onNotificationTextChange(refresh),
    onWake(refresh),
    notifier.onDelivered(refresh),
    notifier.onTap(openWhenUnlocked),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}

export function watchAccount(account: Account): () => void {
  const stops = [
    account.onChange((subject) => void (['schedules', 'household'].includes(subject) && reconcileNotifications())),
    account.afterFetch(exchangeWithInbox),
    notifier.onDelivered(({ channel }) => void (channel === 'reminders' && account.sync())),
  ];
  return () => stops.forEach((stop) => stop());
}

/** The background task. Reminders are topped up first, since the system may end it before the server answers. */
export async function syncInBackground(): Promise<boolean> {
  await followDeviceLanguage();
  await reconcileNotifications();
  const account = await currentAccount();
  const stops = [exchangeWithInbox, syncPhoneCalendars].map((step) => account?.afterFetch(step));
  await account?.sync();
  stops.forEach((stop) => stop?.());
  await reconcileNotifications();
  return !account?.state.getState().failure && !notifyStore.getState().failure;
}
