// Notifications in a browser. The page keeps the time itself, so they ring only while it is open.
import { MINUTE_MS } from '@core/days';
import type { Notice, Notifier } from '../alerts/notice';

const waiting = new Map<string, { notice: Notice; timer: ReturnType<typeof setTimeout> }>();
const onScreen = new Map<string, { notice: Notice; handle: Notification }>();
const deliveryListeners = new Set<(notice: Notice) => void>();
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

function show(notice: Notice): void {
  // Closing an earlier one first makes this one ring; with the same tag it would replace it silently.
  dismiss(notice.id);
  const handle = new Notification(notice.title, { body: notice.body, tag: notice.id });
  onScreen.set(notice.id, { notice, handle });
  handle.onclick = () => {
    window.focus();
    dismiss(notice.id);
    tapListeners.forEach((listener) => listener(notice.path));
  };
  deliveryListeners.forEach((listener) => listener(notice));
}

function post(notice: Notice): void {
  cancel(notice.id);
  const left = notice.at - Date.now();
  if (left <= 0) return show(notice);
  // A timer stands still while the computer sleeps and overflows after 24 days, so the clock is read every minute.
  waiting.set(notice.id, { notice, timer: setTimeout(() => post(notice), Math.min(left, MINUTE_MS)) });
}

export const notifier: Notifier = {
  async permission() {
    if (!supported()) return 'unsupported';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  ask: async () => void (await Notification.requestPermission()),
  pending: async () => [...waiting.values()].map(({ notice }) => notice),
  isArmed: () => true,
  shown: async () => [...onScreen.values()].map(({ notice }) => notice),
  post: async (notice) => post(notice),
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
