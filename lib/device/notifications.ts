// Local notifications on a phone.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, Notifier, ChannelName } from './ports/notifier';

// The whole notification travels in `data`, since iOS gives back a date trigger as an interval with no start.
function notificationsIn(requests: Notifications.NotificationRequest[]): LocalNotification[] {
  return requests.flatMap(({ content }) => (content.data?.notice as LocalNotification | undefined) ?? []);
}

export function createNotifier(nameOf: ChannelName): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastName: string | undefined;

  /** Android's settings list these by name, and it asks for the permission only once one exists. */
  async function nameChannels(): Promise<void> {
    if (Platform.OS !== 'android' || lastName === nameOf('reminders')) return;
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    for (const [id, importance] of [
      ['reminders', HIGH],
      ['updates', DEFAULT],
    ] as const) {
      await Notifications.setNotificationChannelAsync(id, { name: nameOf(id), importance });
    }
    lastName = nameOf('reminders');
  }

  // A force stop on Android drops every alarm but leaves the list, so only those set since the app started are sure.
  const setSinceStart = new Set<string>();

  return {
    // On Android `status` is denied before the first question, and `granted` stays true when the app is muted.
    async permission() {
      const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return status === 'granted' ? 'granted' : 'denied';
      return canAskAgain ? 'unasked' : 'denied';
    },
    async ask() {
      await nameChannels();
      await Notifications.requestPermissionsAsync();
    },
    // Android plays no sound below the default importance, and an app cannot raise what the person has lowered.
    async isMuted(id) {
      const channel = Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(id) : null;
      return channel !== null && channel.importance < Notifications.AndroidImportance.DEFAULT;
    },
    pending: async () => notificationsIn(await Notifications.getAllScheduledNotificationsAsync()),
    isArmed: (id) => Platform.OS !== 'android' || setSinceStart.has(id),
    shown: async () =>
      notificationsIn((await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request)),
    async post(notification) {
      await nameChannels();
      const { id, title, body, at, channel: channelId, timeSensitive } = notification;
      const interruptionLevel = timeSensitive ? 'timeSensitive' : 'active';
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      // iOS rejects a date that has passed, and Android drops it. Showing at once leaves Android's alarm of that id set.
      const due = at <= Date.now();
      if (due) await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, interruptionLevel, data: { notice: notification } },
        trigger: due ? { channelId } : { type, date: at, channelId },
      });
      setSinceStart.add(id);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    onDelivered(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        notificationsIn([request]).forEach((notification) => listener(notification)),
      );
      return () => subscription.remove();
    },
    onTap(listener) {
      function follow(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        for (const { path } of notificationsIn([response.notification.request])) listener(path);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(follow);
      follow(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
