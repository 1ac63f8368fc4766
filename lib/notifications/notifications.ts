// Decides when the device's notifications are brought up to date, with the app open and in the background task.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '@core/days';
import { wantBackgroundWork } from '../device/background';
import type { NotifyPermission, Notifier } from '../device/ports/notifier';
import { onWake } from '../device/wake';
import { i18n } from '../i18n/instance';
import { alertFor, dismissWithdrawnAlerts, takeNewItems } from '../inbox/alerts';
import { reconcileReminders } from '../reminders/pending';
import { recordDelivered, reportRung } from '../reminders/rung';
import type { Session } from '../session/session';
import type { Account } from '../sync/types';
import { coalesced } from '../util/mutex';
import { reconcileTray, SIGNED_OUT_ID } from './tray';

export interface NotifyState {
  /** Null until it has been read. */
  permission: NotifyPermission | null;
  /** Android's Reminders channel is silenced or blocked. */
  channelMuted: boolean;
  /** Why the reminders could not be set, or null. */
  failure: unknown;
}

export interface Notifications {
  state: StoreApi<NotifyState>;
  /** It never rejects: a failure is kept in `state`, and Home shows it. */
  reconcile(): Promise<void>;
  /** Shows the system's question, if it still can be shown. */
  ask(): Promise<void>;
  /** Raises notifications for new Inbox items, and reports the reminders that rang. */
  afterFetch(account: Account): Promise<void>;
  /** Says that reminders have stopped. It never rejects, and does not wait for the account. */
  saySignedOut(): Promise<void>;
  /** For as long as the app runs, whoever is signed in. */
  watchDevice(): () => void;
  watchAccount(account: Account): () => void;
}

interface NotificationParts {
  notifier: Notifier;
  session: Session;
  currentAccount(): Promise<Account | null>;
  /** Whether the lock allows titles and names. */
  mayShowText(): Promise<boolean>;
  /** A sign-out has not reached the server yet. */
  signOutPending(): Promise<boolean>;
  /** Goes to the screen of a notification that was tapped. */
  open(path: string): void;
}

export function createNotifications({
  notifier,
  session,
  currentAccount,
  mayShowText,
  signOutPending,
  open,
}: NotificationParts): Notifications {
  const state = createStore<NotifyState>(() => ({ permission: null, channelMuted: false, failure: null }));

  const signedOut = (): boolean => session.state.getState().status === 'signedOut';

  const reconcile = coalesced(async (): Promise<void> => {
    try {
      state.setState({ permission: await notifier.permission(), channelMuted: await notifier.isMuted('reminders') });
      const account = await currentAccount();
      // A keychain that cannot be read just now is no sign-out.
      if (!account && !signedOut()) return;
      const revealing = await mayShowText();
      await reconcileTray(account, notifier, revealing, signedOut);
      await reconcileReminders(account, notifier, revealing);
      await wantBackgroundWork(account !== null || (await signOutPending()));
      state.setState({ failure: null });
    } catch (failure) {
      state.setState({ failure });
    }
  });

  async function ask(): Promise<void> {
    // A browser shows its question only in direct answer to a tap, so nothing is awaited before it.
    if (state.getState().permission === 'unasked') await notifier.ask();
    await reconcile();
  }

  async function afterFetch(account: Account): Promise<void> {
    const items = await takeNewItems(account);
    await dismissWithdrawnAlerts(account, notifier);
    if (items.length > 0 && (await notifier.permission()) === 'granted') {
      const revealing = await mayShowText();
      for (const item of items) await notifier.post(await alertFor(account, item, revealing));
      // The lock may have gone on, or the person signed out, while these were on their way.
      void reconcile();
    }
    await reportRung(account);
  }

  async function saySignedOut(): Promise<void> {
    try {
      if ((await notifier.permission()) !== 'granted') return;
      const text = { title: i18n.t('reminders.signedOut.title'), body: i18n.t('reminders.signedOut.body') };
      await notifier.post({
        ...text,
        id: SIGNED_OUT_ID,
        channel: 'reminders',
        at: Date.now(),
        path: '/',
        userId: '',
        revealing: false,
      });
    } catch (failure) {
      state.setState({ failure });
    }
  }

  function watchDevice(): () => void {
    const refresh = (): void => void reconcile();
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
      session.state.subscribe(refresh),
      onWake(refresh),
      notifier.onDelivered(refresh),
      notifier.onTap(open),
    ];
    refresh();
    return () => stops.forEach((stop) => stop());
  }

  function watchAccount(account: Account): () => void {
    const stops = [
      account.onChange((subject) => void (['schedules', 'household'].includes(subject) && reconcile())),
      notifier.onDelivered((notification) => {
        if (notification.channel !== 'reminders') return;
        recordDelivered(account.cache, notification).then(
          () => account.sync(),
          (failure: unknown) => state.setState({ failure }),
        );
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { state, reconcile, ask, afterFetch, saySignedOut, watchDevice, watchAccount };
}
