// Notifications in a browser. The page keeps the time itself, so they ring only while it is open.
import { MINUTE_MS } from '@core/days';
import type { LocalNotification, Notifier } from './ports/notifier';

const waiting = new Map<string, { notification: LocalNotification; timer: ReturnType<typeof setTimeout> }>();
const onScreen = new Map<string, { notification: LocalNotification; handle: Notification }>();
const deliveryListeners = new Set<(notification: LocalNotification) => void>();
const tapListeners = new Set<(path: string) => void>();

// Chrome on Android has the API, but its constructor throws: only a service worker may notify there.
const supported = (): boolean => 'Notification' in window && !navigator.userAgent.includes('Android');

function cancel(id: string): void {
  clearTimeout(waiting.get(id)?.timer);
  waiting.delete(id);
}

function dismiss(id: string): void {
  onScreen.get(id)?.handle.close();
  onScreen.delete(id);
}

function show(notification: LocalNotification): void {
  // Closing an earlier one first makes this one ring; with the same tag it would replace it silently.
  dismiss(notification.id);
  const handle = new Notification(notification.title, { body: notification.body, tag: notification.id });
  onScreen.set(notification.id, { notification, handle });
  handle.onclick = () => {
    window.focus();
    dismiss(notification.id);
    tapListeners.forEach((listener) => listener(notification.path));
  };
  deliveryListeners.forEach((listener) => listener(notification));
}

function post(notification: LocalNotification): void {
  cancel(notification.id);
  const left = notification.at - Date.now();
  if (left <= 0) return show(notification);
  // A timer stands still while the computer sleeps and overflows after 24 days, so the clock is read every minute.
  waiting.set(notification.id, {
    notification,
    timer: setTimeout(() => post(notification), Math.min(left, MINUTE_MS)),
  });
}

const notifier: Notifier = {
  async permission() {
    if (!supported()) return 'unsupported';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  ask: async () => void (await Notification.requestPermission()),
  isMuted: async () => false,
  pending: async () => [...waiting.values()].map(({ notification }) => notification),
  isArmed: () => true,
  shown: async () => [...onScreen.values()].map(({ notification }) => notification),
  post: async (notification) => post(notification),
  cancel: async (id) => cancel(id),
  dismiss: async (id) => dismiss(id),
  onDelivered(listener) {
    deliveryListeners.add(listener);
    return () => deliveryListeners.delete(listener);
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** A page has one set of timers, and a browser no channels. */
export const createNotifier = (): Notifier => notifier;
